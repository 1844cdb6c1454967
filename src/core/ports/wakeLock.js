/**
 * The `wakeLock` port.
 * @typedef {object} WakeLock
 * @property {() => () => void} acquire Keeps the display on until the returned function is called. Not reentrant.
 */

export {};
