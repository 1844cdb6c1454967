import {EditorState, StateEffect, StateField} from '@codemirror/state';
import {MAX_SOURCE_BYTES} from 'core/program/limits';
import {encodeUtf8} from 'core/program/text';

/** The only content of the transaction that replaces a refused edit. */
export const editRefused = StateEffect.define();

function getSizeChange({changes, startState}) {
    let byteCount = 0;
    changes.iterChanges((from, to, _newFrom, _newTo, inserted) => {
        byteCount += encodeUtf8(inserted.toString()).length - encodeUtf8(startState.sliceDoc(from, to)).length;
    });
    return byteCount;
}

const byteCountField = StateField.define({
    create: (state) => encodeUtf8(state.doc.toString()).length,
    update: (byteCount, transaction) => byteCount + getSizeChange(transaction),
});

function refuseOversizeEdit(transaction) {
    const sizeChange = getSizeChange(transaction);
    const isTooLarge = sizeChange > 0 && transaction.startState.field(byteCountField) + sizeChange > MAX_SOURCE_BYTES;
    return isTooLarge ? {effects: editRefused.of(null)} : transaction;
}

/** Refuses, as a whole, an edit that would make the text larger than `MAX_SOURCE_BYTES`. */
export const sizeLimit = [byteCountField, EditorState.transactionFilter.of(refuseOversizeEdit)];
