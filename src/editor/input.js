import {copyLineDown, copyLineUp, historyKeymap, indentLess, indentMore, moveLineDown, moveLineUp, standardKeymap, toggleComment} from '@codemirror/commands';
import {EditorView, keymap} from '@codemirror/view';
import {replaceSmartPunctuation} from 'core/editing/textChanges';
import {normalizeText} from 'core/program/text';
import {PageEvent} from './protocol';

const APP_SHORTCUTS = {'Mod-r': 'run', 'Mod-f': 'find', 'Mod-s': 'save', 'Mod-l': 'goToLine', Escape: 'escape'};

// No binding joins Alt with a character key: AltGr and Option type symbols on many layouts. CodeMirror's defaultKeymap has such bindings.
const EDITING_KEYMAP = [
    {key: 'Tab', run: indentMore, shift: indentLess},
    {key: 'Mod-/', run: toggleComment},
    {key: 'Alt-ArrowUp', run: moveLineUp, shift: copyLineUp},
    {key: 'Alt-ArrowDown', run: moveLineDown, shift: copyLineDown},
    ...standardKeymap,
    ...historyKeymap.filter(({key}) => !key?.startsWith('Alt-')),
];

function insertPlainPunctuation(view, from, to, text) {
    const insert = replaceSmartPunctuation(text);
    if (insert === text) {
        return false;
    }
    view.dispatch({changes: {from, to, insert}, selection: {anchor: from + insert.length}, scrollIntoView: true, userEvent: 'input.type'});
    return true;
}

/**
 * @param {(type: PageEvent, payload?: object) => void} postEvent
 * @returns {import('@codemirror/state').Extension} Key bindings, and the settings that keep a phone keyboard from altering code.
 */
export function createInput(postEvent) {
    const appKeymap = Object.entries(APP_SHORTCUTS).map(([key, name]) => ({
        key,
        run() {
            postEvent(PageEvent.SHORTCUT_PRESSED, {name});
            return true;
        },
    }));
    return [
        keymap.of([...appKeymap, ...EDITING_KEYMAP]),
        EditorView.contentAttributes.of({autocapitalize: 'characters', autocomplete: 'off', autocorrect: 'off', spellcheck: 'false'}),
        EditorView.inputHandler.of(insertPlainPunctuation),
        EditorView.clipboardInputFilter.of(normalizeText),
    ];
}
