import {getSearchQuery, searchPanelOpen} from '@codemirror/search';
import {Annotation} from '@codemirror/state';
import {EditorView} from '@codemirror/view';
import {hasEntryHeader} from 'core/editing/moveEntriesToDisk';
import {breakpointsField} from './breakpoints';
import {getCursorContext} from './cursorContext';
import {errorField} from './errorMarker';
import {PageEvent} from './protocol';
import {countMatches} from './search';
import {editRefused} from './sizeLimit';

/** Annotates a transaction that adopts the app's text. Its value is the version of that text. */
export const adoptedTextVersion = Annotation.define();

function listChanges(transaction) {
    const changes = [];
    transaction.changes.iterChanges((from, to, _newFrom, _newTo, inserted) => changes.push({from, to, insert: inserted.toString()}));
    return changes;
}

/**
 * Tells the app about each change of the editor's state.
 * @param {(type: PageEvent, payload?: object) => void} postEvent
 * @param {number} initialTextVersion
 * @returns {import('@codemirror/state').Extension}
 */
export function createReporting(postEvent, initialTextVersion) {
    let textVersion = initialTextVersion;
    let reportedContextJson = null;

    function reportEdit(transaction) {
        const changes = listChanges(transaction);
        postEvent(PageEvent.TEXT_CHANGED, {changes, textVersion});
        // Android keyboards paste from their own clipboard as typed input, without a paste event.
        if (transaction.isUserEvent('input') && changes.some(({insert}) => hasEntryHeader(insert))) {
            postEvent(PageEvent.ENTRIES_PASTED);
        }
    }

    function reportTransaction(transaction) {
        if (transaction.annotation(adoptedTextVersion) !== undefined) {
            textVersion = transaction.annotation(adoptedTextVersion);
        } else if (transaction.docChanged) {
            reportEdit(transaction);
        } else if (transaction.effects.some((effect) => effect.is(editRefused))) {
            postEvent(PageEvent.SIZE_LIMIT_REACHED);
        }
    }

    // The app renders on each CONTEXT_CHANGED, so an unchanged context is not sent.
    function reportContext(state) {
        const context = getCursorContext(state);
        const contextJson = JSON.stringify(context);
        if (contextJson !== reportedContextJson) {
            reportedContextJson = contextJson;
            postEvent(PageEvent.CONTEXT_CHANGED, context);
        }
    }

    return EditorView.updateListener.of(({transactions, state, startState}) => {
        if (transactions.length === 0) {
            return;
        }
        transactions.forEach(reportTransaction);
        reportContext(state);
        if (state.selection.main.head !== startState.selection.main.head) {
            postEvent(PageEvent.CURSOR_MOVED, {cursorOffset: state.selection.main.head});
        }
        if (state.field(breakpointsField) !== startState.field(breakpointsField)) {
            postEvent(PageEvent.BREAKPOINTS_CHANGED, {lines: state.field(breakpointsField)});
        }
        if (state.field(errorField) !== startState.field(errorField)) {
            postEvent(PageEvent.ERROR_CHANGED, {error: state.field(errorField)});
        }
        if (searchPanelOpen(state) && getSearchQuery(state).valid) {
            postEvent(PageEvent.MATCHES_CHANGED, countMatches(state));
        }
    });
}
