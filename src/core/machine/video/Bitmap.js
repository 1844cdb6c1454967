// A pixel is a byte: the color in bits 0-1, the palette in bits 2-4, priority in bit 5 and opacity in bit 6. Bit 7 is always clear.
// A transparent pixel is 0, which selects the backdrop. A word is four pixels, with the leftmost one in the low byte.

/** The most rows that `copyRows` takes at once, which bounds the number of views that a bitmap keeps. */
export const MAX_COPIED_ROWS = 20;

/** A bitmap of pixels, with views for copying one, four or eight of them at a time. */
export class Bitmap {
    /**
     * @param {number} stride Bytes from one row to the next, a multiple of 8.
     * @param {number} height
     * @param {number} [origin] Bytes of padding before the first row, a multiple of 8. Only `bytes` includes them.
     */
    constructor(stride, height, origin = 0) {
        this.stride = stride;
        this.origin = origin;
        this.bytes = new Uint8Array(origin + stride * height);
        this.words = new Int32Array(this.bytes.buffer, origin);
        // Eight pixels without bit 7 never form a NaN, so copying them as one double preserves every bit.
        this.octets = new Float64Array(this.bytes.buffer, origin);
        // Hermes does not cache the lookup of a typed array's method, which costs as much as a short copy.
        this.setBytes = this.bytes.set.bind(this.bytes);
        this.fillOctets = this.octets.fill.bind(this.octets);
        this.viewsByRowCount = [];
    }

    /** Copies whole rows to the bitmap `target` with one `set`. Creating its source view costs three times the copy, so each view is kept. */
    copyRows(top, rowCount, target, offset) {
        const views = (this.viewsByRowCount[rowCount] ??= []);
        const view = (views[top] ??= this.bytes.subarray(this.origin + top * this.stride, this.origin + (top + rowCount) * this.stride));
        target.setBytes(view, offset);
    }
}
