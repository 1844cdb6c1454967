import {EditorState} from '@codemirror/state';
import {MAX_SOURCE_BYTES} from 'core/program/limits';
import {sizeLimit} from '../sizeLimit';

function createState(freeByteCount) {
    return EditorState.create({doc: 'A'.repeat(MAX_SOURCE_BYTES - freeByteCount), extensions: sizeLimit});
}

function isEditAccepted(state, changes) {
    return state.update({changes}).docChanged;
}

describe('sizeLimit', () => {
    it('accepts an edit that reaches the limit', () => {
        expect(isEditAccepted(createState(2), {from: 0, insert: 'BB'})).toBe(true);
    });

    it('refuses an edit that passes the limit', () => {
        expect(isEditAccepted(createState(2), {from: 0, insert: 'BBB'})).toBe(false);
    });

    it('counts UTF-8 bytes', () => {
        expect(isEditAccepted(createState(2), {from: 0, insert: '€'})).toBe(false);
    });

    it('frees the bytes of deleted text', () => {
        const {state} = createState(0).update({changes: {from: 0, to: 3}});

        expect(isEditAccepted(state, {from: 0, insert: 'BBB'})).toBe(true);
    });
});
