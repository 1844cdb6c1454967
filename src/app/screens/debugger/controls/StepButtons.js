import {ArrowDownToDot, Pause, Play, RedoDot, RotateCcw, StepForward} from 'lucide-react-native';
import {memo} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, useWindowDimensions, View} from 'react-native';
import {Button} from 'app/components';

const STEPS = [
    {command: 'line', icon: ArrowDownToDot},
    {command: 'over', icon: RedoDot},
    {command: 'frame', icon: StepForward},
];
const MIN_WIDTH_WITH_ICONS = 350;

function StepButtonRow({stopReason, debugSession, width, onRestart}) {
    const {t} = useTranslation('debugger');
    const {fontScale} = useWindowDimensions();
    const hasIcons = width >= MIN_WIDTH_WITH_ICONS * fontScale;
    const hasFinished = stopReason === 'ended' || stopReason === 'failed';

    function getMainAction() {
        if (hasFinished) {
            return {icon: RotateCcw, label: t('controls.runAgain'), onPress: onRestart};
        }
        if (stopReason === null) {
            return {icon: Pause, label: t('controls.pause'), onPress: () => debugSession.pause()};
        }
        return {icon: Play, label: t('controls.continue'), onPress: () => debugSession.runCommand('continue')};
    }
    const {icon: mainIcon, ...mainAction} = getMainAction();

    return (
        <View style={styles.row}>
            {STEPS.map(({command, icon}) => (
                <Button
                    key={command}
                    variant="secondary"
                    icon={hasIcons ? icon : undefined}
                    label={t(`controls.${command}`)}
                    accessibilityHint={t(`controls.${command}Hint`)}
                    disabled={hasFinished}
                    style={styles.button}
                    onPress={() => debugSession.runCommand(command)}
                />
            ))}
            <Button icon={hasIcons ? mainIcon : undefined} style={styles.mainButton} {...mainAction} />
        </View>
    );
}

/**
 * The three steps, and whichever of Continue, Pause and Run again applies.
 * @type {import('react').ComponentType<{stopReason: string | null, debugSession: object, width: number, onRestart: () => void}>}
 */
export const StepButtons = memo(StepButtonRow);

const styles = StyleSheet.create({
    row: {flexDirection: 'row', gap: 6},
    button: {flexGrow: 1, flexShrink: 1, gap: 4, paddingHorizontal: 2},
    mainButton: {width: '32%', gap: 5, paddingHorizontal: 2},
});
