import {useNavigation, usePreventRemove} from '@react-navigation/native';
import {useSheetState} from 'app/hooks/useSheetState';

/**
 * @typedef {object} DiscardGuard
 * @property {boolean} isAsking
 * @property {(action: () => void) => void} runAfterConfirmation Runs `action` at once if nothing is unsaved, and asks first otherwise.
 * @property {() => void} confirm
 * @property {() => void} cancel
 */

/**
 * Asks before unsaved changes are lost, also when any navigation action would remove the screen.
 * @param {import('core/playback/RunSession').RunSession} session
 * @param {boolean} hasUnsavedChanges
 * @returns {DiscardGuard}
 */
export function useDiscardGuard(session, hasUnsavedChanges) {
    const navigation = useNavigation();
    const confirmSheet = useSheetState();

    function discardAndRun(action) {
        confirmSheet.close();
        session.storage.disk.discardFailedSave();
        action();
    }

    usePreventRemove(hasUnsavedChanges, ({data}) => confirmSheet.open(() => navigation.dispatch(data.action)));

    return {
        isAsking: confirmSheet.visible,
        runAfterConfirmation: hasUnsavedChanges ? confirmSheet.open : discardAndRun,
        confirm: () => discardAndRun(confirmSheet.value),
        cancel: confirmSheet.close,
    };
}
