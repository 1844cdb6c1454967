import {Bug, Camera, CirclePlay, Keyboard, Pause, RotateCcw, X} from 'lucide-react-native';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {IconButton, Text} from 'app/components';
import {SHELL_TEXT_OPACITY} from 'app/theme';

/**
 * The handheld's top row. It has a button for each action that is passed.
 * @param {object} props
 * @param {import('./layout/geometry').Rect} props.rect
 * @param {string} [props.title] Without it, the screen lies between the row's ends, and the bug button joins the emptier one.
 * @param {string} [props.subtitle]
 * @param {boolean} [props.isDebugging]
 * @param {() => void} props.onExit
 * @param {() => void} [props.onShowKeyboard]
 * @param {() => void} [props.onStart]
 * @param {() => void} [props.onPause]
 * @param {() => void} [props.onScreenshot]
 * @param {() => void} [props.onRestart]
 * @param {() => void} [props.onToggleDebugger]
 */
export function ConsoleHeader({
    rect,
    title,
    subtitle,
    isDebugging = false,
    onExit,
    onShowKeyboard,
    onStart,
    onPause,
    onScreenshot,
    onRestart,
    onToggleDebugger,
}) {
    const {t} = useTranslation('console');
    const debuggerButton = onToggleDebugger && (
        <IconButton
            icon={Bug}
            color={isDebugging ? 'accent' : 'textPrimary'}
            label={t(isDebugging ? 'debugger:close' : 'debugger:open')}
            onPress={onToggleDebugger}
        />
    );

    return (
        <View style={[styles.header, rect]}>
            <IconButton icon={X} label={t('exit')} size={24} onPress={onExit} />
            {!title && debuggerButton}
            <View style={styles.titleArea}>
                {Boolean(title) && (
                    <Text role="heading" variant="label" numberOfLines={1} style={styles.title}>
                        {title}
                    </Text>
                )}
                {Boolean(subtitle) && (
                    <Text aria-live="polite" variant="footnote" numberOfLines={1} maxFontSizeMultiplier={1.2} style={styles.title}>
                        {subtitle}
                    </Text>
                )}
            </View>
            {onShowKeyboard && <IconButton icon={Keyboard} label={t('keyboard.show')} onPress={onShowKeyboard} />}
            {onStart && <IconButton icon={CirclePlay} label={t('start')} onPress={onStart} />}
            {onPause && <IconButton icon={Pause} label={t('pause')} onPress={onPause} />}
            {onScreenshot && <IconButton icon={Camera} label={t('shareScreenshot')} onPress={onScreenshot} />}
            {onRestart && <IconButton icon={RotateCcw} label={t('restart')} size={20} onPress={onRestart} />}
            {Boolean(title) && debuggerButton}
        </View>
    );
}

const styles = StyleSheet.create({
    header: {position: 'absolute', flexDirection: 'row', alignItems: 'center', paddingHorizontal: 8},
    titleArea: {flex: 1},
    title: {opacity: SHELL_TEXT_OPACITY},
});
