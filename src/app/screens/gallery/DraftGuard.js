import {useNavigation, usePreventRemove} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {ConfirmSheet} from 'app/components';
import {useSheetState} from 'app/hooks/useSheetState';

/**
 * Asks before any navigation removes a screen that holds unsent text.
 * @param {{hasDraft: boolean, title: string, message: string}} props
 */
export function DraftGuard({hasDraft, title, message}) {
    const {t} = useTranslation('gallery');
    const navigation = useNavigation();
    const question = useSheetState();

    usePreventRemove(hasDraft, ({data}) => question.open(data.action));

    function discardDraft() {
        question.close();
        navigation.dispatch(question.value);
    }

    return (
        <ConfirmSheet
            isDestructive
            title={title}
            message={message}
            cancelLabel={t('draft.stay')}
            confirmLabel={t('draft.discard')}
            visible={question.visible}
            onConfirm={discardDraft}
            onClose={question.close}
        />
    );
}
