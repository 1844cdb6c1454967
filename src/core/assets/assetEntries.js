import {findMinimum} from 'core/arrays';
import {EntryIndex} from 'core/machine/Rom';
import {getEntry, getEntryType} from 'core/program/dataDisk';
import {decodeMap, listCharacterUses} from './maps';
import {decodePalettes} from './palettes';

/** @typedef {import('core/program/dataDisk').RomEntry} RomEntry */
/** @typedef {import('core/program/dataDisk').DataDisk} DataDisk */
/** @typedef {'font' | 'palettes' | 'characters' | 'map' | 'sound' | 'custom'} AssetType */

const ASSET_TYPES = {palette: 'palettes', sound: 'sound', music: 'sound'};
const MAIN_INDICES = {characters: EntryIndex.CHARACTERS, palettes: EntryIndex.PALETTES};
const GENERIC_WORDS = /\b(MAIN|CHARACTERS?|CHARS?|FONT|PALETTES?|BACKGROUNDS?|BG|MAP|MUSIC|SOUNDS?)\b/g;

/** The comment of a new main entry, by its type. */
export const MAIN_COMMENTS = Object.freeze({palettes: 'MAIN PALETTES', characters: 'MAIN CHARACTERS', map: 'MAIN BG'});

/**
 * Refines `getEntryType` by the entry's content: a map needs a valid header, and an untyped entry that is exactly a map is one.
 * @param {RomEntry} entry
 * @returns {AssetType}
 */
export function getAssetType(entry) {
    const entryType = getEntryType(entry);
    if (entryType === 'characters') {
        return /\bFONT\b/i.test(entry.comment) && entry.index !== EntryIndex.CHARACTERS ? 'font' : 'characters';
    }
    const map = decodeMap(entry.bytes);
    return ASSET_TYPES[entryType] ?? (map && (map.isExact || entryType === 'background') ? 'map' : 'custom');
}

/**
 * @param {RomEntry} entry
 * @returns {boolean} Whether it holds characters or a font.
 */
export function isSheetEntry(entry) {
    return getEntryType(entry) === 'characters';
}

/**
 * @param {RomEntry} entry
 * @returns {boolean} Whether it holds the characters or the palettes that start-up loads.
 */
export function isMainEntry({index}) {
    return Object.values(MAIN_INDICES).includes(index);
}

/**
 * @param {string} comment
 * @returns {string} What the comment says besides the type, in upper case: "LEVEL 2" for "LEVEL 2 BG", and nothing for "MAIN BG".
 */
export function getAssetName(comment) {
    return comment.toUpperCase().replace(GENERIC_WORDS, '').replace(/\s+/g, ' ').trim();
}

/**
 * Finds the characters or the palettes that `entry` is drawn with. Nothing on a disk records that, so names decide: "CAVE 2 BG" goes
 * with "CAVE CHARACTERS", and an entry without such a match goes with the main entry of the type.
 * @param {DataDisk} disk
 * @param {RomEntry} entry
 * @param {'characters' | 'palettes'} type
 * @returns {RomEntry | undefined}
 */
export function findRelatedEntry(disk, entry, type) {
    const name = `${getAssetName(entry.comment)} `;
    const matchingEntries = disk.filter((other) => {
        const otherName = getAssetName(other.comment);
        return otherName !== '' && name.startsWith(`${otherName} `) && getAssetType(other) === type;
    });
    return findMinimum(matchingEntries, (other) => -getAssetName(other.comment).length) ?? getEntry(disk, MAIN_INDICES[type]);
}

/**
 * @param {DataDisk} disk
 * @param {RomEntry} entry Characters or a map.
 * @returns {import('./palettes').Palette[]} The palettes that `entry` is drawn with.
 */
export function getRelatedPalettes(disk, entry) {
    return decodePalettes(findRelatedEntry(disk, entry, 'palettes')?.bytes);
}

/**
 * @param {DataDisk} disk
 * @param {'characters' | 'palettes'} type
 * @param {number} [index] An entry of `type`; by default the main one, which may be absent.
 * @returns {RomEntry[]} The maps that are drawn with that entry.
 */
export function listRelatedMaps(disk, type, index = MAIN_INDICES[type]) {
    return disk.filter((entry) => getAssetType(entry) === 'map' && findRelatedEntry(disk, entry, type) === getEntry(disk, index));
}

/**
 * @param {DataDisk} disk
 * @param {'characters' | 'palettes'} type
 * @param {number} [index] As for `listRelatedMaps`.
 * @returns {{character: number, palette: number}[]} What the maps that are drawn with that entry show.
 */
export function listMapUses(disk, type, index) {
    return listRelatedMaps(disk, type, index).flatMap((entry) => listCharacterUses(decodeMap(entry.bytes)));
}

/**
 * @param {DataDisk} disk
 * @param {RomEntry} sheetEntry
 * @returns {(character: number) => number} Gives the index of a palette that some map shows the character in, or else 0.
 */
export function createPaletteLookup(disk, sheetEntry) {
    const uses = listMapUses(disk, 'characters', sheetEntry.index);
    const palettes = new Map(uses.reverse().map(({character, palette}) => [character, palette]));
    return (character) => palettes.get(character) ?? 0;
}
