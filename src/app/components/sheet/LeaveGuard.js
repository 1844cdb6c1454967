import {useNavigation, usePreventRemove} from '@react-navigation/native';
import {useSheetState} from 'app/hooks/useSheetState';
import {ConfirmSheet} from './ConfirmSheet';

/**
 * Asks before any navigation removes a screen with unsaved changes. Other props go to `ConfirmSheet`.
 * @param {object} props
 * @param {boolean} props.hasChanges
 * @param {() => Promise<boolean>} [props.saveChanges] Tried first. If it resolves to true, the screen is removed without asking.
 * @param {() => void} [props.onDiscard] Called once the user has confirmed, before the screen is removed.
 */
export function LeaveGuard({hasChanges, saveChanges, onDiscard, ...sheetProps}) {
    const navigation = useNavigation();
    const sheet = useSheetState();

    usePreventRemove(hasChanges, async ({data: {action}}) => {
        if (saveChanges && (await saveChanges())) {
            navigation.dispatch(action);
        } else {
            sheet.open(action);
        }
    });

    function discardAndLeave() {
        sheet.close();
        onDiscard?.();
        navigation.dispatch(sheet.value);
    }

    return <ConfirmSheet isDestructive visible={sheet.visible} onConfirm={discardAndLeave} onClose={sheet.close} {...sheetProps} />;
}
