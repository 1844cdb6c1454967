/** The log keeps this many of the newest entries. The interpreter cuts each at 1,024 characters. */
export const MAX_LOG_ENTRY_COUNT = 500;

/** @typedef {{id: number, text: string, line: number, frame: number}} LogEntry */

/** The newest output of TRACE. */
export class TraceLog {
    /** Set while frames are replayed, whose output is already in the log. */
    isMuted = false;
    entries = [];
    nextId = 0;

    /** @param {{text: string, line: number, frame: number}} entry */
    addEntry = ({text, line, frame}) => {
        if (this.isMuted) {
            return;
        }
        // Trimming in batches keeps a TRACE in a tight loop from moving the whole array each time.
        if (this.entries.length === 2 * MAX_LOG_ENTRY_COUNT) {
            this.entries = this.entries.slice(MAX_LOG_ENTRY_COUNT);
        }
        this.entries.push({id: this.nextId++, text, line, frame});
    };

    /**
     * @param {number} frame
     * @returns {boolean} Whether every entry is from that one frame.
     */
    isFilledByFrame(frame) {
        const {entries} = this;
        return entries.length >= MAX_LOG_ENTRY_COUNT && entries[entries.length - MAX_LOG_ENTRY_COUNT].frame === frame;
    }

    /**
     * @param {number} endFrame
     * @returns {LogEntry[]} The entries of the frames before `endFrame`, oldest first.
     */
    listEntries(endFrame) {
        return this.entries.filter((entry) => entry.frame < endFrame).slice(-MAX_LOG_ENTRY_COUNT);
    }

    /** @param {number} firstFrame The entries of this frame and of later ones are removed. */
    discardFrames(firstFrame) {
        while (this.entries[this.entries.length - 1]?.frame >= firstFrame) {
            this.entries.pop();
        }
    }
}
