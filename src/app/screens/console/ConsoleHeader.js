import {Camera, CirclePlay, Keyboard, Pause, X} from 'lucide-react-native';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {IconButton, Text} from 'app/components';
import {SHELL_TEXT_OPACITY} from './device/deviceColors';

/**
 * The handheld's top row. It has a button for each action that is passed.
 * @param {object} props
 * @param {import('./layout/geometry').Rect} props.rect
 * @param {string} [props.title]
 * @param {() => void} props.onExit
 * @param {() => void} [props.onShowKeyboard]
 * @param {() => void} [props.onStart]
 * @param {() => void} [props.onPause]
 * @param {() => void} [props.onScreenshot]
 */
export function ConsoleHeader({rect, title, onExit, onShowKeyboard, onStart, onPause, onScreenshot}) {
    const {t} = useTranslation('console');

    return (
        <View style={[styles.header, rect]}>
            <IconButton icon={X} label={t('exit')} size={24} onPress={onExit} />
            <View style={styles.titleArea}>
                {Boolean(title) && (
                    <Text role="heading" variant="label" numberOfLines={1} style={styles.title}>
                        {title}
                    </Text>
                )}
            </View>
            {onShowKeyboard && <IconButton icon={Keyboard} label={t('keyboard.show')} onPress={onShowKeyboard} />}
            {onStart && <IconButton icon={CirclePlay} label={t('start')} onPress={onStart} />}
            {onPause && <IconButton icon={Pause} label={t('pause')} onPress={onPause} />}
            {onScreenshot && <IconButton icon={Camera} label={t('shareScreenshot')} onPress={onScreenshot} />}
        </View>
    );
}

const styles = StyleSheet.create({
    header: {position: 'absolute', flexDirection: 'row', alignItems: 'center', paddingHorizontal: 8},
    titleArea: {flex: 1},
    title: {opacity: SHELL_TEXT_OPACITY},
});
