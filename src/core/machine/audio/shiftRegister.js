/** The start-up value of a shift register. */
export const SHIFT_REGISTER_SEED = 0xabcd;

/** Returns the next value of a 16-bit linear-feedback shift register with taps at bits 0, 2, 3 and 5. */
export function clockShiftRegister(value) {
    return (value >> 1) | (((value ^ (value >> 2) ^ (value >> 3) ^ (value >> 5)) & 1) << 15);
}
