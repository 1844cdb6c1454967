import {useTranslation} from 'react-i18next';
import {useProgramLoader} from 'app/hooks/useProgramLoader';
import {useToast} from 'app/providers/ToastProvider';

/** @returns {(programRef: object, onLoad: (program: object) => void) => Promise<void>} Loads a program, or shows a toast if that fails. */
export function useProgramReader() {
    const {t} = useTranslation('tools');
    const loadProgram = useProgramLoader();
    const {showToast} = useToast();

    return (programRef, onLoad) => loadProgram(programRef).then(onLoad, () => showToast(t('add.loadFailed'), {tone: 'error'}));
}
