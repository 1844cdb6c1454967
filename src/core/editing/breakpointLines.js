/**
 * @param {number[]} lines Ascending line numbers.
 * @param {number} line
 * @returns {number[]} A new ascending array, with `line` added or removed.
 */
export function toggleBreakpointLine(lines, line) {
    return lines.includes(line) ? lines.filter((other) => other !== line) : [...lines, line].sort((first, second) => first - second);
}
