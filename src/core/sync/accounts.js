/** @typedef {import('core/program/program').Program} Program */

const EMPTY_BASE = {baseRevision: 0, baseFingerprint: null};

/**
 * Moves a program to an account. Revisions are numbered for each account, so the base in the former account is set aside in case it returns.
 * @param {Program} program
 * @param {string} accountId
 * @returns {Program} With an upload due.
 */
export function assignAccount(program, accountId) {
    const {[accountId]: base = EMPTY_BASE, ...formerBases} = program.formerBases;
    if (program.accountId !== null) {
        formerBases[program.accountId] = {baseRevision: program.baseRevision, baseFingerprint: program.baseFingerprint};
    }
    return {...program, ...base, formerBases, accountId, hasConflict: false, revision: Math.max(program.revision, base.baseRevision + 1)};
}

/**
 * @param {Program} program
 * @returns {Program} A program that shares no history with the server, so any difference from the server's version is a conflict.
 */
export function clearBase(program) {
    return {...program, ...EMPTY_BASE};
}

/**
 * @template {Pick<Program, 'accountId'>} Summary
 * @param {Summary[]} summaries
 * @param {{accountId: string, lastAccountId: string | null}} accounts The signed-in account, and the one that last synced on this device.
 * @returns {Summary[]} The programs that may be someone else's, and sync to `accountId` only if its user agrees.
 */
export function selectForeignPrograms(summaries, {accountId, lastAccountId}) {
    return summaries.filter((summary) => (summary.accountId ?? lastAccountId ?? accountId) !== accountId);
}
