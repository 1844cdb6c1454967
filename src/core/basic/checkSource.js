import {BasicError} from './BasicError';
import {parseProgram} from './parser/parseProgram';

/**
 * @param {string} sourceCode
 * @returns {BasicError | null} The first compile error.
 */
export function checkSource(sourceCode) {
    try {
        parseProgram(sourceCode);
        return null;
    } catch (error) {
        if (error instanceof BasicError) {
            return error;
        }
        throw error;
    }
}
