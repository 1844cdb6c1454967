import {FIRST_FONT_CODE} from 'core/machine/defaultFont';
import {KeyCode} from 'core/machine/registers';

const CONTROL_KEYS_BY_CODE = new Map([
    ['Backspace', KeyCode.BACKSPACE],
    ['Enter', KeyCode.RETURN],
    ['NumpadEnter', KeyCode.RETURN],
    ['ArrowRight', KeyCode.RIGHT],
    ['ArrowLeft', KeyCode.LEFT],
    ['ArrowDown', KeyCode.DOWN],
    ['ArrowUp', KeyCode.UP],
]);

const LAST_FONT_CODE = 95;

/**
 * Converts a physical key press to the console's character set, which has neither lower case nor accents.
 * @param {{code: string, text: string}} event
 * @returns {number} The console's key code, or 0 if it has none for this key.
 */
export function convertToConsoleKey({code, text}) {
    if (CONTROL_KEYS_BY_CODE.has(code)) {
        return CONTROL_KEYS_BY_CODE.get(code);
    }
    const baseCharacterCode = text.normalize('NFD').toUpperCase().charCodeAt(0);
    return baseCharacterCode >= FIRST_FONT_CODE && baseCharacterCode <= LAST_FONT_CODE ? baseCharacterCode : 0;
}
