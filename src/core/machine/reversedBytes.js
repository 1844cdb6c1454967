function reverseBits(byte) {
    let reversed = 0;
    for (let bit = 0; bit < 8; bit++) {
        reversed = (reversed << 1) | ((byte >> bit) & 1);
    }
    return reversed;
}

/** Each byte with its bits in reverse order, which flips a row of a character horizontally. */
export const REVERSED_BYTES = Uint8Array.from({length: 256}, (_, byte) => reverseBits(byte));
