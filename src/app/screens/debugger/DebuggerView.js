import {useEffect, useSyncExternalStore} from 'react';
import {useTranslation} from 'react-i18next';
import {useWindowDimensions, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {useBreakpoints} from 'app/providers/BreakpointsProvider';
import {ConsoleHeader} from 'app/screens/console/ConsoleHeader';
import {DeviceScreen} from 'app/screens/console/device/DeviceScreen';
import {Gamepad} from 'app/screens/console/device/Gamepad';
import {Keyboard} from 'app/screens/console/keyboard/Keyboard';
import {createStyleHook} from 'app/theme';
import {computeDebuggerLayout} from './computeDebuggerLayout';
import {DebuggerPanel} from './DebuggerPanel';
import {describeStatus} from './describeStatus';

/**
 * The Console while the debugger is open: a small, playable device and the panel.
 * @param {object} props
 * @param {import('core/playback/RunSession').RunSession} props.session
 * @param {import('core/debugger/DebugSession').DebugSession} props.debugSession
 * @param {import('core/playback/runState').RunState} props.runState
 * @param {import('core/program/programRef').ProgramRef} props.programRef
 * @param {boolean} props.isPlaying
 * @param {object | null} props.notice Props of a `Banner`.
 * @param {() => void} props.onExit
 * @param {() => void} props.onRestart
 * @param {() => void} props.onEditLine
 */
export function DebuggerView({session, debugSession, runState, programRef, isPlaying, notice, onExit, onRestart, onEditLine}) {
    const {t} = useTranslation('debugger');
    const styles = useStyles();
    const insets = useSafeAreaInsets();
    const {width, height, scale} = useWindowDimensions();
    const breakpoints = useBreakpoints(programRef);
    // Only the panel follows every refresh of the state.
    const status = useSyncExternalStore(debugSession.subscribe, () => describeStatus(debugSession.getState(), t));
    const latchedBits = useSyncExternalStore(debugSession.subscribe, () => debugSession.getState().latchedBits);
    const {controls, keyboardMode, needsStartButton} = runState;
    const layout = computeDebuggerLayout({width, height, insets, pixelRatio: scale, controls});
    const {screen, bezel} = layout;

    useEffect(() => debugSession.setBreakpoints(breakpoints.lines), [breakpoints.lines, debugSession]);

    return (
        <View style={styles.shell}>
            <ConsoleHeader
                isDebugging
                rect={layout.header}
                title={session.program.name}
                subtitle={status}
                onExit={onExit}
                onShowKeyboard={keyboardMode !== 'off' && controls !== 'keyboard' ? () => session.setKeyboardOpen(true) : undefined}
                onStart={needsStartButton ? () => session.input.pressStart() : undefined}
                onRestart={onRestart}
                onToggleDebugger={() => session.closeDebugger()}
            />
            <View style={[styles.screen, {left: screen.left - bezel.side, top: screen.top - bezel.top}]}>
                <DeviceScreen session={session} width={screen.width} height={screen.height} bezel={bezel} />
            </View>
            <Gamepad layout={layout} input={debugSession} latchedBits={latchedBits} isVisible={controls === 'gamepad'} isPlaying={isPlaying} />
            <DebuggerPanel
                session={session}
                debugSession={debugSession}
                layout={layout}
                error={runState.error}
                notice={notice}
                breakpoints={breakpoints}
                onRestart={onRestart}
                onEditLine={onEditLine}
            />
            <Keyboard
                panelRects={[layout.keyboard]}
                isVisible={controls === 'keyboard'}
                onKey={(key) => session.input.enqueueKey(key)}
                onDismiss={() => session.setKeyboardOpen(false)}
            />
        </View>
    );
}

const useStyles = createStyleHook(({device}) => ({
    shell: {flex: 1, overflow: 'hidden', backgroundColor: device.shell},
    screen: {position: 'absolute'},
}));
