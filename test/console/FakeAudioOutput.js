import {FRAMES_PER_SECOND} from 'core/playback/timing';

const FRAME_DURATION_MS = 1000 / FRAMES_PER_SECOND;

class FakeAudioStream {
    isClosed = false;
    queueEndTimeMs = 0;
    /** The largest absolute sample of each enqueued frame. */
    peaks = [];

    constructor(clock, options) {
        this.clock = clock;
        this.options = options;
    }

    enqueue(left, right) {
        this.peaks.push(Math.max(...left.map(Math.abs), ...right.map(Math.abs)));
        this.queueEndTimeMs = Math.max(this.queueEndTimeMs, this.clock.timeMs) + FRAME_DURATION_MS;
    }

    getQueuedFrameCount() {
        return Math.max(0, this.queueEndTimeMs - this.clock.timeMs) / FRAME_DURATION_MS;
    }

    close() {
        this.isClosed = true;
    }
}

/** The `audioOutput` port. Its streams drain as `clock` advances. */
export class FakeAudioOutput {
    /** The stream that was opened last. */
    stream = null;

    /** @param {{timeMs: number}} clock */
    constructor(clock) {
        this.clock = clock;
    }

    openStream(options) {
        this.stream = new FakeAudioStream(this.clock, options);
        return this.stream;
    }
}
