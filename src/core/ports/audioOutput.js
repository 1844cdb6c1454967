/**
 * @typedef {object} AudioStream A gapless queue of stereo buffers, each one frame long.
 * @property {(left: Float32Array, right: Float32Array) => void} enqueue Copies one frame of samples. Each array must own its whole buffer.
 * @property {() => number} getQueuedFrameCount Frames not yet played; fractional.
 * @property {() => void} close Discards the queue and releases the audio device.
 */

/**
 * @typedef {object} AudioStreamOptions
 * @property {'foreground' | 'background'} mode A foreground stream ignores the silent switch; a background stream respects it.
 * @property {number} gain 0..1.
 * @property {() => void} [onInterruption] Called when a phone call or another app takes the audio device.
 */

/**
 * The `audioOutput` port. The mode applies to the whole app, so only one stream may be open at a time.
 * @typedef {object} AudioOutput
 * @property {(options: AudioStreamOptions) => AudioStream} openStream
 */

export {};
