import {encode} from 'fast-png';
import {encodeSheet} from 'core/assets/characters';
import {SYSTEM_PALETTE} from 'core/machine/frame';
import {buildEntry} from 'test/storage/programBuilders';

/** @typedef {import('core/program/dataDisk').RomEntry} RomEntry */

/** Some of the console's 64 colors. */
export const Color = Object.freeze({BLACK: 0, BLUE: 3, BACKDROP: 5, GREEN: 12, RED: 48, MAGENTA: 51, YELLOW: 60, WHITE: 63});

/**
 * @param {Record<number, number>} valuesByCharacter The pixel value, 1 to 3, that fills each character.
 * @returns {RomEntry}
 */
export function buildSheetEntry(valuesByCharacter, {index = 2, comment = 'MAIN CHARACTERS'} = {}) {
    const characters = [];
    Object.entries(valuesByCharacter).forEach(([character, value]) => (characters[character] = new Uint8Array(64).fill(value)));
    return buildEntry(index, encodeSheet(characters), comment);
}

/**
 * @param {number[][]} palettes Four colors each, from palette 0.
 * @returns {RomEntry}
 */
export function buildPalettesEntry(palettes, {index = 1, comment = 'MAIN PALETTES'} = {}) {
    return buildEntry(index, palettes.flat(), comment);
}

/**
 * @param {[character: number, attributes: number][]} cells
 * @returns {RomEntry} A map of one row, unless `width` is given.
 */
export function buildMapEntry(cells, {index = 3, comment = 'MAIN BG', hasLargeCells = false, width = cells.length} = {}) {
    return buildEntry(index, [0, Number(hasLargeCells), width, cells.length / width, ...cells.flat()], comment);
}

/**
 * @param {object} parts
 * @param {number[][]} [parts.presets] Up to eight bytes each, from preset 0.
 * @param {number[][]} [parts.patterns] Up to four bytes each, from pattern 0. Other voices have no track.
 * @param {number[][]} [parts.tracks] The first bytes of each, from track 0.
 * @returns {RomEntry}
 */
export function buildSoundEntry({presets = [], patterns = [], tracks = []}, {index = 15, comment = 'MAIN SOUND'} = {}) {
    const bytes = new Uint8Array(384 + 96 * tracks.length).fill(64, 128, 384);
    presets.forEach((preset, presetIndex) => bytes.set(preset, 8 * presetIndex));
    patterns.forEach((pattern, patternIndex) => bytes.set(pattern, 128 + 4 * patternIndex));
    tracks.forEach((track, trackIndex) => bytes.set(track, 384 + 96 * trackIndex));
    return buildEntry(index, bytes, comment);
}

/** A sound entry with one song: a single pattern that starts with a loud note. */
export const SONG_ENTRY = buildSoundEntry({presets: [[8, 0, 0, 15]], patterns: [[0]], tracks: [[49, 15]]});

/**
 * @param {number} width
 * @param {number} height
 * @param {(x: number, y: number) => number | null} getColor One of the console's colors, or null for a transparent pixel.
 * @returns {Uint8Array} An RGBA PNG.
 */
export function buildPng(width, height, getColor) {
    const data = new Uint8Array(width * height * 4);
    for (let index = 0; index < width * height; index++) {
        const color = getColor(index % width, Math.floor(index / width));
        data.set(color === null ? [] : [...SYSTEM_PALETTE[color], 255], index * 4);
    }
    return encode({width, height, data});
}
