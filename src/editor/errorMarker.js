import {RangeSet, StateEffect, StateField} from '@codemirror/state';
import {Decoration, EditorView, GutterMarker, gutterLineClass} from '@codemirror/view';
import {getOffset} from './positions';

class ErrorGutterMarker extends GutterMarker {
    elementClass = 'error-gutter';
}

const GUTTER_MARKER = new ErrorGutterMarker();
const LINE_DECORATION = Decoration.line({class: 'error-line'});
const WORD_DECORATION = Decoration.mark({class: 'error-word'});

/** Marks the position `{line, column}` of an error, or removes the mark if the value is null. */
export const setError = StateEffect.define();

// Holds the error's offset, or null. An edit of the error's line removes the mark until the next check.
const errorOffsetField = StateField.define({
    create: () => null,
    update(offset, transaction) {
        const effect = transaction.effects.find((candidate) => candidate.is(setError));
        if (effect) {
            return effect.value && getOffset(transaction.newDoc, effect.value);
        }
        if (offset === null) {
            return null;
        }
        const line = transaction.startState.doc.lineAt(offset);
        return transaction.changes.touchesRange(line.from, line.to) ? null : transaction.changes.mapPos(offset);
    },
});

function buildDecorations(state) {
    const offset = state.field(errorOffsetField);
    if (offset === null) {
        return Decoration.none;
    }
    const line = state.doc.lineAt(offset);
    const word = /^(?:"[^"]*"?|[\w.$]+|\S)/u.exec(line.text.slice(offset - line.from))?.[0];
    return Decoration.set([LINE_DECORATION.range(line.from), ...(word ? [WORD_DECORATION.range(offset, offset + word.length)] : [])]);
}

function buildGutterMarkers(state) {
    const offset = state.field(errorOffsetField);
    return offset === null ? RangeSet.empty : RangeSet.of(GUTTER_MARKER.range(state.doc.lineAt(offset).from));
}

/** Tints the line of an error and underlines the word at its column. */
export const errorMarker = [
    errorOffsetField,
    EditorView.decorations.compute([errorOffsetField], buildDecorations),
    gutterLineClass.compute([errorOffsetField], buildGutterMarkers),
];
