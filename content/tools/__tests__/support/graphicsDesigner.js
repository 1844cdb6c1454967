import {createEntry, getButtonPoint, readTool, ToolConsole} from './ToolConsole';

const tool = readTool('graphics-designer');
const BYTES_PER_CHARACTER = 16;

/** The standard entry of each kind of graphics. */
export const Entry = {FONT: 0, PALETTES: 1, CHARACTERS: 2, MAP: 3};

/** The tab bar. */
export const Tab = {CHAR: getButtonPoint(1, 0), MAP: getButtonPoint(6, 0), PAL: getButtonPoint(10, 0), MENU: getButtonPoint(13, 0)};

/** The buttons of the CHAR page. */
export const CharacterButton = {
    COLORS: [10, 12, 14, 16].map((column) => getButtonPoint(column, 2)),
    NEXT_PALETTE: getButtonPoint(18, 2),
    PEN: getButtonPoint(10, 4),
    LINE: getButtonPoint(12, 4),
    RECTANGLE: getButtonPoint(14, 4),
    FILL: getButtonPoint(16, 4),
    PICK_COLOR: getButtonPoint(18, 4),
    SHIFT: getButtonPoint(10, 6),
    FLIP_X: getButtonPoint(12, 6),
    FLIP_Y: getButtonPoint(14, 6),
    ROTATE: getButtonPoint(16, 6),
    ZOOM: getButtonPoint(18, 6),
    COPY: getButtonPoint(10, 8),
    PASTE: getButtonPoint(12, 8),
    CLEAR: getButtonPoint(14, 8),
    UNDO: getButtonPoint(16, 8),
    REDO: getButtonPoint(18, 8),
    SHEET_UP: getButtonPoint(16, 12),
    SHEET_DOWN: getButtonPoint(16, 14),
    SIZE: getButtonPoint(18, 12),
    PREVIEW: getButtonPoint(18, 14),
};

/** The buttons that replace SHEET_UP, SHEET_DOWN and PREVIEW while the font is open. */
export const FontButton = {CHARACTERS: getButtonPoint(16, 12), DEFAULT_LETTER: getButtonPoint(16, 14), SAMPLE: getButtonPoint(18, 14)};

/** The buttons of the MAP page. */
export const MapButton = {
    PAN: getButtonPoint(0, 14),
    STAMP: getButtonPoint(2, 14),
    FILL: getButtonPoint(4, 14),
    ERASE: getButtonPoint(6, 14),
    COPY_AREA: getButtonPoint(8, 14),
    RESTYLE: getButtonPoint(10, 14),
    TILES: getButtonPoint(12, 14),
    SIZE: getButtonPoint(14, 14),
    UNDO: getButtonPoint(16, 14),
    REDO: getButtonPoint(18, 14),
};

/** The buttons of the tile page. */
export const TileButton = {
    SHEET_DOWN: getButtonPoint(2, 2),
    PALETTES: Array.from({length: 8}, (_, index) => getButtonPoint(4 + index * 2, 10)),
    FLIP_X: getButtonPoint(0, 14),
    FLIP_Y: getButtonPoint(2, 14),
    PRIORITY: getButtonPoint(4, 14),
    DONE: getButtonPoint(16, 14),
};

/** The buttons of the map size page. */
export const SizeButton = {
    NARROWER: getButtonPoint(16, 5),
    WIDER: getButtonPoint(18, 5),
    SHORTER: getButtonPoint(16, 7),
    TALLER: getButtonPoint(18, 7),
    LARGE_CELLS: getButtonPoint(16, 10),
};

/** The buttons of the PAL page. */
export const PaletteButton = {
    PALETTES: Array.from({length: 8}, (_, index) => getButtonPoint(4 + index * 2, 2)),
    COLORS: [4, 6, 8, 10].map((column) => getButtonPoint(column, 4)),
    UNDO: getButtonPoint(16, 4),
};

/** The buttons of the menu and of the pages that it opens. */
export const MenuButton = {
    FONT: getButtonPoint(1, 7),
    CHARACTER_ENTRIES: getButtonPoint(18, 5),
    MAP_ENTRIES: getButtonPoint(18, 9),
    PALETTE_ENTRIES: getButtonPoint(18, 11),
    HELP: getButtonPoint(1, 14),
};

