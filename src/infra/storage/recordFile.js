import {computeChecksum} from 'core/program/bytes';
import {ProgramFileError, ProgramFileErrorCode} from 'core/program/ProgramFileError';
import {decodeUtf8, encodeUtf8} from 'core/program/text';

// A record file is a line with the CRC-32 of the remaining bytes, then the JSON `{"version", "value"}`.
const FORMAT_VERSION = 1;
const CHECKSUM_LINE_LENGTH = 9;

/**
 * @param {import('core/ports/fileSystem').FileSystem} fileSystem
 * @param {string} path
 * @param {object} value Serializable as JSON.
 * @returns {Promise<void>}
 */
export function writeRecordFile(fileSystem, path, value) {
    const body = encodeUtf8(JSON.stringify({version: FORMAT_VERSION, value}));
    const bytes = new Uint8Array(CHECKSUM_LINE_LENGTH + body.length);
    bytes.set(encodeUtf8(`${computeChecksum(body)}\n`));
    bytes.set(body, CHECKSUM_LINE_LENGTH);
    return fileSystem.writeFile(path, bytes);
}

/**
 * @param {import('core/ports/fileSystem').FileSystem} fileSystem
 * @param {string} path
 * @returns {Promise<object | null>} Null if the file is missing or fails its checksum.
 * @throws {ProgramFileError} NEWER_VERSION, so that a newer app's file is never discarded as damaged.
 */
export async function readRecordFile(fileSystem, path) {
    const bytes = await fileSystem.readFile(path);
    if (bytes === null) {
        return null;
    }
    const body = bytes.subarray(CHECKSUM_LINE_LENGTH);
    if (body.length === 0 || decodeUtf8(bytes.subarray(0, CHECKSUM_LINE_LENGTH)) !== `${computeChecksum(body)}\n`) {
        return null;
    }
    const {version, value} = JSON.parse(decodeUtf8(body));
    if (version > FORMAT_VERSION) {
        throw new ProgramFileError(ProgramFileErrorCode.NEWER_VERSION, {version});
    }
    return value;
}
