// Many programs clear, fill or copy the same cells in every frame. These tags identify such a write to a row of a plane in `DirtyBlockSet`,
// so that it is skipped while it is still the row's latest write. Each tag's magnitude is below 2^28, which Hermes stores without allocating.

const COLUMN_RANGE = 32;
const COUNT_RANGE = 64;

/** Returns the positive tag of filling `count` cells from column `left` with `cell`. `count` must be from 1 to 32. */
export function getFillTag(cell, left, count) {
    return (cell * COLUMN_RANGE + left) * COUNT_RANGE + count;
}

/** Returns the negative tag of copying `count` cells from the ROM address `source` to column `left`. */
export function getCopyTag(source, left, count) {
    return -getFillTag(source, left, count);
}

/** The tag of zeroing a whole row. */
export const CLEAR_TAG = getFillTag(0, 0, COLUMN_RANGE);
