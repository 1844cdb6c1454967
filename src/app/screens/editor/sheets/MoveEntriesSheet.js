import {useCallback} from 'react';
import {useTranslation} from 'react-i18next';
import {moveEntriesToDisk} from 'core/editing/moveEntriesToDisk';
import {Button, ConfirmButtons, FieldError, LoadingView, Sheet, Text} from 'app/components';
import {useAsyncResult} from 'app/hooks/useAsyncResult';
import {useStorageAction} from 'app/hooks/useStorageAction';
import {describeImportError} from 'app/i18n/describeImportError';
import {useServices} from 'app/providers/ServicesProvider';
import {useToast} from 'app/providers/ToastProvider';

function MoveEntriesForm({programId, buffer, onClose}) {
    const {t} = useTranslation('editor');
    const {programStore} = useServices();
    const {showToast} = useToast();
    const runStorageAction = useStorageAction();

    const previewMove = useCallback(async () => {
        const {dataDisk} = await programStore.loadProgram(programId);
        return moveEntriesToDisk({sourceCode: buffer.getText(), dataDisk});
    }, [buffer, programId, programStore]);
    const {value: preview, error} = useAsyncResult(previewMove);

    // Source and disk change in one write. A buffer without edits then adopts the shorter source, as it does any stored change.
    async function moveEntries() {
        if (!(await buffer.saveNow())) {
            throw new Error(`The source of program ${programId} is not saved.`);
        }
        await programStore.updateProgram(programId, (program) => moveEntriesToDisk(program).patch, {reason: 'tool'});
        onClose();
        showToast(t('moveEntries.done', {count: preview.entryCount}));
    }

    if (error) {
        return (
            <>
                <Text color="textSecondary">{t('moveEntries.invalid')}</Text>
                <FieldError>{describeImportError(error, t).cause}</FieldError>
                <Button variant="secondary" label={t('common:close')} onPress={onClose} />
            </>
        );
    }
    if (!preview) {
        return <LoadingView />;
    }
    const {entryCount, replacedIndices} = preview;
    return (
        <>
            <Text color="textSecondary">{t('moveEntries.message', {count: entryCount})}</Text>
            {replacedIndices.length > 0 && (
                <Text color="warning">{t('moveEntries.replaces', {count: replacedIndices.length, indices: replacedIndices.join(', ')})}</Text>
            )}
            <ConfirmButtons
                cancelLabel={t('moveEntries.cancel')}
                label={t('moveEntries.confirm')}
                onPress={() => runStorageAction(moveEntries)}
                onCancel={onClose}
            />
        </>
    );
}

/**
 * Offers to move the entries of a pasted `.nx` file from the source to the data disk.
 * @param {{visible: boolean, programId: string, buffer: import('core/editing/SourceBuffer').SourceBuffer, onClose: () => void}} props
 */
export function MoveEntriesSheet({visible, ...formProps}) {
    const {t} = useTranslation('editor');

    return (
        <Sheet title={t('moveEntries.title')} visible={visible} onClose={formProps.onClose}>
            <MoveEntriesForm {...formProps} />
        </Sheet>
    );
}
