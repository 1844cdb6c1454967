import {findCommandAt, getParameterHint} from '../parameterHint';
import {collectSymbols} from '../symbols';

const SYMBOLS = collectSymbols('SUB MOVE(DX, DY)\nEND SUB');

// Puts the active parameter between angle brackets.
function formatHint(linePrefix) {
    const {signature, activeRange} = getParameterHint(linePrefix, SYMBOLS);
    return `${signature.slice(0, activeRange.from)}<${signature.slice(activeRange.from, activeRange.to)}>${signature.slice(activeRange.to)}`;
}

describe('getParameterHint', () => {
    it.each([
        ['counts commas', 'text 1,', 'TEXT x, <y>, text$'],
        ['skips commas in a closed call', 'TEXT MAX(1,2),', 'TEXT x, <y>, text$'],
        ['skips commas in a string', 'TEXT 1,2,"A,B', 'TEXT x, y, <text$>'],
        ['skips commas in an array index', 'TEXT GRID(1,', 'TEXT <x>, y, text$'],
        ['describes the innermost function', 'TEXT 1,MAX(2,', 'MAX(a, <b>)'],
        ['describes a function of two words', 'IF BUTTON TAP(', 'BUTTON TAP(<player>[, button])'],
        ["describes the program's own SUB", 'CALL MOVE(1,', 'CALL MOVE(dx, <dy>)'],
        ['describes the last statement of a line', 'IF X THEN CLS: LOCATE ', 'LOCATE <x>, y'],
        ['counts from a keyword', 'PLAY 0,40 SOUND ', 'PLAY voice, pitch[, length] [SOUND <sound>]'],
        ['counts from an equals sign', 'FOR I=', 'FOR counter = <start> TO limit [STEP step]'],
        ['repeats the parameter of a list', 'DATA 1,2,', 'DATA <value>[, ...]'],
    ])('%s', (_, linePrefix, expected) => {
        expect(formatHint(linePrefix)).toBe(expected);
    });

    it('selects the signature that has the typed keyword', () => {
        expect(formatHint('SPRITE 0 FLIP 1,')).toContain('[FLIP flipX, <flipY>]');
    });

    it.each(['', 'X=1', 'TEXTURE=', "TEXT 1 'NOTE"])('gives no hint for %j', (linePrefix) => {
        expect(getParameterHint(linePrefix, SYMBOLS)).toBeNull();
    });
});

describe('findCommandAt', () => {
    it.each([
        ['|PRINT 1', 'PRINT'],
        ['b|g copy 0,0,1,1 to 0,0', 'BG COPY'],
        ['PRINT SI|N(1)', 'SIN'],
        ['X=SPRITE|.X(0)', 'SPRITE.X'],
        ['LOCATE 1,|2', 'LOCATE'],
        ['PRINT "CL|S"', 'PRINT'],
        ['PRIN|TER=1', null],
    ])('finds in %j the command %s', (markedLine, expected) => {
        expect(findCommandAt(markedLine.replace('|', ''), markedLine.indexOf('|'))).toBe(expected);
    });
});
