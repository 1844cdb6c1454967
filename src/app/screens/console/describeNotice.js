import {CircleAlert, CircleCheck, CirclePause, HardDrive, Lightbulb, Lock} from 'lucide-react-native';

/**
 * Selects the notice of highest priority, to be shown under the screen.
 * @param {import('core/playback/runState').RunState} runState
 * @param {{name: string, isReadOnly: boolean} | null} diskOwner The program that a tool edits.
 * @param {import('i18next').TFunction} t For the `console` namespace.
 * @param {{restart: () => void, retrySave: () => void, showError: () => void}} actions
 * @returns {object | null} Props of a `Banner`.
 */
export function describeNotice(runState, diskOwner, t, actions) {
    // The debugger has its own way to show an error and the end of the program.
    const isDebugging = runState.debuggerMode !== 'closed';
    if (runState.saveFailure === 'writeFailed') {
        return {tone: 'error', icon: CircleAlert, message: t('notice.writeFailed'), action: {label: t('common:retry'), onPress: actions.retrySave}};
    }
    if (runState.error && !isDebugging) {
        const action = {label: t('notice.showError'), onPress: actions.showError};
        return {tone: 'error', icon: CircleAlert, message: t('notice.failed', {line: runState.error.line}), action};
    }
    if (runState.saveFailure === 'full') {
        return {tone: 'error', icon: HardDrive, message: t('notice.diskFull')};
    }
    if (runState.state === 'ended' && !isDebugging) {
        return {tone: 'success', icon: CircleCheck, message: t('notice.ended'), action: {label: t('notice.runAgain'), onPress: actions.restart}};
    }
    if (runState.state === 'paused') {
        return {tone: 'accent', icon: CirclePause, message: t('notice.paused')};
    }
    if (runState.isGamepadBlockedByKeyboard) {
        return {tone: 'warning', icon: Lightbulb, message: t('notice.keyboardOn')};
    }
    return diskOwner?.isReadOnly ? {tone: 'warning', icon: Lock, message: t('notice.readOnly')} : null;
}
