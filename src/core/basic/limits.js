/** Cycles that the main program may use in a frame. A handler fails when one invocation reaches this count. */
export const CYCLES_PER_FRAME = 17556;

/** Entries of the stack that GOSUB, CALL and handlers share. */
export const MAX_CALL_DEPTH = 128;

/** Dimensions of an array. */
export const MAX_DIMENSION_COUNT = 4;

/** Elements of an array. */
export const MAX_ARRAY_LENGTH = 32768;

/** Nesting units of the blocks that are open at one statement. */
export const MAX_BLOCK_UNITS = 128;

/** Parentheses, indices and function calls nested in one another. */
export const MAX_EXPRESSION_NESTING = 200;

/** Height of an expression tree, which bounds the JavaScript stack depth for a chain such as `1+1+1`. */
export const MAX_EXPRESSION_HEIGHT = 1000;

/** Characters of a string. */
export const MAX_STRING_LENGTH = 1024 * 1024;

/** Bytes of all live strings and arrays. */
export const MAX_LIVE_BYTES = 64 * 1024 * 1024;

/** Units of work in a frame. Cycles alone do not bound the host's time, because an extra cost may be negative. */
export const MAX_WORK_PER_FRAME = 500000;

/** Bytes copied or compared in one unit of work. A statement is also one unit. */
export const BYTES_PER_WORK_UNIT = 16;

/** A statement counts as a further unit of work for each of this many expression nodes. */
export const NODES_PER_WORK_UNIT = 16;

/** Compiled expression nodes and variables. A statement is compiled once for each scope in which it runs. */
export const MAX_CODE_UNITS = 500000;
