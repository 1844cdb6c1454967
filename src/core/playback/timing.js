import {SAMPLE_RATE, SAMPLES_PER_FRAME} from 'core/machine/audio/sampleRate';

/** The console's frame rate: 60. */
export const FRAMES_PER_SECOND = SAMPLE_RATE / SAMPLES_PER_FRAME;
