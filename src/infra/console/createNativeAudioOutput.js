import {AudioContext, AudioManager, GainNode} from 'react-native-audio-api';
import {getSystemHapticStatus} from 'react-native-haptic-feedback';
import {SAMPLE_RATE, SAMPLES_PER_FRAME} from 'core/machine/audio/sampleRate';

// Both modes let another app's music continue. 'ambient' always mixes, and is the category that the silent switch mutes.
const SESSION_OPTIONS = {
    foreground: {iosCategory: 'playback', iosMode: 'default', iosOptions: ['mixWithOthers']},
    background: {iosCategory: 'ambient', iosMode: 'default'},
};

function observeInterruptions(onInterruption) {
    AudioManager.observeAudioInterruptions('gainTransientMayDuck');
    const subscription = AudioManager.addSystemEventListener('interruption', ({type}) => {
        if (type === 'began') {
            onInterruption?.();
        }
    });
    return () => {
        subscription.remove();
        AudioManager.observeAudioInterruptions(false);
    };
}

// Android applies its ringer mode to no media stream, and only the haptics library reports it. `ringerMode` is null on iOS.
async function applyRingerMode(gainNode) {
    const {ringerMode} = await getSystemHapticStatus();
    if (ringerMode === 'silent' || ringerMode === 'vibrate') {
        gainNode.gain.value = 0;
    }
}

function openStream({mode, gain, onInterruption}) {
    AudioManager.setAudioSessionOptions(SESSION_OPTIONS[mode]);
    const stopObserving = observeInterruptions(onInterruption);

    // The queue node does not resample, so the context must run at the chip's rate.
    const context = new AudioContext({sampleRate: SAMPLE_RATE});
    const buffer = context.createBuffer(2, SAMPLES_PER_FRAME, SAMPLE_RATE);
    const gainNode = new GainNode(context, {gain});
    const queueNode = context.createBufferQueueSource();
    queueNode.connect(gainNode).connect(context.destination);
    // The library rejects its own default offset of -1.
    queueNode.start(0, 0);
    if (mode === 'background') {
        applyRingerMode(gainNode);
    }
    let queueEndTime = 0;

    return {
        enqueue(left, right) {
            buffer.copyToChannel(left, 0);
            buffer.copyToChannel(right, 1);
            queueNode.enqueueBuffer(buffer);
            queueEndTime = Math.max(queueEndTime, context.currentTime) + buffer.duration;
        },
        getQueuedFrameCount: () => Math.max(0, queueEndTime - context.currentTime) / buffer.duration,
        close() {
            stopObserving();
            context.close();
        },
    };
}

/** @returns {import('core/ports/audioOutput').AudioOutput} */
export function createNativeAudioOutput() {
    return {openStream};
}
