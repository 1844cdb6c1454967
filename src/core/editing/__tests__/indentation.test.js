import {computeIndentation, REINDENT_TRIGGER} from '../indentation';

function computeLastIndentation(sourceCode) {
    const lines = sourceCode.split('\n');
    return computeIndentation((lineNumber) => lines[lineNumber - 1], lines.length);
}

describe('computeIndentation', () => {
    it.each(['DO', 'repeat', 'WHILE X<3', 'FOR I=1 TO 3', 'SUB JUMP(Y)', 'IF X THEN', "IF X THEN 'NOTE", 'ELSE', 'ELSE IF X THEN', 'MAIN: DO'])(
        'indents the line after %s',
        (lineText) => {
            expect(computeLastIndentation(`${lineText}\n`)).toBe(2);
        },
    );

    it.each(['IF X THEN Y=1', 'DO: LOOP', 'FOR I=1 TO 3: PRINT I: NEXT', 'DOWNHILL=1', "' DO", 'PRINT "A:DO"', 'EXIT SUB'])(
        'keeps the indentation after %s',
        (lineText) => {
            expect(computeLastIndentation(`    ${lineText}\n`)).toBe(4);
        },
    );

    it.each([
        ['DO', 'LOOP'],
        ['FOR I=1 TO 3', 'next i'],
        ['WHILE X', 'WEND'],
        ['REPEAT', 'UNTIL X'],
        ['IF X THEN', 'ELSE'],
        ['IF X THEN', 'END IF'],
        ['SUB JUMP', 'END SUB'],
    ])('aligns with %s its %s', (blockStart, blockEnd) => {
        expect(computeLastIndentation(` ${blockStart}\n     CLS\n     ${blockEnd}`)).toBe(1);
    });

    it('skips nested blocks when it looks for a block start', () => {
        expect(computeLastIndentation('DO\n  IF X THEN\n    CLS\n  ELSE\n    END\n  END IF\n  LOOP')).toBe(0);
    });

    it('skips blank lines', () => {
        expect(computeLastIndentation('DO\n\n\n')).toBe(2);
    });

    it('counts a tab as one level', () => {
        expect(computeLastIndentation('\t\tDO\n')).toBe(6);
    });

    it('returns null for a block end without a start', () => {
        expect(computeLastIndentation('  CLS\n  LOOP')).toBeNull();
    });
});

describe('REINDENT_TRIGGER', () => {
    it('matches a name that starts with a block end, so that its indentation is restored', () => {
        expect(REINDENT_TRIGGER.test('LOOPS')).toBe(true);
    });

    it('does not match the END statement', () => {
        expect(REINDENT_TRIGGER.test('  END')).toBe(false);
    });
});
