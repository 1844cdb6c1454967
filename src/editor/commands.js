import {cursorCharLeft, cursorCharRight, indentLess, indentMore, redo, toggleComment, undo} from '@codemirror/commands';
import {findNext, findPrevious, replaceAll, replaceNext} from '@codemirror/search';
import {EditorView} from '@codemirror/view';
import {findTextChange} from 'core/editing/textChanges';
import {getOffset} from './positions';
import {adoptedTextVersion} from './reporting';

/** The commands without parameters that the app can run by name. */
export const EDITOR_COMMANDS = {
    undo,
    redo,
    indentMore,
    indentLess,
    toggleComment,
    cursorCharLeft,
    cursorCharRight,
    findNext,
    findPrevious,
    replaceNext,
    replaceAll,
    focus: (view) => view.focus(),
    blur: (view) => view.contentDOM.blur(),
};

/**
 * Types `text` over the selection and the `replaceLength` characters before it.
 * @param {EditorView} view
 * @param {{text: string, replaceLength?: number}} request
 */
export function insertText(view, {text, replaceLength = 0}) {
    const selection = view.state.selection.main;
    const from = Math.max(0, selection.from - replaceLength);
    view.dispatch({changes: {from, to: selection.to, insert: text}, selection: {anchor: from + text.length}, scrollIntoView: true, userEvent: 'input.type'});
}

/**
 * Moves the cursor and centres its line.
 * @param {EditorView} view
 * @param {{line: number, column?: number}} position
 */
export function goToLine(view, position) {
    const offset = getOffset(view.state.doc, position);
    view.dispatch({selection: {anchor: offset}, effects: EditorView.scrollIntoView(offset, {y: 'center'})});
}

/**
 * Adopts the app's text through the smallest change, so that the cursor and the breakpoints stay with their code.
 * @param {EditorView} view
 * @param {{text: string, textVersion: number}} request
 */
export function replaceText(view, {text, textVersion}) {
    view.dispatch({
        changes: findTextChange(view.state.doc.toString(), text),
        annotations: adoptedTextVersion.of(textVersion),
        userEvent: 'reload',
        filter: false,
    });
}
