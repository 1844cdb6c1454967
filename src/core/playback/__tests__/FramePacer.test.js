import {FramePacer, MAX_FRAMES_PER_TICK} from '../FramePacer';

function listFrameCounts(timesMs) {
    const pacer = new FramePacer();
    pacer.advanceTo(0);
    return timesMs.map((timeMs) => pacer.advanceTo(timeMs));
}

it('runs one frame on the first tick', () => {
    expect(new FramePacer().advanceTo(123456)).toBe(1);
});

it.each([30, 60, 90, 120, 144])('runs 60 frames in a second of a %d Hz display', (refreshRate) => {
    const frameCounts = listFrameCounts(Array.from({length: refreshRate}, (_, index) => ((index + 1) * 1000) / refreshRate));

    expect(frameCounts.reduce((sum, count) => sum + count)).toBe(60);
});

it('runs one frame on every tick of a 60 Hz display with jitter', () => {
    const frameCounts = listFrameCounts(Array.from({length: 600}, (_, index) => ((index + 1) * 1000) / 60 + (index % 2 ? 4 : -4)));

    expect(new Set(frameCounts)).toEqual(new Set([1]));
});

it('drops the time of a long stall instead of catching up', () => {
    expect(listFrameCounts([5000, 5017])).toEqual([MAX_FRAMES_PER_TICK, 1]);
});
