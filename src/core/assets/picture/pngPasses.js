import {decode} from 'fast-png';
import {Unzlib, zlibSync} from 'fflate';
import {encodeUtf8} from 'core/program/text';
import {PictureError, PictureErrorCode} from './PictureError';

// fast-png inflates without a limit, and misreads interlaced images of fewer than 8 bits a pixel. So it is given only non-interlaced images
// that are rebuilt from data of a checked size.

/** Maximum width and height of a PNG: a whole sheet, enlarged 8 times. */
const MAX_PNG_SIDE = 1024;

const SIGNATURE_BYTES = 8;
const CHUNK_HEADER_BYTES = 8;
const CHECKSUM_BYTES = 4;
const Header = Object.freeze({WIDTH: 0, HEIGHT: 4, BIT_DEPTH: 8, COLOR_TYPE: 9, INTERLACE: 12});
const CHANNEL_COUNTS = {0: 1, 2: 3, 3: 1, 4: 2, 6: 4};
// Deflate expands its input about 1,000 times at most, so one step yields at most 4 MB.
const INFLATE_STEP_BYTES = 4096;

// Each pass is [left, top, stepX, stepY].
const SINGLE_PASS = [[0, 0, 1, 1]];
const ADAM7_PASSES = [
    [0, 0, 8, 8],
    [4, 0, 8, 8],
    [0, 4, 4, 8],
    [2, 0, 4, 4],
    [0, 2, 2, 4],
    [1, 0, 2, 2],
    [0, 1, 1, 2],
];

const readUint32 = (bytes, offset) => new DataView(bytes.buffer, bytes.byteOffset, bytes.length).getUint32(offset);
const encodeUint32 = (value) => Uint8Array.of(value >> 24, value >> 16, value >> 8, value);

function concatenateBytes(parts) {
    const bytes = new Uint8Array(parts.reduce((length, part) => length + part.length, 0));
    let offset = 0;
    for (const part of parts) {
        bytes.set(part, offset);
        offset += part.length;
    }
    return bytes;
}

function readChunks(bytes) {
    const chunks = [];
    for (let offset = SIGNATURE_BYTES; chunks.at(-1)?.type !== 'IEND';) {
        const start = offset + CHUNK_HEADER_BYTES;
        const end = start + readUint32(bytes, offset);
        chunks.push({type: String.fromCharCode(...bytes.subarray(start - 4, start)), data: bytes.subarray(start, end)});
        offset = end + CHECKSUM_BYTES;
    }
    return chunks;
}

/** The checksums are left zero, as fast-png does not verify them. */
function writeChunks(signature, chunks) {
    return concatenateBytes([signature, ...chunks.flatMap(({type, data}) => [encodeUint32(data.length), encodeUtf8(type), data, encodeUint32(0)])]);
}

function inflateExactly(compressedBytes, byteCount) {
    const bytes = new Uint8Array(byteCount);
    let length = 0;
    // `set` throws as soon as the output exceeds `byteCount`.
    const inflater = new Unzlib((output) => {
        bytes.set(output, length);
        length += output.length;
    });
    for (let offset = 0; offset < compressedBytes.length; offset += INFLATE_STEP_BYTES) {
        inflater.push(compressedBytes.subarray(offset, offset + INFLATE_STEP_BYTES), offset + INFLATE_STEP_BYTES >= compressedBytes.length);
    }
    if (length !== byteCount) {
        throw new RangeError(`Image data has ${length} bytes, expected ${byteCount}`);
    }
    return bytes;
}

function listPasses(header, width, height) {
    const bitsPerPixel = header[Header.BIT_DEPTH] * CHANNEL_COUNTS[header[Header.COLOR_TYPE]];
    if (!(bitsPerPixel <= 64)) {
        throw new RangeError(`Invalid bit depth ${header[Header.BIT_DEPTH]} or color type ${header[Header.COLOR_TYPE]}`);
    }
    return (header[Header.INTERLACE] ? ADAM7_PASSES : SINGLE_PASS)
        .map(([left, top, stepX, stepY]) => ({left, top, stepX, stepY, width: Math.ceil((width - left) / stepX), height: Math.ceil((height - top) / stepY)}))
        .filter((pass) => pass.width > 0 && pass.height > 0)
        .map((pass) => ({...pass, byteCount: pass.height * (1 + Math.ceil((pass.width * bitsPerPixel) / 8))}));
}

/**
 * @param {Uint8Array} bytes A PNG file.
 * @returns {{width: number, height: number, passes: {left: number, top: number, stepX: number, stepY: number, image: object}[]}} Pixel (x, y)
 *     of a pass's `image`, a result of fast-png, belongs at (left + x × stepX, top + y × stepY).
 * @throws {Error} A `PictureError` of code TOO_MANY_PIXELS, or any other error for a damaged file.
 */
export function decodePngPasses(bytes) {
    const chunks = readChunks(bytes);
    const header = chunks.find(({type}) => type === 'IHDR').data;
    const [width, height] = [readUint32(header, Header.WIDTH), readUint32(header, Header.HEIGHT)];
    if (Math.max(width, height) > MAX_PNG_SIDE) {
        throw new PictureError(PictureErrorCode.TOO_MANY_PIXELS, {width, height, maxSide: MAX_PNG_SIDE});
    }

    const passes = listPasses(header, width, height);
    const byteCount = passes.reduce((total, pass) => total + pass.byteCount, 0);
    const colorChunks = chunks.filter(({type}) => type === 'PLTE' || type === 'tRNS');
    let scanlines = inflateExactly(concatenateBytes(chunks.filter(({type}) => type === 'IDAT').map(({data}) => data)), byteCount);

    for (const pass of passes) {
        const passHeader = concatenateBytes([encodeUint32(pass.width), encodeUint32(pass.height), header.subarray(Header.BIT_DEPTH, Header.INTERLACE), [0]]);
        const imageData = zlibSync(scanlines.subarray(0, pass.byteCount), {level: 0});
        const passChunks = [{type: 'IHDR', data: passHeader}, ...colorChunks, {type: 'IDAT', data: imageData}, {type: 'IEND', data: []}];
        pass.image = decode(writeChunks(bytes.subarray(0, SIGNATURE_BYTES), passChunks));
        scanlines = scanlines.subarray(pass.byteCount);
    }
    return {width, height, passes};
}
