import MiniSearch from 'minisearch';
import {extractTerms, normalizeName} from './searchTerms';

/** The longest query, in characters. The rest of a longer one is ignored. */
export const MAX_QUERY_LENGTH = 60;

const MAX_RESULT_COUNT = 20;
const MIN_LENGTH_FOR_ONE_EDIT = 3;
const MIN_LENGTH_FOR_TWO_EDITS = 5;

const INDEX_OPTIONS = {
    fields: ['title', 'keywords', 'text'],
    tokenize: extractTerms,
    processTerm: (term) => term,
    searchOptions: {boost: {title: 6, keywords: 4}, prefix: (term, index, terms) => index === terms.length - 1},
};

function getEditDistance(term) {
    return Number(term.length >= MIN_LENGTH_FOR_ONE_EDIT) + Number(term.length >= MIN_LENGTH_FOR_TWO_EDITS);
}

/** @typedef {import('./docsModel').PageLink | {programId: string}} SearchTarget */

/**
 * @typedef {object} SearchDocument
 * @property {SearchTarget} target
 * @property {string[]} names A query that equals one of these ranks the document first.
 * @property {string} title
 * @property {string} keywords
 * @property {string} text
 */

/** @typedef {{documents: {target: SearchTarget, names: string[]}[], serializedIndex: string}} SearchIndex A JSON value. */

const getTargetId = ({pageId, programId}) => pageId ?? programId;

/**
 * @param {SearchDocument[]} documents
 * @returns {SearchIndex}
 */
export function buildSearchIndex(documents) {
    const miniSearch = new MiniSearch(INDEX_OPTIONS);
    miniSearch.addAll(documents.map((document, id) => ({...document, id})));
    return {documents: documents.map(({target, names}) => ({target, names: names.map(normalizeName)})), serializedIndex: JSON.stringify(miniSearch)};
}

// Each step is more lenient than the one before, so a correctly spelled query gets no near misses.
function findMatches(miniSearch, query) {
    const strictMatches = miniSearch.search(query, {combineWith: 'AND'});
    if (strictMatches.length > 0) {
        return strictMatches;
    }
    const termCount = new Set(extractTerms(query)).size;
    const fuzzyMatches = miniSearch.search(query, {combineWith: 'OR', fuzzy: getEditDistance});
    const matchesOfAllTerms = fuzzyMatches.filter(({queryTerms}) => queryTerms.length === termCount);
    return matchesOfAllTerms.length > 0 ? matchesOfAllTerms : fuzzyMatches;
}

function keepFirstTargetPerPage(documents) {
    const targetsById = new Map();
    for (const {target} of documents) {
        if (!targetsById.has(getTargetId(target))) {
            targetsById.set(getTargetId(target), target);
        }
    }
    return [...targetsById.values()];
}

/**
 * @param {SearchIndex} searchIndex
 * @returns {(query: string) => SearchTarget[]} Finds the best section of each matching page and the matching programs, best first.
 */
export function loadSearchIndex({documents, serializedIndex}) {
    const miniSearch = MiniSearch.loadJSON(serializedIndex, INDEX_OPTIONS);

    return (fullQuery) => {
        const query = fullQuery.slice(0, MAX_QUERY_LENGTH);
        const queryName = normalizeName(query);
        const matches = findMatches(miniSearch, query).map(({id}) => documents[id]);
        const exactMatches = matches.filter(({names}) => names.includes(queryName));
        return keepFirstTargetPerPage([...exactMatches, ...matches]).slice(0, MAX_RESULT_COUNT);
    };
}
