import {useIsFocused} from '@react-navigation/native';
import {useEffect, useState} from 'react';
import {AppState} from 'react-native';
import {ClipPlayer} from 'core/assets/sound/ClipPlayer';
import {startPlayback} from 'core/playback/startPlayback';
import {useServices} from 'app/providers/ServicesProvider';
import {useSettings} from 'app/providers/SettingsProvider';

/**
 * @typedef {object} EntryPlayer
 * @property {number | undefined} playingIndex
 * @property {(entry: import('core/program/dataDisk').RomEntry) => void} toggleEntry
 * @property {() => void} stopPlaying
 */

/**
 * Plays one sound entry at a time as background audio, which the silent switch mutes. It stops when the screen or the app is left.
 * @returns {EntryPlayer}
 */
export function useEntryPlayer() {
    const {frameClock, audioOutput} = useServices();
    const {volume} = useSettings().settings;
    const isFocused = useIsFocused();
    const [playingEntry, setPlayingEntry] = useState(null);
    if (playingEntry && !isFocused) {
        setPlayingEntry(null);
    }

    useEffect(() => {
        if (!playingEntry) {
            return undefined;
        }
        const player = new ClipPlayer(playingEntry.bytes);
        const requestStop = () => setPlayingEntry(null);
        const callbacks = {
            runFrame: () => player.runFrame(),
            onFramesRun: () => player.isFinished && requestStop(),
            onInterruption: requestStop,
            onError: requestStop,
        };
        const stopPlayback = startPlayback({frameClock, audioOutput, mode: 'background', volume, ...callbacks});
        const subscription = AppState.addEventListener('change', requestStop);
        return () => {
            subscription.remove();
            stopPlayback();
        };
    }, [audioOutput, frameClock, playingEntry, volume]);

    return {
        playingIndex: playingEntry?.index,
        toggleEntry: (entry) => setPlayingEntry(playingEntry?.index === entry.index ? null : entry),
        stopPlaying: () => setPlayingEntry(null),
    };
}
