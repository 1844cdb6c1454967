const listLetters = (letters) => [...letters].map((letter) => `Key${letter}`);
const listNumpadDigits = (digits) => [...digits].map((digit) => `Numpad${digit}`);
const DIGITS = [...'1234567890'].map((digit) => `Digit${digit}`);

/** @param {[number, string[]][]} ranges The first platform code of each range, and the W3C codes that follow it consecutively. */
function buildTable(ranges) {
    return new Map(ranges.flatMap(([firstCode, codes]) => codes.map((code, offset) => [firstCode + offset, code])));
}

/** W3C `KeyboardEvent.code` values by USB HID usage, which iOS reports as `UIKey.keyCode`. */
export const CODES_BY_HID_USAGE = buildTable([
    [0x04, listLetters('ABCDEFGHIJKLMNOPQRSTUVWXYZ')],
    [0x1e, DIGITS],
    [0x28, ['Enter', 'Escape', 'Backspace', 'Tab', 'Space', 'Minus', 'Equal', 'BracketLeft', 'BracketRight', 'Backslash', 'Backslash']],
    [0x33, ['Semicolon', 'Quote', 'Backquote', 'Comma', 'Period', 'Slash']],
    [0x49, ['Insert', 'Home', 'PageUp', 'Delete', 'End', 'PageDown', 'ArrowRight', 'ArrowLeft', 'ArrowDown', 'ArrowUp']],
    [0x54, ['NumpadDivide', 'NumpadMultiply', 'NumpadSubtract', 'NumpadAdd', 'NumpadEnter', ...listNumpadDigits('1234567890'), 'NumpadDecimal']],
    [0x64, ['IntlBackslash']],
    [0xe1, ['ShiftLeft', 'AltLeft']],
    [0xe5, ['ShiftRight', 'AltRight']],
]);

/** W3C `KeyboardEvent.code` values by Linux input event code, which Android reports as `KeyEvent.scanCode`. */
export const CODES_BY_SCAN_CODE = buildTable([
    [1, ['Escape', ...DIGITS, 'Minus', 'Equal', 'Backspace', 'Tab']],
    [16, [...listLetters('QWERTYUIOP'), 'BracketLeft', 'BracketRight', 'Enter']],
    [30, [...listLetters('ASDFGHJKL'), 'Semicolon', 'Quote', 'Backquote', 'ShiftLeft', 'Backslash']],
    [44, [...listLetters('ZXCVBNM'), 'Comma', 'Period', 'Slash', 'ShiftRight', 'NumpadMultiply', 'AltLeft', 'Space']],
    [71, [...listNumpadDigits('789'), 'NumpadSubtract', ...listNumpadDigits('456'), 'NumpadAdd', ...listNumpadDigits('1230'), 'NumpadDecimal']],
    [86, ['IntlBackslash']],
    [96, ['NumpadEnter']],
    [98, ['NumpadDivide']],
    [100, ['AltRight']],
    [102, ['Home', 'ArrowUp', 'PageUp', 'ArrowLeft', 'ArrowRight', 'End', 'ArrowDown', 'PageDown', 'Insert', 'Delete']],
]);
