import {useEffect, useEffectEvent, useState} from 'react';
import {AppState, Platform} from 'react-native';
import {createHardwareInputHandler} from 'core/input/createHardwareInputHandler';
import {useServices} from 'app/providers/ServicesProvider';
import {useSettings} from 'app/providers/SettingsProvider';

function subscribeToAppDeactivation(listener) {
    // The app may have been left while the program was loading.
    if (AppState.currentState === 'background') {
        listener();
    }
    const subscriptions = [AppState.addEventListener('change', (appState) => appState !== 'active' && listener())];
    if (Platform.OS === 'android') {
        // The notification drawer covers the app without changing its state.
        subscriptions.push(AppState.addEventListener('blur', listener));
    }
    return () => subscriptions.forEach((subscription) => subscription.remove());
}

/**
 * While `isPlaying`, runs `session` in real time with sound, physical keyboards and game controllers.
 * @param {import('core/playback/RunSession').RunSession} session
 * @param {object} options
 * @param {boolean} options.isPlaying
 * @param {boolean} options.keepsDisplayAwake
 * @param {() => void} options.onPauseRequest Called when the app is left, a phone call starts or the menu key is pressed.
 */
export function usePlayback(session, {isPlaying, keepsDisplayAwake, onPauseRequest}) {
    const {hardwareInput, wakeLock} = useServices();
    const {volume, keyMap} = useSettings().settings;
    const requestPause = useEffectEvent(onPauseRequest);
    // Only an error that is thrown during a render reaches the app's crash screen.
    const [frameError, setFrameError] = useState(null);
    if (frameError) {
        throw frameError;
    }

    useEffect(() => {
        if (isPlaying) {
            return session.play({volume, onInterruption: () => requestPause(), onError: setFrameError});
        }
    }, [isPlaying, session, volume]);

    useEffect(() => {
        if (isPlaying) {
            const {input, getState} = session;
            return hardwareInput.subscribe(createHardwareInputHandler({input, keyMap, getStatus: getState, onMenuRequest: () => requestPause()}));
        }
    }, [hardwareInput, isPlaying, keyMap, session]);

    useEffect(() => {
        if (isPlaying) {
            return subscribeToAppDeactivation(() => requestPause());
        }
    }, [isPlaying]);

    useEffect(() => {
        if (isPlaying && keepsDisplayAwake) {
            return wakeLock.acquire();
        }
    }, [isPlaying, keepsDisplayAwake, wakeLock]);
}
