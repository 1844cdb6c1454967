import {CHARACTER_BYTES} from 'core/machine/registers';
import {EntryIndex} from 'core/machine/Rom';
import {DEFAULT_COLORS} from 'core/machine/startUp';
import {getEntry, setEntry} from 'core/program/dataDisk';
import {listMapUses, listRelatedMaps} from '../assetEntries';
import {decodeCharacter, encodeSheet, listDrawnCharacters, SHEET_COLUMNS} from '../characters';
import {renumberMap} from '../maps';
import {PALETTE_SIZE} from '../palettes';

// A band is two rows of the main sheet, the height of a 16 × 16 sprite. It is the unit in which part of a sheet is chosen.
const BAND_SIZE = 2 * SHEET_COLUMNS;

const getBandIndex = (character) => Math.floor(character / BAND_SIZE);

/**
 * @param {import('core/program/dataDisk').DataDisk} disk
 * @returns {{index: number, first: number, last: number}[]} The bands that are not blank, with their first and last characters.
 */
export function listDrawnBands(disk) {
    const sheet = getEntry(disk, EntryIndex.CHARACTERS)?.bytes ?? new Uint8Array(0);
    const indices = new Set(listDrawnCharacters(sheet).map(getBandIndex));
    return [...indices].map((index) => ({index, first: index * BAND_SIZE, last: (index + 1) * BAND_SIZE - 1}));
}

/** Resets the palettes that the maps of `oldDisk` show and those of `disk` no longer do, so that they take no slot in a merge. */
function resetOrphanedPalettes(disk, oldDisk) {
    const entry = getEntry(disk, EntryIndex.PALETTES);
    const [usedPalettes, oldPalettes] = [disk, oldDisk].map((dataDisk) => new Set(listMapUses(dataDisk, 'palettes').map((use) => use.palette)));
    const isOrphaned = (palette) => oldPalettes.has(palette) && !usedPalettes.has(palette);
    const resetColor = (color, offset) => (isOrphaned(Math.floor(offset / PALETTE_SIZE)) ? DEFAULT_COLORS[offset] : color);
    return entry ? setEntry(disk, {...entry, bytes: entry.bytes.map(resetColor)}) : disk;
}

/**
 * Removes bands from the main sheet and closes the gaps. Cells that showed their characters become empty. Band 0 is blanked in place,
 * because an empty cell shows character 0.
 * @param {import('core/program/dataDisk').DataDisk} disk
 * @param {number[]} bandIndices
 * @returns {import('core/program/dataDisk').DataDisk}
 */
export function omitBands(disk, bandIndices) {
    const sheetEntry = getEntry(disk, EntryIndex.CHARACTERS);
    if (!sheetEntry || bandIndices.length === 0) {
        return disk;
    }
    const isKept = (character) => !bandIndices.includes(getBandIndex(character));
    const getNewIndex = (character) => character - BAND_SIZE * bandIndices.filter((index) => index > 0 && index < getBandIndex(character)).length;

    function renumberCell({character, palette}) {
        if (character * CHARACTER_BYTES >= sheetEntry.bytes.length) {
            return {character, palette};
        }
        return isKept(character) ? {character: getNewIndex(character), palette} : {character: 0, palette: 0};
    }

    const characters = [];
    for (const character of listDrawnCharacters(sheetEntry.bytes).filter(isKept)) {
        characters[getNewIndex(character)] = decodeCharacter(sheetEntry.bytes, character);
    }
    const maps = listRelatedMaps(disk, 'characters').map((entry) => ({...entry, bytes: renumberMap(entry.bytes, renumberCell)}));
    return resetOrphanedPalettes([{...sheetEntry, bytes: encodeSheet(characters)}, ...maps].reduce(setEntry, disk), disk);
}
