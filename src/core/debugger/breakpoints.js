// Jumps land after these statements, so a breakpoint on one of them moves to the next statement.
const BYPASSED_COMMANDS = new Set(['LABEL', 'SUB', 'ELSE', 'END IF', 'DO', 'REPEAT']);

/**
 * A breakpoint on a line without code, such as a comment, applies to the next statement.
 * @param {import('core/basic/parser/nodes').Statement[]} statements
 * @param {number[]} lines Ascending.
 * @returns {Uint8Array} For each statement, 1 if the program stops before it.
 */
export function resolveBreakpoints(statements, lines) {
    const flags = new Uint8Array(statements.length);
    const endIndex = statements.length - 1;
    let index = 0;
    for (const line of lines) {
        while (index < endIndex && (statements[index].line < line || BYPASSED_COMMANDS.has(statements[index].command.name))) {
            index++;
        }
        if (index < endIndex) {
            flags[index] = 1;
        }
    }
    return flags;
}
