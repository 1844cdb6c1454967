import {getRetryDelay} from '../retryDelay';

it('doubles the delay up to five minutes', () => {
    expect([1, 2, 3, 2000].map((failureCount) => getRetryDelay({failureCount}, 0))).toEqual([2000, 4000, 8000, 300000]);
});

it('adds up to half as jitter', () => {
    expect(getRetryDelay({failureCount: 1}, 1)).toBe(3000);
});

it('waits at least as long as the server asks', () => {
    expect(getRetryDelay({failureCount: 1, retryAfterSeconds: 60}, 0)).toBe(60000);
});
