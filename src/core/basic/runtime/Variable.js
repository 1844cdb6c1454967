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
        this.name = name;
        this.isString = name.endsWith('$');
        this.isArray = isArray;
        this.isParameter = isParameter;
        this.isGlobal = false;
        this.isDefined = isParameter;
        /** This variable's bit in `Instruction.definedLocals`, or 0 if it has none. */
        this.localBit = 0;
        /** A scalar's own one-element storage, which closures capture. */
        this.cell = this.isString ? [''] : new Float32Array(1);
        /** `cell`, an array's elements, or the storage of the argument that a parameter refers to. */
        this.values = this.cell;
        this.index = 0;
        /** An array's element count in each dimension. */
        this.sizes = NO_SIZES;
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
        this.isDefined = true;
    }

    /** Discards the variable, and drops every string and array that it keeps alive. */
    release() {
        this.isDefined = this.isParameter;
        this.values = this.cell;
        if (this.isString) {
            this.cell[0] = '';
        }
    }

    /** @param {Variable} other A record of the same kind, which exchanges its contents with this one. Both keep their `cell`. */
    swapContents(other) {
        const {isDefined, values, index, sizes, cell} = this;
        const value = cell[0];
        this.isDefined = other.isDefined;
        this.values = other.values;
        this.index = other.index;
        this.sizes = other.sizes;
        cell[0] = other.cell[0];
        other.isDefined = isDefined;
        other.values = values;
        other.index = index;
        other.sizes = sizes;
        other.cell[0] = value;
    }
}
