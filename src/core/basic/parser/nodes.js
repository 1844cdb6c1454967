/** @enum {string} */
export const NodeKind = Object.freeze({
    LITERAL: 'literal',
    SCALAR: 'scalar',
    ELEMENT: 'element',
    ARRAY: 'array',
    UNARY: 'unary',
    BINARY: 'binary',
    CALL: 'call',
});

/**
 * A node of an expression tree. All kinds have the same fields, which keeps Hermes's property caches monomorphic.
 * @typedef {object} Expression
 * @property {NodeKind} kind
 * @property {*} value The literal's value, the variable's name, the operator, or the function's command.
 * @property {(Expression | undefined)[]} operands The operands, indices or arguments. An omitted argument is `undefined`.
 * @property {boolean} isString
 * @property {number} cycles The static cost: one for each node of the subtree, except an array's bare name.
 * @property {number} height
 * @property {number} line
 * @property {number} column
 */

/**
 * @typedef {object} Statement
 * @property {import('../commands').Command} command
 * @property {*[]} args One parsed argument for each parameter of the command.
 * @property {number} cycles The cost that the source text alone determines.
 * @property {number} line
 * @property {number} column
 * @property {import('../lexer/token').Token} nextToken
 * @property {number} index The position in the program's statement list.
 * @property {number} targetIndex Where a block statement jumps to, or -1.
 * @property {string | null} subName The SUB whose source contains the statement.
 */

const NO_OPERANDS = Object.freeze([]);

/**
 * @param {NodeKind} kind
 * @param {{line: number, column: number}} position
 * @param {*} value
 * @param {boolean} isString
 * @param {(Expression | undefined)[]} [operands]
 * @returns {Expression}
 */
export function createNode(kind, position, value, isString, operands = NO_OPERANDS) {
    let cycles = kind === NodeKind.ARRAY ? 0 : 1;
    let height = 1;
    for (let index = 0; index < operands.length; index++) {
        const operand = operands[index];
        if (operand !== undefined) {
            cycles += operand.cycles;
            height = operand.height < height ? height : operand.height + 1;
        }
    }
    return {kind, value, operands, isString, cycles, height, line: position.line, column: position.column};
}

/**
 * It recurses directly, because Hermes allows far fewer nested calls through a native method such as `some`.
 * @param {Expression | undefined} node
 * @param {(node: Expression) => boolean} predicate
 * @returns {boolean} Whether `node` or one of its descendants satisfies `predicate`.
 */
export function containsNode(node, predicate) {
    if (node === undefined) {
        return false;
    }
    let isFound = predicate(node);
    for (let index = 0; index < node.operands.length && !isFound; index++) {
        isFound = containsNode(node.operands[index], predicate);
    }
    return isFound;
}
