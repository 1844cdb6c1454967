const BLOCK_SHIFT = 4;
const BLOCK_COUNT = 0x1000;

/** The blocks of video memory that were written since the video chip last read them. A block is 16 bytes: one character, 8 cells or 4 sprites. */
export class DirtyBlockSet {
    constructor() {
        this.flags = new Uint8Array(BLOCK_COUNT);
        /** The first `count` elements are the addresses of the blocks in the set. */
        this.addresses = new Uint16Array(BLOCK_COUNT);
        this.count = 0;
    }

    /** Adds the block that contains `address`. */
    add(address) {
        const block = address >> BLOCK_SHIFT;
        if (this.flags[block] === 0) {
            this.flags[block] = 1;
            this.addresses[this.count++] = block << BLOCK_SHIFT;
        }
    }

    /** Adds the blocks that overlap the addresses from `start` up to, but excluding, `end`. */
    addRange(start, end) {
        const {flags, addresses} = this;
        const lastBlock = (end - 1) >> BLOCK_SHIFT;
        let {count} = this;
        for (let block = start >> BLOCK_SHIFT; block <= lastBlock; block++) {
            if (flags[block] === 0) {
                flags[block] = 1;
                addresses[count++] = block << BLOCK_SHIFT;
            }
        }
        this.count = count;
    }

    clear() {
        const {flags, addresses, count} = this;
        for (let index = 0; index < count; index++) {
            flags[addresses[index] >> BLOCK_SHIFT] = 0;
        }
        this.count = 0;
    }
}
