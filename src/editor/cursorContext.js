import {redoDepth, undoDepth} from '@codemirror/commands';
import {getCompletions} from 'core/editing/completion';
import {MAX_ANALYZED_LINE_LENGTH} from 'core/editing/lineCode';
import {findCommandAt, getParameterHint} from 'core/editing/parameterHint';
import {symbolsField} from './analysis';

function getSuggestions(state) {
    const {head, empty} = state.selection.main;
    const line = state.doc.lineAt(head);
    const offset = head - line.from;
    if (offset > MAX_ANALYZED_LINE_LENGTH) {
        return {completions: [], hint: null, command: null};
    }
    const lineText = line.text.slice(0, MAX_ANALYZED_LINE_LENGTH);
    const linePrefix = lineText.slice(0, offset);
    const symbols = state.field(symbolsField);
    const canComplete = empty && !/\w/.test(lineText.charAt(offset));
    return {
        completions: canComplete ? getCompletions(linePrefix, symbols) : [],
        hint: getParameterHint(linePrefix, symbols),
        command: findCommandAt(lineText, offset),
    };
}

/**
 * @param {import('@codemirror/state').EditorState} state
 * @returns {object} The payload of CONTEXT_CHANGED: what the app's bars show for the cursor.
 */
export function getCursorContext(state) {
    return {...getSuggestions(state), canUndo: undoDepth(state) > 0, canRedo: redoDepth(state) > 0};
}
