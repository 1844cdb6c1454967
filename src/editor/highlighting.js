import {Decoration, ViewPlugin} from '@codemirror/view';
import {highlightLine} from 'core/basic/highlight';
import {INDENT_WIDTH, measureIndentation} from 'core/editing/indentation';
import {MAX_ANALYZED_LINE_LENGTH} from 'core/editing/lineCode';

const MAX_WRAP_INDENTATION = 16;

function decorateLine(line) {
    const lineText = line.text.slice(0, MAX_ANALYZED_LINE_LENGTH);
    const wrapIndentation = Math.min(measureIndentation(lineText) + INDENT_WIDTH, MAX_WRAP_INDENTATION);
    return [
        Decoration.line({attributes: {style: `--wrap-indentation: ${wrapIndentation}ch`}}).range(line.from),
        ...highlightLine(lineText).map(({from, to, style}) => Decoration.mark({class: `syntax-${style}`}).range(line.from + from, line.from + to)),
    ];
}

function decorateViewport({state: {doc}, viewport}) {
    const ranges = [];
    const lastLineNumber = doc.lineAt(viewport.to).number;
    for (let lineNumber = doc.lineAt(viewport.from).number; lineNumber <= lastLineNumber; lineNumber++) {
        ranges.push(...decorateLine(doc.line(lineNumber)));
    }
    return Decoration.set(ranges);
}

/** Colours the lines in the viewport with the BASIC lexer, and indents the continuation of a wrapped line. */
export const highlighting = ViewPlugin.define(
    (view) => ({
        decorations: decorateViewport(view),
        update(update) {
            if (update.docChanged || update.viewportChanged) {
                this.decorations = decorateViewport(update.view);
            }
        },
    }),
    {decorations: (plugin) => plugin.decorations},
);
