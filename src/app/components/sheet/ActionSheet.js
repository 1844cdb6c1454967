import {Check} from 'lucide-react-native';
import {useRef} from 'react';
import {useTheme} from 'app/theme';
import {ListCard} from '../Card';
import {ListRow} from '../ListRow';
import {Sheet} from './Sheet';

/**
 * @typedef {object} SheetAction
 * @property {string} label
 * @property {() => void} onPress Called after the sheet has closed.
 * @property {import('react').ElementType} [icon]
 * @property {string} [description]
 * @property {boolean} [isDestructive]
 * @property {boolean} [isSelected]
 * @property {boolean} [disabled]
 */

/**
 * A menu in a `Sheet`, which receives the other props. `children` appear above the menu.
 * @param {{actions: (SheetAction | false | null)[]}} props Falsy actions are skipped.
 */
export function ActionSheet({actions, onClose, children, ...sheetProps}) {
    const {colors} = useTheme();
    const chosenActionRef = useRef(null);

    function chooseAction(action) {
        chosenActionRef.current = action;
        onClose();
    }

    function runChosenAction() {
        const action = chosenActionRef.current;
        chosenActionRef.current = null;
        action?.onPress();
    }

    return (
        <Sheet onClose={onClose} onClosed={runChosenAction} {...sheetProps}>
            {children}
            <ListCard>
                {actions.filter(Boolean).map((action) => (
                    <ListRow
                        key={action.label}
                        icon={action.icon}
                        title={action.label}
                        subtitle={action.description}
                        isDestructive={action.isDestructive}
                        disabled={action.disabled}
                        hasChevron={false}
                        trailing={action.isSelected && <Check color={colors.accent} size={20} />}
                        onPress={() => chooseAction(action)}
                    />
                ))}
            </ListCard>
        </Sheet>
    );
}
