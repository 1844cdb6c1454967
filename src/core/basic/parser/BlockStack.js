import {createErrorAt, ErrorCode} from '../BasicError';
import {MAX_BLOCK_UNITS} from '../limits';

/** @typedef {import('./nodes').Statement} Statement */

const CLOSERS = {IF: 'END IF', FOR: 'NEXT', DO: 'LOOP', REPEAT: 'UNTIL', WHILE: 'WEND', SUB: 'END SUB'};

/**
 * @typedef {object} Block
 * @property {keyof CLOSERS} opener
 * @property {Statement} statement The opening statement, or the latest ELSE or ELSE IF.
 * @property {Statement[]} exits The statements that jump past the closing statement.
 * @property {number} units How much of MAX_BLOCK_UNITS the block takes.
 */

/** The blocks that are open at a point of the source, innermost first. */
export class BlockStack {
    constructor() {
        /** @type {Block[]} */
        this.blocks = [];
        this.units = 0;
    }

    /** @returns {boolean} */
    isEmpty() {
        return this.blocks.length === 0;
    }

    /**
     * @param {Statement} statement
     * @param {number} units
     */
    open(statement, units) {
        this.blocks.unshift({opener: statement.command.name, statement, exits: [], units: 0});
        this.addUnits(statement, units);
    }

    /**
     * Makes the innermost block take more units.
     * @param {Statement} statement
     * @param {number} units
     */
    addUnits(statement, units) {
        this.blocks[0].units += units;
        this.units += units;
        if (this.units > MAX_BLOCK_UNITS) {
            throw createErrorAt(statement, ErrorCode.BLOCKS_TOO_DEEP);
        }
    }

    /**
     * @param {Statement} statement A statement that continues or closes a block.
     * @param {keyof CLOSERS} opener
     * @returns {Block} The innermost block, which must have that opener.
     */
    getInnermost(statement, opener) {
        const block = this.blocks[0];
        if (block?.opener === opener) {
            return block;
        }
        const found = statement.command.name;
        throw this.blocks.some((outerBlock) => outerBlock.opener === opener)
            ? createErrorAt(statement, ErrorCode.INNER_BLOCK_OPEN, {
                  found,
                  opener: block.opener,
                  closer: CLOSERS[block.opener],
                  openerLine: block.statement.line,
              })
            : createErrorAt(statement, ErrorCode.UNMATCHED_BLOCK_END, {found, opener, context: opener});
    }

    /**
     * Closes the innermost block. Its `statement` and its exits then jump past `statement`.
     * @param {Statement} statement
     * @param {keyof CLOSERS} opener
     * @returns {Statement} The block's `statement`.
     */
    close(statement, opener) {
        const block = this.getInnermost(statement, opener);
        this.blocks.shift();
        this.units -= block.units;
        block.statement.targetIndex = statement.index + 1;
        for (const exit of block.exits) {
            exit.targetIndex = statement.index + 1;
        }
        return block.statement;
    }

    /** @param {Statement} statement An EXIT, which leaves the innermost loop. */
    addExit(statement) {
        const loop = this.blocks.find(({opener}) => opener !== 'IF' && opener !== 'SUB');
        if (!loop) {
            throw createErrorAt(statement, ErrorCode.EXIT_OUTSIDE_LOOP);
        }
        loop.exits.push(statement);
    }

    /** @throws {import('../BasicError').BasicError} UNCLOSED_BLOCK for the innermost open block. */
    checkAllClosed() {
        if (!this.isEmpty()) {
            const {statement, opener} = this.blocks[0];
            throw createErrorAt(statement, ErrorCode.UNCLOSED_BLOCK, {opener, closer: CLOSERS[opener]});
        }
    }
}
