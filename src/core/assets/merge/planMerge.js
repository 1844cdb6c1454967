import {EntryIndex} from 'core/machine/Rom';
import {getEntry, setEntry} from 'core/program/dataDisk';
import {findRelatedEntry, getAssetType, MAIN_COMMENTS} from '../assetEntries';
import {measureDiskSpace} from '../diskSpace';
import {renumberMap} from '../maps';
import {mergeCharacters} from './mergeCharacters';
import {mergePalettes} from './mergePalettes';
import {relocateEntry} from './relocateEntry';

const MAIN_ENTRIES = {
    [EntryIndex.PALETTES]: {comment: MAIN_COMMENTS.palettes, merge: mergePalettes},
    [EntryIndex.CHARACTERS]: {comment: MAIN_COMMENTS.characters, merge: mergeCharacters},
};

/**
 * Where one entry of the source goes.
 * @typedef {object} Placement
 * @property {import('core/program/dataDisk').RomEntry} entry The source's entry.
 * @property {number | null} newEntryIndex Null if no entry is free.
 * @property {Map<number, number>} [newIndices] For characters or palettes that join the target's own: the new index by the old one.
 * @property {number[]} [approximatedIndices] See `mergePalettes`.
 */

/**
 * @typedef {object} MergePlan
 * @property {import('core/program/dataDisk').DataDisk} dataDisk The target's disk after the merge.
 * @property {Placement[]} placements
 * @property {number} excessBytes How far `dataDisk` exceeds the space available.
 * @property {boolean} canApply Whether something is added and all of it fits.
 */

function renumberEntry(sourceDisk, entry, placements) {
    if (getAssetType(entry) !== 'map') {
        return entry;
    }
    const getNewIndices = (type) => placements.find((placement) => placement.entry === findRelatedEntry(sourceDisk, entry, type))?.newIndices;
    const [characters, palettes] = [getNewIndices('characters'), getNewIndices('palettes')];
    const renumberCell = ({character, palette}) => ({character: characters?.get(character) ?? character, palette: palettes?.get(palette) ?? palette});
    return {...entry, bytes: renumberMap(entry.bytes, renumberCell)};
}

/** A program that fits in ROM must still fit afterwards, or it would lose its font or its last entry. A pack is never mapped as ROM. */
function measureExcess(target, dataDisk) {
    const {freeRomBytes, freeDiskBytes} = measureDiskSpace(dataDisk);
    const needsRom = target.kind !== 'asset' && measureDiskSpace(target.dataDisk).freeRomBytes >= 0;
    return Math.max(0, -(needsRom ? freeRomBytes : freeDiskBytes));
}

/**
 * Plans adding entries of `source` to `target` without changing anything that `target` has. The main characters and palettes join the
 * target's own where they fit, and maps are renumbered to match. Everything else becomes a free entry.
 * @param {{kind: string, sourceCode: string, dataDisk: import('core/program/dataDisk').DataDisk}} target
 * @param {{name: string, dataDisk: import('core/program/dataDisk').DataDisk}} source
 * @param {number[]} entryIndices The entries of `source` to add.
 * @returns {MergePlan}
 */
export function planMerge(target, source, entryIndices) {
    let {dataDisk} = target;
    const placements = [];

    for (const entry of source.dataDisk.filter(({index}) => entryIndices.includes(index))) {
        const mainEntry = MAIN_ENTRIES[entry.index];
        const {bytes, ...renumbering} = mainEntry?.merge(target, source.dataDisk) ?? {};
        const newEntry = bytes
            ? {index: entry.index, comment: getEntry(dataDisk, entry.index)?.comment ?? mainEntry.comment, bytes}
            : relocateEntry(dataDisk, renumberEntry(source.dataDisk, entry, placements), source.name);
        dataDisk = newEntry ? setEntry(dataDisk, newEntry) : dataDisk;
        placements.push({entry, newEntryIndex: newEntry?.index ?? null, ...renumbering});
    }

    const excessBytes = measureExcess(target, dataDisk);
    const canApply = placements.length > 0 && excessBytes === 0 && placements.every(({newEntryIndex}) => newEntryIndex !== null);
    return {dataDisk, placements, excessBytes, canApply};
}
