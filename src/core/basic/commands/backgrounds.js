import {PLANE_BYTES} from 'core/machine/registers';
import {checkIndex} from '../compiler/arguments';
import {ATTRIBUTE_LIST, ATTRIBUTE_LIST_MASKS, ATTRIBUTES_SIGNATURE, CELL_ATTRIBUTES, defineBitFieldStatement, WHOLE_BYTE} from './bitFields';

const RECTANGLE = 'x1:floor, y1:floor TO x2:floor, y2:floor';

const CURRENT_ATTRIBUTE_STATEMENTS = [
    ...CELL_ATTRIBUTES,
    {syntax: 'ATTR attributes:0..255', masks: [WHOLE_BYTE]},
    {syntax: `ATTR ${ATTRIBUTE_LIST}`, masks: ATTRIBUTE_LIST_MASKS},
].map((definition) => defineBitFieldStatement({...definition, bind: ({background}) => background.setAttributes}));

// A rectangle of any size writes each cell of the plane at most once.
function chargeRectangle(meter, cycles) {
    meter.charge(cycles, cycles < PLANE_BYTES ? cycles : PLANE_BYTES);
}

function setMapCell({machine: {map}}, x, y, character) {
    map.setCell(checkIndex('x', x, map.getWidth()), checkIndex('y', y, map.getHeight()), character);
}

/** @type {import('.').CommandGroup} */
export const BACKGROUND_COMMANDS = {
    topic: 'backgrounds',
    statements: [
        {syntax: 'BG bg:0..1', bind: ({background}) => background.selectPlane},
        ...CURRENT_ATTRIBUTE_STATEMENTS,
        {syntax: 'CELL x, y, character?:0..255', bind: ({background}) => background.setCell},
        defineBitFieldStatement({
            syntax: 'TINT x, y attributes:attributes',
            signature: `TINT x, y ${ATTRIBUTES_SIGNATURE}`,
            run: ({machine}, x, y, mask, bits) => machine.background.tintCell(x, y, mask, bits),
        }),
        {
            syntax: `BG FILL ${RECTANGLE} [CHAR character:0..255]`,
            run: ({machine, meter}, x1, y1, x2, y2, character) => chargeRectangle(meter, machine.background.fill(x1, y1, x2, y2, character)),
        },
        defineBitFieldStatement({
            syntax: `BG TINT ${RECTANGLE} attributes:attributes`,
            signature: `BG TINT x1, y1 TO x2, y2 ${ATTRIBUTES_SIGNATURE}`,
            run: ({machine, meter}, x1, y1, x2, y2, mask, bits) => chargeRectangle(meter, machine.background.tint(x1, y1, x2, y2, mask, bits)),
        }),
        {
            syntax: 'BG SCROLL x1:0..31, y1:0..31 TO x2:0..31, y2:0..31 STEP dx:trunc, dy:trunc',
            run: ({machine, meter}, x1, y1, x2, y2, deltaX, deltaY) => meter.charge(machine.background.scroll(x1, y1, x2, y2, deltaX, deltaY)),
        },
        {
            syntax: 'BG SOURCE address:0..65535[, width:1..65535[, height:1..65535]]',
            run: ({machine}, address, width, height) => machine.map.setSource(address, width, height),
        },
        {
            syntax: 'BG COPY sourceX:0..65535, sourceY:0..65535, width:0..32, height:0..32 TO x:trunc, y:trunc',
            run: ({machine, meter}, sourceX, sourceY, width, height, x, y) => meter.charge(machine.map.copyToPlane(sourceX, sourceY, width, height, x, y)),
        },
        {syntax: 'MCELL x, y, character?:0..255', run: setMapCell},
    ],
    functions: [
        {syntax: 'CELL.C(x, y)', isInteger: true, isReadOnly: true, bind: ({background}) => background.getCharacter},
        {syntax: 'CELL.A(x, y)', isInteger: true, isReadOnly: true, bind: ({background}) => background.getAttributes},
        {syntax: 'MCELL.C(x:floor, y:floor)', isInteger: true, bind: ({map}) => map.getCharacter},
        {syntax: 'MCELL.A(x:floor, y:floor)', isInteger: true, bind: ({map}) => map.getAttributes},
    ],
};
