/** Samples a second in each channel. */
export const SAMPLE_RATE = 44100;

/** Samples of each channel in a frame of 1/60 s. */
export const SAMPLES_PER_FRAME = 735;
