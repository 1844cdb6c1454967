import {readRecordFile, writeRecordFile} from './recordFile';

// Writes alternate between two record files, so an interrupted write leaves the previous value intact.
function getSlotPath(directory, sequenceNumber) {
    return `${directory}/${sequenceNumber % 2}.record`;
}

async function readNewestSlot(fileSystem, directory) {
    const slots = await Promise.all([0, 1].map((slotIndex) => readRecordFile(fileSystem, getSlotPath(directory, slotIndex))));
    return slots.filter(Boolean).sort((first, second) => second.sequenceNumber - first.sequenceNumber)[0];
}

/**
 * @param {import('core/ports/fileSystem').FileSystem} fileSystem
 * @param {string} directory
 * @returns {Promise<object | null>} The last value that was written completely.
 */
export async function readDoubleBufferedFile(fileSystem, directory) {
    return (await readNewestSlot(fileSystem, directory))?.data ?? null;
}

/**
 * Replaces the value atomically. The caller serializes the writes to one `directory`.
 * @param {import('core/ports/fileSystem').FileSystem} fileSystem
 * @param {string} directory
 * @param {object} data Serializable as JSON.
 * @returns {Promise<void>}
 */
export async function writeDoubleBufferedFile(fileSystem, directory, data) {
    const newestSlot = await readNewestSlot(fileSystem, directory);
    const sequenceNumber = newestSlot ? newestSlot.sequenceNumber + 1 : 0;
    await writeRecordFile(fileSystem, getSlotPath(directory, sequenceNumber), {sequenceNumber, data});
}
