import {encode} from 'fast-png';
import {SYSTEM_PALETTE} from 'core/machine/frame';
import {Attribute} from 'core/machine/registers';
import {CHARACTER_SIDE} from '../characters';

/** A picture with one color index for each pixel. */
export class Raster {
    /**
     * @param {number} width
     * @param {number} height
     * @param {number} backdrop The initial color.
     */
    constructor(width, height, backdrop) {
        this.width = width;
        this.height = height;
        this.backdrop = backdrop;
        this.pixels = new Uint8Array(width * height).fill(backdrop);
    }

    /** Fills a rectangle that lies within the picture. */
    fillRect(left, top, width, height, color) {
        for (let y = top; y < top + height; y++) {
            this.pixels.fill(color, y * this.width + left, y * this.width + left + width);
        }
    }

    /**
     * Draws the opaque pixels of a character that lies within the picture.
     * @param {Uint8Array} values As from `decodeCharacter`.
     * @param {{left: number, top: number, palette: number[], attributes?: number}} options Only the flips of `attributes` count.
     */
    drawCharacter(values, {left, top, palette, attributes = 0}) {
        const {pixels, width} = this;
        const side = CHARACTER_SIDE;
        // XOR with 7 mirrors a coordinate from 0 to 7.
        const flipX = attributes & Attribute.FLIP_X ? side - 1 : 0;
        const flipY = attributes & Attribute.FLIP_Y ? side - 1 : 0;
        for (let y = 0; y < side; y++) {
            for (let x = 0; x < side; x++) {
                const value = values[(y ^ flipY) * side + (x ^ flipX)];
                if (value > 0) {
                    pixels[(top + y) * width + left + x] = palette[value];
                }
            }
        }
    }

    /** @returns {Raster} This picture, enlarged by the largest whole factor that fits, in the center of one at least as large. */
    enlargeTo(width, height) {
        const scale = Math.floor(Math.min(width / this.width, height / this.height));
        const left = (width - this.width * scale) >> 1;
        const top = (height - this.height * scale) >> 1;
        const result = new Raster(width, height, this.backdrop);
        for (let y = 0; y < this.height; y++) {
            const row = this.pixels.subarray(y * this.width, (y + 1) * this.width);
            const enlargedRow = scale === 1 ? row : new Uint8Array(this.width * scale).map((_, x) => row[Math.floor(x / scale)]);
            for (let copy = 0; copy < scale; copy++) {
                result.pixels.set(enlargedRow, (top + y * scale + copy) * width + left);
            }
        }
        return result;
    }

    /**
     * @param {{palette?: number[][], isCompressed?: boolean}} [options] Compression takes most of the time, so skip it for a picture that is only shown.
     * @returns {Uint8Array}
     */
    encodePng({palette = SYSTEM_PALETTE, isCompressed = true} = {}) {
        return encode({width: this.width, height: this.height, channels: 1, palette, data: this.pixels}, isCompressed ? {} : {zlib: {level: 0}});
    }
}
