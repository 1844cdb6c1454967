import {getAssetName, getAssetType} from './assetEntries';
import {listDrawnCharacters} from './characters';
import {decodeMap} from './maps';
import {countPalettes} from './palettes';
import {listClips} from './sound/clips';

/**
 * @typedef {object} EntrySummary
 * @property {import('./assetEntries').AssetType} type
 * @property {string} name See `getAssetName`.
 * @property {number} [count] Of palettes, or of characters that are not blank.
 * @property {number} [width] Of a map, in cells.
 * @property {number} [height]
 * @property {number} [songCount]
 * @property {number} [effectCount]
 */

function summarizeContent(type, bytes) {
    switch (type) {
        case 'font':
        case 'characters':
            return {count: listDrawnCharacters(bytes).length};
        case 'palettes':
            return {count: countPalettes(bytes)};
        case 'map': {
            const {width, height} = decodeMap(bytes);
            return {width, height};
        }
        case 'sound': {
            const clips = listClips(bytes);
            const songCount = clips.filter((clip) => clip.type === 'song').length;
            return {songCount, effectCount: clips.length - songCount};
        }
        default:
            return {};
    }
}

/**
 * @param {import('core/program/dataDisk').RomEntry} entry
 * @returns {EntrySummary}
 */
export function summarizeEntry(entry) {
    const type = getAssetType(entry);
    return {type, name: getAssetName(entry.comment), ...summarizeContent(type, entry.bytes)};
}
