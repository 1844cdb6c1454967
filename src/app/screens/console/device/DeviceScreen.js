import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {SCREEN_HEIGHT, SCREEN_WIDTH} from 'core/machine/frame';
import {useServices} from 'app/providers/ServicesProvider';
import {createStyleHook, DEVICE_COLORS} from 'app/theme';
import {BEZEL_FOOTER_HEIGHT} from '../layout/geometry';
import {DeviceText} from './DeviceText';
import {TouchSurface} from './TouchSurface';

/**
 * The touchscreen in its bezel.
 * @param {object} props
 * @param {import('core/playback/RunSession').RunSession} props.session
 * @param {number} props.width The picture's width in points, from `fitScreen`.
 * @param {number} props.height
 * @param {{top: number, side: number, bottom: number}} props.bezel A `bottom` of `BEZEL_FOOTER_HEIGHT` carries the lamp and the model name.
 * @param {boolean} [props.isLampOn]
 */
export function DeviceScreen({session, width, height, bezel, isLampOn = true}) {
    const {t} = useTranslation('console');
    const styles = useStyles();
    const {ConsoleDisplay} = useServices();
    const hasFooter = bezel.bottom >= BEZEL_FOOTER_HEIGHT;

    // The machine clamps a point that has slid off the screen.
    function handlePoints([point]) {
        session.input.setTouch(point ? {x: Math.floor((point.x * SCREEN_WIDTH) / width), y: Math.floor((point.y * SCREEN_HEIGHT) / height)} : null);
    }

    return (
        <View style={[styles.bezel, hasFooter && styles.bezelWithFooter, {paddingTop: bezel.top, paddingHorizontal: bezel.side}]}>
            <View accessible role="img" aria-label={t('screen')} style={{width, height}}>
                <ConsoleDisplay frameSource={session} width={width} height={height} />
                <TouchSurface testID="touchscreen" style={StyleSheet.absoluteFill} onPointsChange={handlePoints} />
            </View>
            <View aria-hidden style={[styles.footer, {height: bezel.bottom}]}>
                {hasFooter && (
                    <>
                        <View style={[styles.lamp, isLampOn && styles.lampOn]} />
                        <View style={styles.names}>
                            {[t('brand'), t('model')].map((name) => (
                                <DeviceText key={name} size={12} letterSpacing={1} color={DEVICE_COLORS.engraving}>
                                    {name}
                                </DeviceText>
                            ))}
                        </View>
                    </>
                )}
            </View>
        </View>
    );
}

const useStyles = createStyleHook(({device}) => ({
    bezel: {borderRadius: 14, backgroundColor: device.bezel, boxShadow: `0 1px 0 ${DEVICE_COLORS.highlight}`},
    bezelWithFooter: {borderBottomRightRadius: BEZEL_FOOTER_HEIGHT},
    footer: {flexDirection: 'row', alignItems: 'center', gap: 8, paddingHorizontal: 14},
    names: {flex: 1, flexDirection: 'row', justifyContent: 'space-between'},
    lamp: {width: 8, height: 8, borderRadius: 4, backgroundColor: DEVICE_COLORS.lampOff},
    lampOn: {backgroundColor: DEVICE_COLORS.button, boxShadow: `0 0 8px ${DEVICE_COLORS.button}`},
}));
