import {CELL_CYCLES} from './Background';
import {DEFAULT_FONT_BASE, FIRST_FONT_CODE} from './defaultFont';
import {SCREEN_COLUMNS, SCREEN_ROWS} from './frame';
import {GlyphWriter} from './GlyphWriter';
import {DISPLAY_REGISTER, DisplayFlag, PLANE_SIDE, SCROLL_HIGH_REGISTER, SCROLL_START} from './registers';

const WINDOW_PLANE = 0;
const MINUS_CODE = 45;
const ZERO_CODE = 48;

/** The text commands, with the font base, the window and the cursor. A method that writes cells returns its extra cycles. */
export class TextWindow {
    /**
     * @param {import('./Memory').Memory} memory
     * @param {import('./Background').Background} background
     */
    constructor(memory, background) {
        this.memory = memory;
        this.background = background;
        this.glyphWriter = new GlyphWriter(memory, background);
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
            const runLength = this.glyphWriter.writeRun(plane, x + cellCount, y, text, index, text.length, this.state.fontBase);
            cellCount += runLength;
            index += runLength;
        }
        return cellCount * CELL_CYCLES;
    }

    /** Writes the last digits of the integer `value` to `cellCount` cells of the current plane. A minus sign takes the first cell and is free. */
    writeNumber(x, y, value, cellCount) {
        const {setCell} = this.background;
        const characterOffset = this.state.fontBase - FIRST_FONT_CODE;
        const signCount = value < 0 ? 1 : 0;
        const digitCount = cellCount - signCount;
        if (signCount > 0) {
            setCell(x, y, (characterOffset + MINUS_CODE) & 0xff);
        }
        let remainingValue = Math.abs(value);
        for (let index = Math.min(digitCount, PLANE_SIDE) - 1; index >= 0; index--) {
            setCell(x + signCount + index, y, (characterOffset + ZERO_CODE + (remainingValue % 10)) & 0xff);
            remainingValue = (remainingValue / 10) | 0;
        }
        return digitCount * CELL_CYCLES;
    }

    /** Writes `text` at the cursor. The window scrolls only when a code follows the one that moved the cursor below it. */
    print(text) {
        const {state} = this;
        let cycles = 0;
        for (let index = 0; index < text.length;) {
            cycles += this.scrollIfPending();
            const {cursorX, cursorY, width} = state;
            const isLineFeed = text[index] === '\n';
            const rowEnd = index + width - cursorX;
            const end = rowEnd < text.length ? rowEnd : text.length;
            const runLength = isLineFeed ? 0 : this.glyphWriter.writeRun(WINDOW_PLANE, state.x + cursorX, state.y + cursorY, text, index, end, state.fontBase);
            const isRowComplete = isLineFeed || (runLength > 0 && index + runLength === rowEnd);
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
        this.glyphWriter.writeRun(WINDOW_PLANE, state.x + state.cursorX, state.y + state.cursorY, character, 0, 1, state.fontBase);
    }
}
