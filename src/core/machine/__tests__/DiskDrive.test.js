import {ErrorCode} from 'core/basic/BasicError';
import {buildEntry} from 'test/storage/programBuilders';
import {Machine} from '../Machine';
import {WORKING_RAM_START} from '../registers';

function createMachine(options) {
    const host = {onDiskSave: jest.fn(), onDiskFull: jest.fn()};
    const {diskDrive, memory} = new Machine({...host, ...options});
    return {diskDrive, memory, ...host};
}

describe('DiskDrive', () => {
    it('loads the part of a file that a limit and an offset select', () => {
        const {diskDrive, memory} = createMachine({attachedDisk: [buildEntry(4, [1, 2, 3, 4])]});

        diskDrive.load(4, WORKING_RAM_START, 2, 1);

        expect([...memory.readBytes(WORKING_RAM_START, 3)]).toEqual([2, 3, 0]);
    });

    it('has no directory before the first file command', () => {
        expect(() => createMachine().diskDrive.getSize(0)).toThrow(expect.objectContaining({code: ErrorCode.DIRECTORY_NOT_LOADED}));
    });

    it('stores a save at once', () => {
        const {diskDrive, onDiskSave} = createMachine();

        diskDrive.save(4, '', WORKING_RAM_START, 2);

        expect(onDiskSave.mock.calls).toEqual([[[buildEntry(4, [0, 0], '')]]]);
    });

    it('refuses a save that exceeds the disk', () => {
        const {diskDrive, onDiskFull} = createMachine({attachedDisk: [buildEntry(0, new Uint8Array(36864))]});

        diskDrive.save(4, '', 0, 1);

        expect([diskDrive.getSize(4), onDiskFull.mock.calls.length]).toEqual([0, 1]);
    });

    it('shows a staged save to the program but not to the host', () => {
        const {diskDrive, onDiskSave} = createMachine();
        diskDrive.setUnsavedChanges(true);

        diskDrive.save(4, 'MAP', 0, 2);

        expect([diskDrive.getComment(4), onDiskSave.mock.calls]).toEqual(['MAP', []]);
    });

    it('stores the staged saves as one version', () => {
        const {diskDrive, onDiskSave} = createMachine();
        diskDrive.setUnsavedChanges(true);
        diskDrive.save(4, '', WORKING_RAM_START, 1);
        diskDrive.save(5, '', WORKING_RAM_START, 1);

        diskDrive.setUnsavedChanges(false);

        expect(onDiskSave.mock.calls).toEqual([[[buildEntry(4, [0], ''), buildEntry(5, [0], '')]]]);
    });

    it('stores no staged save, and keeps the flag, if one did not fit', () => {
        const {diskDrive, onDiskSave, onDiskFull} = createMachine();
        diskDrive.setUnsavedChanges(true);
        diskDrive.save(4, '', 0, 32768);
        diskDrive.save(5, '', 0, 32768);

        diskDrive.setUnsavedChanges(false);

        expect(onDiskSave).not.toHaveBeenCalled();
        expect(onDiskFull).toHaveBeenCalledTimes(1);
        expect(diskDrive.state.hasUnsavedChanges).toBe(true);
    });

    it.each([
        ['loads an entry that does not fit in ROM', 5, false, 7],
        ['does not load an entry that fits in ROM', 4, false, 0],
        ['does not load the own entry of a tool', 5, true, 0],
    ])('%s in place of an empty file', (_, index, isToolRun, expectedByte) => {
        const {diskDrive, memory} = createMachine({dataDisk: [buildEntry(4, new Uint8Array(32768).fill(6)), buildEntry(5, [7])], isToolRun});

        diskDrive.load(index, WORKING_RAM_START, 1);

        expect(memory.readByte(WORKING_RAM_START)).toBe(expectedByte);
    });
});
