import fc from 'fast-check';
import {createPropertyOptions} from 'test/propertyOptions';
import {createDiskArbitrary} from 'test/storage/programArbitraries';
import {buildEntry} from 'test/storage/programBuilders';
import {getDiskSize} from '../dataDisk';
import {MAX_DISK_BYTES} from '../limits';
import {formatNxText, parseNxText} from '../nxFormat';

describe('parseNxText', () => {
    it('keeps the blank lines and letter case of the source', () => {
        expect(parseNxText('\n\nprint "#1"\n#1:A\n00').sourceCode).toBe('\n\nprint "#1"\n');
    });

    it.each([
        ['lower-case text', '#4:level\n0aff', [buildEntry(4, [10, 255], 'LEVEL')]],
        ['whitespace inside a digit pair', '#4:A\n0\n A\tF F', [buildEntry(4, [10, 255], 'A')]],
        ['an empty comment', '#4:\n0A', [buildEntry(4, [10], '')]],
        ['a hash in a comment', '#4:MAP #2\n0A', [buildEntry(4, [10], 'MAP #2')]],
        ['entries out of order', '#5:B\n02\n#4:A\n01', [buildEntry(4, [1], 'A'), buildEntry(5, [2], 'B')]],
        ['an empty entry that is defined again', '#4:A\n#4:B\n01', [buildEntry(4, [1], 'B')]],
    ])('reads %s', (_, text, expectedDisk) => {
        expect(parseNxText(text).dataDisk).toEqual(expectedDisk);
    });

    it('keeps an indented entry as comments', () => {
        expect(parseNxText('END\n  #15:A\n00\n\n#1:B\n01')).toEqual({sourceCode: "END\n'  #15:A\n'00\n\n", dataDisk: [buildEntry(1, [1], 'B')]});
    });

    it('accepts a full disk', () => {
        expect(getDiskSize(parseNxText(`#4:A\n${'00'.repeat(MAX_DISK_BYTES)}`).dataDisk)).toBe(MAX_DISK_BYTES);
    });

    it.each([
        ['INVALID_ENTRY_HEADER', 2, 'END\n#include\n'],
        ['ENTRY_INDEX_OUT_OF_RANGE', 2, 'END\n#16:A\n00'],
        ['DUPLICATE_ENTRY', 4, 'END\n#4:A\n00\n#4:B\n00'],
        ['INVALID_HEX_DIGIT', 4, 'END\r\n#4:A\r\n00\r\n0G'],
        ['ODD_HEX_DIGIT_COUNT', 4, 'END\n#4:A\n000\n#5:B\n00'],
        ['DISK_TOO_LARGE', 3, `#4:A\n00\n#5:B\n${'00'.repeat(MAX_DISK_BYTES)}`],
    ])('reports %s on line %i', (code, line, text) => {
        expect(() => parseNxText(text)).toThrow(expect.objectContaining({code, line}));
    });
});

describe('formatNxText', () => {
    it('writes 16 bytes a line and an empty line after each entry', () => {
        const text = formatNxText({sourceCode: 'END', dataDisk: [buildEntry(4, new Uint8Array(17).fill(0xab), 'A')]});

        expect(text).toBe(`END\n#4:A\n${'AB'.repeat(16)}\nAB\n\n`);
    });

    it('replaces a line break in a comment', () => {
        expect(formatNxText({sourceCode: '', dataDisk: [buildEntry(4, [1], 'A\nB')]})).toBe('#4:A B\n01\n\n');
    });

    it('round-trips any disk', () => {
        fc.assert(
            fc.property(createDiskArbitrary(fc.stringMatching(/^[ -_]{0,31}$/)), (dataDisk) => {
                const program = {sourceCode: 'END\n', dataDisk};

                expect(parseNxText(formatNxText(program))).toEqual(program);
            }),
            createPropertyOptions(200),
        );
    });
});
