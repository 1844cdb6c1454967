import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import Svg, {Circle, Path} from 'react-native-svg';
import {BUTTON_BITS, getDirectionBits} from 'core/input/gamepad';
import {DEVICE_COLORS, RADIUS, useTheme} from 'app/theme';
import {SurfaceButton} from './SurfaceButton';
import {TouchSurface} from './TouchSurface';
import {usePressedButtons} from './usePressedButtons';

const DEAD_ZONE_SHARE = 0.07;
const TILT_DEGREES = 13;
const VIEW_BOX = '-50 -49 100 100';
const CROSS_PATH =
    'M-14.5-33q0-4.5 4.5-4.5h20q4.5 0 4.5 4.5v17q0 1.5 1.5 1.5h17q4.5 0 4.5 4.5v20q0 4.5-4.5 4.5h-17q-1.5 0-1.5 1.5' +
    'v17q0 4.5-4.5 4.5h-20q-4.5 0-4.5-4.5v-17q0-1.5-1.5-1.5h-17q-4.5 0-4.5-4.5v-20q0-4.5 4.5-4.5h17q1.5 0 1.5-1.5z';
const DIRECTIONS = [
    {name: 'up', arrowPath: 'M0-30l4.5 7.5h-9z', position: {left: '33%', top: 0}},
    {name: 'down', arrowPath: 'M0 30l4.5-7.5h-9z', position: {left: '33%', bottom: 0}},
    {name: 'left', arrowPath: 'M-30 0l7.5 4.5v-9z', position: {left: 0, top: '33%'}},
    {name: 'right', arrowPath: 'M30 0l-7.5 4.5v-9z', position: {right: 0, top: '33%'}},
];

function buildTilt(pressedBits, size) {
    const getAxis = (positiveBit, negativeBit) => Math.sign(pressedBits & positiveBit) - Math.sign(pressedBits & negativeBit);
    return [
        {perspective: size * 2},
        {translateY: pressedBits === 0 ? 0 : size * 0.012},
        {rotateX: `${getAxis(BUTTON_BITS.up, BUTTON_BITS.down) * TILT_DEGREES}deg`},
        {rotateY: `${getAxis(BUTTON_BITS.right, BUTTON_BITS.left) * TILT_DEGREES}deg`},
    ];
}

/**
 * An eight-way d-pad that rocks under a sliding thumb.
 * @param {{size: number, input: import('core/input/InputBuffer').InputBuffer, latchedBits: number}} props `size` is the diameter of its recess, in points.
 */
export function DPad({size, input, latchedBits}) {
    const {t} = useTranslation('console');
    const {device} = useTheme();
    const {pressedBits, updatePressedBits, tapButton} = usePressedButtons(input, 'dpad', 'tick');
    const heldBits = pressedBits | latchedBits;

    function handlePoints(points) {
        const point = points.at(-1);
        updatePressedBits(point ? getDirectionBits(point.x - size / 2, point.y - size / 2, size * DEAD_ZONE_SHARE) : 0);
    }

    return (
        <TouchSurface testID="dpad" style={[styles.recess, {width: size, height: size}]} onPointsChange={handlePoints}>
            <Svg width={size} height={size} viewBox={VIEW_BOX}>
                <Path d={CROSS_PATH} fill={DEVICE_COLORS.keyEdge} transform="translate(0 2.6)" />
            </Svg>
            {/* The outer view flattens the tilt, which on iOS would otherwise sink half of the cross behind its edge. */}
            <View collapsable={false} style={StyleSheet.absoluteFill}>
                <View style={{transform: buildTilt(heldBits, size)}}>
                    <Svg width={size} height={size} viewBox={VIEW_BOX}>
                        <Path d={CROSS_PATH} fill={device.key} stroke={DEVICE_COLORS.highlight} strokeWidth={0.5} />
                        <Circle r={7.5} fill={DEVICE_COLORS.recessShadow} />
                        {DIRECTIONS.map(({name, arrowPath}) => (
                            <Path key={name} d={arrowPath} fill={heldBits & BUTTON_BITS[name] ? DEVICE_COLORS.button : DEVICE_COLORS.engraving} />
                        ))}
                    </Svg>
                </View>
            </View>
            {DIRECTIONS.map(({name, position}) => (
                <SurfaceButton key={name} label={t(`gamepad.${name}`)} style={[styles.arm, position]} onActivate={() => tapButton(BUTTON_BITS[name])} />
            ))}
        </TouchSurface>
    );
}

const styles = StyleSheet.create({
    recess: {
        borderRadius: RADIUS.pill,
        backgroundColor: DEVICE_COLORS.recess,
        boxShadow: `inset 0 2px 4px ${DEVICE_COLORS.recessShadow}, 0 1px 0 ${DEVICE_COLORS.highlight}`,
    },
    arm: {position: 'absolute', width: '34%', height: '34%'},
});
