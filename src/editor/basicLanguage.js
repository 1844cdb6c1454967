import {indentOnInput, indentService, indentUnit} from '@codemirror/language';
import {EditorState} from '@codemirror/state';
import {computeIndentation, INDENT_WIDTH, REINDENT_TRIGGER} from 'core/editing/indentation';

// For Enter, CodeMirror asks before it inserts the line break, so the line at `simulatedBreak` counts as two lines.
function getIndentation({state: {doc}, simulatedBreak}, offset) {
    const line = doc.lineAt(offset);
    const parts = simulatedBreak === offset ? [doc.sliceString(line.from, offset), doc.sliceString(offset, line.to)] : [line.text];
    const getLineText = (lineNumber) => parts[lineNumber - line.number] ?? doc.line(lineNumber).text;
    return computeIndentation(getLineText, line.number + parts.length - 1);
}

/**
 * @param {string} text The initial source. If it is indented with tabs, so are new lines.
 * @returns {import('@codemirror/state').Extension} BASIC's indentation rules and comment token.
 */
export function createBasicLanguage(text) {
    return [
        EditorState.tabSize.of(INDENT_WIDTH),
        EditorState.languageData.of(() => [{commentTokens: {line: "'"}, indentOnInput: REINDENT_TRIGGER}]),
        indentUnit.of(/^\t/m.test(text) ? '\t' : ' '.repeat(INDENT_WIDTH)),
        indentService.of(getIndentation),
        indentOnInput(),
    ];
}
