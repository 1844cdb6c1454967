import {KeyCode} from 'core/machine/registers';
import {convertToConsoleKey} from '../consoleKeys';

describe('convertToConsoleKey', () => {
    it.each([
        ['a lower-case letter to upper case', {code: 'KeyH', text: 'h'}, 'H'],
        ['a key by its text, not its position', {code: 'KeyQ', text: 'a'}, 'A'],
        ['an accented letter to its base letter', {code: 'Digit2', text: 'é'}, 'E'],
        ['a symbol typed with AltGr', {code: 'KeyQ', text: '@'}, '@'],
    ])('converts %s', (description, event, expected) => {
        expect(convertToConsoleKey(event)).toBe(expected.charCodeAt(0));
    });

    it('converts Enter whatever text the platform gives it', () => {
        expect(convertToConsoleKey({code: 'Enter', text: '\r'})).toBe(KeyCode.RETURN);
    });

    it.each(['', '\t', 'ж', '~'])('returns 0 for the text %j', (text) => {
        expect(convertToConsoleKey({code: 'Unidentified', text})).toBe(0);
    });
});
