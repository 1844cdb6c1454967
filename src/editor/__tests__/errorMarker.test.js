import {EditorState} from '@codemirror/state';
import {errorField, errorMarker, setError} from '../errorMarker';

function getErrorAfter(changes) {
    const {state} = EditorState.create({doc: 'CLS\nPRNT 1', extensions: errorMarker}).update({effects: setError.of({line: 2, column: 1})});
    return state.update({changes}).state.field(errorField);
}

describe('the shown error', () => {
    it('follows its line', () => {
        expect(getErrorAfter({from: 0, insert: '\n'})).toEqual({line: 3, column: 1});
    });

    it('is cleared by an edit of its line', () => {
        expect(getErrorAfter({from: 6, insert: 'I'})).toBeNull();
    });
});
