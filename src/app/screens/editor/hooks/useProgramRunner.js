import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {checkSource} from 'core/basic/checkSource';
import {useSheetState} from 'app/hooks/useSheetState';
import {useToast} from 'app/providers/ToastProvider';

/**
 * @param {import('./useOpenProgram').OpenProgram} openProgram
 * @param {(error: import('core/basic/BasicError').BasicError) => void} onCompileError Called in place of a run.
 * @returns {{runProgram: (consoleParams?: object) => Promise<boolean>, runAfterSave: (action: () => void) => Promise<boolean>, toolTargetProps: object}}
 *     Other screens read the stored program, so `runAfterSave` skips `action`, and says why, if the text cannot be saved.
 *     Both resolve to whether they went ahead. A tool runs once the `ToolTargetSheet` with `toolTargetProps` has been answered.
 */
export function useProgramRunner({programRef, kind, buffer}, onCompileError) {
    const {t} = useTranslation();
    const navigation = useNavigation();
    const {showToast} = useToast();
    const toolTarget = useSheetState();
    const openConsole = (consoleParams) => navigation.navigate('Console', {programRef, ...consoleParams});

    async function runAfterSave(action) {
        const isSaved = await buffer.saveNow();
        if (isSaved) {
            action();
        } else {
            showToast(t('saveFailed'), {tone: 'error'});
        }
        return isSaved;
    }

    async function runProgram(consoleParams) {
        const error = checkSource(buffer.getText());
        if (error) {
            onCompileError(error);
            await buffer.saveNow();
            return false;
        }
        return runAfterSave(() => (kind === 'tool' ? toolTarget.open(consoleParams) : openConsole(consoleParams)));
    }

    const toolTargetProps = {visible: toolTarget.visible, onClose: toolTarget.close, onSelect: (diskRef) => openConsole({...toolTarget.value, diskRef})};
    return {runProgram, runAfterSave, toolTargetProps};
}
