import {useTranslation} from 'react-i18next';
import {useStorageAction} from 'app/hooks/useStorageAction';
import {useServices} from 'app/providers/ServicesProvider';
import {useSettings} from 'app/providers/SettingsProvider';
import {useToast} from 'app/providers/ToastProvider';

/** @typedef {import('core/gallery/visibleRecords').Author} Author */

/**
 * The authors whose items and comments this device does not show. Blocking needs no account, and the author is not told.
 * @returns {{blockedAuthors: Author[], blockAuthor: (author: Author) => void, unblockAuthor: (author: Author) => void}}
 */
export function useBlockedAuthors() {
    const {t} = useTranslation('gallery');
    const {settingsStore} = useServices();
    const {blockedAuthors} = useSettings().settings;
    const {showToast} = useToast();
    const runStorageAction = useStorageAction();

    const listOtherAuthors = (author) => settingsStore.getSettings().blockedAuthors.filter(({id}) => id !== author.id);
    const saveAuthors = (authors) => runStorageAction(() => settingsStore.updateSettings({blockedAuthors: authors}));

    function unblockAuthor(author) {
        saveAuthors(listOtherAuthors(author));
    }

    function blockAuthor(author) {
        saveAuthors([author, ...listOtherAuthors(author)]);
        showToast(t('blocking.done', {handle: author.handle}), {action: {label: t('blocking.undo'), onPress: () => unblockAuthor(author)}});
    }

    return {blockedAuthors, blockAuthor, unblockAuthor};
}
