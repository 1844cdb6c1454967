import {ErrorCode} from 'core/basic/BasicError';
import {checkSource} from 'core/basic/checkSource';
import {runProgram} from 'test/runProgram';
import {i18n} from '..';
import {describeBasicError} from '../describeBasicError';

function describeFirstError(sourceCode) {
    return describeBasicError(checkSource(sourceCode) ?? runProgram(sourceCode).error, i18n.t);
}

describe('describeBasicError', () => {
    it.each(Object.values(ErrorCode))('has a title and a hint for %s', (code) => {
        const {title, hint} = describeBasicError({code, parameters: {count: 2}}, i18n.t);

        expect(title + hint).not.toContain(code);
    });

    it.each([
        ['PRINT "HI', 'Unterminated string', 'Add a " to close the text.'],
        ['PRNT 1', 'Unknown command PRNT', 'Did you mean PRINT?'],
        ['ON', 'Expected “VBL” or “RASTER”', 'Add the missing part. The docs show how each command is written.'],
        ['POKE 70000,1', 'Illegal address', 'Memory goes from 0 to 65535. Here the address is 70000.'],
        ['A=LOG(0)', 'Invalid value for LOG', 'Use a number above 0. Here it is 0.'],
        ['CALL S\nSUB S(A)\nEND SUB', 'Wrong number of values for S', 'It takes 1 value, but the CALL in line 1 passes 0.'],
    ])('describes the error of %j', (sourceCode, title, hint) => {
        expect(describeFirstError(sourceCode)).toEqual({title, hint});
    });

    it('shortens a long name', () => {
        expect(describeFirstError('A'.repeat(5000)).title).toBe(`Unknown command ${'A'.repeat(80)}…`);
    });

    it('does not interpolate quoted source text', () => {
        expect(describeFirstError('CLW "{{X}} $&"').title).toBe('Unexpected “"{{X}} $&"”');
    });
});
