import {BasicError, createErrorAt, ErrorCode} from '../BasicError';
import {MAX_CALL_DEPTH} from '../limits';

/**
 * An entry of the call stack. It is constant, so each GOSUB, CALL and ON statement creates its entry once.
 * @typedef {object} CallSite
 * @property {'gosub' | 'call' | 'handler'} kind
 * @property {string} name The label or SUB.
 * @property {import('../parser/nodes').Statement} statement The GOSUB or CALL; for a handler, its SUB statement.
 * @property {import('./Scope').Scope | null} scope The scope that the call opens; null for GOSUB.
 * @property {import('../compiler/CodeCache').Instruction} entry
 * @property {import('../compiler/CodeCache').Instruction | null} continuation Where the caller continues; null for a handler.
 */

/**
 * @param {import('../parser/nodes').Statement} statement
 * @returns {BasicError}
 */
export function createStackOverflowError(statement) {
    return createErrorAt(statement, ErrorCode.STACK_OVERFLOW, {max: MAX_CALL_DEPTH});
}

function leaveScope(scope) {
    const {locals} = scope;
    for (let index = locals.length - 1; index >= 0; index--) {
        locals[index].isDefined = false;
    }
    scope.isActive = false;
}

/** The stack that GOSUB, CALL and handlers share. */
export class CallStack {
    constructor() {
        /** @type {CallSite[]} Only the first `depth` elements are valid. */
        this.sites = new Array(MAX_CALL_DEPTH).fill(null);
        this.depth = 0;
    }

    /**
     * @param {CallSite} site Its scope is entered.
     * @returns {import('../compiler/CodeCache').Instruction} The site's `entry`.
     * @throws {BasicError} STACK_OVERFLOW at the site's statement.
     */
    push = (site) => {
        const {depth} = this;
        const {scope} = site;
        if (depth >= MAX_CALL_DEPTH) {
            throw createStackOverflowError(site.statement);
        }
        this.sites[depth] = site;
        this.depth = depth + 1;
        if (scope !== null) {
            scope.isActive = true;
        }
        return site.entry;
    };

    /** @returns {CallSite} The top entry, which must come from GOSUB. */
    popGosub() {
        if (this.depth === 0 || this.sites[this.depth - 1].scope !== null) {
            throw new BasicError(ErrorCode.RETURN_WITHOUT_GOSUB);
        }
        return this.sites[--this.depth];
    }

    /** @returns {CallSite} The top entry, which must come from CALL or a handler. Its scope is left. */
    popCall = () => {
        const topIndex = this.depth - 1;
        const site = topIndex >= 0 ? this.sites[topIndex] : null;
        const scope = site && site.scope;
        if (scope === null) {
            throw new BasicError(ErrorCode.END_SUB_WITHOUT_CALL);
        }
        this.depth = topIndex;
        leaveScope(scope);
        return site;
    };

    /**
     * Empties the stack. As in LowRes NX, the active scope stays active.
     * @param {import('./Scope').Scope} activeScope
     */
    clear(activeScope) {
        while (this.depth > 0) {
            const {scope} = this.sites[--this.depth];
            if (scope !== null && scope !== activeScope) {
                leaveScope(scope);
            }
        }
    }

    /** @returns {boolean} */
    containsGosub() {
        return this.listSites().some((site) => site.kind === 'gosub');
    }

    /** @returns {CallSite[]} A copy of the entries, oldest first. */
    listSites() {
        return this.sites.slice(0, this.depth);
    }

    /** @param {CallSite[]} sites A result of `listSites`. */
    restoreSites(sites) {
        this.depth = 0;
        sites.forEach((site) => this.push(site));
    }
}
