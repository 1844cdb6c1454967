import {INTEGER_LIMIT, MIN_INTEGER, toInteger} from '../runtime/numbers';

/** Every integer of a smaller magnitude is a float32. */
export const MAX_EXACT_INTEGER = 2 ** 24;

/**
 * A compiled expression, with what is known of it. Hermes has no JIT, so a closure that reads a constant or a cell itself
 * instead of calling `evaluate` saves a large part of its time.
 * @typedef {object} Operand
 * @property {() => number | string} evaluate
 * @property {number | string | undefined} constant
 * @property {Float32Array | string[] | null} cell If set, the value is `cell[0]`.
 * @property {boolean} isInteger Whether the value is always an integer of at most 24 bits, which needs neither truncation nor rounding.
 * @property {Operand[]} [factors] The two operands of a product.
 */

/**
 * The closures of one operation, by the shapes of its two operands. Each factory receives a cell, a constant or an `evaluate` function
 * for each operand. Only `anyAny` is required. `anyCell` requires `cellCell`, and `constantAny` requires `constantCell`.
 * @typedef {Partial<Record<'cellConstant' | 'cellCell' | 'cellAny' | 'constantCell' | 'constantAny' | 'anyConstant' | 'anyCell' | 'anyAny', Function>>} Shapes
 */

/**
 * @param {() => number | string} evaluate
 * @param {boolean} [isInteger]
 * @returns {Operand}
 */
export function createOperand(evaluate, isInteger) {
    return {evaluate, constant: undefined, cell: null, isInteger: isInteger === true};
}

/** The operand of an argument that the source leaves out. */
export const OMITTED = createOperand(() => undefined);

/**
 * @param {number | string} constant
 * @returns {Operand}
 */
export function createConstant(constant) {
    return {evaluate: () => constant, constant, cell: null, isInteger: Number.isInteger(constant) && Math.abs(constant) < MAX_EXACT_INTEGER};
}

/**
 * @param {Float32Array | string[]} cell
 * @returns {Operand}
 */
export function createCellOperand(cell) {
    return {evaluate: () => cell[0], constant: undefined, cell, isInteger: false};
}

/**
 * An expression never assigns a variable, so a constant or a cell may be read after the other operand.
 * @param {Operand} left
 * @param {Operand} right
 * @returns {boolean} Whether exchanging the operands gives a more specialised shape.
 */
export function shouldExchange(left, right) {
    return right.constant === undefined && (left.constant !== undefined || (left.cell !== null && right.cell === null));
}

/**
 * @param {Shapes} shapes
 * @param {Operand} left
 * @param {Operand} right
 * @param {*} [third] Passed on to the factory.
 * @param {*} [fourth] Passed on to the factory.
 * @returns {Function} The closure of the most specialised shape that fits.
 */
export function specialize(shapes, left, right, third, fourth) {
    if (right.constant !== undefined && shapes.anyConstant) {
        return left.cell && shapes.cellConstant
            ? shapes.cellConstant(left.cell, right.constant, third, fourth)
            : shapes.anyConstant(left.evaluate, right.constant, third, fourth);
    }
    if (left.constant !== undefined && shapes.constantAny) {
        return right.cell ? shapes.constantCell(left.constant, right.cell, third, fourth) : shapes.constantAny(left.constant, right.evaluate, third, fourth);
    }
    if (right.cell && shapes.anyCell) {
        return left.cell ? shapes.cellCell(left.cell, right.cell, third, fourth) : shapes.anyCell(left.evaluate, right.cell, third, fourth);
    }
    return left.cell && shapes.cellAny ? shapes.cellAny(left.cell, right.evaluate, third, fourth) : shapes.anyAny(left.evaluate, right.evaluate, third, fourth);
}

/**
 * `specialize` for an operation whose operands may be exchanged.
 * @type {typeof specialize}
 */
export function specializeCommutative(shapes, left, right, third, fourth) {
    return shouldExchange(left, right) ? specialize(shapes, right, left, third, fourth) : specialize(shapes, left, right, third, fourth);
}

/**
 * @param {Operand} operand
 * @returns {Operand} `toInteger` of the operand, inlined because most hardware arguments pass through it.
 */
export function truncateOperand(operand) {
    const {evaluate, constant, cell} = operand;
    if (operand.isInteger) {
        return operand;
    }
    if (constant !== undefined) {
        return createConstant(toInteger(constant));
    }
    if (cell) {
        return createOperand(() => {
            const value = cell[0];
            return value > MIN_INTEGER && value < INTEGER_LIMIT ? value | 0 : MIN_INTEGER;
        });
    }
    return createOperand(() => {
        const value = evaluate();
        return value > MIN_INTEGER && value < INTEGER_LIMIT ? value | 0 : MIN_INTEGER;
    });
}
