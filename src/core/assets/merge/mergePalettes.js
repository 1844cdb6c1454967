import {findMinimum, listIndices} from 'core/arrays';
import {EntryIndex} from 'core/machine/Rom';
import {getEntry} from 'core/program/dataDisk';
import {listMapUses} from '../assetEntries';
import {decodePalettes, getColorDistances, PALETTE_COUNT, PALETTE_SIZE} from '../palettes';

const ALL_PALETTES = listIndices(PALETTE_COUNT);
const DEFAULT_PALETTES = decodePalettes();
const PALETTE_LITERAL = /\bPAL(?:ETTE)?[ \t]*([0-7])\b/gi;
const TEXT_STATEMENT = /\b(PRINT|INPUT|TEXT|NUMBER)\b/i;

/** @typedef {{sourceCode: string, dataDisk: import('core/program/dataDisk').DataDisk}} Target */

function getMainPalettes(disk) {
    return decodePalettes(getEntry(disk, EntryIndex.PALETTES)?.bytes);
}

function measurePaletteDistance(first, second) {
    return [1, 2, 3].reduce((distance, value) => distance + getColorDistances(first[value])[second[value]], 0);
}

/** Lists the palettes that are edited or that a map shows. Characters that no map shows are presumed to be in palette 0. */
function listUsedPalettes(disk) {
    const palettes = getMainPalettes(disk);
    const mapPalettes = new Set(listMapUses(disk, 'palettes').map((use) => use.palette));
    const isEdited = (index) => palettes[index].join() !== DEFAULT_PALETTES[index].join();
    return ALL_PALETTES.filter((index) => isEdited(index) || mapPalettes.has(index) || (index === 0 && getEntry(disk, EntryIndex.CHARACTERS)));
}

/**
 * @param {Target} target
 * @returns {number[]} The palettes that its data does not use and its code does not name. Code that shows text uses palette 0.
 */
export function listFreePalettes({sourceCode, dataDisk}) {
    const namedPalettes = Array.from(sourceCode.matchAll(PALETTE_LITERAL), (match) => Number(match[1]));
    const usedPalettes = new Set([...listUsedPalettes(dataDisk), ...namedPalettes, ...(TEXT_STATEMENT.test(sourceCode) ? [0] : [])]);
    return ALL_PALETTES.filter((index) => !usedPalettes.has(index));
}

/** Gives each of `indices` one of `freeIndices`, which is its own where that is free. */
function assignFreeIndices(indices, freeIndices) {
    const spareIndices = freeIndices.filter((index) => !indices.includes(index));
    return new Map(indices.map((index) => [index, freeIndices.includes(index) ? index : spareIndices.shift()]));
}

function writePalettes(targetDisk, sourcePalettes, newIndices) {
    const targetBytes = getEntry(targetDisk, EntryIndex.PALETTES)?.bytes ?? new Uint8Array(0);
    const bytes = new Uint8Array(Math.max(targetBytes.length, (Math.max(-1, ...newIndices.values()) + 1) * PALETTE_SIZE));
    bytes.set(DEFAULT_PALETTES.flat().slice(0, bytes.length));
    bytes.set(targetBytes);
    newIndices.forEach((newIndex, index) => bytes.set(sourcePalettes[index], newIndex * PALETTE_SIZE));
    return bytes;
}

/**
 * Copies the source's main palettes into the target's free ones. One that the target already has is shared. If too few are free, those
 * that most resemble one of the target's are approximated by it.
 * @param {Target} target
 * @param {import('core/program/dataDisk').DataDisk} sourceDisk
 * @returns {{bytes: Uint8Array, newIndices: Map<number, number>, approximatedIndices: number[]} | null} Null if a palette is needed and none
 *     is free.
 */
export function mergePalettes(target, sourceDisk) {
    const [targetPalettes, sourcePalettes] = [getMainPalettes(target.dataDisk), getMainPalettes(sourceDisk)];
    const freeIndices = listFreePalettes(target);
    const occupiedIndices = ALL_PALETTES.filter((index) => !freeIndices.includes(index));
    const usedIndices = listUsedPalettes(sourceDisk);

    const matches = (usedIndices.length > 0 ? usedIndices : [0]).map((index) => {
        const getDistance = (targetIndex) => measurePaletteDistance(sourcePalettes[index], targetPalettes[targetIndex]);
        const closestIndex = findMinimum(occupiedIndices, getDistance);
        return {index, closestIndex, distance: closestIndex === undefined ? Number.MAX_VALUE : getDistance(closestIndex)};
    });
    const missingIndices = matches
        .filter((match) => match.distance > 0)
        .sort((first, second) => second.distance - first.distance)
        .map((match) => match.index);
    if (missingIndices.length > 0 && freeIndices.length === 0) {
        return null;
    }

    const copiedIndices = assignFreeIndices(missingIndices.slice(0, freeIndices.length).sort(), freeIndices);
    return {
        bytes: writePalettes(target.dataDisk, sourcePalettes, copiedIndices),
        newIndices: new Map(matches.map(({index, closestIndex}) => [index, copiedIndices.get(index) ?? closestIndex])),
        approximatedIndices: missingIndices.slice(freeIndices.length).sort(),
    };
}
