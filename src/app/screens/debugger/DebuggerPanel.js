import {useCallback, useMemo, useState, useSyncExternalStore} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {Banner, SegmentedControl, Text} from 'app/components';
import {createStyleHook, RADIUS, SCREEN_PADDING} from 'app/theme';
import {CodeTab} from './code/CodeTab';
import {ErrorBanner} from './code/ErrorBanner';
import {useSourceFocus} from './code/useSourceFocus';
import {RewindBar} from './controls/RewindBar';
import {StepButtons} from './controls/StepButtons';
import {LogTab} from './LogTab';
import {MemoryTab} from './memory/MemoryTab';
import {TimingTab} from './timing/TimingTab';
import {useLayoutSize} from './useLayoutSize';
import {VideoTab} from './video/VideoTab';

const TAB_NAMES = ['code', 'timing', 'video', 'memory', 'log'];
const VERTICAL_PADDING = 12;
const MIN_HEIGHT_WITH_CONTENT = 270;
const MIN_HEIGHT_WITH_ERROR_HINT = 460;

/**
 * The tabs, above the controls that all of them share.
 * @param {object} props
 * @param {import('core/playback/RunSession').RunSession} props.session
 * @param {import('core/debugger/DebugSession').DebugSession} props.debugSession
 * @param {ReturnType<typeof import('./computeDebuggerLayout').computeDebuggerLayout>} props.layout
 * @param {import('core/basic/BasicError').BasicError | null} props.error
 * @param {object | null} props.notice Props of a `Banner`.
 * @param {{lines: number[], toggleLine: (line: number) => void}} props.breakpoints
 * @param {() => void} props.onRestart
 * @param {() => void} props.onEditLine
 */
export function DebuggerPanel({session, debugSession, layout, error, notice, breakpoints, onRestart, onEditLine}) {
    const {t} = useTranslation('debugger');
    const styles = useStyles();
    const insets = useSafeAreaInsets();
    const state = useSyncExternalStore(debugSession.subscribe, debugSession.getState);
    const sourceLines = useMemo(() => session.program.sourceCode.trimEnd().split('\n'), [session]);
    const [tab, setTab] = useState('code');
    const [address, setAddress] = useState();
    const [focus, selectLine] = useSourceFocus(state);
    const [size, onLayout] = useLayoutSize();
    const {program, machine} = session.emulator;
    const hasContent = layout.panelEdge !== 'none' || layout.panel.height >= MIN_HEIGHT_WITH_CONTENT;

    const showLine = useCallback(
        (line) => {
            selectLine(line);
            setTab('code');
        },
        [selectLine],
    );

    const tabElements = {
        code: <CodeTab state={state} size={size} sourceLines={sourceLines} focus={focus} breakpoints={breakpoints} onShowLine={showLine} />,
        timing: <TimingTab state={state} program={program} sourceLines={sourceLines} onShowLine={showLine} onReset={() => debugSession.resetProfile()} />,
        video: <VideoTab state={state} size={size} onToggleLayer={(layerFlag) => debugSession.toggleLayer(layerFlag)} />,
        memory: <MemoryTab state={state} size={size} romEntries={machine.rom.entries} address={address} onSelectAddress={setAddress} />,
        log: <LogTab entries={state.logEntries} onShowLine={showLine} onClear={() => debugSession.clearLog()} />,
    };
    const safeArea = {
        bottom: {paddingBottom: Math.max(insets.bottom, VERTICAL_PADDING)},
        right: {
            paddingTop: insets.top + VERTICAL_PADDING,
            paddingRight: Math.max(insets.right, SCREEN_PADDING),
            paddingBottom: Math.max(insets.bottom, VERTICAL_PADDING),
        },
    };

    return (
        <View style={[styles.panel, layout.panel, styles[`${layout.panelEdge}Edge`], safeArea[layout.panelEdge]]}>
            <SegmentedControl label={t('title')} options={TAB_NAMES.map((value) => ({value, label: t(`tabs.${value}`)}))} value={tab} onChange={setTab} />
            {notice && <Banner {...notice} style={styles.banner} />}
            {error && tab === 'code' && (
                <ErrorBanner error={error} hasHint={layout.panel.height >= MIN_HEIGHT_WITH_ERROR_HINT} onEditLine={onEditLine} style={styles.banner} />
            )}
            <View style={styles.content} onLayout={onLayout}>
                {hasContent && size.height > 0 && tabElements[tab]}
                {!hasContent && (
                    <Text variant="caption" color="textSecondary" align="center">
                        {t('noRoom')}
                    </Text>
                )}
            </View>
            {hasContent && <RewindBar state={state} debugSession={debugSession} />}
            <StepButtons stopReason={state.stopReason} debugSession={debugSession} width={size.width} onRestart={onRestart} />
        </View>
    );
}

const useStyles = createStyleHook(({colors}) => ({
    panel: {
        position: 'absolute',
        paddingHorizontal: SCREEN_PADDING,
        paddingVertical: VERTICAL_PADDING,
        borderRadius: RADIUS.sheet,
        backgroundColor: colors.canvas,
    },
    bottomEdge: {borderBottomLeftRadius: 0, borderBottomRightRadius: 0},
    rightEdge: {borderTopRightRadius: 0, borderBottomRightRadius: 0},
    banner: {marginTop: 10, borderRadius: RADIUS.control},
    content: {flex: 1, gap: 10, marginTop: 10},
}));
