import {listIndices} from 'core/arrays';
import {DEFAULT_FONT_BASE} from 'core/machine/defaultFont';
import {CHARACTER_BYTES} from 'core/machine/registers';
import {createPaletteLookup, findRelatedEntry, getAssetName, getAssetType} from './assetEntries';
import {listDrawnCharacters, SHEET_COLUMNS} from './characters';
import {decodeMap, listCharacterUses} from './maps';
import {listEntriesForDisplay} from './packThumbnail';
import {listClips} from './sound/clips';

/** The built-in program that plays an asset pack. Its source documents the fields of a page. */
export const ASSET_VIEWER_REF = Object.freeze({source: 'builtIn', id: 'asset-viewer'});

const NO_ENTRY = -1;
const MAX_TITLE_LENGTH = 15;
const CHARACTERS_PER_PAGE = 192;
const CLIPS_PER_PAGE = 7;
const CLIP_LETTERS = {song: 'M', track: 'T', sound: 'S'};
const STOP_ITEM = 'X00';
const DEFAULT_TITLES = {map: 'MAP', characters: 'CHARACTERS', font: 'FONT', sound: 'JUKEBOX', palettes: 'PALETTES'};

function splitIntoPages(items, pageSize) {
    return listIndices(Math.ceil(items.length / pageSize)).map((page) => items.slice(page * pageSize, (page + 1) * pageSize));
}

function listMapPages(disk, entry) {
    const characterEntry = findRelatedEntry(disk, entry, 'characters');
    const replacesFont = ({character}) => character >= DEFAULT_FONT_BASE && character * CHARACTER_BYTES < characterEntry?.bytes.length;
    return [{type: listCharacterUses(decodeMap(entry.bytes)).some(replacesFont) ? 'PICTURE' : 'MAP', characterEntry}];
}

function listSheetPages(disk, entry) {
    const rowCount = Math.floor((listDrawnCharacters(entry.bytes).at(-1) ?? 0) / SHEET_COLUMNS) + 1;
    const getPaletteIndex = createPaletteLookup(disk, entry);
    return splitIntoPages(listIndices(rowCount * SHEET_COLUMNS), CHARACTERS_PER_PAGE).map((characters) => ({
        type: 'SHEET',
        characterEntry: entry,
        firstCharacter: characters[0],
        items: characters.map(getPaletteIndex),
    }));
}

function listJukeboxPages(_disk, entry) {
    const items = listClips(entry.bytes).map(({type, index}) => CLIP_LETTERS[type] + String(index).padStart(2, '0'));
    return splitIntoPages(items, CLIPS_PER_PAGE).map((pageItems) => ({type: 'JUKEBOX', paletteEntry: null, items: [...pageItems, STOP_ITEM]}));
}

function listPalettePages(_disk, entry) {
    return [{type: 'PALETTES', paletteEntry: entry}];
}

function listEntryPages(disk, entry) {
    const type = getAssetType(entry);
    const listPages = {map: listMapPages, characters: listSheetPages, font: listSheetPages, sound: listJukeboxPages, palettes: listPalettePages}[type];
    // The title becomes a string literal, so it keeps only characters that are safe there and that the font has.
    const title = getAssetName(entry.comment.replace(/[^a-z0-9.!?&-]/gi, ' ')).slice(0, MAX_TITLE_LENGTH) || DEFAULT_TITLES[type];
    return listPages(disk, entry).map((page) => ({title, entry, paletteEntry: findRelatedEntry(disk, entry, 'palettes'), ...page}));
}

function formatPage({type, title, entry, characterEntry, paletteEntry, firstCharacter = 0, items = []}) {
    const entryIndices = [entry, characterEntry, paletteEntry].map((pageEntry) => pageEntry?.index ?? NO_ENTRY);
    return `DATA "${type}","${title}",${entryIndices.join()},${firstCharacter},"${items.join('')}"\n`;
}

/**
 * @template {{dataDisk: import('core/program/dataDisk').DataDisk}} Pack
 * @param {{sourceCode: string, dataDisk: import('core/program/dataDisk').DataDisk}} viewer The program of `ASSET_VIEWER_REF`.
 * @param {Pack} pack
 * @returns {Pack} The viewer under the pack's name, with the pack's pages. Run it with the pack's disk attached.
 */
export function buildViewerProgram(viewer, pack) {
    const entryPages = listEntriesForDisplay(pack.dataDisk).flatMap((entry) => listEntryPages(pack.dataDisk, entry));
    const pages = entryPages.length > 0 ? entryPages : [{type: 'EMPTY', title: 'ASSET PACK'}];
    return {...pack, sourceCode: `${viewer.sourceCode}\nDATA ${pages.length}\n${pages.map(formatPage).join('')}`, dataDisk: viewer.dataDisk};
}
