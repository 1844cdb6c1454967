/**
 * Installs an observer that is asked before every statement.
 * @param {import('core/emulator/Emulator').Emulator} emulator
 * @param {import('core/basic/runtime/Interpreter').StatementObserver['shouldSuspend']} shouldSuspend
 * @returns {import('core/basic/runtime/Interpreter').StatementObserver}
 */
export function observeStatements(emulator, shouldSuspend) {
    const statementCount = emulator.program.statements.length;
    const observer = {watchFlags: new Uint8Array(statementCount).fill(1), shouldSuspend, statementCycles: new Float64Array(statementCount)};
    emulator.setObserver(observer);
    return observer;
}
