import {nativeAudio} from 'test/console/nativeConsoleModules';
import {NativeModules} from 'react-native';
import {SAMPLES_PER_FRAME} from 'core/machine/audio/sampleRate';
import {createNativeAudioOutput} from '../createNativeAudioOutput';

const LEFT = new Float32Array(SAMPLES_PER_FRAME).fill(0.25);
const RIGHT = new Float32Array(SAMPLES_PER_FRAME).fill(-0.5);

const openStream = (options) => createNativeAudioOutput().openStream({mode: 'foreground', gain: 1, ...options});

it('starts a queue at the sample rate of the audio chip', () => {
    openStream();

    expect(nativeAudio.context.sampleRate).toBe(44100);
    expect(nativeAudio.context.queueNode.start).toHaveBeenCalledWith(0, 0);
});

it('routes the queue through the gain to the speaker', () => {
    openStream({gain: 0.25});

    const {queueNode, gainNode, destination} = nativeAudio.context;
    expect(queueNode.connect).toHaveBeenCalledWith(gainNode);
    expect(gainNode.connect).toHaveBeenCalledWith(destination);
    expect(gainNode.gain.value).toBe(0.25);
});

it('enqueues both channels', () => {
    openStream().enqueue(LEFT, RIGHT);

    expect(nativeAudio.context.enqueuedBuffers).toEqual([[LEFT, RIGHT]]);
});

it('counts the frames that have not played yet', () => {
    const stream = openStream();
    [1, 2, 3].forEach(() => stream.enqueue(LEFT, RIGHT));

    nativeAudio.context.currentTime = 1 / 60;

    expect(stream.getQueuedFrameCount()).toBeCloseTo(2);
});

it.each([
    ['foreground', 'playback'],
    ['background', 'ambient'],
])('gives a %s stream the %s category', (mode, expectedCategory) => {
    openStream({mode});

    expect(NativeModules.AudioAPIModule.setAudioSessionOptions.mock.lastCall[0]).toBe(expectedCategory);
});

it.each([
    ['background', 'silent', 0],
    ['background', 'vibrate', 0],
    ['background', 'normal', 1],
    ['foreground', 'silent', 1],
])('gives a %s stream in ringer mode %s the gain %d', async (mode, ringerMode, expectedGain) => {
    NativeModules.RNHapticFeedback.getSystemHapticStatus.mockResolvedValue({vibrationEnabled: true, ringerMode});

    openStream({mode});
    await new Promise(setImmediate);

    expect(nativeAudio.context.gainNode.gain.value).toBe(expectedGain);
});

it('reports the start of an interruption, but not its end', () => {
    const onInterruption = jest.fn();
    openStream({onInterruption});

    ['began', 'ended'].forEach((type) => nativeAudio.listenersByEvent.get('interruption')({type, shouldResume: false}));

    expect(onInterruption).toHaveBeenCalledTimes(1);
});

it('releases the device and the audio focus on close', () => {
    openStream().close();

    expect(nativeAudio.context.close).toHaveBeenCalled();
    expect(nativeAudio.listenersByEvent.has('interruption')).toBe(false);
    expect(NativeModules.AudioAPIModule.observeAudioInterruptions).toHaveBeenLastCalledWith(expect.any(String), false);
});
