/** The causes of a `ProgramFileError`, each with the names of its parameters. */
export const ProgramFileErrorCode = Object.freeze({
    /** `{maxBytes}` */
    FILE_TOO_LARGE: 'FILE_TOO_LARGE',
    /** `{maxBytes}` */
    SOURCE_TOO_LARGE: 'SOURCE_TOO_LARGE',
    /** `{maxBytes}` */
    DISK_TOO_LARGE: 'DISK_TOO_LARGE',
    UNSUPPORTED_FILE_TYPE: 'UNSUPPORTED_FILE_TYPE',
    /** `{version}` */
    NEWER_VERSION: 'NEWER_VERSION',
    DAMAGED_FILE: 'DAMAGED_FILE',
    DAMAGED_LINK: 'DAMAGED_LINK',
    INVALID_ENTRY_HEADER: 'INVALID_ENTRY_HEADER',
    /** `{index}` */
    ENTRY_INDEX_OUT_OF_RANGE: 'ENTRY_INDEX_OUT_OF_RANGE',
    /** `{index}` */
    DUPLICATE_ENTRY: 'DUPLICATE_ENTRY',
    /** `{index, character}` */
    INVALID_HEX_DIGIT: 'INVALID_HEX_DIGIT',
    /** `{index}` */
    ODD_HEX_DIGIT_COUNT: 'ODD_HEX_DIGIT_COUNT',
});

/** Program data is malformed or exceeds a limit. */
export class ProgramFileError extends Error {
    /**
     * @param {string} code A `ProgramFileErrorCode`.
     * @param {object} [parameters]
     * @param {number | null} [line] The 1-based line of the fault in a text file.
     */
    constructor(code, parameters = {}, line = null) {
        super(`${code} ${JSON.stringify({...parameters, line})}`);
        this.name = 'ProgramFileError';
        this.code = code;
        this.parameters = parameters;
        this.line = line;
    }
}
