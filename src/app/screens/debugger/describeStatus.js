/**
 * @param {import('core/debugger/debugState').DebugState} state
 * @param {import('i18next').TFunction} t For the `debugger` namespace.
 * @returns {string} Whether the program runs, or why and where it has stopped.
 */
export function describeStatus({stopReason, position}, t) {
    return t(`status.${stopReason ?? 'running'}`, {line: position.line});
}
