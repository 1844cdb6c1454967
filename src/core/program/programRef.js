/**
 * Identifies a program wherever it is kept. Routes carry this in place of the program, so that their parameters stay serializable.
 * @typedef {object} ProgramRef
 * @property {'library' | 'builtIn' | 'gallery'} source
 * @property {string} id
 */

/**
 * @param {ProgramRef} programRef
 * @returns {string} Equal for two references exactly if they identify the same program.
 */
export function getProgramKey({source, id}) {
    return `${source}/${id}`;
}
