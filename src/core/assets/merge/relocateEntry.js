import {EntryIndex} from 'core/machine/Rom';
import {getEntry} from 'core/program/dataDisk';
import {getAssetName, getAssetType, isMainEntry} from '../assetEntries';

const GENERAL_INDICES = [4, 5, 6, 7, 8, 9, 10, 11, 12, 13, 14];
const TYPE_WORDS = {font: 'FONT', palettes: 'PALETTES', characters: 'CHARS', map: 'BG', sound: 'SOUND', custom: ''};
const MAX_PREFIX_LENGTH = 12;
// With the longest type word, a name of this length fills a comment.
const MAX_ASSET_NAME_LENGTH = 22;

function listCandidateIndices(entry) {
    const type = getAssetType(entry);
    if (type === 'sound') {
        return [EntryIndex.SOUND, ...[...GENERAL_INDICES].reverse()];
    }
    if (type === 'map') {
        return [EntryIndex.BACKGROUND, ...GENERAL_INDICES];
    }
    // Any other entry 0 would take away the default font without replacing it.
    return entry.index === EntryIndex.FONT && entry.comment === TYPE_WORDS.font ? [EntryIndex.FONT, ...GENERAL_INDICES] : GENERAL_INDICES;
}

function shortenName(name, maxLength) {
    // Cutting a word can leave a type word, such as CHAR from CHARM.
    return getAssetName(getAssetName(name).slice(0, maxLength));
}

/** Main entries get the source's name alone, and the others get it as a prefix. That keeps them related; see `findRelatedEntry`. */
function buildComment(entry, sourceName) {
    const asciiName = sourceName.normalize('NFD').replace(/[\u0300-\u036f']/g, '');
    const prefix = shortenName(asciiName.replace(/^the |[^a-z0-9]/gi, ' '), MAX_PREFIX_LENGTH) || 'ADDED';
    const ownName = getAssetName(entry.comment) || (GENERAL_INDICES.includes(entry.index) ? entry.index : '');
    const name = isMainEntry(entry) ? prefix : shortenName(`${prefix} ${ownName}`, MAX_ASSET_NAME_LENGTH);
    return `${name} ${TYPE_WORDS[getAssetType(entry)]}`.trim();
}

/**
 * @param {import('core/program/dataDisk').DataDisk} disk
 * @param {import('core/program/dataDisk').RomEntry} entry An entry of another program.
 * @param {string} sourceName That program's name.
 * @returns {import('core/program/dataDisk').RomEntry | null} `entry` with an index that is free on `disk` and a comment that keeps its type,
 *     or null if no index is free.
 */
export function relocateEntry(disk, entry, sourceName) {
    const index = listCandidateIndices(entry).find((candidate) => !getEntry(disk, candidate));
    if (index === undefined) {
        return null;
    }
    return {index, comment: index === EntryIndex.FONT ? entry.comment : buildComment(entry, sourceName), bytes: entry.bytes};
}
