/**
 * The `frameClock` port.
 * @typedef {object} FrameClock
 * @property {(listener: (timeMs: number) => void) => () => void} subscribe Calls `listener` with a monotonic time at the display's refresh
 *     rate, whatever that is. Returns the unsubscribe function.
 */

export {};
