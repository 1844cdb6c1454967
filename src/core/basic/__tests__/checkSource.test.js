import {checkSource} from '../checkSource';

describe('checkSource', () => {
    it.each([
        ['an empty program', ''],
        ['lone CR line ends', "'NOTE\rA=1\rB=2"],
        ['no-break spaces', 'PRINT\u00A01'],
        ['empty statements', ':A=1::B=2:'],
        ['a name of 1,000 characters', `${'A'.repeat(1000)}=1`],
        ['1,000 labels', Array.from({length: 1000}, (_, index) => `L${index}:`).join('\n')],
        ['200 nested parentheses', `A=${'('.repeat(200)}1${')'.repeat(200)}`],
        ['a statement after the colon of a block ELSE', 'IF 1 THEN\nELSE: PRINT 1\nEND IF'],
        ['a division by a literal zero', 'A=1/0'],
    ])('accepts %s', (_, sourceCode) => {
        expect(checkSource(sourceCode)).toBeNull();
    });

    it.each([
        ['UNTERMINATED_STRING', 'A=1\nPRINT "HI', 2, 7],
        ['UNEXPECTED_CHARACTER', 'PRINT "Größe"', 1, 10],
        ['ROM_ENTRY_IN_SOURCE', 'A=1\n#1:PALETTES', 2, 1],
        ['RESERVED_KEYWORD', 'A=OPEN', 1, 3],
        ['UNKNOWN_COMMAND', '  DRAW 1,2', 1, 3],
        ['LINE_NUMBER', '10 PRINT "HI"', 1, 1],
        ['LINE_NUMBER', 'GOTO 10', 1, 6],
        ['KEYWORD_AS_NAME', 'SIZE=3', 1, 1],
        ['EXPECTED_TOKEN', 'IF A=1 PRINT A', 1, 8],
        ['EXPECTED_EXPRESSION', 'A=1+', 1, 5],
        ['EXPECTED_EXPRESSION', 'A=2^-1', 1, 5],
        ['EXPECTED_VARIABLE', 'READ 1', 1, 6],
        ['EXPECTED_NAME', 'CALL', 1, 5],
        ['EXPECTED_LITERAL', 'DATA 1,A', 1, 8],
        ['EXPECTED_STATEMENT', '"HI"', 1, 1],
        ['UNEXPECTED_TOKEN', 'PRINT "A" "B"', 1, 11],
        ['EXPECTED_NUMBER', 'A="1"', 1, 3],
        ['EXPECTED_STRING', 'A$="N"+1', 1, 8],
        ['TOO_MANY_DIMENSIONS', 'DIM A(1,1,1,1,1)', 1, 15],
        ['DUPLICATE_LABEL', 'A:\nA:', 2, 1],
        ['DUPLICATE_SUB', 'SUB A\nEND SUB\nSUB A\nEND SUB', 3, 5],
        ['UNDEFINED_LABEL', 'GOSUB A', 1, 7],
        ['UNDEFINED_SUB', 'ON VBL CALL A', 1, 13],
        ['UNMATCHED_BLOCK_END', 'IF 1 THEN PRINT 1\nEND IF', 2, 1],
        ['UNCLOSED_BLOCK', 'DO\nIF 1 THEN\nELSE', 3, 1],
        ['INNER_BLOCK_OPEN', 'DO\nIF 1 THEN\nLOOP', 3, 1],
        ['EMPTY_BRANCH', 'IF 1 THEN A=1 ELSE', 1, 15],
        ['DUPLICATE_ELSE', 'IF 1 THEN\nELSE\nELSE\nEND IF', 3, 1],
        ['STATEMENT_AFTER_ELSE', 'IF 1 THEN\nELSE A=1\nEND IF', 2, 6],
        ['NEXT_VARIABLE_MISMATCH', 'FOR I=0 TO 1\nNEXT J', 2, 6],
        ['NESTED_SUB', 'DO\nSUB A', 2, 1],
        ['GLOBAL_INSIDE_SUB', 'SUB A\nDIM GLOBAL B(1)\nEND SUB', 2, 1],
        ['EXIT_OUTSIDE_LOOP', 'EXIT', 1, 1],
        ['EXIT_OUTSIDE_SUB', 'EXIT SUB', 1, 1],
    ])('reports %s for %j', (code, sourceCode, line, column) => {
        expect(checkSource(sourceCode)).toMatchObject({code, line, column});
    });

    it.each([
        ['201 nested parentheses', `A=${'('.repeat(201)}1${')'.repeat(201)}`, 'EXPRESSION_TOO_DEEP'],
        ['50,000 nested functions', `A=${'ABS('.repeat(50000)}`, 'EXPRESSION_TOO_DEEP'],
        ['a chain of 100,000 operators', `A=1${'+1'.repeat(100000)}`, 'EXPRESSION_TOO_DEEP'],
        ['129 nested blocks', 'DO\n'.repeat(129), 'BLOCKS_TOO_DEEP'],
    ])('rejects %s', (_, sourceCode, code) => {
        expect(checkSource(sourceCode).code).toBe(code);
    });

    it('names a character outside the Basic Multilingual Plane', () => {
        expect(checkSource('PRINT 🙂').parameters).toEqual({character: '🙂'});
    });

    it('reports a lexical error before an earlier syntax error', () => {
        expect(checkSource('A=\nPRINT "').line).toBe(2);
    });

    it.each([
        ['PRNT "HI"', 'PRINT'],
        ['PIRNT("HI")', 'PRINT'],
        ['IF 1 THEN\nENDIF', 'END IF'],
        ['IF 1 THEN\nELSEIF 2 THEN\nEND IF', 'ELSE IF'],
        ['IF A==1 THEN END', '='],
        ['IF A!=1 THEN END', '<>'],
        ['IF A=>1 THEN END', '>='],
        ['IF A=1 THAN END', 'THEN'],
        ['FOR I=0 TO 9 SETP 2', 'STEP'],
        ['SCORE++', 'INC SCORE'],
        ['A=LENN("HI")', 'LEN'],
        ['FUNCTION F', 'SUB'],
        ['START:\nGOTO STRAT', 'START'],
        ['CALL DRAWW\nSUB DRAW\nEND SUB', 'DRAW'],
        ['DRAW\nSUB DRAW\nEND SUB', 'CALL DRAW'],
        ['XYZZY', null],
    ])('for %j suggests %j', (sourceCode, suggestion) => {
        expect(checkSource(sourceCode).suggestion).toBe(suggestion);
    });
});
