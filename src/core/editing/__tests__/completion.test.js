import {getCompletions} from '../completion';
import {collectSymbols} from '../symbols';

const SYMBOLS = collectSymbols('SCORE=0: TOTAL=0\nSTART:\nSUB SHOOT(X)\nEND SUB\nSUB RESET\nEND SUB');

function getLabels(linePrefix) {
    return getCompletions(linePrefix, SYMBOLS).map(({label}) => label);
}

describe('getCompletions', () => {
    it('offers statements at the start of a statement, in any letter case', () => {
        expect(getLabels('  spr')).toEqual(expect.arrayContaining(['SPRITE', 'SPRITE OFF']));
    });

    it.each(['X=1: PRI', 'IF X THEN PRI', 'IF X THEN END ELSE PRI'])('finds the start of the statement in %s', (linePrefix) => {
        expect(getLabels(linePrefix)[0]).toBe('PRINT');
    });

    it('offers common statements on an empty line', () => {
        expect(getLabels('')).toEqual(expect.arrayContaining(['PRINT', 'IF', 'FOR', 'DO']));
    });

    it("puts the program's variables first", () => {
        expect(getLabels('SC')[0]).toBe('SCORE');
    });

    it('offers functions but no statements in an expression', () => {
        expect(getLabels('X=RA')).toEqual(['RASTER']);
    });

    it('puts keywords first after an operand', () => {
        expect(getLabels('IF X>1 T')[0]).toBe('THEN');
    });

    it('offers no operator directly after a command', () => {
        expect(getLabels('PRINT T')).not.toContain('THEN');
    });

    it.each(['GOTO ', 'GOSUB S', 'RESTORE S'])('offers only labels after %j', (linePrefix) => {
        expect(getLabels(linePrefix)).toEqual(['START']);
    });

    it.each(['CALL ', 'ON RASTER CALL '])('offers only SUBs after %j', (linePrefix) => {
        expect(getLabels(linePrefix)).toEqual(['SHOOT', 'RESET']);
    });

    it('replaces every typed word of a compound name', () => {
        expect(getCompletions('BG CO', SYMBOLS)[0]).toEqual({label: 'BG COPY', insertText: 'BG COPY ', replaceLength: 5});
    });

    it.each([
        ['X=SQ', 'SQR('],
        ['CALL SH', 'SHOOT('],
        ['LOCA', 'LOCATE '],
        ['WEN', 'WEND'],
        ['X=RN', 'RND'],
        ['KEYBOARD OP', 'KEYBOARD OPTIONAL'],
        ['SPRITE 0 FL', 'FLIP '],
    ])('completes %s to %j', (linePrefix, expected) => {
        expect(getCompletions(linePrefix, SYMBOLS)[0].insertText).toBe(expected);
    });

    it.each(['PRINT "SC', "' SC", 'REM SC', 'X=$A', 'X=1', 'PRINT SCORE', 'SPRITE 0,'])('offers nothing for %j', (linePrefix) => {
        expect(getLabels(linePrefix)).toEqual([]);
    });
});
