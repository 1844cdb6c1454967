import {AudioQueue} from './AudioQueue';
import {FramePacer} from './FramePacer';

const MAX_VOLUME = 100;

/**
 * Calls `runFrame` 60 times a second and plays the samples that it returns.
 * @param {object} options
 * @param {import('core/ports/frameClock').FrameClock} options.frameClock
 * @param {import('core/ports/audioOutput').AudioOutput} options.audioOutput
 * @param {'foreground' | 'background'} options.mode See `AudioStreamOptions`.
 * @param {number} options.volume The setting, 0..100.
 * @param {() => {audioLeft: Float32Array, audioRight: Float32Array}} options.runFrame May stop the playback.
 * @param {() => void} [options.onFramesRun] Called after the last frame of each display tick.
 * @param {() => void} [options.onInterruption] See `AudioStreamOptions`.
 * @param {(error: Error) => void} options.onError Receives an exception from a frame, which would otherwise terminate the app. No frame follows.
 * @returns {() => void} Stops the playback and releases the audio device.
 */
export function startPlayback({frameClock, audioOutput, mode, volume, runFrame, onFramesRun, onInterruption, onError}) {
    // Perceived loudness is closer to the square root of the gain than to the gain.
    const gain = (volume / MAX_VOLUME) ** 2;
    const stream = audioOutput.openStream({mode, gain, onInterruption});
    const audioQueue = new AudioQueue(stream);
    const pacer = new FramePacer();
    let isStopped = false;

    function runDueFrames(timeMs) {
        for (let frameCount = pacer.advanceTo(timeMs); frameCount > 0; frameCount--) {
            const {audioLeft, audioRight} = runFrame();
            if (isStopped) {
                break;
            }
            audioQueue.writeFrame(audioLeft, audioRight);
        }
        onFramesRun?.();
    }

    const unsubscribe = frameClock.subscribe((timeMs) => {
        try {
            runDueFrames(timeMs);
        } catch (error) {
            unsubscribe();
            onError(error);
        }
    });

    return () => {
        isStopped = true;
        unsubscribe();
        stream.close();
    };
}
