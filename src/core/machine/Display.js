import {COLORS_START, DISPLAY_REGISTER, RASTER_REGISTER, SCROLL_HIGH_REGISTER, SCROLL_START} from './registers';

const PALETTE_BYTES = 4;

/**
 * Returns a 9-bit scroll offset.
 * @param {Uint8Array} memoryBytes
 * @param {number} index 0 to 3: BG 0 x, BG 0 y, BG 1 x, BG 1 y.
 */
export function readScrollOffset(memoryBytes, index) {
    return memoryBytes[SCROLL_START + index] | (((memoryBytes[SCROLL_HIGH_REGISTER] >> index) & 1) << 8);
}

/** The color, scroll and display registers. */
export class Display {
    /** @param {import('./Memory').Memory} memory */
    constructor(memory) {
        this.memory = memory;
    }

    /** Stores the colors that are not undefined. */
    setPalette = (palette, color0, color1, color2, color3) => {
        const {bytes, words} = this.memory;
        const address = COLORS_START + palette * PALETTE_BYTES;
        const previousWord = words[address >> 2];
        if (color0 !== undefined) {
            bytes[address] = color0;
        }
        if (color1 !== undefined) {
            bytes[address + 1] = color1;
        }
        if (color2 !== undefined) {
            bytes[address + 2] = color2;
        }
        if (color3 !== undefined) {
            bytes[address + 3] = color3;
        }
        if (words[address >> 2] !== previousWord) {
            this.memory.dirtyBlocks.hasColorWrite = true;
        }
    };

    getColor(palette, index) {
        return this.memory.bytes[COLORS_START + palette * PALETTE_BYTES + index];
    }

    /** Stores both offsets modulo 512. */
    setScroll = (plane, x, y) => {
        const {bytes, dirtyBlocks} = this.memory;
        const index = plane * 2;
        const highBits = ((x >> 8) & 1) | ((y >> 7) & 2);
        bytes[SCROLL_START + index] = x;
        bytes[SCROLL_START + index + 1] = y;
        bytes[SCROLL_HIGH_REGISTER] = (bytes[SCROLL_HIGH_REGISTER] & ~(3 << index)) | (highBits << index);
        dirtyBlocks.hasDisplayWrite = true;
    };

    getScrollX = (plane) => readScrollOffset(this.memory.bytes, plane * 2);

    getScrollY = (plane) => readScrollOffset(this.memory.bytes, plane * 2 + 1);

    /** Replaces the `DisplayFlag` bits that `mask` selects. */
    setFlags(mask, bits) {
        this.memory.writeBits(DISPLAY_REGISTER, mask, bits);
    }

    getFlags() {
        return this.memory.bytes[DISPLAY_REGISTER];
    }

    getRasterLine = () => this.memory.bytes[RASTER_REGISTER];
}
