const NO_SIZES = Object.freeze([]);

/**
 * The record behind a name in one scope. The value of a scalar is `values[index]`. Numbers live in a Float32Array, whose stores round for free.
 */
export class Variable {
    /**
     * @param {string} name
     * @param {{isArray: boolean, isParameter: boolean}} kind
     */
    constructor(name, {isArray, isParameter}) {
        const isString = name.endsWith('$');
        const cell = isString ? [''] : new Float32Array(1);
        /** `cell`, an array's elements, or the storage of the argument that a parameter refers to. */
        this.values = cell;
        this.index = 0;
        this.isDefined = isParameter;
        /** The element count of a one-dimensional array, else 0. */
        this.vectorLength = 0;
        /** An array's element count in each dimension. */
        this.sizes = NO_SIZES;
        /** A scalar's own one-element storage, which closures capture. */
        this.cell = cell;
        this.name = name;
        this.isString = isString;
        this.isArray = isArray;
        this.isParameter = isParameter;
        this.isGlobal = false;
        /** This variable's bit in `Instruction.definedLocals`, or 0 if it has none. */
        this.localBit = 0;
        /** The cell that every compiled CALL passes to this scalar parameter. It is undefined before the first one, and null if they differ. */
        this.argumentCell = undefined;
    }

    /**
     * @param {Float32Array | string[] | null} cell What a CALL passes to this scalar parameter, or null if that is not a fixed cell.
     * @returns {boolean} Whether code that has captured `argumentCell` is now invalid.
     */
    recordArgumentCell(cell) {
        const previousCell = this.argumentCell === undefined ? cell : this.argumentCell;
        this.argumentCell = previousCell === cell ? cell : null;
        return this.argumentCell !== previousCell;
    }

    /** Makes a scalar exist, with 0 or the empty string. */
    defineScalar() {
        this.cell[0] = this.isString ? '' : 0;
        this.isDefined = true;
    }

    /**
     * @param {number[]} sizes
     * @param {number} elementCount The product of `sizes`.
     */
    defineArray(sizes, elementCount) {
        this.values = this.isString ? new Array(elementCount).fill('') : new Float32Array(elementCount);
        this.sizes = sizes;
        this.vectorLength = sizes.length === 1 ? elementCount : 0;
        this.isDefined = true;
    }

    /** Discards the variable, and drops every string and array that it keeps alive. */
    release() {
        this.isDefined = this.isParameter;
        this.isGlobal = false;
        this.values = this.cell;
        if (this.isString) {
            this.cell[0] = '';
        }
    }
}
