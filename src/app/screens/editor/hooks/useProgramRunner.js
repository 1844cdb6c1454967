import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {checkSource} from 'core/basic/checkSource';
import {useToast} from 'app/providers/ToastProvider';

/**
 * @param {import('./useOpenProgram').OpenProgram} openProgram
 * @param {(error: import('core/basic/BasicError').BasicError) => void} onCompileError Called in place of a run.
 * @returns {{runProgram: (consoleParams?: object) => Promise<boolean>, runAfterSave: (action: () => void) => Promise<boolean>}}
 *     Other screens read the stored program, so `runAfterSave` skips `action`, and says why, if the text cannot be saved.
 *     Both resolve to whether they went ahead.
 */
export function useProgramRunner({programRef, buffer}, onCompileError) {
    const {t} = useTranslation();
    const navigation = useNavigation();
    const {showToast} = useToast();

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
        return runAfterSave(() => navigation.navigate('Console', {programRef, ...consoleParams}));
    }

    return {runProgram, runAfterSave};
}
