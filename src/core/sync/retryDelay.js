const INITIAL_DELAY_MS = 2000;
const MAX_DELAY_MS = 5 * 60 * 1000;

/**
 * Exponential backoff with jitter, so that devices do not all retry together after an outage.
 * @param {object} failure
 * @param {number} failure.failureCount Consecutive failures, from 1.
 * @param {number | null} [failure.retryAfterSeconds] The server's minimum.
 * @param {number} jitter From 0 to 1; adds up to half of the delay.
 * @returns {number} Milliseconds.
 */
export function getRetryDelay({failureCount, retryAfterSeconds}, jitter) {
    const backoffMs = Math.min(INITIAL_DELAY_MS * 2 ** (failureCount - 1), MAX_DELAY_MS);
    return Math.max(backoffMs, (retryAfterSeconds ?? 0) * 1000) * (1 + jitter / 2);
}
