import {useNavigation} from '@react-navigation/native';
import {useMutation} from '@tanstack/react-query';
import {useTranslation} from 'react-i18next';
import {ConfirmSheet, FieldError} from 'app/components';
import {useStorageAction} from 'app/hooks/useStorageAction';
import {describeApiError} from 'app/i18n/describeApiError';
import {useServices} from 'app/providers/ServicesProvider';
import {useToast} from 'app/providers/ToastProvider';

/**
 * Deletes the user's item from the gallery, then leaves its screen.
 * @param {object} props
 * @param {import('infra/gallery/createGalleryApi').ItemSummary} props.summary
 * @param {string} [props.localProgramId] The Library program that was published as the item.
 * @param {boolean} props.visible
 * @param {() => void} props.onClose
 */
export function DeleteItemSheet({summary, localProgramId, visible, onClose}) {
    const {t} = useTranslation('gallery');
    const navigation = useNavigation();
    const {galleryApi, galleryCache, galleryQueries, programStore, queryClient} = useServices();
    const {showToast} = useToast();
    const runStorageAction = useStorageAction();
    const deletion = useMutation({
        mutationFn: () => galleryApi.deleteItem(summary.id),
        onSuccess() {
            galleryCache.removeListedItem(summary.id);
            showToast(t('deleteItem.done'));
            if (localProgramId) {
                runStorageAction(() => programStore.updateProgram(localProgramId, {publishedItemId: null}));
            }
        },
    });

    function leaveScreen() {
        onClose();
        navigation.goBack();
        // A screen lower in the stack may show the same item.
        queryClient.invalidateQueries({queryKey: galleryQueries.buildItemQuery(summary.id).queryKey});
    }

    return (
        <ConfirmSheet
            isDestructive
            title={t('deleteItem.title', {title: summary.title})}
            message={t('deleteItem.message')}
            confirmLabel={t('deleteItem.action')}
            isBusy={deletion.isPending}
            visible={visible}
            onConfirm={() => deletion.mutate(undefined, {onSuccess: leaveScreen})}
            onClose={onClose}>
            {deletion.isError && <FieldError>{describeApiError(deletion.error, t)}</FieldError>}
        </ConfirmSheet>
    );
}
