import {StateEffect, StateField} from '@codemirror/state';
import {ViewPlugin} from '@codemirror/view';
import {NO_SYMBOLS} from 'core/editing/symbols';
import {errorField, setError} from './errorMarker';

const ANALYSIS_DELAY_MS = 500;
// The line that is being typed is usually just unfinished, so its error waits for a longer pause.
const CURSOR_LINE_ERROR_DELAY_MS = 3000;

const setSymbols = StateEffect.define();

/** The names that the source defined when it was last analysed. */
export const symbolsField = StateField.define({
    create: () => NO_SYMBOLS,
    update: (symbols, transaction) => transaction.effects.find((effect) => effect.is(setSymbols))?.value ?? symbols,
});

/**
 * Has the source checked and its names collected at the start and after each pause in typing.
 * @param {Worker} worker Runs analysisWorker.js.
 * @returns {import('@codemirror/state').Extension}
 */
export function createAnalysis(worker) {
    const plugin = ViewPlugin.define((view) => {
        let latestRequestId = 0;
        let timeout = null;

        function scheduleAnalysis(delayMs) {
            const requestId = ++latestRequestId;
            clearTimeout(timeout);
            timeout = setTimeout(() => worker.postMessage({requestId, sourceCode: view.state.doc.toString()}), delayMs);
        }

        function showResult(error, symbols) {
            const {doc, selection} = view.state;
            const isLineBeingTyped = view.hasFocus && error?.line === doc.lineAt(selection.main.head).number;
            const isDeferred = isLineBeingTyped && view.state.field(errorField)?.line !== error.line;
            // The previous error is stale even while its successor is deferred.
            view.dispatch({effects: [setSymbols.of(symbols), setError.of(isDeferred ? null : error)]});
            if (isDeferred) {
                timeout = setTimeout(() => view.dispatch({effects: setError.of(error)}), CURSOR_LINE_ERROR_DELAY_MS);
            }
        }

        worker.onmessage = ({data: {requestId, error, symbols}}) => {
            if (requestId === latestRequestId) {
                // The first analysis follows no edit, so it keeps a run-time error that the app has set.
                showResult(requestId === 1 ? (error ?? view.state.field(errorField)) : error, symbols);
            }
        };
        scheduleAnalysis(0);

        return {
            update({docChanged}) {
                if (docChanged) {
                    scheduleAnalysis(ANALYSIS_DELAY_MS);
                }
            },
            destroy: () => clearTimeout(timeout),
        };
    });
    return [symbolsField, plugin];
}
