import {Pressable, View} from 'react-native';
import {createStyleHook, DEVICE_COLORS, RADIUS} from 'app/theme';
import {DeviceText} from './DeviceText';
import {useHapticEffect} from './useHapticEffect';

/**
 * A small rubber button with its name printed under it.
 * @param {{label: string, onPress: () => void}} props
 */
export function SystemButton({label, onPress}) {
    const styles = useStyles();
    const playHapticEffect = useHapticEffect();

    return (
        <Pressable role="button" style={styles.button} onPressIn={() => playHapticEffect('tick')} onPress={onPress}>
            {({pressed}) => (
                <>
                    <View style={[styles.pill, pressed && styles.pressed]} />
                    <DeviceText size={12} letterSpacing={1}>
                        {label}
                    </DeviceText>
                </>
            )}
        </Pressable>
    );
}

const useStyles = createStyleHook(({device}) => ({
    button: {flex: 1, maxWidth: 76, alignItems: 'center', justifyContent: 'center', gap: 10, paddingHorizontal: 6},
    pill: {
        alignSelf: 'stretch',
        height: 20,
        borderRadius: RADIUS.pill,
        backgroundColor: device.key,
        boxShadow: `inset 0 1px 0 ${DEVICE_COLORS.highlight}, 0 3px 0 ${DEVICE_COLORS.keyEdge}`,
    },
    pressed: {backgroundColor: DEVICE_COLORS.keyPressed, boxShadow: `0 1px 0 ${DEVICE_COLORS.keyEdge}`, transform: [{translateY: 2}]},
}));
