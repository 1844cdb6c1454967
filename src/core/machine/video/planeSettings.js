// A plane's settings are its registers packed into one number: the low bytes of scroll x and y, bit 8 of each, then two flags. 0 is a hidden plane.
// They are read from two words: the display register with BG 0 x, BG 0 y and BG 1 x, and then BG 1 y with the register of the high bits.
import {DisplayFlag} from '../registers';

const {BG0, BG1, BG0_LARGE_CELLS, BG1_LARGE_CELLS} = DisplayFlag;
const IS_VISIBLE = 0x80000;

/** Bit 8 of scroll x. */
export const SCROLL_X_HIGH = 0x10000;
/** Bit 8 of scroll y. */
export const SCROLL_Y_HIGH = 0x20000;
/** Set for 16 × 16 cells. */
export const HAS_LARGE_CELLS = 0x40000;
/** All settings are below this value. */
export const SETTINGS_RANGE = 0x100000;

/** Returns the settings of BG 0. */
export function readFrontSettings(lowWord, highWord) {
    const scrollBits = ((lowWord >> 8) & 0xffff) + ((highWord & 0x0300) << 8);
    return lowWord & BG0 ? IS_VISIBLE + (lowWord & BG0_LARGE_CELLS ? HAS_LARGE_CELLS : 0) + scrollBits : 0;
}

/** Returns the settings of BG 1. */
export function readBackSettings(lowWord, highWord) {
    const scrollBits = (lowWord >>> 24) + ((highWord & 0xff) << 8) + ((highWord & 0x0c00) << 6);
    return lowWord & BG1 ? IS_VISIBLE + (lowWord & BG1_LARGE_CELLS ? HAS_LARGE_CELLS : 0) + scrollBits : 0;
}
