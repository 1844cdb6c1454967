// Importing this module installs fakes of the native code under the console's libraries, whose real JavaScript then runs in Jest.
// Import it before any of those libraries.
import {NativeModules} from 'react-native';

const createParam = (value) => ({value, setValueAtTime() {}, checkCurveExclusion: () => ({status: 'success'})});
const createNode = (properties) => ({connect: jest.fn(), ...properties});

/** The state of react-native-audio-api's fake native side. */
export const nativeAudio = {
    /** The context that was created last. */
    context: null,
    listenersByEvent: new Map(),
};

function createAudioContext(sampleRate) {
    const context = {sampleRate, currentTime: 0, destination: createNode(), close: jest.fn(), enqueuedBuffers: []};
    context.createGain = ({gain}) => {
        context.gainNode = createNode({gain: createParam(gain)});
        return context.gainNode;
    };
    context.createBufferQueueSource = () => {
        const enqueueBuffer = (buffer) => context.enqueuedBuffers.push([...buffer.channels]);
        context.queueNode = createNode({detune: createParam(0), playbackRate: createParam(1), start: jest.fn(), enqueueBuffer});
        return context.queueNode;
    };
    nativeAudio.context = context;
    return context;
}

function createAudioBuffer(numberOfChannels, length, sampleRate) {
    const channels = [];
    return {
        numberOfChannels,
        length,
        sampleRate,
        duration: length / sampleRate,
        channels,
        getChannelData: (channel) => channels[channel],
        // Like the native method, this reads the whole ArrayBuffer and ignores byteOffset.
        copyToChannel(source, channel) {
            channels[channel] = new Float32Array(source.buffer.slice(0));
        },
    };
}

function installAudioApi() {
    Object.assign(global, {createAudioContext, createAudioBuffer, createAudioDecoder: () => ({}), createAudioFileUtils: () => ({})});
    global.AudioEventEmitter = {
        addAudioEventListener: (eventName, listener) => nativeAudio.listenersByEvent.set(eventName, listener),
        removeAudioEventListener: (eventName) => nativeAudio.listenersByEvent.delete(eventName),
    };
}

Object.assign(NativeModules, {
    AudioAPIModule: {install: installAudioApi, setAudioSessionOptions: jest.fn(), observeAudioInterruptions: jest.fn()},
    HardwareInput: {addListener: jest.fn(), removeListeners: jest.fn()},
    ReactNativeKCKeepAwake: {activate: jest.fn(), deactivate: jest.fn()},
    RNHapticFeedback: {trigger: jest.fn(), getSystemHapticStatus: jest.fn(async () => ({vibrationEnabled: true, ringerMode: null}))},
});
