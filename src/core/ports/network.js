/**
 * The device's connectivity, in the shape that `useSyncExternalStore` takes.
 * @typedef {object} Network
 * @property {() => boolean} isOnline False only if the device is known to have no connection. The server can be unreachable either way.
 * @property {(listener: () => void) => () => void} subscribe Calls `listener` when `isOnline` changes, and returns the unsubscribe function.
 */

export {};
