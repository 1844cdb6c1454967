import {useState} from 'react';
import {Animated, useWindowDimensions, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {Banner} from 'app/components';
import {useTransitionValue} from 'app/hooks/useTransitionValue';
import {createStyleHook, RADIUS, SHADOWS, TOUCH_TARGET} from 'app/theme';
import {ConsoleHeader} from './ConsoleHeader';
import {DeviceScreen} from './device/DeviceScreen';
import {Gamepad} from './device/Gamepad';
import {SLIDE_DURATION_MS} from './device/SlidingView';
import {Keyboard} from './keyboard/Keyboard';
import {computeLayout} from './layout/computeLayout';
import {NOTICE_HEIGHT} from './layout/geometry';

/**
 * The DC-160 at the size of the window: header, screen and whichever controls the program uses.
 * @param {object} props
 * @param {import('core/playback/RunSession').RunSession} props.session
 * @param {import('core/playback/runState').RunState} props.runState
 * @param {boolean} props.isPlaying
 * @param {object | null} props.notice Props of a `Banner` under the screen.
 * @param {() => void} props.onExit
 * @param {() => void} props.onPause
 * @param {() => void} props.onScreenshot
 * @param {() => void} [props.onDebug]
 */
export function Handheld({session, runState, isPlaying, notice, onExit, onPause, onScreenshot, onDebug}) {
    const styles = useStyles();
    const insets = useSafeAreaInsets();
    const {width, height, scale} = useWindowDimensions();
    const {controls, keyboardMode, needsStartButton} = runState;
    const [measuredNoticeHeight, setMeasuredNoticeHeight] = useState(0);
    const noticeHeight = notice ? Math.max(measuredNoticeHeight, NOTICE_HEIGHT) : 0;
    const layout = computeLayout({width, height, insets, pixelRatio: scale, controls, noticeHeight});
    const {screen, bezel} = layout;
    const slide = {transform: [{translateY: useTransitionValue(layout.screenOffset, {durationMs: SLIDE_DURATION_MS})}]};

    const systemActions = {onPause, onStart: needsStartButton ? () => session.input.pressStart() : undefined};
    const hasSystemButtons = controls === 'gamepad' && layout.systemButtons !== null;
    const canShowKeyboard = keyboardMode !== 'off' && controls !== 'keyboard';

    return (
        <View style={styles.shell}>
            <ConsoleHeader
                rect={layout.header}
                title={layout.isLandscape ? undefined : session.program.name}
                onExit={onExit}
                onToggleDebugger={onDebug}
                onShowKeyboard={canShowKeyboard ? () => session.setKeyboardOpen(true) : undefined}
                {...(hasSystemButtons ? {onScreenshot} : systemActions)}
            />
            <Animated.View style={[styles.part, {left: screen.left - bezel.side, top: screen.top - bezel.top}, slide]}>
                <DeviceScreen session={session} width={screen.width} height={screen.height} bezel={bezel} isLampOn={isPlaying && runState.state !== 'ended'} />
            </Animated.View>
            <Gamepad layout={layout} input={session.input} isVisible={controls === 'gamepad'} isPlaying={isPlaying} {...systemActions} />
            <Keyboard
                panelRects={layout.keyboardPanels}
                isVisible={controls === 'keyboard'}
                onKey={(key) => session.input.enqueueKey(key)}
                onDismiss={() => session.setKeyboardOpen(false)}
            />
            {notice && (
                <Animated.View
                    style={[styles.part, layout.notice, styles.noticeArea, slide]}
                    onLayout={({nativeEvent}) => setMeasuredNoticeHeight(nativeEvent.layout.height)}>
                    <Banner {...notice} style={styles.notice} />
                </Animated.View>
            )}
        </View>
    );
}

const useStyles = createStyleHook(({device}) => ({
    shell: {flex: 1, overflow: 'hidden', backgroundColor: device.shell},
    part: {position: 'absolute'},
    // Large text makes a notice taller, and the layout then follows its measured height.
    noticeArea: {height: 'auto', paddingTop: 10},
    notice: {minHeight: TOUCH_TARGET, borderRadius: RADIUS.control, boxShadow: SHADOWS.notice},
}));
