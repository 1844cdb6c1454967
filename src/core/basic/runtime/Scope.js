import {Variable} from './Variable';

const TRACKED_LOCAL_COUNT = 31;

function getKey(name, isArray) {
    return isArray ? `${name}()` : name;
}

/**
 * The variables and instructions of the main program or of one call of a SUB. A finished call leaves its scope for the next call to reuse,
 * so that closures can capture the variables. A SUB gets more than one scope only if its calls overlap.
 */
export class Scope {
    /** @param {import('./MemoryQuota').MemoryQuota} quota */
    constructor(quota) {
        this.isActive = false;
        /** The cells of the latest `bindCells` call, or null after `releaseVariables`. */
        this.boundCells = null;
        /** @type {Variable[]} */
        this.locals = [];
        /** @type {Variable[]} */
        this.parameters = [];
        this.variablesByKey = new Map();
        /** @type {Map<number, import('../compiler/CodeCache').Instruction>} By statement index. */
        this.instructions = new Map();
        this.quota = quota;
    }

    /**
     * @param {string} name
     * @param {boolean} isArray
     * @returns {Variable | undefined}
     */
    findVariable(name, isArray) {
        return this.variablesByKey.get(getKey(name, isArray));
    }

    /**
     * @param {string} name
     * @param {{isArray: boolean, isParameter: boolean}} kind
     * @returns {Variable} A record that is not yet defined, unless it is a parameter.
     */
    addVariable(name, kind) {
        this.quota.addCodeUnits(1);
        const variable = new Variable(name, kind);
        this.variablesByKey.set(getKey(name, kind.isArray), variable);
        if (kind.isParameter) {
            this.parameters.push(variable);
        } else {
            variable.localBit = this.locals.length < TRACKED_LOCAL_COUNT ? 1 << this.locals.length : 0;
            this.locals.push(variable);
        }
        return variable;
    }

    /** @param {(Float32Array | string[] | null)[]} cells For each parameter, the cell that it refers to from now on, or null to leave it. */
    bindCells(cells) {
        const {parameters} = this;
        for (let index = cells.length - 1; index >= 0; index--) {
            const cell = cells[index];
            if (cell !== null) {
                const parameter = parameters[index];
                parameter.values = cell;
                parameter.index = 0;
            }
        }
        this.boundCells = cells;
    }

    /** @returns {Variable[]} The variables that exist at this moment. */
    listLiveVariables() {
        return this.isActive ? [...this.parameters, ...this.locals.filter((variable) => variable.isDefined)] : [];
    }

    /** Discards all variables, and drops the strings and arrays that their records keep alive. */
    releaseVariables() {
        [...this.parameters, ...this.locals].forEach((variable) => variable.release());
        this.boundCells = null;
    }
}
