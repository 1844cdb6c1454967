import {StateField} from '@codemirror/state';
import {EditorView} from '@codemirror/view';

const MAX_WRAPPED_LINE_LENGTH = 5000;

function hasVeryLongLine(doc) {
    return [...doc.iterLines()].some((lineText) => lineText.length > MAX_WRAPPED_LINE_LENGTH);
}

// Only a large edit, such as a paste, has the text scanned again.
const isWrappingField = StateField.define({
    create: ({doc}) => !hasVeryLongLine(doc),
    update: (isWrapping, {startState, newDoc}) =>
        Math.abs(newDoc.length - startState.doc.length) > MAX_WRAPPED_LINE_LENGTH ? !hasVeryLongLine(newDoc) : isWrapping,
});

/** Wraps lines, unless one is so long that it would fill several screens and slow down the layout after each keystroke. */
export const wrapping = [isWrappingField, EditorView.contentAttributes.from(isWrappingField, (isWrapping) => (isWrapping ? {class: 'cm-lineWrapping'} : {}))];
