import {DEFAULT_FONT_BASE} from 'core/machine/defaultFont';
import {CHARACTER_BYTES} from 'core/machine/registers';
import {EntryIndex} from 'core/machine/Rom';
import {getEntry} from 'core/program/dataDisk';
import {getAssetType, listMapUses} from '../assetEntries';
import {CHARACTER_COUNT, getCharacterBytes, listDrawnCharacters, SHEET_COLUMNS} from '../characters';
import {decodeMap} from '../maps';

function getMainSheet(disk) {
    return getEntry(disk, EntryIndex.CHARACTERS)?.bytes ?? new Uint8Array(0);
}

/** Lists the characters that are drawn or that a map shows, ascending. Text in a map comes from the font, so it does not count. */
function listUsedCharacters(disk) {
    const sheet = getMainSheet(disk);
    const sheetEnd = Math.min(CHARACTER_COUNT, Math.max(DEFAULT_FONT_BASE, sheet.length / CHARACTER_BYTES));
    const mapCharacters = listMapUses(disk, 'characters').map((use) => use.character);
    const characters = new Set([...listDrawnCharacters(sheet), ...mapCharacters.filter((character) => character < sheetEnd)]);
    return [...characters].sort((first, second) => first - second);
}

/** An empty cell can stay character 0 if that is blank in both sheets. A large one cannot, because it also shows characters 1, 16 and 17. */
function canShareCharacterZero(targetDisk, sourceDisk) {
    const isBlank = (disk) => !getCharacterBytes(getMainSheet(disk), 0).some(Boolean);
    const hasLargeCells = sourceDisk.some((entry) => getAssetType(entry) === 'map' && decodeMap(entry.bytes).cellSpan === 2);
    return isBlank(targetDisk) && isBlank(sourceDisk) && !(hasLargeCells && listUsedCharacters(targetDisk).some((character) => character > 0));
}

/**
 * Appends the source's main characters to the target's. All move by one offset, which keeps large sprites whole; it is a number of whole
 * rows if those fit. Blank characters between the target's are never filled, as they may be part of a sprite.
 * @param {{kind: string, dataDisk: import('core/program/dataDisk').DataDisk}} target
 * @param {import('core/program/dataDisk').DataDisk} sourceDisk
 * @returns {{bytes: Uint8Array, newIndices: Map<number, number>} | null} The new sheet, or null if the characters would reach the font or
 *     the end of character memory.
 */
export function mergeCharacters(target, sourceDisk) {
    const [targetSheet, sourceSheet] = [getMainSheet(target.dataDisk), getMainSheet(sourceDisk)];
    const firstMovable = canShareCharacterZero(target.dataDisk, sourceDisk) ? 1 : 0;
    const characters = listUsedCharacters(sourceDisk).filter((character) => character >= firstMovable);
    if (characters.length === 0 || sourceSheet.length > CHARACTER_COUNT * CHARACTER_BYTES) {
        return null;
    }

    const lastUsed = listUsedCharacters(target.dataDisk).at(-1) ?? 0;
    const smallestOffset = Math.max(0, lastUsed + 1 - characters[0]);
    const limit = target.kind === 'asset' ? CHARACTER_COUNT : DEFAULT_FONT_BASE;
    const offset = [Math.ceil(smallestOffset / SHEET_COLUMNS) * SHEET_COLUMNS, smallestOffset].find((candidate) => characters.at(-1) + candidate < limit);
    if (offset === undefined) {
        return null;
    }

    const bytes = new Uint8Array(Math.max(targetSheet.length, (characters.at(-1) + offset + 1) * CHARACTER_BYTES));
    bytes.set(targetSheet);
    characters.forEach((character) => bytes.set(getCharacterBytes(sourceSheet, character), (character + offset) * CHARACTER_BYTES));
    return {bytes, newIndices: new Map(characters.map((character) => [character, character + offset]))};
}
