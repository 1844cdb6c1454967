import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {Button, ButtonRow, ListCard, ListRow, Sheet, Text, Thumbnail} from 'app/components';
import {useStorageAction} from 'app/hooks/useStorageAction';
import {useServices} from 'app/providers/ServicesProvider';

const MAX_LISTED_PROGRAMS = 3;

function AccountQuestion({onClose, ...sheetProps}) {
    const {t} = useTranslation('sync');
    const {session, syncEngine} = useServices();
    const runStorageAction = useStorageAction();
    // The answer empties this list while the sheet is still on screen.
    const [programs] = useState(() => syncEngine.listForeignPrograms());
    const [pendingAnswer, setPendingAnswer] = useState(null);
    const textValues = {count: programs.length, handle: session.getUser()?.handle};

    async function submitAnswer(answer) {
        setPendingAnswer(answer);
        await runStorageAction(() => syncEngine.confirmAccount(answer === 'include').then(onClose));
        setPendingAnswer(null);
    }

    const getButtonProps = (answer) => ({
        label: t(`accountSwitch.${answer}`, textValues),
        isBusy: pendingAnswer === answer,
        disabled: pendingAnswer !== null,
        onPress: () => submitAnswer(answer),
    });
    const footer = (
        <ButtonRow>
            <Button variant="secondary" {...getButtonProps('exclude')} />
            <Button {...getButtonProps('include')} />
        </ButtonRow>
    );

    return (
        <Sheet title={t('accountSwitch.title', textValues)} message={t('accountSwitch.message', textValues)} footer={footer} onClose={onClose} {...sheetProps}>
            <ListCard>
                {programs.slice(0, MAX_LISTED_PROGRAMS).map(({id, name, kind, thumbnailUri}) => (
                    <ListRow key={id} title={name} leading={<Thumbnail uri={thumbnailUri} kind={kind} style={styles.thumbnail} />} />
                ))}
                {programs.length > MAX_LISTED_PROGRAMS && (
                    <Text variant="caption" color="textSecondary" style={styles.remainder}>
                        {t('accountSwitch.more', {count: programs.length - MAX_LISTED_PROGRAMS})}
                    </Text>
                )}
            </ListCard>
        </Sheet>
    );
}

/**
 * Asks whether the programs from another account sync to the one that is signed in.
 * @param {{visible: boolean, onClose: () => void}} props `onClose` is also called after an answer.
 */
export function AccountSwitchSheet({visible, onClose}) {
    const [isMounted, setIsMounted] = useState(false);

    if (visible && !isMounted) {
        setIsMounted(true);
    }
    return isMounted && <AccountQuestion visible={visible} onClose={onClose} onClosed={() => setIsMounted(false)} />;
}

const styles = StyleSheet.create({
    thumbnail: {width: 50},
    remainder: {paddingHorizontal: 14, paddingVertical: 10},
});
