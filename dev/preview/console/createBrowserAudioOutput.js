import {SAMPLE_RATE, SAMPLES_PER_FRAME} from 'core/machine/audio/sampleRate';
import {FRAMES_PER_SECOND} from 'core/playback/timing';

// Web Audio has no queue node, so each frame is a source scheduled at the end of the previous one.
function openStream({gain}) {
    const context = new AudioContext({sampleRate: SAMPLE_RATE});
    const gainNode = new GainNode(context, {gain});
    gainNode.connect(context.destination);
    let queueEndTime = 0;

    return {
        enqueue(left, right) {
            const buffer = context.createBuffer(2, SAMPLES_PER_FRAME, SAMPLE_RATE);
            buffer.copyToChannel(left, 0);
            buffer.copyToChannel(right, 1);
            const source = new AudioBufferSourceNode(context, {buffer});
            source.connect(gainNode);
            const startTime = Math.max(queueEndTime, context.currentTime);
            source.start(startTime);
            queueEndTime = startTime + buffer.duration;
        },
        getQueuedFrameCount: () => Math.max(0, queueEndTime - context.currentTime) * FRAMES_PER_SECOND,
        close() {
            context.close();
        },
    };
}

/** @returns {import('core/ports/audioOutput').AudioOutput} */
export function createBrowserAudioOutput() {
    return {openStream};
}
