import {CELL_CYCLES} from './Background';
import {FIRST_PRINTABLE_KEY, KeyCode} from './registers';

const MAX_TEXT_LENGTH = 254;
const BLINK_PERIOD = 60;

/** The line editing of INPUT: one step a frame, until `state.isComplete` is set and `state.text` holds the entry. */
export class LineEditor {
    /**
     * @param {import('./TextWindow').TextWindow} textWindow
     * @param {import('./Input').Input} input
     */
    constructor(textWindow, input) {
        this.textWindow = textWindow;
        this.input = input;
        this.state = {text: '', blinkCounter: 0, isComplete: false};
    }

    /** Starts an empty entry, discards an unread key and returns the extra cycles of a pending scroll. */
    begin() {
        Object.assign(this.state, {text: '', blinkCounter: 0, isComplete: false});
        this.input.setKeyboardMode('on');
        this.input.takeKey();
        return this.textWindow.scrollIfPending();
    }

    /** Processes the unread key, if there is one, draws the cursor and returns the extra cycles. */
    step() {
        const {state} = this;
        const key = this.input.takeKey();
        const cycles = key === 0 ? 0 : this.processKey(key);
        if (!state.isComplete) {
            this.textWindow.writeAtCursor(state.blinkCounter < BLINK_PERIOD / 2 ? '_' : ' ');
            state.blinkCounter = (state.blinkCounter + 1) % BLINK_PERIOD;
        }
        return cycles;
    }

    processKey(key) {
        this.state.blinkCounter = 0;
        if (key === KeyCode.BACKSPACE) {
            return this.removeCharacter();
        }
        if (key === KeyCode.RETURN) {
            this.textWindow.writeAtCursor(' ');
            this.textWindow.print('\n');
            this.input.endEntry();
            this.state.isComplete = true;
            return 0;
        }
        return key >= FIRST_PRINTABLE_KEY && this.state.text.length < MAX_TEXT_LENGTH ? this.appendCharacter(String.fromCharCode(key)) : 0;
    }

    appendCharacter(character) {
        const {textWindow} = this;
        const {hasScrolled} = textWindow.state;
        this.state.text += character;
        textWindow.print(character);
        textWindow.scrollIfPending();
        // A scroll during editing is free and must not delay the program.
        textWindow.state.hasScrolled = hasScrolled;
        return CELL_CYCLES;
    }

    removeCharacter() {
        const {textWindow, state} = this;
        const {cursorX, cursorY, width} = textWindow.state;
        if (state.text === '' || (cursorX === 0 && cursorY === 0)) {
            return 0;
        }
        textWindow.writeAtCursor(' ');
        if (cursorX > 0) {
            textWindow.moveCursor(cursorX - 1, cursorY);
        } else {
            textWindow.moveCursor(width - 1, cursorY - 1);
        }
        state.text = state.text.slice(0, -1);
        return 2 * CELL_CYCLES;
    }
}
