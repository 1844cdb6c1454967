/**
 * @param {number} count
 * @returns {number[]} The integers from 0 to `count - 1`.
 */
export function listIndices(count) {
    return Array.from({length: count}, (_, index) => index);
}

/**
 * @param {number[]} integers In any order.
 * @returns {{first: number, last: number}[]} The runs of consecutive values, ascending.
 */
export function groupIntoRanges(integers) {
    const ranges = [];
    for (const integer of [...new Set(integers)].sort((first, second) => first - second)) {
        if (ranges.at(-1)?.last === integer - 1) {
            ranges.at(-1).last = integer;
        } else {
            ranges.push({first: integer, last: integer});
        }
    }
    return ranges;
}

/**
 * @template Item
 * @param {Item[]} items
 * @param {(item: Item) => number} getScore
 * @returns {Item | undefined} The first item with the lowest score.
 */
export function findMinimum(items, getScore) {
    const scores = items.map(getScore);
    return items[scores.indexOf(Math.min(...scores))];
}
