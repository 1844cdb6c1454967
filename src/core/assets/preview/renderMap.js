import {findMinimum, listIndices} from 'core/arrays';
import {DEFAULT_FONT_BASE} from 'core/machine/defaultFont';
import {Attribute, CHARACTER_BYTES} from 'core/machine/registers';
import {Rom} from 'core/machine/Rom';
import {findRelatedEntry, getRelatedPalettes} from '../assetEntries';
import {CHARACTER_SIDE, decodeCharacter, SHEET_COLUMNS} from '../characters';
import {decodeMap, getCell} from '../maps';
import {Raster} from './Raster';

/** As at start-up, the font shows wherever the sheet does not reach. */
function createCharacterReader(disk, mapEntry) {
    const sheet = findRelatedEntry(disk, mapEntry, 'characters')?.bytes ?? new Uint8Array(0);
    const font = new Rom(disk).getStartUpFont();
    const cache = [];
    const isInFont = (character) => character >= DEFAULT_FONT_BASE && character * CHARACTER_BYTES >= sheet.length;
    return (character) => (cache[character] ??= isInFont(character) ? decodeCharacter(font, character - DEFAULT_FONT_BASE) : decodeCharacter(sheet, character));
}

function countDistinctCharacters(map, region) {
    const characters = new Set();
    for (let row = region.row; row < region.row + region.height; row++) {
        for (let column = region.column; column < region.column + region.width; column++) {
            characters.add(getCell(map, column, row).character);
        }
    }
    return characters.size;
}

function findMostVariedRegion(map, width, height) {
    const listStarts = (mapSide, side) => listIndices(Math.ceil(mapSide / side)).map((index) => Math.min(index * side, mapSide - side));
    const regions = listStarts(map.height, height).flatMap((row) => listStarts(map.width, width).map((column) => ({column, row, width, height})));
    return findMinimum(regions, (region) => -countDistinctCharacters(map, region));
}

function drawCell(raster, {character, attributes}, {left, top, cellSpan, palettes, readCharacter}) {
    const palette = palettes[attributes & Attribute.PALETTE];
    for (let row = 0; row < cellSpan; row++) {
        for (let column = 0; column < cellSpan; column++) {
            const sheetColumn = attributes & Attribute.FLIP_X ? cellSpan - 1 - column : column;
            const sheetRow = attributes & Attribute.FLIP_Y ? cellSpan - 1 - row : row;
            const values = readCharacter(character + sheetRow * SHEET_COLUMNS + sheetColumn);
            raster.drawCharacter(values, {left: left + column * CHARACTER_SIDE, top: top + row * CHARACTER_SIDE, palette, attributes});
        }
    }
}

/**
 * @param {import('core/program/dataDisk').DataDisk} disk
 * @param {import('core/program/dataDisk').RomEntry} entry A map.
 * @param {{width: number, height: number}} maxSize In pixels.
 * @returns {Raster} The map, or its most varied part if it exceeds `maxSize`.
 */
export function renderMap(disk, entry, maxSize) {
    const map = decodeMap(entry.bytes);
    const {cellSpan} = map;
    const cellSide = cellSpan * CHARACTER_SIDE;
    const region = findMostVariedRegion(map, Math.min(map.width, maxSize.width / cellSide), Math.min(map.height, maxSize.height / cellSide));
    const palettes = getRelatedPalettes(disk, entry);
    const readCharacter = createCharacterReader(disk, entry);

    const raster = new Raster(region.width * cellSide, region.height * cellSide, palettes[0][0]);
    for (let row = 0; row < region.height; row++) {
        for (let column = 0; column < region.width; column++) {
            const cell = getCell(map, region.column + column, region.row + row);
            drawCell(raster, cell, {left: column * cellSide, top: row * cellSide, cellSpan, palettes, readCharacter});
        }
    }
    return raster;
}
