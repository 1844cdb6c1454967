import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {KeyCode} from 'core/machine/registers';
import {createStyleHook, DEVICE_COLORS} from 'app/theme';
import {DeviceText} from '../device/DeviceText';
import {SurfaceButton} from '../device/SurfaceButton';

const CHARACTER_SIZE = 16;
const WORD_SIZE = 14;
// The pixel font's punctuation is too coarse to tell apart.
const ALPHANUMERIC = /[A-Z0-9]/;

/**
 * The look of one key. Its `KeyGrid` handles the touches.
 * @param {{definition: import('./keyLayout').Key, rect: import('../layout/geometry').Rect, isPressed: boolean, onActivate: () => void}} props
 */
export function KeyCap({definition, rect, isPressed, onActivate}) {
    const {t} = useTranslation('console');
    const styles = useStyles();
    const {code, name, page, icon: Icon} = definition;
    const label = name ? t(`keyboard.${name}`) : String.fromCharCode(code);
    const isEnter = code === KeyCode.RETURN;
    const color = isEnter ? DEVICE_COLORS.buttonText : DEVICE_COLORS.keyText;

    return (
        <SurfaceButton label={label} style={[styles.cell, rect]} onActivate={onActivate}>
            <View style={[styles.cap, isEnter && styles.enter, isPressed && styles.pressed]}>
                {Icon ? (
                    <Icon color={color} size={CHARACTER_SIZE + 2} />
                ) : (
                    <DeviceText variant={name || ALPHANUMERIC.test(label) ? 'pixel' : 'codeBold'} size={name ? WORD_SIZE : CHARACTER_SIZE} color={color}>
                        {page ? t(`keyboard.legends.${page}`) : label}
                    </DeviceText>
                )}
            </View>
        </SurfaceButton>
    );
}

const useStyles = createStyleHook(({device}) => ({
    cell: {position: 'absolute', paddingHorizontal: 2.5, paddingTop: 2, paddingBottom: 7},
    cap: {
        flex: 1,
        alignItems: 'center',
        justifyContent: 'center',
        borderRadius: 9,
        backgroundColor: device.key,
        boxShadow: `inset 0 1px 0 ${DEVICE_COLORS.highlight}, 0 3px 0 ${DEVICE_COLORS.keyEdge}`,
    },
    enter: {backgroundColor: DEVICE_COLORS.button, boxShadow: `inset 0 1px 0 ${DEVICE_COLORS.highlight}, 0 3px 0 ${DEVICE_COLORS.buttonEdge}`},
    pressed: {boxShadow: `inset 0 0 0 40px ${DEVICE_COLORS.dropShadow}`, transform: [{translateY: 3}]},
}));
