/**
 * Data that can be added to a program.
 * @typedef {object} MergeSource
 * @property {string} name
 * @property {string | null} [handle] Its author in the Gallery.
 * @property {import('core/program/dataDisk').DataDisk} dataDisk
 * @property {string} [id] The program of the Library that holds it.
 * @property {string} [note] Shown under the entries.
 */

/**
 * @param {{id: string, name: string, dataDisk: object[], originTitle?: string | null, originHandle?: string | null}} program
 * @returns {MergeSource} A copy of a Gallery item is credited to the original.
 */
export function buildMergeSource({id, name, dataDisk, originTitle, originHandle}) {
    return {id, name: originTitle ?? name, handle: originHandle, dataDisk};
}
