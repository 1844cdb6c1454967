import {EditorState} from '@codemirror/state';
import {NO_SYMBOLS} from 'core/editing/symbols';
import {createAnalysis} from '../analysis';
import {errorField, setError} from '../errorMarker';

const SOURCE = 'CLS\nPRINT "HI';
const CURSOR_LINE_ERROR = {line: 2, column: 7};

jest.useFakeTimers();

function analyzeWhileTyping(shownError) {
    const worker = {postMessage: ({requestId}) => worker.onmessage({data: {requestId, error: CURSOR_LINE_ERROR, symbols: NO_SYMBOLS}})};
    const [symbolsField, plugin] = createAnalysis(worker);
    const view = {
        hasFocus: true,
        state: EditorState.create({doc: SOURCE, selection: {anchor: SOURCE.length}, extensions: [errorField, symbolsField]}),
        dispatch: (transactionSpec) => (view.state = view.state.update(transactionSpec).state),
    };
    view.dispatch({effects: setError.of(shownError)});
    plugin.create(view);
    jest.advanceTimersByTime(1);
    return view;
}

describe('an error on the line that is being typed', () => {
    it('appears after a pause', () => {
        const view = analyzeWhileTyping(null);

        jest.runAllTimers();

        expect(view.state.field(errorField)).toEqual(CURSOR_LINE_ERROR);
    });

    it("clears another line's stale error at once", () => {
        expect(analyzeWhileTyping({line: 1, column: 1}).state.field(errorField)).toBeNull();
    });

    it("replaces its own line's error at once", () => {
        expect(analyzeWhileTyping({line: 2, column: 1}).state.field(errorField)).toEqual(CURSOR_LINE_ERROR);
    });
});
