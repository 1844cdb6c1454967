import {ClipboardPaste, FolderOpen} from 'lucide-react-native';
import {useTranslation} from 'react-i18next';
import {ActionSheet} from 'app/components';
import {useSheetState} from 'app/hooks/useSheetState';
import {ImportErrorSheet} from './ImportErrorSheet';
import {useImporter} from './useImporter';

/**
 * The Import menu and its error sheet. While mounted, it also imports the files and links that other apps open.
 * @param {{visible: boolean, onClose: () => void}} props
 */
export function ImportSheets({visible, onClose}) {
    const {t} = useTranslation('files');
    const errorSheet = useSheetState();
    const {importPickedFile, importPastedLink} = useImporter({onError: errorSheet.open});
    const actions = [
        {icon: FolderOpen, label: t('import.file'), description: t('import.fileHint'), onPress: importPickedFile},
        {icon: ClipboardPaste, label: t('import.link'), description: t('import.linkHint'), onPress: importPastedLink},
    ];

    return (
        <>
            <ActionSheet title={t('import.title')} message={t('import.message')} visible={visible} actions={actions} onClose={onClose} />
            {errorSheet.value && <ImportErrorSheet error={errorSheet.value} visible={errorSheet.visible} onClose={errorSheet.close} />}
        </>
    );
}
