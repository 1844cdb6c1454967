/** Codes that the console's key register uses for keys that type no character. */
export const ConsoleKey = Object.freeze({BACKSPACE: 8, ENTER: 10, RIGHT: 17, LEFT: 18, DOWN: 19, UP: 20});

const CONTROL_KEYS_BY_CODE = new Map([
    ['Backspace', ConsoleKey.BACKSPACE],
    ['Enter', ConsoleKey.ENTER],
    ['NumpadEnter', ConsoleKey.ENTER],
    ['ArrowRight', ConsoleKey.RIGHT],
    ['ArrowLeft', ConsoleKey.LEFT],
    ['ArrowDown', ConsoleKey.DOWN],
    ['ArrowUp', ConsoleKey.UP],
]);

const FIRST_FONT_CODE = 32;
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
