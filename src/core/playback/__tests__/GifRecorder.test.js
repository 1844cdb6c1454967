import {GifRecorder} from '../GifRecorder';

it('keeps only the last 8 seconds', () => {
    const recorder = new GifRecorder();
    const frame = new Uint8Array(1);

    for (let frameIndex = 0; frameIndex < 20 * 60; frameIndex++) {
        frame[0] = Math.floor(frameIndex / 60);
        recorder.addFrame(frame, frameIndex % 60 === 0);
    }

    expect(recorder.getClip()).toEqual([12, 13, 14, 15, 16, 17, 18, 19].map((second) => ({frame: Uint8Array.of(second), durationMs: 1000})));
});

it('picks up a change that happens between two samples', () => {
    const recorder = new GifRecorder();

    recorder.addFrame(Uint8Array.of(1), true);
    [true, false, false].forEach((hasChanged) => recorder.addFrame(Uint8Array.of(2), hasChanged));

    expect(recorder.getClip().map(({frame}) => frame[0])).toEqual([1, 2]);
});
