/** One gamepad's state, sampled once a frame, so that every press and every release is visible for at least one frame. */
export class ButtonLatch {
    bitsBySource = new Map();
    pendingStates = [];
    sampledBits = 0;

    /**
     * @param {string} sourceId A button is down while any source holds it.
     * @param {number} bits Every button that this source holds.
     */
    setButtons(sourceId, bits) {
        this.bitsBySource.set(sourceId, bits);
        this.pendingStates.push([...this.bitsBySource.values()].reduce((union, sourceBits) => union | sourceBits));
    }

    /** @returns {number} The bits for the next frame. A second change to the same button waits for the frame after it. */
    takeSample() {
        let changedBits = 0;
        while (this.pendingStates.length > 0) {
            const difference = this.pendingStates[0] ^ this.sampledBits;
            if (difference & changedBits) {
                break;
            }
            changedBits |= difference;
            this.sampledBits = this.pendingStates.shift();
        }
        return this.sampledBits;
    }
}
