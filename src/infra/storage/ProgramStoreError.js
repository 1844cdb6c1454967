/** A program or one of its versions cannot be opened. */
export class ProgramStoreError extends Error {
    /**
     * @param {'NOT_FOUND' | 'DAMAGED' | 'VERSION_NOT_FOUND'} code
     * @param {string} programId
     */
    constructor(code, programId) {
        super(`${code}: programId ${programId}`);
        this.name = 'ProgramStoreError';
        this.code = code;
    }
}
