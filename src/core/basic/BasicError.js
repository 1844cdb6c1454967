/**
 * Every fault that a BASIC program can cause. Each value is also the key of the fault's message.
 * @enum {string}
 */
export const ErrorCode = Object.freeze({
    // Lexer
    UNTERMINATED_STRING: 'UNTERMINATED_STRING',
    UNEXPECTED_CHARACTER: 'UNEXPECTED_CHARACTER',
    ROM_ENTRY_IN_SOURCE: 'ROM_ENTRY_IN_SOURCE',
    RESERVED_KEYWORD: 'RESERVED_KEYWORD',

    // Parser
    UNKNOWN_COMMAND: 'UNKNOWN_COMMAND',
    LINE_NUMBER: 'LINE_NUMBER',
    KEYWORD_AS_NAME: 'KEYWORD_AS_NAME',
    EXPECTED_TOKEN: 'EXPECTED_TOKEN',
    EXPECTED_EXPRESSION: 'EXPECTED_EXPRESSION',
    EXPECTED_VARIABLE: 'EXPECTED_VARIABLE',
    EXPECTED_NAME: 'EXPECTED_NAME',
    EXPECTED_LITERAL: 'EXPECTED_LITERAL',
    EXPECTED_STATEMENT: 'EXPECTED_STATEMENT',
    UNEXPECTED_TOKEN: 'UNEXPECTED_TOKEN',
    EXPECTED_NUMBER: 'EXPECTED_NUMBER',
    EXPECTED_STRING: 'EXPECTED_STRING',
    TOO_MANY_DIMENSIONS: 'TOO_MANY_DIMENSIONS',
    EXPRESSION_TOO_DEEP: 'EXPRESSION_TOO_DEEP',

    // Linker
    DUPLICATE_LABEL: 'DUPLICATE_LABEL',
    DUPLICATE_SUB: 'DUPLICATE_SUB',
    UNDEFINED_LABEL: 'UNDEFINED_LABEL',
    UNDEFINED_SUB: 'UNDEFINED_SUB',
    UNMATCHED_BLOCK_END: 'UNMATCHED_BLOCK_END',
    UNCLOSED_BLOCK: 'UNCLOSED_BLOCK',
    INNER_BLOCK_OPEN: 'INNER_BLOCK_OPEN',
    EMPTY_BRANCH: 'EMPTY_BRANCH',
    DUPLICATE_ELSE: 'DUPLICATE_ELSE',
    STATEMENT_AFTER_ELSE: 'STATEMENT_AFTER_ELSE',
    NEXT_VARIABLE_MISMATCH: 'NEXT_VARIABLE_MISMATCH',
    BLOCKS_TOO_DEEP: 'BLOCKS_TOO_DEEP',
    NESTED_SUB: 'NESTED_SUB',
    GLOBAL_INSIDE_SUB: 'GLOBAL_INSIDE_SUB',
    EXIT_OUTSIDE_LOOP: 'EXIT_OUTSIDE_LOOP',
    EXIT_OUTSIDE_SUB: 'EXIT_OUTSIDE_SUB',

    // Runtime
    UNDEFINED_VARIABLE: 'UNDEFINED_VARIABLE',
    UNDEFINED_ARRAY: 'UNDEFINED_ARRAY',
    VARIABLE_NOT_GLOBAL: 'VARIABLE_NOT_GLOBAL',
    ARRAY_NOT_GLOBAL: 'ARRAY_NOT_GLOBAL',
    ARRAY_WITHOUT_INDEX: 'ARRAY_WITHOUT_INDEX',
    ARRAY_ALREADY_DEFINED: 'ARRAY_ALREADY_DEFINED',
    VARIABLE_ALREADY_DEFINED: 'VARIABLE_ALREADY_DEFINED',
    ARRAY_TOO_LARGE: 'ARRAY_TOO_LARGE',
    INDEX_OUT_OF_RANGE: 'INDEX_OUT_OF_RANGE',
    WRONG_INDEX_COUNT: 'WRONG_INDEX_COUNT',
    DIVISION_BY_ZERO: 'DIVISION_BY_ZERO',
    ARGUMENT_OUT_OF_RANGE: 'ARGUMENT_OUT_OF_RANGE',
    INVALID_ARGUMENT: 'INVALID_ARGUMENT',
    WRONG_ARGUMENT_COUNT: 'WRONG_ARGUMENT_COUNT',
    WRONG_ARGUMENT_TYPE: 'WRONG_ARGUMENT_TYPE',
    OUT_OF_DATA: 'OUT_OF_DATA',
    WRONG_DATA_TYPE: 'WRONG_DATA_TYPE',
    RETURN_WITHOUT_GOSUB: 'RETURN_WITHOUT_GOSUB',
    END_SUB_WITHOUT_CALL: 'END_SUB_WITHOUT_CALL',
    STACK_OVERFLOW: 'STACK_OVERFLOW',
    NOT_ALLOWED_IN_HANDLER: 'NOT_ALLOWED_IN_HANDLER',
    HANDLER_TOO_SLOW: 'HANDLER_TOO_SLOW',
    HANDLER_HAS_PARAMETERS: 'HANDLER_HAS_PARAMETERS',
    OUT_OF_MEMORY: 'OUT_OF_MEMORY',
    STATEMENT_TOO_SLOW: 'STATEMENT_TOO_SLOW',

    // Machine
    ILLEGAL_ADDRESS: 'ILLEGAL_ADDRESS',
    ENTRY_NOT_IN_ROM: 'ENTRY_NOT_IN_ROM',
    DIRECTORY_NOT_LOADED: 'DIRECTORY_NOT_LOADED',
    AUTOMATIC_PAUSE_ENABLED: 'AUTOMATIC_PAUSE_ENABLED',
});

/** A compile-time or run-time fault of a BASIC program, as opposed to a defect of the app. */
export class BasicError extends Error {
    /**
     * @param {ErrorCode} code
     * @param {Object<string, string | number | string[]>} [parameters] The values that the message names.
     * @param {object} [details]
     * @param {number | null} [details.line] 1-based. A run-time error without one gets the position of the running statement.
     * @param {number | null} [details.column] 1-based, in UTF-16 code units.
     * @param {string | null} [details.suggestion] The source text that was probably meant.
     */
    constructor(code, parameters = {}, {line = null, column = null, suggestion = null} = {}) {
        super(`${code} ${JSON.stringify(parameters)}`);
        this.name = 'BasicError';
        this.code = code;
        this.parameters = parameters;
        this.line = line;
        this.column = column;
        this.suggestion = suggestion;
    }
}

/**
 * @param {{line: number, column: number}} position A token, an expression or a statement.
 * @param {ErrorCode} code
 * @param {Object<string, string | number | string[]>} [parameters]
 * @param {string | null} [suggestion]
 * @returns {BasicError}
 */
export function createErrorAt({line, column}, code, parameters = {}, suggestion = null) {
    return new BasicError(code, parameters, {line, column, suggestion});
}
