import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {BUTTON_BITS} from 'core/input/gamepad';
import {DEVICE_COLORS, RADIUS} from 'app/theme';
import {DeviceText} from './DeviceText';
import {SurfaceButton} from './SurfaceButton';
import {TouchSurface} from './TouchSurface';
import {usePressedButtons} from './usePressedButtons';

// `x` is a fraction of the surface's width; `y` and the lengths are fractions of its height.
const SQUARE_POSITIONS = [
    {name: 'b', x: 0.24, y: 0.63},
    {name: 'a', x: 0.75, y: 0.35},
];
const NARROW_POSITIONS = [
    {name: 'b', x: 0.35, y: 0.76},
    {name: 'a', x: 0.63, y: 0.24},
];
const DIAMETER = 0.44;
const LABEL_SIZE = 0.14;
const REACH = 0.4;
// A thumb presses both buttons when its distances to them differ by less than this.
const SHARED_BAND = 0.09;

const MIN_LABEL_POINTS = 16;

function computeButtonCenters(width, height) {
    const positions = width < height ? NARROW_POSITIONS : SQUARE_POSITIONS;
    return positions.map(({name, x, y}) => ({name, x: x * width, y: y * height}));
}

function findPressedBits(point, centers, height) {
    const distances = centers.map(({x, y}) => Math.hypot(point.x - x, point.y - y) / height);
    const maxDistance = Math.min(Math.min(...distances) + SHARED_BAND, REACH);
    return centers.reduce((bits, {name}, index) => (distances[index] <= maxDistance ? bits | BUTTON_BITS[name] : bits), 0);
}

/**
 * The A and B buttons. A thumb can roll from one to the other, or press both from between them.
 * Their size follows `height`. If `width` is less than that, A is above B.
 * @param {{width: number, height: number, input: import('core/input/InputBuffer').InputBuffer, latchedBits: number}} props
 */
export function ActionButtons({width, height, input, latchedBits}) {
    const {t} = useTranslation('console');
    const {pressedBits, updatePressedBits, tapButton} = usePressedButtons(input, 'actionButtons', 'press');
    const centers = computeButtonCenters(width, height);
    const diameter = Math.round(height * DIAMETER);

    const handlePoints = (points) => updatePressedBits(points.reduce((bits, point) => bits | findPressedBits(point, centers, height), 0));

    return (
        <TouchSurface testID="action-buttons" style={{width, height}} onPointsChange={handlePoints}>
            {centers.map(({name, x, y}) => (
                <SurfaceButton
                    key={name}
                    label={t(`gamepad.${name}`)}
                    style={[
                        styles.button,
                        {left: x - diameter / 2, top: y - diameter / 2, width: diameter, height: diameter},
                        (pressedBits & BUTTON_BITS[name]) !== 0 && styles.pressed,
                        (latchedBits & BUTTON_BITS[name]) !== 0 && [styles.pressed, styles.latched],
                    ]}
                    onActivate={() => tapButton(BUTTON_BITS[name])}>
                    <DeviceText size={Math.max(MIN_LABEL_POINTS, Math.round(height * LABEL_SIZE))} color={DEVICE_COLORS.buttonText}>
                        {t(`gamepad.${name}`)}
                    </DeviceText>
                </SurfaceButton>
            ))}
        </TouchSurface>
    );
}

const {button, buttonShade, buttonEdge, dropShadow, highlight} = DEVICE_COLORS;

const styles = StyleSheet.create({
    button: {
        position: 'absolute',
        alignItems: 'center',
        justifyContent: 'center',
        borderRadius: RADIUS.pill,
        backgroundColor: button,
        boxShadow: `inset 0 2px 0 ${highlight}, inset 0 -26px 24px -10px ${buttonShade}, 0 5px 0 ${buttonEdge}, 0 9px 10px ${dropShadow}`,
    },
    pressed: {backgroundColor: buttonShade, boxShadow: `inset 0 2px 5px ${dropShadow}, 0 1px 0 ${buttonEdge}`, transform: [{translateY: 4}]},
    latched: {borderWidth: 2, borderColor: DEVICE_COLORS.keyText},
});
