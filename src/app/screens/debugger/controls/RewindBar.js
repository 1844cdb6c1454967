import {Rewind} from 'lucide-react-native';
import {useEffect, useRef} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {IconButton, Slider, Text} from 'app/components';

function getUnavailableReason({isTooLargeToRewind, stopReason}, recordedFrameCount) {
    if (isTooLargeToRewind) {
        return 'tooLarge';
    }
    return recordedFrameCount === 0 && (stopReason === 'ended' || stopReason === 'failed') ? 'notRecorded' : null;
}

/**
 * Scrubs through the recorded frames.
 * @param {{state: import('core/debugger/debugState').DebugState, debugSession: import('core/debugger/DebugSession').DebugSession}} props
 */
export function RewindBar({state, debugSession}) {
    const {t} = useTranslation('debugger');
    const seekRequestId = useRef(null);
    const {frame, position, rewindRange} = state;
    const {firstFrame, lastFrame} = rewindRange ?? {firstFrame: frame, lastFrame: frame};
    const recordedFrameCount = lastFrame - firstFrame;
    const unavailableReason = getUnavailableReason(state, recordedFrameCount);
    // From inside a frame, going back leads to the start of that frame.
    const previousFrame = position.phase === 'idle' ? frame - 1 : frame;

    useEffect(() => () => cancelAnimationFrame(seekRequestId.current), []);

    // A drag can report values faster than frames are replayed, so only the newest one is used.
    function requestSeek(frameOffset) {
        cancelAnimationFrame(seekRequestId.current);
        seekRequestId.current = requestAnimationFrame(() => debugSession.seekFrame(firstFrame + frameOffset));
    }

    return (
        <View style={styles.row}>
            <IconButton
                icon={Rewind}
                size={18}
                color="textSecondary"
                label={t('rewind.back')}
                disabled={rewindRange === null || previousFrame < firstFrame}
                style={styles.backButton}
                onPress={() => debugSession.seekFrame(previousFrame)}
            />
            {unavailableReason ? (
                <Text variant="footnote" color="textSecondary" style={styles.track}>
                    {t(`rewind.${unavailableReason}`)}
                </Text>
            ) : (
                <Slider
                    label={t('rewind.label')}
                    max={Math.max(1, recordedFrameCount)}
                    value={frame - firstFrame}
                    disabled={recordedFrameCount === 0}
                    style={[styles.track, recordedFrameCount === 0 && styles.disabled]}
                    onSlidingStart={() => debugSession.pause()}
                    onChange={requestSeek}
                />
            )}
            <Text variant="footnote" color="textSecondary" align="right" style={styles.frame}>
                {t('rewind.frame', {frame})}
            </Text>
        </View>
    );
}

const styles = StyleSheet.create({
    row: {flexDirection: 'row', alignItems: 'center'},
    backButton: {marginLeft: -12, marginRight: -4},
    track: {flex: 1},
    disabled: {opacity: 0.4},
    frame: {minWidth: 84, fontVariant: ['tabular-nums']},
});
