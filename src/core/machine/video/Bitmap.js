// A pixel is a byte: the color in bits 0-1, the palette in bits 2-4, priority in bit 5 and opacity in bit 6. Bit 7 marks a position
// where `blendSpriteRow` met an opaque sprite. A transparent pixel is 0, which selects the backdrop.
// A word is four pixels, with the leftmost one in the low byte.

/** A bitmap of pixels, with views for copying one, four or eight of them at a time. */
export class Bitmap {
    /**
     * @param {number} stride Bytes from one row to the next, a multiple of 8.
     * @param {number} height
     * @param {number} [origin] Bytes before the first row, a multiple of 8.
     */
    constructor(stride, height, origin = 0) {
        this.stride = stride;
        this.height = height;
        this.origin = origin;
        this.bytes = new Uint8Array(origin + stride * height);
        this.words = new Int32Array(this.bytes.buffer);
        // Eight pixels without bit 7 never form a NaN, so copying them as one double preserves every bit.
        this.octets = new Float64Array(this.bytes.buffer);
    }

    /** Returns a view of the first `width` pixels of each row, so that `set` can copy a row without an allocation. */
    createRowViews(width) {
        const {bytes, origin, stride} = this;
        return Array.from({length: this.height}, (_, y) => bytes.subarray(origin + y * stride, origin + y * stride + width));
    }

    /** Returns a view of each group of `rowCount` whole rows. */
    createStripViews(rowCount) {
        const {bytes, origin} = this;
        const length = rowCount * this.stride;
        return Array.from({length: this.height / rowCount}, (_, index) => bytes.subarray(origin + index * length, origin + (index + 1) * length));
    }
}
