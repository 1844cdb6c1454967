import {DisplayFlag} from 'core/machine/registers';
import {checkIndex} from '../compiler/arguments';
import {compileHandler} from '../compiler/calls';
import {defineBitFieldStatement, WHOLE_BYTE} from './bitFields';

const {SPRITES, BG0, BG1, BG0_LARGE_CELLS, BG1_LARGE_CELLS} = DisplayFlag;
const PLANE_COUNT = 2;

// In BG VIEW and CELL SIZE, a fraction such as 0.5 selects BG 1.
function toPlane(value) {
    checkIndex('bg', value, PLANE_COUNT);
    return value === 0 ? 0 : 1;
}

function defineViewStatements(keyword, bits) {
    return [
        {syntax: `SPRITE VIEW ${keyword}`, name: 'SPRITE VIEW', run: ({machine}) => machine.display.setFlags(SPRITES, bits)},
        {syntax: `BG VIEW ${keyword} bg`, name: 'BG VIEW', run: ({machine}, plane) => machine.display.setFlags(BG0 << toPlane(plane), bits)},
    ];
}

function defineInterruptStatements(name, stateField) {
    const compile = (compiler, subName) => {
        const {state} = compiler.runtime;
        const handler = subName === undefined ? null : compileHandler(compiler, subName);
        const next = compiler.linkNext();
        return () => {
            state[stateField] = handler;
            return next;
        };
    };
    return [
        {syntax: `${name} CALL name:sub`, name, compile},
        {syntax: `${name} OFF`, name, compile},
    ];
}

/** @type {import('.').CommandGroup} */
export const SCREEN_COMMANDS = {
    topic: 'screen',
    statements: [
        {
            syntax: 'PALETTE palette:0..7, c0?:0..63, c1?:0..63, c2?:0..63, c3?:0..63',
            bind: ({display}) => display.setPalette,
        },
        {syntax: 'SCROLL bg:0..1, x:trunc, y:trunc', bind: ({display}) => display.setScroll},
        ...defineViewStatements('ON', WHOLE_BYTE),
        ...defineViewStatements('OFF', 0),
        {
            syntax: 'CELL SIZE bg, size?:0..1',
            signature: 'CELL SIZE bg, size',
            run: ({machine}, plane, size) => machine.display.setFlags(BG0_LARGE_CELLS << toPlane(plane), size ? WHOLE_BYTE : 0),
        },
        ...[
            {syntax: 'DISPLAY flags:0..255', masks: [WHOLE_BYTE]},
            {
                syntax: 'DISPLAY (sprites?:-1..1[, bg0?:-1..1[, bg1?:-1..1[, size0?:-1..1[, size1?:-1..1]]]])',
                masks: [SPRITES, BG0, BG1, BG0_LARGE_CELLS, BG1_LARGE_CELLS],
            },
        ].map((definition) => defineBitFieldStatement({...definition, run: ({machine}, mask, bits) => machine.display.setFlags(mask, bits)})),
        ...defineInterruptStatements('ON VBL', 'vblHandler'),
        ...defineInterruptStatements('ON RASTER', 'rasterHandler'),
    ],
    functions: [
        {syntax: 'COLOR(palette:0..7, index:0..3)', isInteger: true, run: ({machine}, palette, index) => machine.display.getColor(palette, index)},
        {syntax: 'SCROLL.X(bg:0..1)', isInteger: true, bind: ({display}) => display.getScrollX},
        {syntax: 'SCROLL.Y(bg:0..1)', isInteger: true, bind: ({display}) => display.getScrollY},
        {syntax: 'DISPLAY', isInteger: true, run: ({machine}) => machine.display.getFlags()},
        {syntax: 'RASTER', isInteger: true, bind: ({display}) => display.getRasterLine},
        {syntax: 'TIMER', isInteger: true, isReadOnly: true, run: ({state}) => state.timer},
    ],
};
