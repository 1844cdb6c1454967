const SEED = 0xabcd;

/** The number of clocks after which a shift register repeats. */
export const SEQUENCE_LENGTH = 65535;

function generateSequence() {
    const values = new Uint16Array(SEQUENCE_LENGTH);
    for (let index = 0, value = SEED; index < SEQUENCE_LENGTH; index++) {
        values[index] = value;
        value = (value >> 1) | (((value ^ (value >> 2) ^ (value >> 3) ^ (value >> 5)) & 1) << 15);
    }
    return values;
}

/** The values of a 16-bit linear-feedback shift register with taps at bits 0, 2, 3 and 5. A register is an index in it, so it can skip any number of clocks. */
export const SHIFT_REGISTER_SEQUENCE = generateSequence();
