import {EditorState} from '@codemirror/state';
import {EditorView} from '@codemirror/view';
import {wrapping} from '../wrapping';

const WRAPPING_ATTRIBUTES = EditorState.create({extensions: EditorView.lineWrapping}).facet(EditorView.contentAttributes);

describe('wrapping', () => {
    it('is on for ordinary lines', () => {
        const state = EditorState.create({doc: 'X'.repeat(200), extensions: wrapping});

        expect(state.facet(EditorView.contentAttributes)).toEqual(WRAPPING_ATTRIBUTES);
    });

    it('is off after a very long line is pasted', () => {
        const {state} = EditorState.create({extensions: wrapping}).update({changes: {from: 0, insert: 'X'.repeat(98000)}});

        expect(state.facet(EditorView.contentAttributes)).toEqual([{}]);
    });
});
