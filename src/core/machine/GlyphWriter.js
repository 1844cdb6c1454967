import {getCellAddress} from './Background';
import {FIRST_FONT_CODE} from './defaultFont';
import {CELL_BYTES, COORDINATE_MASK, PLANE_SIDE, PLANES_START, WORKING_RAM_START} from './registers';

const SPACE = 32;
const LOWER_CASE_A = 97;
const LOWER_CASE_Z = 122;
const CASE_OFFSET = 32;
const LAST_PRINTABLE_CODE = 127;
const FIRST_CELL_INDEX = PLANES_START / CELL_BYTES;
const CELL_COUNT = (WORKING_RAM_START - PLANES_START) / CELL_BYTES;
// A shorter text is converted faster than it is copied. A longer one would keep memory alive outside the program's quota.
const MIN_CACHED_LENGTH = 4;
const MAX_CACHED_LENGTH = 64;

/** Returns a record for the arguments of a run and, once it has been repeated, its cells. */
function createRun() {
    return {text: null, start: 0, end: 0, fontCell: 0, count: 0, cells: null};
}

/** Writes runs of printable codes to a row of cells. Most programs write the same text in every frame, so a repeated run is copied from a cache. */
export class GlyphWriter {
    /**
     * @param {import('./Memory').Memory} memory
     * @param {import('./Background').Background} background
     */
    constructor(memory, background) {
        this.memoryCells = memory.cells;
        this.background = background;
        this.latestRunsByCell = new Array(CELL_COUNT).fill(null);
    }

    /** Writes the codes of `text` from `start` up to `end` or the first one that is not printable, and returns their count. */
    writeRun(plane, x, y, text, start, end, fontBase) {
        const index = getCellAddress(plane, x, y) / CELL_BYTES;
        const left = index & COORDINATE_MASK;
        const rowIndex = index - left;
        const fontCell = (this.background.state.attributes << 8) + fontBase;
        if (end - start < MIN_CACHED_LENGTH || text.length > MAX_CACHED_LENGTH || left + end - start > PLANE_SIDE) {
            return this.convertRun(rowIndex, left, text, start, end, fontCell);
        }
        const run = (this.latestRunsByCell[index - FIRST_CELL_INDEX] ??= createRun());
        if (run.text !== text || run.start !== start || run.end !== end || run.fontCell !== fontCell) {
            run.text = text;
            run.start = start;
            run.end = end;
            run.fontCell = fontCell;
            run.cells = null;
            run.count = this.convertRun(rowIndex, left, text, start, end, fontCell);
        } else if (run.cells === null) {
            this.convertRun(rowIndex, left, text, start, end, fontCell);
            run.cells = this.memoryCells.slice(index, index + run.count);
        } else {
            this.memoryCells.set(run.cells, index);
            this.background.markCellsDirty(rowIndex, left, run.count);
        }
        return run.count;
    }

    /** `fontCell` is the cell of the font's first character. */
    convertRun(rowIndex, left, text, start, end, fontCell) {
        const cells = this.memoryCells;
        const attributeBits = fontCell & 0xff00;
        const characterOffset = fontCell - FIRST_FONT_CODE;
        let hasChanged = false;
        let position = start;
        for (let column = left; position < end; position++, column++) {
            const code = text.charCodeAt(position);
            if (code < SPACE || code > LAST_PRINTABLE_CODE) {
                break;
            }
            const upperCaseCode = code >= LOWER_CASE_A && code <= LOWER_CASE_Z ? code - CASE_OFFSET : code;
            const cell = attributeBits + ((characterOffset + upperCaseCode) & 0xff);
            const index = rowIndex + (column & COORDINATE_MASK);
            if (cells[index] !== cell) {
                cells[index] = cell;
                hasChanged = true;
            }
        }
        if (hasChanged) {
            this.background.markCellsDirty(rowIndex, left, position - start);
        }
        return position - start;
    }
}
