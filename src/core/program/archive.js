import {Unzip, UnzipInflate, zipSync} from 'fflate';
import {z} from 'zod';
import {areBytesEqual, computeChecksum} from './bytes';
import {decodeDataDisk, encodeDataDisk} from './dataDisk';
import {MAX_DISK_BYTES, MAX_SOURCE_BYTES, MAX_THUMBNAIL_BYTES} from './limits';
import {pickProgramFields, PROGRAM_KINDS, validateProgramFields} from './program';
import {ProgramFileError, ProgramFileErrorCode} from './ProgramFileError';
import {normalizeProgramName} from './programName';
import {decodeUtf8, encodeUtf8, normalizeText} from './text';

/** @typedef {import('./program').ProgramFields} ProgramFields */

const FORMAT_NAME = 'dotcade';
const FORMAT_VERSION = 1;
const MAX_MANIFEST_BYTES = 16 * 1024;
const MAX_DISK_HEADER_BYTES = 4 * 1024;

// Deflate expands at most 1,032 times, so a file that understates its size is stopped within about 1 MB of output.
const INPUT_CHUNK_BYTES = 1024;

// A constant date makes equal programs give equal archives, and keeps the time of sending private.
const ENTRY_DATE = new Date(2000, 0, 1);

// The PNG signature, then the start of an IHDR chunk for 160 × 128 pixels.
const THUMBNAIL_HEADER = Uint8Array.of(0x89, 0x50, 0x4e, 0x47, 0x0d, 0x0a, 0x1a, 0x0a, 0, 0, 0, 13, 0x49, 0x48, 0x44, 0x52, 0, 0, 0, 160, 0, 0, 0, 128);

const {DAMAGED_FILE, DISK_TOO_LARGE, NEWER_VERSION, SOURCE_TOO_LARGE, UNSUPPORTED_FILE_TYPE} = ProgramFileErrorCode;

const FILE_LIMITS = {
    'manifest.json': {bufferSize: MAX_MANIFEST_BYTES, code: DAMAGED_FILE},
    'source.bas': {bufferSize: MAX_SOURCE_BYTES, code: SOURCE_TOO_LARGE, parameters: {maxBytes: MAX_SOURCE_BYTES}},
    'disk.bin': {bufferSize: MAX_DISK_BYTES + MAX_DISK_HEADER_BYTES, code: DISK_TOO_LARGE, parameters: {maxBytes: MAX_DISK_BYTES}},
    'thumbnail.png': {bufferSize: MAX_THUMBNAIL_BYTES, code: DAMAGED_FILE},
};

const manifestSchema = z.object({
    version: z.literal(FORMAT_VERSION),
    name: z.string().transform(normalizeProgramName).pipe(z.string().min(1)),
    kind: z.enum(PROGRAM_KINDS),
    origin: z.object({id: z.guid(), title: z.string().max(120), handle: z.string().max(20)}).nullable(),
    isThumbnailChosen: z.boolean().default(false),
    checksums: z.object({'source.bas': z.string(), 'disk.bin': z.string(), 'thumbnail.png': z.string().optional()}),
});

/**
 * @param {Partial<ProgramFields>} program
 * @returns {Uint8Array} A `.dotcade` file.
 */
export function encodeArchive(program) {
    const {name, kind, sourceCode, dataDisk, thumbnail, isThumbnailChosen, originId, originTitle, originHandle} = pickProgramFields(program);
    const files = {'source.bas': encodeUtf8(sourceCode), 'disk.bin': encodeDataDisk(dataDisk), ...(thumbnail && {'thumbnail.png': thumbnail})};
    const manifest = {
        format: FORMAT_NAME,
        version: FORMAT_VERSION,
        name,
        kind,
        origin: originId && {id: originId, title: originTitle ?? '', handle: originHandle ?? ''},
        ...(isThumbnailChosen && {isThumbnailChosen}),
        checksums: Object.fromEntries(Object.entries(files).map(([fileName, bytes]) => [fileName, computeChecksum(bytes)])),
    };
    return zipSync({'manifest.json': encodeUtf8(JSON.stringify(manifest)), ...files}, {mtime: ENTRY_DATE});
}

function extractFile(archive, fileName) {
    const {bufferSize, code, parameters} = FILE_LIMITS[fileName];
    const buffer = new Uint8Array(bufferSize);
    let size = 0;
    let isComplete = false;
    const appendChunk = (error, chunk, isFinal) => {
        if (error || size + chunk.length > bufferSize) {
            throw error ?? new ProgramFileError(code, parameters);
        }
        buffer.set(chunk, size);
        size += chunk.length;
        isComplete = isFinal;
    };
    const unzip = new Unzip((file) => {
        if (file.name === fileName) {
            file.ondata = appendChunk;
            file.start();
        }
    });
    unzip.register(UnzipInflate);
    for (let offset = 0; offset < archive.length && !isComplete; offset += INPUT_CHUNK_BYTES) {
        unzip.push(archive.subarray(offset, offset + INPUT_CHUNK_BYTES), offset + INPUT_CHUNK_BYTES >= archive.length);
    }
    return isComplete ? buffer.slice(0, size) : null;
}

function readManifest(archive) {
    const bytes = extractFile(archive, 'manifest.json');
    const manifest = bytes && JSON.parse(decodeUtf8(bytes));
    if (manifest?.format !== FORMAT_NAME) {
        throw new ProgramFileError(UNSUPPORTED_FILE_TYPE);
    }
    if (manifest.version > FORMAT_VERSION) {
        throw new ProgramFileError(NEWER_VERSION, {version: manifest.version});
    }
    return manifestSchema.parse(manifest);
}

function readVerifiedFile(archive, fileName, checksums) {
    const bytes = extractFile(archive, fileName);
    if (bytes === null || computeChecksum(bytes) !== checksums[fileName]) {
        throw new ProgramFileError(DAMAGED_FILE);
    }
    return bytes;
}

function readThumbnail(archive, checksums) {
    const thumbnail = readVerifiedFile(archive, 'thumbnail.png', checksums);
    if (!areBytesEqual(thumbnail.subarray(0, THUMBNAIL_HEADER.length), THUMBNAIL_HEADER)) {
        throw new ProgramFileError(DAMAGED_FILE);
    }
    return thumbnail;
}

function readFields(archive) {
    const {name, kind, origin, isThumbnailChosen, checksums} = readManifest(archive);
    const hasThumbnail = checksums['thumbnail.png'] !== undefined;
    return pickProgramFields({
        name,
        kind,
        sourceCode: normalizeText(decodeUtf8(readVerifiedFile(archive, 'source.bas', checksums))),
        dataDisk: decodeDataDisk(readVerifiedFile(archive, 'disk.bin', checksums)),
        thumbnail: hasThumbnail ? readThumbnail(archive, checksums) : null,
        isThumbnailChosen: hasThumbnail && isThumbnailChosen,
        originId: origin?.id,
        originTitle: origin?.title,
        originHandle: origin?.handle,
    });
}

/**
 * @param {Uint8Array} archive An untrusted `.dotcade` file.
 * @returns {ProgramFields}
 * @throws {ProgramFileError} And no other error.
 */
export function decodeArchive(archive) {
    try {
        return validateProgramFields(readFields(archive));
    } catch (error) {
        // The zip, JSON and schema libraries each report malformed input with their own error type.
        throw error instanceof ProgramFileError ? error : new ProgramFileError(DAMAGED_FILE);
    }
}
