import {useMutation} from '@tanstack/react-query';
import {Trash2} from 'lucide-react-native';
import {useTranslation} from 'react-i18next';
import {ActionSheet, Text} from 'app/components';
import {useUser} from 'app/hooks/useUser';
import {describeApiError} from 'app/i18n/describeApiError';
import {useServices} from 'app/providers/ServicesProvider';
import {useToast} from 'app/providers/ToastProvider';
import {useBlockAction} from '../blocking/useBlockAction';

/**
 * Deletes a comment, for its author and for the item's owner, or blocks its author.
 * @param {{comment: import('infra/gallery/createGalleryApi').Comment, itemOwnerId: string, visible: boolean, onClose: () => void}} props
 */
export function CommentMenu({comment, itemOwnerId, visible, onClose}) {
    const {t} = useTranslation('gallery');
    const {galleryApi, galleryCache} = useServices();
    const {showToast} = useToast();
    const canDelete = [comment.ownerId, itemOwnerId].includes(useUser()?.id);
    const blockAction = useBlockAction(comment);
    const deletion = useMutation({
        mutationFn: galleryApi.deleteComment,
        onSuccess: () => showToast(t('comments.deleted')),
        onError: (error) => showToast(describeApiError(error, t), {tone: 'error'}),
        onSettled: () => galleryCache.refreshItem(comment.itemId),
    });
    const actions = [blockAction, canDelete && {icon: Trash2, label: t('comments.delete'), isDestructive: true, onPress: () => deletion.mutate(comment)}];

    return (
        <ActionSheet title={`@${comment.ownerHandle}`} actions={actions} visible={visible} onClose={onClose}>
            <Text color="textSecondary" numberOfLines={3}>
                {comment.body}
            </Text>
        </ActionSheet>
    );
}
