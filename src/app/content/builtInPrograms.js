import {toByteArray} from 'base64-js';
import {formatPngUri} from 'core/image/dataUri';
import {parseNxText} from 'core/program/nxFormat';
import builtInPrograms from 'generated/builtInPrograms.json';

/**
 * @typedef {object} BuiltInProgramSummary
 * @property {string} id
 * @property {string} category The directory in content/.
 * @property {string} name
 * @property {'game' | 'tool' | 'asset'} kind
 * @property {string} summary
 * @property {string} [description]
 * @property {string} thumbnailUri
 */

function summarizeProgram({id, category, name, kind, summary, description, thumbnailBase64}) {
    return {id, category, name, kind, summary, description, thumbnailUri: formatPngUri(thumbnailBase64)};
}

/**
 * @param {'tools' | 'examples'} category
 * @returns {BuiltInProgramSummary[]}
 */
export function listBuiltInPrograms(category) {
    return builtInPrograms.filter((program) => program.category === category).map(summarizeProgram);
}

/**
 * @param {string} id
 * @returns {BuiltInProgramSummary & {sourceCode: string, dataDisk: object[], thumbnail: Uint8Array}}
 */
export function loadBuiltInProgram(id) {
    const program = builtInPrograms.find((candidate) => candidate.id === id);
    return {...summarizeProgram(program), ...parseNxText(program.nxText), thumbnail: toByteArray(program.thumbnailBase64)};
}
