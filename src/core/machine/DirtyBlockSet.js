const BLOCK_SHIFT = 4;
const PAGE_SHIFT = 9;
const PAGE_COUNT = 32;

/** Bytes in a block: one character, 8 cells or 4 sprites. */
export const BLOCK_BYTES = 1 << BLOCK_SHIFT;

/**
 * The blocks of video memory that were written since the video chip last looked, as a two-level bit set: 32 pages of 32 blocks.
 * A page's index is taken modulo 32, which is unambiguous for $8000-$9FFF (0 to 15) and $FE00-$FFFF (31).
 */
export class DirtyBlockSet {
    constructor() {
        /** Bit `p` is set while page `p` has a dirty block, so 0 means that the set is empty. */
        this.pageMask = 0;
        this.blockMasks = new Int32Array(PAGE_COUNT);
        this.pageAddresses = new Int32Array(PAGE_COUNT);
    }

    /** Adds the block that contains `address`. */
    add(address) {
        this.addBlocks(address, 1 << (address >> BLOCK_SHIFT));
    }

    /** Adds the blocks that overlap the addresses from `start` up to, but excluding, `end`. */
    addRange(start, end) {
        for (let address = start; address < end;) {
            const pageEnd = ((address >> PAGE_SHIFT) + 1) << PAGE_SHIFT;
            const lastAddress = (end < pageEnd ? end : pageEnd) - 1;
            // Shift counts are taken modulo 32, which yields the index of a block within its page.
            this.addBlocks(address, (-1 << (address >> BLOCK_SHIFT)) & (-1 >>> ~(lastAddress >> BLOCK_SHIFT)));
            address = pageEnd;
        }
    }

    /** Removes one block from a set that is not empty, and returns its address. */
    takeBlock() {
        const page = 31 - Math.clz32(this.pageMask);
        const blockMask = this.blockMasks[page];
        const block = 31 - Math.clz32(blockMask);
        const remainingMask = blockMask ^ (1 << block);
        this.blockMasks[page] = remainingMask;
        if (remainingMask === 0) {
            this.pageMask ^= 1 << page;
        }
        return this.pageAddresses[page] | (block << BLOCK_SHIFT);
    }

    addBlocks(address, blockMask) {
        const page = (address >> PAGE_SHIFT) & (PAGE_COUNT - 1);
        const previousMask = this.blockMasks[page];
        this.blockMasks[page] = previousMask | blockMask;
        if (previousMask === 0) {
            this.pageMask |= 1 << page;
            this.pageAddresses[page] = (address >> PAGE_SHIFT) << PAGE_SHIFT;
        }
    }
}
