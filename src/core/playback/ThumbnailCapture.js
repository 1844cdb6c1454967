import {buildDiskPatch} from 'core/assets/packThumbnail';
import {encodeFramePng} from 'core/image/png';
import {COLOR_REGISTER_COUNT, SCREEN_HEIGHT, SCREEN_LAYOUT, SCREEN_WIDTH} from 'core/machine/frame';

// Still crosses every line of text, and keeps the rating short enough to run between two frames.
const ROW_STEP = 4;
const PALETTE_INDEX_MASK = COLOR_REGISTER_COUNT - 1;

function countColorChanges(frame) {
    let changeCount = 0;
    let previousColor = null;
    for (let y = 1; y < SCREEN_HEIGHT; y += ROW_STEP) {
        const registersStart = SCREEN_LAYOUT.colorsStart + y * COLOR_REGISTER_COUNT;
        for (let offset = y * SCREEN_LAYOUT.stride, end = offset + SCREEN_WIDTH; offset < end; offset++) {
            const color = frame[registersStart + (frame[offset] & PALETTE_INDEX_MASK)];
            changeCount += color === (previousColor ?? color) ? 0 : 1;
            previousColor = color;
        }
    }
    return changeCount;
}

/** A pack's frames have the viewer's bars, so its thumbnail is drawn from the art that they show. */
function buildAutomaticPatch(program, frame) {
    return program.kind === 'asset' ? buildDiskPatch(program, program.dataDisk) : {thumbnail: encodeFramePng(frame)};
}

/** A thumbnail in revision 1 came with an import or a copy, and is valid until the program is edited. */
function isThumbnailRetained({thumbnail, isThumbnailChosen, revision}) {
    return isThumbnailChosen || (thumbnail !== null && revision === 1);
}

/** Gives a library program the most detailed frame of a run as its thumbnail, unless it has a chosen or an inherited one. */
export class ThumbnailCapture {
    unsavedFrame = null;
    bestDetail = 0;

    /**
     * @param {{updateProgram: Function}} programStore
     * @param {string} programId
     */
    constructor(programStore, programId) {
        this.updateProgram = (patch) => programStore.updateProgram(programId, patch, {reason: 'thumbnail'});
    }

    /** @param {Uint8Array} frame Copied if it is the best so far. A frame of one colour never is. */
    considerFrame(frame) {
        const detail = countColorChanges(frame);
        if (detail > this.bestDetail) {
            this.bestDetail = detail;
            this.unsavedFrame = frame.slice();
        }
    }

    /** Stores the best frame. Never rejects, because the user did not ask for this write and the next run repeats it. */
    async saveBestFrame() {
        const frame = this.unsavedFrame;
        this.unsavedFrame = null;
        if (frame) {
            await this.updateProgram((program) => (isThumbnailRetained(program) ? null : buildAutomaticPatch(program, frame))).catch(() => {});
        }
    }

    /**
     * Stores `frame` as the user's choice, which later runs keep.
     * @param {Uint8Array} frame
     */
    async chooseFrame(frame) {
        await this.updateProgram({thumbnail: encodeFramePng(frame), isThumbnailChosen: true});
    }
}
