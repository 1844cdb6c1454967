import {CHARACTERS_START, COLORS_START, DISPLAY_REGISTER, SPRITES_START, WORKING_RAM_START} from './registers';

const SPRITE_BLOCK_SHIFT = 5;
const SPRITE_BLOCK_BYTES = 32;
const NO_TAG = 0;

/** Bytes in a block of characters or cells: four characters, or one row of a plane. A block of sprites is half as large. */
export const GRAPHICS_BLOCK_BYTES = 64;

/**
 * @typedef {object} Block
 * @property {number} start The lowest address written.
 * @property {number} end The address after the highest one written, or 0 if the block is not in the set.
 * @property {Block | null} next The next block in the set.
 * @property {number} tag Identifies the block's latest write, if its writer gave it a tag.
 * @property {number} limit The address after the block.
 */

/** The parts of video memory that were written since the video chip last read them, as a span for each block and a flag for each group of registers. */
export class DirtyBlockSet {
    constructor() {
        /** @type {Block | null} */
        this.first = null;
        this.hasColorWrite = false;
        /** Covers the display register and the scroll registers. */
        this.hasDisplayWrite = false;
        /** No sprite register from this address on has been written. It outlasts `clear`. */
        this.writtenEnd = 0;
        this.blocks = new Array(COLORS_START >> SPRITE_BLOCK_SHIFT).fill(null);
        this.createBlocks(CHARACTERS_START, WORKING_RAM_START, GRAPHICS_BLOCK_BYTES);
        this.createBlocks(SPRITES_START, COLORS_START, SPRITE_BLOCK_BYTES);
    }

    /**
     * Adds the addresses from `start` up to, but excluding, `end`, which must lie in one block.
     * @param {number} start
     * @param {number} end
     * @param {number} [tag] A non-zero integer that identifies a write whose repetition would change nothing.
     */
    addSpan(start, end, tag = NO_TAG) {
        const block = this.blocks[start >> SPRITE_BLOCK_SHIFT];
        const previousEnd = block.end;
        block.tag = tag;
        if (previousEnd === 0) {
            block.start = start;
            block.next = this.first;
            this.first = block;
        } else if (start < block.start) {
            block.start = start;
        }
        if (end > previousEnd) {
            block.end = end;
        }
        if (end > this.writtenEnd) {
            this.writtenEnd = end;
        }
    }

    /** Like `addSpan`, over any number of blocks and registers. */
    addRange(start, end) {
        if (end > COLORS_START && start < end) {
            this.hasColorWrite ||= start < DISPLAY_REGISTER;
            this.hasDisplayWrite ||= end > DISPLAY_REGISTER;
        }
        for (let address = start; address < end && address < COLORS_START;) {
            const {limit} = this.blocks[address >> SPRITE_BLOCK_SHIFT];
            this.addSpan(address, end < limit ? end : limit);
            address = limit;
        }
    }

    /** Returns whether the latest write to the block of `address` had `tag`, so that it need not be repeated. Tags outlast `clear`. */
    hasTag(address, tag) {
        return this.blocks[address >> SPRITE_BLOCK_SHIFT].tag === tag;
    }

    /** Returns the address of the first graphics block from `start` up to `end` that lacks `tag`, or `end` if there is none. */
    findUntaggedBlock(start, end, tag) {
        const {blocks} = this;
        let address = start;
        while (address < end && blocks[address >> SPRITE_BLOCK_SHIFT].tag === tag) {
            address += GRAPHICS_BLOCK_BYTES;
        }
        return address;
    }

    /** Removes all blocks. The flags stay. */
    clear() {
        for (let block = this.first; block !== null; block = block.next) {
            block.end = 0;
        }
        this.first = null;
    }

    createBlocks(start, end, blockBytes) {
        for (let address = start; address < end; address += blockBytes) {
            const block = {start: 0, end: 0, next: null, tag: NO_TAG, limit: address + blockBytes};
            this.blocks.fill(block, address >> SPRITE_BLOCK_SHIFT, block.limit >> SPRITE_BLOCK_SHIFT);
        }
    }
}
