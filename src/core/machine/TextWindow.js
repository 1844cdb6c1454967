import {CELL_CYCLES, getCellAddress} from './Background';
import {DEFAULT_FONT_BASE, FIRST_FONT_CODE} from './defaultFont';
import {SCREEN_COLUMNS, SCREEN_ROWS} from './frame';
import {COORDINATE_MASK, DISPLAY_REGISTER, DisplayFlag, PLANE_SIDE, SCROLL_HIGH_REGISTER, SCROLL_START} from './registers';

const WINDOW_PLANE = 0;
const LINE_FEED = 10;
const SPACE = 32;
const LOWER_CASE_A = 97;
const LOWER_CASE_Z = 122;
const CASE_OFFSET = 32;
const LAST_PRINTABLE_CODE = 127;

/** The text commands, with the font base, the window and the cursor. A method that writes cells returns its extra cycles. */
export class TextWindow {
    /**
     * @param {import('./Memory').Memory} memory
     * @param {import('./Background').Background} background
     */
    constructor(memory, background) {
        this.memory = memory;
        this.background = background;
        this.state = {fontBase: DEFAULT_FONT_BASE, x: 0, y: 0, width: SCREEN_COLUMNS, height: SCREEN_ROWS, cursorX: 0, cursorY: 0, hasScrolled: false};
    }

    setFontBase(character) {
        this.state.fontBase = character;
    }

    /** Sets the window and homes the cursor. As in LowRes NX, the window stays on BG 0 and `plane` becomes the current plane. */
    setWindow(x, y, width, height, plane) {
        const {state} = this;
        state.x = x;
        state.y = y;
        state.width = width;
        state.height = height;
        this.moveCursor(0, 0);
        this.background.selectPlane(plane);
    }

    moveCursor(x, y) {
        this.state.cursorX = x;
        this.state.cursorY = y;
    }

    /** Writes `text` to a row of the current plane, whatever the window and the cursor are. */
    writeText(x, y, text) {
        const {plane} = this.background.state;
        let cellCount = 0;
        for (let index = 0; index < text.length; index++) {
            const runLength = this.writeRun(plane, x + cellCount, y, text, index, text.length);
            cellCount += runLength;
            index += runLength;
        }
        return cellCount * CELL_CYCLES;
    }

    /** Writes the last digits of the integer `value` to `cellCount` cells of the current plane. A minus sign takes the first cell and is free. */
    writeNumber(x, y, value, cellCount) {
        const sign = value < 0 ? '-' : '';
        const digitCount = cellCount - sign.length;
        const visibleCount = Math.min(digitCount, PLANE_SIDE);
        const digits = visibleCount > 0 ? String(Math.abs(value)).padStart(visibleCount, '0').slice(-visibleCount) : '';
        this.writeText(x, y, sign + digits);
        return digitCount * CELL_CYCLES;
    }

    /** Writes `text` at the cursor. The window scrolls only when a code follows the one that moved the cursor below it. */
    print(text) {
        const {state} = this;
        let cycles = 0;
        for (let index = 0; index < text.length;) {
            cycles += this.scrollIfPending();
            const {cursorX, cursorY, width} = state;
            const runLength = this.writeRun(WINDOW_PLANE, state.x + cursorX, state.y + cursorY, text, index, Math.min(text.length, index + width - cursorX));
            const isRowComplete = runLength === 0 ? text.charCodeAt(index) === LINE_FEED : cursorX + runLength === width;
            state.cursorX = isRowComplete ? 0 : cursorX + runLength;
            state.cursorY = isRowComplete ? cursorY + 1 : cursorY;
            cycles += runLength * CELL_CYCLES;
            index += runLength === 0 ? 1 : runLength;
        }
        return cycles;
    }

    /** Scrolls the window by one row if the cursor is below it. */
    scrollIfPending() {
        const {state} = this;
        if (state.cursorY < state.height) {
            return 0;
        }
        const right = state.x + state.width - 1;
        const bottom = state.y + state.height - 1;
        const cycles = this.background.scrollPlane(WINDOW_PLANE, state.x, state.y, right, bottom, 0, -1);
        this.background.fillPlane(WINDOW_PLANE, state.x, bottom, right, bottom, state.fontBase);
        state.cursorY = state.height - 1;
        state.hasScrolled = true;
        return cycles;
    }

    /** Returns whether the window has scrolled since the previous call. */
    consumeScrollFlag() {
        const {hasScrolled} = this.state;
        this.state.hasScrolled = false;
        return hasScrolled;
    }

    /** Fills the window with spaces and homes the cursor. */
    clearWindow() {
        const {x, y, width, height, fontBase} = this.state;
        this.moveCursor(0, 0);
        return this.background.fillPlane(WINDOW_PLANE, x, y, x + width - 1, y + height - 1, fontBase);
    }

    /** Clears both planes, shows all layers and resets the window. As in LowRes NX, bit 8 of each scroll offset is kept. */
    clearScreen() {
        const allLayers = DisplayFlag.SPRITES | DisplayFlag.BG0 | DisplayFlag.BG1;
        this.memory.fill(SCROLL_START, SCROLL_HIGH_REGISTER - SCROLL_START, 0);
        this.memory.writeBits(DISPLAY_REGISTER, allLayers, allLayers);
        this.setWindow(0, 0, SCREEN_COLUMNS, SCREEN_ROWS, 0);
        return this.background.clearPlane(0) + this.background.clearPlane(1);
    }

    /** Writes one printable character without moving the cursor. */
    writeAtCursor(character) {
        const {state} = this;
        this.writeRun(WINDOW_PLANE, state.x + state.cursorX, state.y + state.cursorY, character, 0, 1);
    }

    /** Writes the codes of `text` from `start` up to `end` or the first one that is not printable, and returns their count. */
    writeRun(plane, x, y, text, start, end) {
        const {cells} = this.memory;
        const rowIndex = getCellAddress(plane, 0, y) >> 1;
        const characterOffset = this.state.fontBase - FIRST_FONT_CODE;
        const attributeBits = this.background.state.attributes << 8;
        let hasChanged = false;
        let position = start;
        for (let column = x; position < end; position++, column++) {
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
            this.background.markCellsDirty(rowIndex, x & COORDINATE_MASK, position - start);
        }
        return position - start;
    }
}
