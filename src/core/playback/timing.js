/** The console's frame rate. */
export const FRAMES_PER_SECOND = 60;

/** The audio chip's samples per second and channel. */
export const SAMPLE_RATE = 44100;

/** The length of each frame's audio buffers. */
export const SAMPLES_PER_FRAME = SAMPLE_RATE / FRAMES_PER_SECOND;
