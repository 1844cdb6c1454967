const {clz32} = Math;

/** Returns the index of the lowest set bit of a 32-bit mask, or -1 if there is none. */
export function findStartBit(mask) {
    return 31 - clz32(mask & -mask);
}

/** Returns the index after the highest set bit of a 32-bit mask, or 0 if there is none. */
export function findEndBit(mask) {
    return 32 - clz32(mask);
}

/** Returns the lowest run of set bits of a 32-bit mask. Adding the lowest set bit carries through that run, and so clears it. */
export function findLowestRun(mask) {
    return mask & ~(mask + (mask & -mask));
}
