/** Characters after a replaced part that the next replacements can reach without splitting the string again. */
const WINDOW_LENGTH = 512;

/**
 * Replaces parts of strings. Programs fill a long string from left to right, and a JavaScript string cannot change in place.
 * Keeping the latest result split around the latest part makes each further replacement copy the string once instead of twice.
 */
export class StringSplicer {
    text = '';
    head = '';
    middle = '';
    tail = '';

    /** Returns `text` with `part` in place of the characters from `offset` on. The part must fit in `text`. */
    replacePart(text, offset, part) {
        const end = offset + part.length;
        if (offset < this.head.length || end > this.head.length + this.middle.length || text !== this.text) {
            this.head = text.slice(0, offset);
            this.middle = text.slice(offset, end + WINDOW_LENGTH);
            this.tail = text.slice(end + WINDOW_LENGTH);
        }
        const {head, middle} = this;
        this.middle = middle.slice(0, offset - head.length).concat(part, middle.slice(end - head.length));
        // `concat` copies the parts once, whereas two additions would copy the first one twice.
        this.text = head.concat(this.middle, this.tail);
        return this.text;
    }
}
