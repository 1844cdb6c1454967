/** Why a picture cannot be imported. */
export const PictureErrorCode = Object.freeze({
    NOT_PNG: 'NOT_PNG',
    DAMAGED: 'DAMAGED',
    /** Parameters: `width`, `height`, `maxSide`. */
    TOO_MANY_PIXELS: 'TOO_MANY_PIXELS',
    /** Parameters: `width`, `height`, `maxWidth`, `maxHeight`. */
    TOO_MANY_CHARACTERS: 'TOO_MANY_CHARACTERS',
    BLANK: 'BLANK',
});

/** A picture that cannot be imported. */
export class PictureError extends Error {
    /**
     * @param {keyof typeof PictureErrorCode} code
     * @param {object} [parameters]
     * @param {ErrorOptions} [options]
     */
    constructor(code, parameters = {}, options = undefined) {
        super(`${code} ${JSON.stringify(parameters)}`, options);
        this.name = 'PictureError';
        this.code = code;
        this.parameters = parameters;
    }
}