/** Starts the Graphics Designer on `attachedDisk`. */
export function startDesigner(attachedDisk = []) {
    return new ToolConsole(tool, attachedDisk);
}

/** Starts the Graphics Designer on a disk with that map, and opens the MAP page. */
export function openMap(mapBytes) {
    const designer = startDesigner([createEntry(Entry.MAP, mapBytes)]);
    designer.tapScreen(Tab.MAP);
    return designer;
}

/** Returns the screen point of a canvas pixel, when `visibleSide` pixels fit across the canvas. */
export function getCanvasPoint(x, y, visibleSide = 8) {
    const scale = 64 / visibleSide;
    return {x: 8 + x * scale + scale / 2, y: 16 + y * scale + scale / 2};
}

/** Returns the screen point of one of the 64 characters that the CHAR page's sheet shows. */
export function getSheetPoint(index) {
    return {x: (index % 16) * 8 + 4, y: 100 + Math.floor(index / 16) * 8};
}

/** Returns the screen point of one of the 128 characters that the tile page shows. */
export function getTilePoint(index) {
    return {x: 36 + (index % 16) * 8, y: 20 + Math.floor(index / 16) * 8};
}

/** Returns the screen point of a cell of the map view. */
export function getMapPoint(column, row, cellSize = 8) {
    return {x: column * cellSize + 4, y: 20 + row * cellSize};
}

/** Returns the screen point of a color in the PAL page's table. */
export function getColorPoint(column, row) {
    return {x: 40 + column * 16, y: 68 + row * 8};
}

function getPixelOffset(character, x, y) {
    return (character + (x >> 3) + (y >> 3) * 16) * BYTES_PER_CHARACTER + (y % 8);
}

/** Returns the square of `side` pixels that starts at `character`: a string per row, with `.` for color 0. */
export function decodePixels(bytes, character, side = 8) {
    const readBit = (offset, x) => ((bytes[offset] ?? 0) >> (7 - (x % 8))) & 1;
    const readPixel = (x, y) => readBit(getPixelOffset(character, x, y), x) + 2 * readBit(getPixelOffset(character, x, y) + 8, x);
    return Array.from({length: side}, (_row, y) => Array.from({length: side}, (_column, x) => '.123'[readPixel(x, y)]).join(''));
}

/** Returns `[x, y, color]` for each pixel of that square that is not color 0, in reading order. */
export function listPixels(bytes, character, side = 8) {
    return decodePixels(bytes, character, side).flatMap((row, y) => [...row].flatMap((color, x) => (color === '.' ? [] : [[x, y, Number(color)]])));
}

/** Returns a characters entry with `rows`, in the format of `decodePixels`, drawn from character 1 on. */
export function createCharacterEntry(rows) {
    const bytes = new Uint8Array(1024);
    rows.forEach((row, y) =>
        [...row].forEach((symbol, x) => {
            const color = '.123'.indexOf(symbol);
            bytes[getPixelOffset(1, x, y)] |= (color & 1) << (7 - (x % 8));
            bytes[getPixelOffset(1, x, y) + 8] |= (color >> 1) << (7 - (x % 8));
        }),
    );
    return createEntry(Entry.CHARACTERS, bytes);
}

/** Returns the bytes of a map. `getCell(x, y)` returns `[character, attributes]`. */
export function createMapBytes(width, height, getCell = () => [0, 0]) {
    return [0, 0, width, height, ...Array.from({length: width * height}, (_, index) => getCell(index % width, Math.floor(index / width))).flat()];
}

/** Returns `[x, y, character, attributes]` for each cell of a map that is not empty, in reading order. */
export function listCells(bytes) {
    const [, , width, height] = bytes;
    const cells = Array.from({length: width * height}, (_, index) => [index % width, Math.floor(index / width), bytes[4 + index * 2], bytes[5 + index * 2]]);
    return cells.filter(([, , character, attributes]) => character !== 0 || attributes !== 0);
}
