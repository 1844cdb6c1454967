/** @typedef {{id: string, handle: string}} Author */

/**
 * Joins the pages of a list of items or comments. A record can occur in two pages, because likes reorder Popular between requests.
 * @template {{id: string, ownerId: string}} Record
 * @param {Record[][]} pages
 * @param {Author[]} blockedAuthors
 * @returns {Record[]} Each record once, without those of `blockedAuthors`.
 */
export function listVisibleRecords(pages, blockedAuthors) {
    const blockedIds = new Set(blockedAuthors.map(({id}) => id));
    const recordsById = new Map(pages.flat().map((record) => [record.id, record]));
    return [...recordsById.values()].filter(({ownerId}) => !blockedIds.has(ownerId));
}
