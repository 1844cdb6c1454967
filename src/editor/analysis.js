import {StateEffect, StateField} from '@codemirror/state';
import {ViewPlugin} from '@codemirror/view';
import {NO_SYMBOLS} from 'core/editing/symbols';
import {setError} from './errorMarker';
import {PageEvent} from './protocol';

const ANALYSIS_DELAY_MS = 600;

const setSymbols = StateEffect.define();

/** The names that the source defined when it was last analysed. */
export const symbolsField = StateField.define({
    create: () => NO_SYMBOLS,
    update: (symbols, transaction) => transaction.effects.find((effect) => effect.is(setSymbols))?.value ?? symbols,
});

/**
 * Has the source checked and its names collected at the start and after each pause in typing.
 * @param {Worker} worker Runs analysisWorker.js.
 * @param {(type: PageEvent, payload?: object) => void} postEvent
 * @returns {import('@codemirror/state').Extension}
 */
export function createAnalysis(worker, postEvent) {
    const plugin = ViewPlugin.define((view) => {
        let latestRequestId = 0;
        let timeout = null;

        function scheduleAnalysis(delayMs) {
            const requestId = ++latestRequestId;
            clearTimeout(timeout);
            timeout = setTimeout(() => worker.postMessage({requestId, sourceCode: view.state.doc.toString()}), delayMs);
        }

        worker.onmessage = ({data: {requestId, error, symbols}}) => {
            if (requestId === latestRequestId) {
                view.dispatch({effects: [setError.of(error), setSymbols.of(symbols)]});
                postEvent(PageEvent.SOURCE_CHECKED, {error});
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
