import {ErrorCode} from 'core/basic/BasicError';
import {CYCLES_PER_FRAME} from 'core/basic/limits';
import {RASTER_CYCLE_ALLOWANCE, VBL_CYCLE_ALLOWANCE} from 'core/emulator/FrameLoop';
import {MAX_DISK_BYTES, MAX_SOURCE_BYTES} from 'core/program/limits';
import {runSample} from '../../../scripts/generators/docs/runSample';
import {listBlocks, PAGES} from './support/compiledDocs';

const serializePage = (pageId) => JSON.stringify(PAGES.find(({id}) => id === pageId));
const runSource = (sourceCode, script) => runSample({sourceCode, dataDisk: []}, script);

function measureCycles(statement) {
    const waitCycleCount = 1;
    return runSource(`X=0\nWAIT VBL\n${statement}\nWAIT VBL`, 'wait:2').cycleUsage.main - waitCycleCount;
}

describe('the limits that the guides state', () => {
    it.each([
        ['cycles', CYCLES_PER_FRAME.toLocaleString('en-GB')],
        ['cycles', `${VBL_CYCLE_ALLOWANCE.toLocaleString('en-GB')} cycles`],
        ['cycles', `${RASTER_CYCLE_ALLOWANCE} for each line`],
        ['language', `${MAX_SOURCE_BYTES / 1024} KB`],
        ['language', `${MAX_DISK_BYTES / 1024} KB`],
    ])('the page %s has "%s"', (pageId, expectedText) => {
        expect(serializePage(pageId)).toContain(expectedText);
    });
});

// These commands check the range themselves, so the command table does not have it.
describe.each([
    {pageId: 'play', rangeText: '0 to 96', max: 96, template: 'PLAY 0,?'},
    {pageId: 'locate', rangeText: '0 to 19', max: 19, template: 'LOCATE ?,0'},
    {pageId: 'locate', rangeText: '0 to 15', max: 15, template: 'LOCATE 0,?'},
    {pageId: 'ubound', rangeText: '1 to 4', max: 4, template: 'DIM A(1): PRINT UBOUND(A,?)'},
    {pageId: 'bg-view', rangeText: '0 or 1', max: 1, template: 'BG VIEW ON ?'},
    {pageId: 'cell-size', rangeText: '0 or 1', max: 1, template: 'CELL SIZE ?,0'},
])('the range of $template', ({pageId, rangeText, max, template}) => {
    it('is on its page', () => {
        expect(serializePage(pageId)).toContain(rangeText);
    });

    it('includes its maximum', () => {
        expect(() => runSource(template.replace('?', max))).not.toThrow();
    });

    it('excludes the next integer', () => {
        expect(() => runSource(template.replace('?', max + 1))).toThrow(expect.objectContaining({code: ErrorCode.ARGUMENT_OUT_OF_RANGE}));
    });
});

describe('the cycle costs', () => {
    it('are 5 for X=X+1', () => {
        expect(measureCycles('X=X+1')).toBe(5);
    });

    it.each([
        {name: 'TEXT', statement: 'TEXT 0,0,"ABC"', baseCycles: 4, unitCount: 3},
        {name: 'BG FILL', statement: 'BG FILL 0,0 TO 2,1 CHAR 1', baseCycles: 6, unitCount: 6},
        {name: 'CLS', statement: 'CLS', baseCycles: 1, unitCount: 2},
        {name: 'COPY', statement: 'COPY 0,10 TO $A000', baseCycles: 4, unitCount: 10},
        {name: 'DIM', statement: 'DIM A(9)', baseCycles: 2, unitCount: 10},
        {name: 'STR$', statement: 'A$=STR$(123)', baseCycles: 4, unitCount: 3},
        {name: 'HEX$', statement: 'A$=HEX$(1)', baseCycles: 4, unitCount: 1},
        {name: 'BIN$', statement: 'A$=BIN$(1)', baseCycles: 4, unitCount: 1},
        {name: 'PLAY', statement: 'PLAY 0,49 SOUND 0', baseCycles: 4, unitCount: 1},
    ])('match the table for $name', ({name, statement, baseCycles, unitCount}) => {
        const {rows} = listBlocks('table').find(({pageId}) => pageId === 'cycles');
        const [, [costSpan]] = rows.find(([commandSpans]) => commandSpans.some(({text}) => text === name));

        const cyclesPerUnit = parseInt(costSpan.text.replace(',', ''), 10);

        expect(measureCycles(statement)).toBe(baseCycles + cyclesPerUnit * unitCount);
    });
});
