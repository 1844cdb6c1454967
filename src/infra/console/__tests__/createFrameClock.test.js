import {createFrameClock} from '../createFrameClock';

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

it('ticks until the listener unsubscribes from inside a tick', () => {
    const tickTimes = [];
    const unsubscribe = createFrameClock().subscribe((timeMs) => {
        if (tickTimes.push(timeMs) === 3) {
            unsubscribe();
        }
    });

    jest.advanceTimersByTime(1000);

    expect(tickTimes).toEqual(Array(3).fill(expect.any(Number)));
});
