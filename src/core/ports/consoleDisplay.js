/**
 * @typedef {object} FrameSource
 * @property {(listener: (frame: Uint8Array) => void) => () => void} subscribeToFrames Calls `listener` with the current indexed frame
 *     and then with each changed frame. Returns the unsubscribe function.
 */

/**
 * Props of the `ConsoleDisplay` port: a component that draws every frame of `frameSource`, unsmoothed and without a React render.
 * @typedef {object} ConsoleDisplayProps
 * @property {FrameSource} frameSource
 * @property {number} width In points.
 * @property {number} height In points.
 * @property {number} [frameWidth] In pixels, for frames that are not the size of the screen. It must not change after mounting.
 * @property {number} [frameHeight]
 */

export {};
