import {Memory} from 'core/machine/Memory';
import {VideoChip} from 'core/machine/video/VideoChip';

/** A second video chip, which shows the effect of each step without disturbing the frame in progress. */
export class ScreenPreview {
    memory = new Memory();
    video = new VideoChip(this.memory);

    /**
     * @param {Uint8Array} memoryBytes
     * @param {number} hiddenLayers A mask of `DisplayFlag` bits.
     * @returns {Uint8Array} An indexed frame without raster effects. The next call overwrites it.
     */
    renderFrame(memoryBytes, hiddenLayers) {
        this.memory.bytes.set(memoryBytes);
        this.memory.markAllDirty();
        this.video.setHiddenLayers(hiddenLayers);
        this.video.renderFrame();
        return this.video.frame;
    }
}
