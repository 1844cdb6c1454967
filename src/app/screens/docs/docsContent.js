import {loadSearchIndex} from 'core/docs/search';

/** @typedef {import('core/docs/docsModel').Page} Page */

let findTargets = null;

// An import would evaluate the file at app start-up.
const getDocs = () => require('generated/docs.json');

/**
 * @param {Page['kind']} kind
 * @returns {Page[]} In reading order.
 */
export function listPages(kind) {
    return getDocs().pages.filter((page) => page.kind === kind);
}

/**
 * @param {string} pageId
 * @returns {Page}
 */
export function getPage(pageId) {
    return getDocs().pages.find(({id}) => id === pageId);
}

/**
 * @param {string | undefined} commandName
 * @returns {Page | undefined}
 */
export function findCommandPage(commandName) {
    return getDocs().pages.find(({commandNames}) => commandNames.includes(commandName));
}

/** Loads the search index, unless it is loaded. */
export function prepareSearch() {
    findTargets ??= loadSearchIndex(getDocs().searchIndex);
}

/**
 * @param {string} query
 * @returns {import('core/docs/search').SearchTarget[]} Best first.
 */
export function searchDocs(query) {
    prepareSearch();
    return findTargets(query);
}
