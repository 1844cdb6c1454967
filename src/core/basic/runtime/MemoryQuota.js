import {BasicError, ErrorCode} from '../BasicError';
import {BYTES_PER_WORK_UNIT, MAX_CODE_UNITS, MAX_LIVE_BYTES, MAX_STRING_LENGTH} from '../limits';

/** What an array element counts for, besides the characters of a string. */
export const BYTES_PER_ELEMENT = 4;

/** A program that stays just below the limit is measured no more often than this many allocated bytes. */
const MIN_BYTES_BETWEEN_MEASUREMENTS = MAX_STRING_LENGTH;

/**
 * @param {import('./Variable').Variable} variable
 * @returns {Float32Array | string[]} Its own storage, never that of an argument that it refers to.
 */
export function getOwnedValues({isArray, isParameter, values, cell}) {
    return isArray && !isParameter ? values : cell;
}

/** Bounds a program's host memory. It adds up allocations, and measures what is still live only when their sum could exceed the limit. */
export class MemoryQuota {
    /**
     * @param {import('./CycleMeter').CycleMeter} meter
     * @param {import('./Scope').Scope[]} scopes All scopes; the list grows.
     */
    constructor(meter, scopes) {
        this.meter = meter;
        this.scopes = scopes;
        this.bytesUntilMeasurement = MAX_LIVE_BYTES;
        this.codeUnits = 0;
    }

    /**
     * @param {number} byteCount The size of a string or array that is about to be created.
     * @throws {BasicError} OUT_OF_MEMORY
     */
    allocate(byteCount) {
        if (byteCount > MAX_STRING_LENGTH) {
            throw new BasicError(ErrorCode.OUT_OF_MEMORY);
        }
        this.bytesUntilMeasurement -= byteCount;
        if (this.bytesUntilMeasurement < 0) {
            this.releaseDeadValues();
            const freeBytes = MAX_LIVE_BYTES - this.measureLiveBytes() - byteCount;
            if (freeBytes < 0) {
                throw new BasicError(ErrorCode.OUT_OF_MEMORY);
            }
            this.bytesUntilMeasurement = Math.max(freeBytes, MIN_BYTES_BETWEEN_MEASUREMENTS);
        }
    }

    /**
     * @param {number} units Expression nodes or variable records.
     * @throws {BasicError} OUT_OF_MEMORY
     */
    addCodeUnits(units) {
        this.codeUnits += units;
        if (this.codeUnits > MAX_CODE_UNITS) {
            throw new BasicError(ErrorCode.OUT_OF_MEMORY);
        }
    }

    // A call that ends leaves its strings and arrays in their records, because dropping them would slow every call.
    releaseDeadValues() {
        for (const scope of this.scopes) {
            if (scope.isActive) {
                scope.locals.filter((variable) => !variable.isDefined).forEach((variable) => variable.release());
            } else {
                scope.releaseVariables();
            }
        }
    }

    measureLiveBytes() {
        let byteCount = 0;
        let visitCount = 0;
        for (const variable of this.scopes.flatMap((scope) => scope.listLiveVariables())) {
            const values = getOwnedValues(variable);
            byteCount += values.length * BYTES_PER_ELEMENT;
            visitCount++;
            if (variable.isString) {
                byteCount += values.reduce((sum, text) => sum + text.length, 0);
                visitCount += values.length;
            }
        }
        this.meter.chargeWork(visitCount * BYTES_PER_WORK_UNIT);
        return byteCount;
    }
}
