import {DEFAULT_FONT} from 'core/machine/defaultFont';
import {ROM_SIZE} from 'core/machine/registers';
import {EntryIndex} from 'core/machine/Rom';
import {getDiskSize, getEntry} from 'core/program/dataDisk';
import {MAX_DISK_BYTES} from 'core/program/limits';

/**
 * @param {import('core/program/dataDisk').DataDisk} disk
 * @returns {{usedBytes: number, freeDiskBytes: number, freeRomBytes: number}} `freeRomBytes` allows for the default font, unless the disk
 *     has its own entry 0. It is negative once the font or an entry no longer fits in ROM.
 */
export function measureDiskSpace(disk) {
    const usedBytes = getDiskSize(disk);
    const fontBytes = getEntry(disk, EntryIndex.FONT) ? 0 : DEFAULT_FONT.length;
    return {usedBytes, freeDiskBytes: MAX_DISK_BYTES - usedBytes, freeRomBytes: ROM_SIZE - fontBytes - usedBytes};
}
