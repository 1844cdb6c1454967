import {areBytesEqual} from './bytes';
import {ENTRY_COUNT, MAX_COMMENT_LENGTH, MAX_DISK_BYTES} from './limits';
import {ProgramFileError, ProgramFileErrorCode} from './ProgramFileError';
import {decodeUtf8, encodeUtf8, truncateText} from './text';

/**
 * @typedef {object} RomEntry
 * @property {number} index 0 to 15.
 * @property {string} comment Up to 31 characters.
 * @property {Uint8Array} bytes
 */

/** @typedef {RomEntry[]} DataDisk Non-empty entries in ascending order of index. Never mutated. */

const FORMAT_VERSION = 1;
// An encoded entry has an index (1 byte), a comment length (1 byte) and a data length (2 bytes).
const ENTRY_OVERHEAD_BYTES = 4;

const TYPE_BY_INDEX = {0: 'characters', 1: 'palette', 2: 'characters', 3: 'background'};
const SOUND_INDEX = 15;
const TYPE_WORDS = [
    {type: 'characters', pattern: /\b(CHARACTERS?|CHARS?|FONT)\b/i},
    {type: 'palette', pattern: /\bPALETTES?\b/i},
    {type: 'background', pattern: /\b(BACKGROUNDS?|BG|MAP)\b/i},
    {type: 'music', pattern: /\bMUSIC\b/i},
    {type: 'sound', pattern: /\bSOUNDS?\b/i},
];

/**
 * @param {DataDisk} disk
 * @param {number} index
 * @returns {RomEntry | undefined}
 */
export function getEntry(disk, index) {
    return disk.find((entry) => entry.index === index);
}

/**
 * @param {DataDisk} disk
 * @param {number} index
 * @returns {DataDisk} A new disk without the entry.
 */
export function removeEntry(disk, index) {
    return disk.filter((entry) => entry.index !== index);
}

/**
 * Adds or replaces an entry; empty `bytes` remove it. The caller compares `getDiskSize` of the result with `MAX_DISK_BYTES`.
 * @param {DataDisk} disk
 * @param {RomEntry} entry Its comment is truncated to `MAX_COMMENT_LENGTH`.
 * @returns {DataDisk} A new disk.
 */
export function setEntry(disk, {index, comment, bytes}) {
    const otherEntries = removeEntry(disk, index);
    if (bytes.length === 0) {
        return otherEntries;
    }
    return [...otherEntries, {index, comment: truncateText(comment, MAX_COMMENT_LENGTH), bytes}].sort((first, second) => first.index - second.index);
}

/**
 * @param {DataDisk} disk
 * @returns {number} The byte count that `MAX_DISK_BYTES` limits.
 */
export function getDiskSize(disk) {
    return disk.reduce((size, entry) => size + entry.bytes.length, 0);
}

/**
 * @param {DataDisk} disk
 * @throws {ProgramFileError} DISK_TOO_LARGE if the size of `disk` exceeds `MAX_DISK_BYTES`.
 */
export function checkDiskSize(disk) {
    if (getDiskSize(disk) > MAX_DISK_BYTES) {
        throw new ProgramFileError(ProgramFileErrorCode.DISK_TOO_LARGE, {maxBytes: MAX_DISK_BYTES});
    }
}

/**
 * @param {RomEntry} first
 * @param {RomEntry} second
 * @returns {boolean}
 */
export function areEntriesEqual(first, second) {
    return first.index === second.index && first.comment === second.comment && areBytesEqual(first.bytes, second.bytes);
}

/**
 * @param {DataDisk} first
 * @param {DataDisk} second
 * @returns {boolean}
 */
export function areDisksEqual(first, second) {
    return first.length === second.length && first.every((entry, position) => areEntriesEqual(entry, second[position]));
}

/**
 * Derives an entry's type from its index or, for an index without a fixed use, from the type word in its comment.
 * @param {RomEntry} entry
 * @returns {'characters' | 'palette' | 'background' | 'sound' | 'music' | 'custom'}
 */
export function getEntryType({index, comment}) {
    const commentType = TYPE_WORDS.find(({pattern}) => pattern.test(comment))?.type;
    if (index === SOUND_INDEX) {
        return commentType === 'music' ? 'music' : 'sound';
    }
    return TYPE_BY_INDEX[index] ?? commentType ?? 'custom';
}

/**
 * @param {DataDisk} disk
 * @returns {Uint8Array} The contents of `disk.bin`.
 */
export function encodeDataDisk(disk) {
    const comments = disk.map((entry) => encodeUtf8(entry.comment));
    const headersSize = comments.reduce((size, comment) => size + ENTRY_OVERHEAD_BYTES + comment.length, 0);
    const output = new Uint8Array(1 + headersSize + getDiskSize(disk));
    output[0] = FORMAT_VERSION;
    let offset = 1;
    disk.forEach(({index, bytes}, position) => {
        const header = [index, comments[position].length, ...comments[position], bytes.length & 0xff, bytes.length >> 8];
        output.set(header, offset);
        output.set(bytes, offset + header.length);
        offset += header.length + bytes.length;
    });
    return output;
}

function createByteReader(bytes) {
    let offset = 0;
    return {
        isAtEnd: () => offset === bytes.length,
        readBytes(byteCount) {
            if (offset + byteCount > bytes.length) {
                throw new ProgramFileError(ProgramFileErrorCode.DAMAGED_FILE);
            }
            offset += byteCount;
            return new Uint8Array(bytes.subarray(offset - byteCount, offset));
        },
    };
}

function readEntry(reader) {
    const [index, commentSize] = reader.readBytes(2);
    const comment = truncateText(decodeUtf8(reader.readBytes(commentSize)), MAX_COMMENT_LENGTH);
    const [lowByte, highByte] = reader.readBytes(2);
    return {index, comment, bytes: reader.readBytes(lowByte | (highByte << 8))};
}

/**
 * @param {Uint8Array} bytes The contents of `disk.bin`.
 * @returns {DataDisk}
 * @throws {ProgramFileError} DAMAGED_FILE, NEWER_VERSION or DISK_TOO_LARGE.
 */
export function decodeDataDisk(bytes) {
    const reader = createByteReader(bytes);
    const [version] = reader.readBytes(1);
    if (version !== FORMAT_VERSION) {
        throw new ProgramFileError(version > FORMAT_VERSION ? ProgramFileErrorCode.NEWER_VERSION : ProgramFileErrorCode.DAMAGED_FILE, {version});
    }
    const disk = [];
    let previousIndex = -1;
    while (!reader.isAtEnd()) {
        const entry = readEntry(reader);
        if (entry.index <= previousIndex || entry.index >= ENTRY_COUNT || entry.bytes.length === 0) {
            throw new ProgramFileError(ProgramFileErrorCode.DAMAGED_FILE);
        }
        disk.push(entry);
        previousIndex = entry.index;
    }
    checkDiskSize(disk);
    return disk;
}
