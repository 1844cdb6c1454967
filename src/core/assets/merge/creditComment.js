import {PLANE_SIDE} from 'core/machine/registers';
import {EntryIndex} from 'core/machine/Rom';
import {DEFAULT_COLORS} from 'core/machine/startUp';
import {getAssetType} from '../assetEntries';
import {decodeMap} from '../maps';
import {decodePalettes} from '../palettes';
import {listClips, PRESET_PITCH} from '../sound/clips';

const LOAD_ADDRESSES = {font: '$8C00', characters: '$8000', palettes: '$FF00'};

function listMapStatements(bytes, entryIndex) {
    const {width, height, cellSpan} = decodeMap(bytes);
    return [
        ...(cellSpan === 2 ? ['CELL SIZE 0,1'] : []),
        `BG SOURCE ROM(${entryIndex})`,
        `BG COPY 0,0,${Math.min(width, PLANE_SIDE)},${Math.min(height, PLANE_SIDE)} TO 0,0`,
    ];
}

function listSoundStatements(bytes, entryIndex) {
    const formatClip = ({type, index}) => ({song: `MUSIC ${index}`, track: `TRACK ${index},0`, sound: `PLAY 0,${PRESET_PITCH},20 SOUND ${index}`})[type];
    return [`SOUND SOURCE ROM(${entryIndex})`, ...listClips(bytes).slice(0, 1).map(formatClip)];
}

function listPaletteStatements(bytes, newIndices) {
    const [backdrop] = decodePalettes(bytes)[0];
    const [firstPalette] = newIndices.values();
    return [`SPRITE 0 PAL ${firstPalette}`, ...(backdrop === DEFAULT_COLORS[0] ? [] : [`PALETTE 0,${backdrop},,,`])];
}

/**
 * @param {import('./planMerge').Placement} placement
 * @returns {string[]} BASIC statements that put the added data to use.
 */
export function listUsageStatements({entry, newEntryIndex, newIndices}) {
    const type = getAssetType(entry);
    if (type === 'map') {
        return listMapStatements(entry.bytes, newEntryIndex);
    }
    if (type === 'sound') {
        return listSoundStatements(entry.bytes, newEntryIndex);
    }
    if (newIndices) {
        return type === 'palettes' ? listPaletteStatements(entry.bytes, newIndices) : [`SPRITE 0,76,60,${Math.min(...newIndices.values())}`];
    }
    const needsCopy = type !== 'custom' && newEntryIndex !== EntryIndex.FONT;
    return needsCopy ? [`COPY ROM(${newEntryIndex}),SIZE(${newEntryIndex}) TO ${LOAD_ADDRESSES[type]}`] : [];
}

/**
 * Adds a comment at the end of a program, so that its lines keep their numbers.
 * @param {string} sourceCode
 * @param {string[]} lines Control characters become spaces, so a name cannot end the comment and add code.
 * @returns {string}
 */
export function appendComment(sourceCode, lines) {
    const comment = lines.map((line) => `' ${line.replace(/[\p{Cc}\u2028\u2029]/gu, ' ')}\n`).join('');
    return sourceCode.trim() === '' ? comment : `${sourceCode.trimEnd()}\n\n${comment}`;
}
