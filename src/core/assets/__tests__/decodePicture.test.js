import {encode} from 'fast-png';
import {zlibSync} from 'fflate';
import {buildPng, Color} from 'test/assets/assetBuilders';
import {decodePicture, TRANSPARENT} from '../picture/decodePicture';

const {BLACK, RED, WHITE} = Color;

/** Writes the variants that fast-png cannot encode. Checksums are left zero. */
function assemblePng({width, height, depth, colorType, isInterlaced = false, transparency, scanlines}) {
    const encodeUint32 = (value) => [value >> 24, value >> 16, value >> 8, value];
    const encodeChunk = (type, data) => [...encodeUint32(data.length), ...Buffer.from(type), ...data, 0, 0, 0, 0];
    return Uint8Array.from([
        ...Buffer.from('89504e470d0a1a0a', 'hex'),
        ...encodeChunk('IHDR', [...encodeUint32(width), ...encodeUint32(height), depth, colorType, 0, 0, Number(isInterlaced)]),
        ...(transparency ? encodeChunk('tRNS', transparency) : []),
        ...encodeChunk('IDAT', zlibSync(Uint8Array.from(scanlines))),
        ...encodeChunk('IEND', []),
    ]);
}

const encodeTwoPixels = (image) => encode({width: 2, height: 1, ...image});
const CLEAR_BLACK = [0, 0, 0, 0];

it.each([
    ['RGBA', encodeTwoPixels({data: Uint8Array.of(230, 30, 10, 200, 9, 9, 9, 100)}), [RED, TRANSPARENT]],
    ['RGB', encodeTwoPixels({channels: 3, data: Uint8Array.of(255, 0, 0, 250, 250, 250)}), [RED, WHITE]],
    ['16-bit RGB', encodeTwoPixels({channels: 3, depth: 16, data: Uint16Array.of(65535, 0, 0, 0, 0, 0)}), [RED, BLACK]],
    ['gray with alpha', encodeTwoPixels({channels: 2, data: Uint8Array.of(255, 255, 255, 0)}), [WHITE, TRANSPARENT]],
    ['indexed with alpha', encodeTwoPixels({channels: 1, palette: [CLEAR_BLACK, [255, 0, 0, 255]], data: Uint8Array.of(1, 0)}), [RED, TRANSPARENT]],
    ['1-bit gray with padded rows', assemblePng({width: 1, height: 2, depth: 1, colorType: 0, scanlines: [0, 0x80, 0, 0]}), [WHITE, BLACK]],
    [
        'interlaced 1-bit gray',
        assemblePng({width: 2, height: 2, depth: 1, colorType: 0, isInterlaced: true, scanlines: [0, 0x80, 0, 0, 0, 0x40]}),
        [WHITE, BLACK, BLACK, WHITE],
    ],
    [
        'RGB with a transparent color',
        assemblePng({width: 3, height: 1, depth: 8, colorType: 2, transparency: [0, 255, 0, 0, 0, 255], scanlines: [0, 255, 0, 255, 255, 0, 0, 0, 0, 0]}),
        [TRANSPARENT, RED, BLACK],
    ],
])('reads %s', (_format, bytes, expectedColors) => {
    expect([...decodePicture(bytes).pixels]).toEqual(expectedColors);
});

it.each([
    ['a JPEG', Uint8Array.of(0xff, 0xd8, 0xff, 0xe0, 0, 16, 74, 70, 73, 70), 'NOT_PNG'],
    ['an empty file', new Uint8Array(0), 'NOT_PNG'],
    ['a file that is cut short', buildPng(8, 8, () => RED).subarray(0, 50), 'DAMAGED'],
    ['too little image data', assemblePng({width: 8, height: 8, depth: 8, colorType: 0, scanlines: [0, 1]}), 'DAMAGED'],
    ['more image data than the header declares', assemblePng({width: 8, height: 8, depth: 8, colorType: 0, scanlines: new Uint8Array(1e6)}), 'DAMAGED'],
    ['a huge picture by its header alone', assemblePng({width: 60000, height: 60000, depth: 8, colorType: 6, scanlines: [0]}), 'TOO_MANY_PIXELS'],
])('refuses %s', (_description, bytes, code) => {
    expect(() => decodePicture(bytes)).toThrow(code);
});
