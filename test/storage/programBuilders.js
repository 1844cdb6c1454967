import {encode as encodePng} from 'fast-png';
import {pickProgramFields} from 'core/program/program';

/**
 * @param {number} grayLevel 0 to 255.
 * @returns {Uint8Array} A 160 × 128 PNG of one color.
 */
export function buildThumbnail(grayLevel) {
    return encodePng({width: 160, height: 128, channels: 1, data: new Uint8Array(160 * 128).fill(grayLevel)});
}

/**
 * @param {number} index
 * @param {Iterable<number>} [bytes]
 * @param {string} [comment]
 * @returns {import('core/program/dataDisk').RomEntry}
 */
export function buildEntry(index, bytes = [1, 2, 3], comment = 'DATA') {
    return {index, comment, bytes: Uint8Array.from(bytes)};
}

/**
 * @param {Partial<import('core/program/program').ProgramFields>} [overrides]
 * @returns {import('core/program/program').ProgramFields}
 */
export function buildFields(overrides) {
    return pickProgramFields({name: 'Hello', sourceCode: 'PRINT "HI"\n', ...overrides});
}
