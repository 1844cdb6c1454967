import {UserRoundCheck} from 'lucide-react-native';
import {useTranslation} from 'react-i18next';
import {Avatar, Button, Header, ListCard, ListRow, Screen, ScrollContent, StateView, Text} from 'app/components';
import {useBlockedAuthors} from './useBlockedAuthors';

function BlockedAuthorRow({author, onUnblock}) {
    const {t} = useTranslation('gallery');
    const {handle} = author;

    return (
        <ListRow
            leading={<Avatar handle={handle} />}
            title={`@${handle}`}
            titleVariant="label"
            trailing={
                <Button variant="link" size="small" label={t('blocking.unblock')} aria-label={t('blocking.unblockAuthor', {handle})} onPress={onUnblock} />
            }
        />
    );
}

/** Lists the blocked authors and unblocks them. */
export function BlockedAuthorsScreen() {
    const {t} = useTranslation('gallery');
    const {blockedAuthors, unblockAuthor} = useBlockedAuthors();

    return (
        <Screen>
            <Header title={t('blocking.title')} />
            <ScrollContent>
                {blockedAuthors.length === 0 ? (
                    <StateView icon={UserRoundCheck} title={t('blocking.emptyTitle')} message={t('blocking.emptyMessage')} />
                ) : (
                    <>
                        <Text color="textSecondary">{t('blocking.explanation')}</Text>
                        <ListCard>
                            {blockedAuthors.map((author) => (
                                <BlockedAuthorRow key={author.id} author={author} onUnblock={() => unblockAuthor(author)} />
                            ))}
                        </ListCard>
                    </>
                )}
            </ScrollContent>
        </Screen>
    );
}
