import {MAX_DISK_BYTES} from 'core/program/limits';
import {hasEntryHeader, moveEntriesToDisk} from '../moveEntriesToDisk';

const PASTED_SOURCE = 'CLS\n#2:HERO\nFF00\n';

function createEntry(index, byteCount) {
    return {index, comment: 'OLD', bytes: new Uint8Array(byteCount)};
}

describe('moveEntriesToDisk', () => {
    it('splits the source into code and entries', () => {
        const {patch} = moveEntriesToDisk({sourceCode: PASTED_SOURCE, dataDisk: []});

        expect(patch).toEqual({sourceCode: 'CLS\n', dataDisk: [{index: 2, comment: 'HERO', bytes: Uint8Array.of(255, 0)}]});
    });

    it("keeps the disk's other entries", () => {
        const {patch} = moveEntriesToDisk({sourceCode: PASTED_SOURCE, dataDisk: [createEntry(15, 1)]});

        expect(patch.dataDisk.map(({index}) => index)).toEqual([2, 15]);
    });

    it('lists the entries that it replaces', () => {
        const {replacedIndices} = moveEntriesToDisk({sourceCode: PASTED_SOURCE, dataDisk: [createEntry(1, 1), createEntry(2, 1)]});

        expect(replacedIndices).toEqual([2]);
    });

    it('throws if the merged disk is too large', () => {
        const program = {sourceCode: PASTED_SOURCE, dataDisk: [createEntry(1, MAX_DISK_BYTES - 1)]};

        expect(() => moveEntriesToDisk(program)).toThrow(expect.objectContaining({code: 'DISK_TOO_LARGE'}));
    });
});

describe('hasEntryHeader', () => {
    it('finds a header at the start of a line', () => {
        expect(hasEntryHeader(PASTED_SOURCE)).toBe(true);
    });

    it('ignores a header inside a line', () => {
        expect(hasEntryHeader('PRINT "#1: ADA"')).toBe(false);
    });
});
