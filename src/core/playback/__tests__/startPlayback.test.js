import {createFakeConsoleAdapters} from 'test/console/createFakeConsoleAdapters';
import {MAX_QUEUED_FRAME_COUNT, PREFILL_FRAME_COUNT} from '../AudioQueue';
import {startPlayback} from '../startPlayback';

const TONE = Float32Array.of(0.5);

function playTone(options) {
    const {frameClock, audioOutput} = createFakeConsoleAdapters();
    const runFrame = jest.fn(() => ({audioLeft: TONE, audioRight: TONE}));
    const stop = startPlayback({frameClock, audioOutput, mode: 'foreground', volume: 100, runFrame, ...options});
    return {frameClock, stream: audioOutput.stream, runFrame, stop};
}

it('plays every frame without a gap after the prefill', () => {
    const {frameClock, stream} = playTone();

    frameClock.runTicks(600);

    expect(stream.peaks).toEqual([...Array(PREFILL_FRAME_COUNT).fill(0), ...Array(600).fill(0.5)]);
});

it('absorbs a tick that is two frames late', () => {
    const {frameClock, stream} = playTone();
    frameClock.runTicks(10);

    frameClock.runTicks(1, 20);

    expect(stream.peaks.slice(PREFILL_FRAME_COUNT)).toEqual(Array(13).fill(0.5));
});

it('keeps audio latency bounded when frames arrive late for a minute', () => {
    const {frameClock, stream} = playTone();
    const queueLengths = [];

    while (frameClock.timeMs < 60000) {
        for (const ticksPerSecond of [4, 500, 500, 14, 25, 240]) {
            frameClock.runTicks(1, ticksPerSecond);
            queueLengths.push(stream.getQueuedFrameCount());
        }
    }

    expect(Math.max(...queueLengths)).toBeLessThanOrEqual(MAX_QUEUED_FRAME_COUNT + 1);
});

it('returns to low latency after the audio device stalls', () => {
    const {frameClock, stream} = playTone();
    frameClock.runTicks(10);
    stream.queueEndTimeMs += 500;

    frameClock.runTicks(60);

    expect(stream.getQueuedFrameCount()).toBeLessThanOrEqual(PREFILL_FRAME_COUNT + 1);
});

it.each([
    [0, 0],
    [50, 0.25],
    [100, 1],
])('maps volume %d to gain %d', (volume, expectedGain) => {
    expect(playTone({volume}).stream.options.gain).toBe(expectedGain);
});

it('runs no further frame once a frame stops it', () => {
    const {frameClock, runFrame, stop} = playTone();
    frameClock.runTicks(1);
    runFrame.mockImplementationOnce(() => {
        stop();
        return {};
    });

    frameClock.runTicks(5, 15);

    expect(runFrame).toHaveBeenCalledTimes(2);
});

it('reports an exception from a frame once', () => {
    const error = new TypeError('defect');
    const onError = jest.fn();
    const {frameClock, runFrame} = playTone({onError});
    runFrame.mockImplementation(() => {
        throw error;
    });

    frameClock.runTicks(5);

    expect(onError.mock.calls).toEqual([[error]]);
});
