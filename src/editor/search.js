import {closeSearchPanel, getSearchQuery, openSearchPanel, search, SearchQuery, setSearchQuery} from '@codemirror/search';
import {EditorView} from '@codemirror/view';

const MAX_COUNTED_MATCHES = 999;

function scrollToMatch(range) {
    return EditorView.scrollIntoView(range, {y: 'center'});
}

/** CodeMirror highlights matches only while its search panel is open. The app draws the controls, so the panel is empty. */
export const headlessSearch = search({createPanel: () => ({dom: document.createElement('div')}), scrollToMatch});

function selectNearestMatch(view, searchQuery) {
    const findMatchFrom = (offset) => searchQuery.getCursor(view.state, offset).next();
    const match = [findMatchFrom(view.state.selection.main.from), findMatchFrom(0)].find(({done}) => !done)?.value;
    if (match) {
        view.dispatch({selection: {anchor: match.from, head: match.to}, effects: scrollToMatch(match.from)});
    }
}

/**
 * Starts, changes or ends a literal search that ignores case, as BASIC does. A new query selects its nearest match.
 * @param {EditorView} view
 * @param {{query: string, replacement: string}} request
 */
export function setSearch(view, {query, replacement}) {
    const isNewQuery = query !== getSearchQuery(view.state).search;
    const searchQuery = new SearchQuery({search: query, replace: replacement, literal: true});
    const togglePanel = searchQuery.valid ? openSearchPanel : closeSearchPanel;
    togglePanel(view);
    view.dispatch({effects: setSearchQuery.of(searchQuery)});
    if (isNewQuery && searchQuery.valid) {
        selectNearestMatch(view, searchQuery);
    }
}

/**
 * @param {import('@codemirror/state').EditorState} state Has a valid search query.
 * @returns {{matchCount: number, matchNumber: number, isCountCapped: boolean}} `matchNumber` is 1-based, or 0 if no match is selected.
 */
export function countMatches(state) {
    const selection = state.selection.main;
    const cursor = getSearchQuery(state).getCursor(state);
    let matchCount = 0;
    let matchNumber = 0;
    while (!cursor.next().done && matchCount < MAX_COUNTED_MATCHES) {
        matchCount++;
        if (cursor.value.from === selection.from && cursor.value.to === selection.to) {
            matchNumber = matchCount;
        }
    }
    return {matchCount, matchNumber, isCountCapped: !cursor.done};
}
