import {Variable} from './Variable';

const TRACKED_LOCAL_COUNT = 31;

function getKey(name, isArray) {
    return isArray ? `${name}()` : name;
}

/**
 * The variables of the main program or of one SUB. All calls of a SUB use the same records, so that closures can capture them.
 * A recursive call first moves the contents of the unfinished call into spare records.
 */
export class Scope {
    /**
     * @param {string | null} subName Null for the main program.
     * @param {import('./MemoryQuota').MemoryQuota} quota
     */
    constructor(subName, quota) {
        this.subName = subName;
        this.quota = quota;
        /** @type {Variable[]} The parameters in order, then the other variables. */
        this.variables = [];
        this.variablesByKey = new Map();
        this.indicesByCell = new Map();
        /** The number of unfinished calls. */
        this.callCount = subName === null ? 1 : 0;
        /** @type {Variable[][]} Element n holds the variables of unfinished call n while a later call is active. */
        this.spareRecords = [];
        /** @type {Map<number, import('../compiler/CodeCache').Instruction>} By statement index. */
        this.instructions = new Map();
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
        const index = this.variables.length;
        variable.localBit = this.subName !== null && index < TRACKED_LOCAL_COUNT ? 1 << index : 0;
        this.variables.push(variable);
        this.variablesByKey.set(getKey(name, kind.isArray), variable);
        this.indicesByCell.set(variable.cell, index);
        return variable;
    }

    /** @returns {Variable[]} The records that receive the arguments of the next call. Binding them leaves an unfinished call intact. */
    prepareCall() {
        const {variables, callCount} = this;
        if (callCount === 0) {
            return variables;
        }
        const records = this.spareRecords[callCount - 1] ?? [];
        this.spareRecords[callCount - 1] = records;
        while (records.length < variables.length) {
            this.quota.addCodeUnits(1);
            const variable = variables[records.length];
            records.push(new Variable(variable.name, variable));
        }
        return records;
    }

    /** Activates the call whose arguments were bound to the result of `prepareCall`. */
    enterCall() {
        if (this.callCount > 0) {
            this.swapRecords(this.spareRecords[this.callCount - 1]);
        }
        this.callCount++;
    }

    /** Discards the variables of the active call. */
    leaveCall() {
        const {variables} = this;
        for (let index = 0; index < variables.length; index++) {
            const variable = variables[index];
            if (variable.isDefined) {
                variable.release();
            }
        }
        if (--this.callCount > 0) {
            this.swapRecords(this.spareRecords[this.callCount - 1]);
        }
    }

    /** Forgets every unfinished call but the latest. */
    dropOuterCalls() {
        for (; this.callCount > 1; this.callCount--) {
            this.spareRecords[this.callCount - 2].forEach((record) => record.release());
        }
    }

    /** @returns {Variable[]} The existing variables of all unfinished calls. */
    listLiveVariables() {
        const records = [this.variables, ...this.spareRecords].slice(0, this.callCount).flat();
        return records.filter((record) => record.isDefined);
    }

    // A value moves to the other record's cell, so whatever refers to it among these records must follow it.
    swapRecords(records) {
        const {variables} = this;
        for (let index = 0; index < records.length; index++) {
            const variable = variables[index];
            const record = records[index];
            variable.swapContents(record);
            if (variable.values === record.cell) {
                variable.values = variable.cell;
            } else if (variable.isParameter && this.indicesByCell.has(variable.values)) {
                variable.values = records[this.indicesByCell.get(variable.values)].cell;
            }
            if (record.values === variable.cell) {
                record.values = record.cell;
            }
        }
    }
}
