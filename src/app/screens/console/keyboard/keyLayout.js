import {ArrowDown, ArrowLeft, ArrowRight, ArrowUp, Delete} from 'lucide-react-native';
import {KeyCode} from 'core/machine/registers';

/**
 * @typedef {object} Key
 * @property {number} row
 * @property {number} column Its left edge; may be fractional.
 * @property {number} span Its width in columns.
 * @property {number} [code] What it types.
 * @property {'letters' | 'symbols'} [page] The page that it switches to.
 * @property {string} [name] Names its text under `keyboard` in the `console` namespace. A key without one shows its character.
 * @property {import('react').ElementType} [icon]
 */

/** The keyboard's width in character keys. */
export const COLUMN_COUNT = 10;

/** The keyboard's height in keys. */
export const ROW_COUNT = 5;

const BACKSPACE = {name: 'backspace', code: KeyCode.BACKSPACE, icon: Delete};
const ARROWS = [
    {name: 'left', code: KeyCode.LEFT, icon: ArrowLeft},
    {name: 'up', code: KeyCode.UP, icon: ArrowUp},
    {name: 'down', code: KeyCode.DOWN, icon: ArrowDown},
    {name: 'right', code: KeyCode.RIGHT, icon: ArrowRight},
];
const SPACE = {name: 'space', code: ' '.charCodeAt(0), span: 5.5};
const ENTER = {name: 'enter', code: KeyCode.RETURN, span: 2.5};

const listCharacterKeys = (characters) => [...characters].map((character) => ({code: character.charCodeAt(0)}));

function positionRow(keys, row) {
    let nextColumn = 0;
    return keys.map(({span = 1, ...key}) => {
        const column = nextColumn;
        nextColumn += span;
        return {...key, row, column, span};
    });
}

function buildPage(middleRows, otherPage) {
    return [listCharacterKeys('1234567890'), ...middleRows, [{name: otherPage, page: otherPage, span: 2}, SPACE, ENTER]].flatMap(positionRow);
}

const PAGES = {
    letters: buildPage([listCharacterKeys('QWERTYUIOP'), listCharacterKeys('ASDFGHJKL-'), [...listCharacterKeys('ZXCVBNM,.'), BACKSPACE]], 'symbols'),
    symbols: buildPage([listCharacterKeys('!?"\'#$%&()'), listCharacterKeys('+-*/=<>:;@'), [...listCharacterKeys('[]\\^_'), ...ARROWS, BACKSPACE]], 'letters'),
};

/**
 * @param {'letters' | 'symbols'} page
 * @param {number} firstColumn
 * @param {number} columnCount
 * @returns {Key[]} The keys in those columns, relative to `firstColumn`. The space bar is cut at their edge.
 */
export function listKeys(page, firstColumn, columnCount) {
    return PAGES[page]
        .map((key) => {
            const column = Math.max(key.column - firstColumn, 0);
            return {...key, column, span: Math.min(key.column + key.span - firstColumn, columnCount) - column};
        })
        .filter(({span}) => span > 0);
}
