import {legacyHookDecode} from '@exodus/bytes/encoding-lite.js';
import {decodeArchive} from './archive';
import {areBytesEqual} from './bytes';
import {MAX_FILE_BYTES} from './limits';
import {parseNxText} from './nxFormat';
import {pickProgramFields, validateProgramFields} from './program';
import {ProgramFileError, ProgramFileErrorCode} from './ProgramFileError';
import {normalizeProgramName} from './programName';

const ZIP_SIGNATURE = Uint8Array.of(0x50, 0x4b, 0x03, 0x04);
// A file that another app hands over can come without an extension.
const TEXT_EXTENSIONS = ['nx', 'bas', 'txt', ''];
const DEFAULT_NAME = 'Untitled';

function getExtension(fileName) {
    return /\.([a-z][a-z0-9]*)$/.exec(fileName.toLowerCase())?.[1] ?? '';
}

function readTextFile(fileName, bytes) {
    // The Encoding Standard's "decode": UTF-8, unless a byte order mark says UTF-16.
    const text = legacyHookDecode(bytes);
    if (text.includes('\0')) {
        throw new ProgramFileError(ProgramFileErrorCode.UNSUPPORTED_FILE_TYPE);
    }
    const {sourceCode, dataDisk} = parseNxText(text);
    // Browsers and text editors append their own extension, as in "game.nx.txt".
    const name = normalizeProgramName(fileName.replace(/(\.(nx|bas|txt)){1,2}$/i, '')) || DEFAULT_NAME;
    const kind = sourceCode.trim() === '' && dataDisk.length > 0 ? 'asset' : 'game';
    return validateProgramFields(pickProgramFields({name, kind, sourceCode, dataDisk}));
}

/**
 * Reads a `.dotcade` archive, whatever its name, or a `.nx`, `.bas` or `.txt` file.
 * @param {{fileName: string, bytes: Uint8Array}} file Untrusted.
 * @returns {import('./program').ProgramFields}
 * @throws {ProgramFileError} And no other error.
 */
export function readProgramFile({fileName, bytes}) {
    if (bytes.length > MAX_FILE_BYTES) {
        throw new ProgramFileError(ProgramFileErrorCode.FILE_TOO_LARGE, {maxBytes: MAX_FILE_BYTES});
    }
    if (areBytesEqual(bytes.subarray(0, ZIP_SIGNATURE.length), ZIP_SIGNATURE)) {
        return decodeArchive(bytes);
    }
    const extension = getExtension(fileName);
    if (!TEXT_EXTENSIONS.includes(extension)) {
        throw new ProgramFileError(extension === 'dotcade' ? ProgramFileErrorCode.DAMAGED_FILE : ProgramFileErrorCode.UNSUPPORTED_FILE_TYPE);
    }
    return readTextFile(fileName, bytes);
}
