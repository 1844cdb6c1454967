import {ImageDown, ImageUp, Trash2} from 'lucide-react-native';
import {useTranslation} from 'react-i18next';
import {getAssetType, isSheetEntry} from 'core/assets/assetEntries';
import {replaceSheet} from 'core/assets/picture/replaceSheet';
import {exportSheetPng} from 'core/assets/preview/renderSheet';
import {removeEntry, setEntry} from 'core/program/dataDisk';
import {ActionSheet, Card, ConfirmSheet, Text} from 'app/components';
import {useSheetState} from 'app/hooks/useSheetState';
import {useServices} from 'app/providers/ServicesProvider';
import {useToast} from 'app/providers/ToastProvider';
import {PictureErrorSheet} from '../picture/PictureErrorSheet';
import {usePicturePicker} from '../picture/usePicturePicker';
import {useDiskUpdater} from '../useDiskUpdater';
import {describeEntry} from './describeEntry';
import {EntryPicture} from './EntryPicture';

function DiskChangeSheet({program, state, changeDisk, successMessage, ...sheetProps}) {
    const {showToast} = useToast();
    const {updateDisk, isUpdating} = useDiskUpdater();

    async function applyChange() {
        if (await updateDisk(program, ({dataDisk}) => ({dataDisk: changeDisk(dataDisk)}))) {
            state.close();
            showToast(successMessage);
        }
    }

    return <ConfirmSheet isDestructive visible={state.visible} isBusy={isUpdating} onConfirm={applyChange} onClose={state.close} {...sheetProps} />;
}

/**
 * An entry's large preview and menu, and the sheets that follow from it.
 * @param {{program: import('core/program/program').Program, entry: object, visible: boolean, onClose: () => void}} props
 */
export function EntrySheets({program, entry, visible, onClose}) {
    const {t} = useTranslation('tools');
    const {fileSharer} = useServices();
    const {showToast} = useToast();
    const {pickPicture, errorSheet} = usePicturePicker();
    const deletion = useSheetState();
    const replacement = useSheetState();
    const {name, dataDisk} = program;
    const {index} = entry;
    const {title, content} = describeEntry(entry, t);
    const isSheet = isSheetEntry(entry);

    function exportPng() {
        const file = {fileName: `${name} - ${title}.png`, mimeType: 'image/png', bytes: exportSheetPng(dataDisk, entry)};
        fileSharer.shareFile(file).catch(() => showToast(t('entry.exportFailed'), {tone: 'error'}));
    }

    function pickReplacement() {
        pickPicture(({bytes}) => replacement.open(replaceSheet(dataDisk, entry, bytes)));
    }

    const actions = [
        isSheet && {icon: ImageUp, label: t('entry.export'), description: t('entry.exportHint'), onPress: exportPng},
        isSheet && {icon: ImageDown, label: t('entry.replace'), description: t('entry.replaceHint'), onPress: pickReplacement},
        {icon: Trash2, label: t('entry.delete'), isDestructive: true, onPress: deletion.open},
    ];

    return (
        <>
            <ActionSheet title={title} message={content} actions={actions} visible={visible} onClose={onClose}>
                {getAssetType(entry) !== 'custom' && (
                    <Card>
                        <EntryPicture dataDisk={dataDisk} entry={entry} label={title} />
                    </Card>
                )}
            </ActionSheet>
            <DiskChangeSheet
                program={program}
                state={deletion}
                title={t('entry.deleteTitle', {index})}
                message={t('entry.deleteMessage', {title, name})}
                confirmLabel={t('entry.delete')}
                successMessage={t('entry.deleted', {title})}
                changeDisk={(disk) => removeEntry(disk, index)}
            />
            {replacement.value && (
                <DiskChangeSheet
                    program={program}
                    state={replacement}
                    title={t('entry.replaceTitle', {index})}
                    message={t('entry.replaceMessage', {title})}
                    confirmLabel={t('entry.replaceConfirm')}
                    successMessage={t('entry.replaced', {title})}
                    changeDisk={(disk) => setEntry(disk, replacement.value.entry)}>
                    <Card>
                        <EntryPicture dataDisk={dataDisk} entry={replacement.value.entry} label={title} />
                    </Card>
                    {replacement.value.isColorReduced && (
                        <Text variant="caption" color="textSecondary">
                            {t('entry.replaceColors')}
                        </Text>
                    )}
                </DiskChangeSheet>
            )}
            <PictureErrorSheet state={errorSheet} />
        </>
    );
}
