import {SYSTEM_PALETTE} from 'core/machine/frame';

/**
 * @param {number} color An index of SYSTEM_PALETTE.
 * @returns {string} A value for a style, such as `rgb(85,170,255)`.
 */
export function formatSystemColor(color) {
    return `rgb(${SYSTEM_PALETTE[color].join()})`;
}
