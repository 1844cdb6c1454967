import {pickProgramFields} from 'core/program/program';
import {appendNameSuffix} from 'core/program/programName';

/** The ways in which a user resolves a conflict. */
export const ConflictChoice = Object.freeze({KEEP_THIS: 'keepThis', KEEP_OTHER: 'keepOther', KEEP_BOTH: 'keepBoth'});

const CONFLICT_SUFFIX = ' (conflict)';

/**
 * @param {import('./merge').RemoteVersion} remote
 * @returns {import('core/program/program').ProgramFields} The second program of "Keep both". The gallery item stays with the first.
 */
export function buildConflictCopy({fields}) {
    return pickProgramFields({...fields, name: appendNameSuffix(fields.name, CONFLICT_SUFFIX), publishedItemId: null});
}
