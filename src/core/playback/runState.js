/**
 * What the interface shows of a run. No field changes on every frame.
 * @typedef {object} RunState
 * @property {'running' | 'paused' | 'ended' | 'failed'} state 'paused' is the program's own PAUSE, not the pause menu.
 * @property {import('core/basic/BasicError').BasicError | null} error
 * @property {boolean} isCompiled False if `error` is a compile error.
 * @property {number} gamepadCount
 * @property {'off' | 'on' | 'optional'} keyboardMode
 * @property {'gamepad' | 'keyboard' | 'none'} controls Which on-screen controls to show.
 * @property {boolean} needsStartButton
 * @property {boolean} isGamepadBlockedByKeyboard
 * @property {boolean} hasUnsavedChanges
 * @property {boolean} hasSaveData
 * @property {'full' | 'writeFailed' | null} saveFailure
 * @property {'closed' | 'running' | 'stopped'} debuggerMode
 */

const UNCOMPILED_STATUS = {state: 'failed', gamepadCount: 0, isTouchEnabled: false, hasUnsavedChanges: false};

function selectControls(status, isKeyboardOpen) {
    if (isKeyboardOpen) {
        return 'keyboard';
    }
    return status.isTouchEnabled && status.gamepadCount === 0 ? 'none' : 'gamepad';
}

function getDebuggerMode(debugSession) {
    if (debugSession === null) {
        return 'closed';
    }
    return debugSession.isStopped() ? 'stopped' : 'running';
}

/**
 * @param {import('./RunSession').RunSession} session
 * @returns {RunState}
 */
export function buildRunState({emulator, compileError, keyboardPanel, storage, debugSession}) {
    const status = emulator?.getStatus() ?? UNCOMPILED_STATUS;
    const acceptsInput = status.state === 'running' || status.state === 'paused';
    return {
        state: status.state,
        error: compileError ?? emulator.error,
        isCompiled: compileError === null,
        gamepadCount: status.gamepadCount,
        keyboardMode: acceptsInput ? keyboardPanel.mode : 'off',
        controls: selectControls(status, acceptsInput && keyboardPanel.isOpen()),
        needsStartButton: acceptsInput && status.needsStartButton,
        isGamepadBlockedByKeyboard: acceptsInput && status.isGamepadBlockedByKeyboard && !status.isWaitingForInput,
        hasUnsavedChanges: status.hasUnsavedChanges || storage.disk.hasLostWrite(),
        hasSaveData: storage.hasSaveData(),
        saveFailure: storage.getFailure(),
        debuggerMode: getDebuggerMode(debugSession),
    };
}

/**
 * @param {RunState} first
 * @param {RunState} second
 * @returns {boolean}
 */
export function isSameRunState(first, second) {
    return Object.keys(first).every((key) => first[key] === second[key]);
}
