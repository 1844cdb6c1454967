const COMBINING_MARKS = /[\u0300-\u036f]/g;

function foldText(text) {
    return text.normalize('NFD').replace(COMBINING_MARKS, '').toLowerCase();
}

/**
 * @template {{name: string, kind: string}} Summary
 * @param {Summary[]} summaries
 * @param {{query: string, kind: string | null}} filter A null `kind` matches all kinds.
 * @returns {Summary[]} Those of `kind` whose name contains every word of `query`, ignoring case and accents.
 */
export function filterPrograms(summaries, {query, kind}) {
    const words = foldText(query).split(/\s+/).filter(Boolean);
    return summaries.filter((summary) => (kind === null || summary.kind === kind) && words.every((word) => foldText(summary.name).includes(word)));
}
