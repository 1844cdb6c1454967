import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {ActionButtons} from './ActionButtons';
import {DPad} from './DPad';
import {SlidingView} from './SlidingView';
import {Speaker} from './Speaker';
import {SystemButton} from './SystemButton';

/**
 * The d-pad, A and B, Start, Pause and the speaker, where `layout` puts them.
 * @param {object} props
 * @param {Partial<import('../layout/computeLayout').ConsoleLayout>} props.layout
 * @param {Pick<import('core/input/InputBuffer').InputBuffer, 'setButtons'>} props.input
 * @param {number} [props.latchedBits] Buttons that look pressed without a finger.
 * @param {boolean} props.isVisible
 * @param {boolean} props.isPlaying
 * @param {() => void} [props.onStart] Without it, there is no Start button.
 * @param {() => void} [props.onPause]
 */
export function Gamepad({layout, input, latchedBits = 0, isVisible, isPlaying, onStart, onPause}) {
    const {t} = useTranslation('console');
    const {dpad, actionButtons, systemButtons, speaker} = layout;
    // A pause remounts the controls, because a finger that lifts while the app is in the background sends no event.
    const controlKey = String(isPlaying);

    return (
        <>
            <SlidingView rect={dpad} isVisible={isVisible}>
                <DPad key={controlKey} size={dpad.width} input={input} latchedBits={latchedBits} />
            </SlidingView>
            <SlidingView rect={actionButtons} isVisible={isVisible}>
                <ActionButtons key={controlKey} width={actionButtons.width} height={actionButtons.height} input={input} latchedBits={latchedBits} />
            </SlidingView>
            {speaker && (
                <SlidingView rect={speaker} isVisible={isVisible}>
                    <Speaker width={speaker.width} height={speaker.height} />
                </SlidingView>
            )}
            {systemButtons && (
                <SlidingView rect={systemButtons} isVisible={isVisible} style={styles.systemButtons}>
                    {onStart && <SystemButton label={t('start')} onPress={onStart} />}
                    <SystemButton label={t('pause')} onPress={onPause} />
                </SlidingView>
            )}
        </>
    );
}

const styles = StyleSheet.create({
    systemButtons: {flexDirection: 'row', justifyContent: 'center'},
});
