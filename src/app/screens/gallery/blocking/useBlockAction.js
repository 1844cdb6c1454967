import {UserRoundX} from 'lucide-react-native';
import {useTranslation} from 'react-i18next';
import {useUser} from 'app/hooks/useUser';
import {useBlockedAuthors} from './useBlockedAuthors';

/**
 * @param {{ownerId: string, ownerHandle: string}} record An item or a comment.
 * @returns {import('app/components').SheetAction | null} The menu action that blocks the author of `record`, unless that is the user.
 */
export function useBlockAction({ownerId: id, ownerHandle: handle}) {
    const {t} = useTranslation('gallery');
    const {blockAuthor} = useBlockedAuthors();

    if (useUser()?.id === id) {
        return null;
    }
    return {icon: UserRoundX, label: t('blocking.action', {handle}), description: t('blocking.actionHint'), onPress: () => blockAuthor({id, handle})};
}
