import {renderPackThumbnail} from 'core/assets/packThumbnail';
import {checkSource} from 'core/basic/checkSource';
import {renderThumbnail} from 'core/emulator/renderThumbnail';
import {checkProgramSize} from 'core/program/program';

/** @typedef {import('core/program/program').ProgramFields} ProgramFields */

/**
 * Why a program cannot be published.
 * @typedef {object} PublicationProblem
 * @property {'empty' | 'tooLarge' | 'compileError'} code
 * @property {import('core/basic/BasicError').BasicError} [compileError]
 */

function findProblem({kind, sourceCode, dataDisk}) {
    try {
        checkProgramSize({sourceCode, dataDisk});
    } catch {
        return {code: 'tooLarge'};
    }
    if (sourceCode.trim() === '' && dataDisk.length === 0) {
        return {code: 'empty'};
    }
    const compileError = kind !== 'asset' && checkSource(sourceCode);
    return compileError ? {code: 'compileError', compileError} : null;
}

function renderScreenshot({kind, sourceCode, dataDisk}) {
    return kind === 'asset' ? renderPackThumbnail(dataDisk) : renderThumbnail({sourceCode, dataDisk});
}

/**
 * Checks a program before its upload, and renders a thumbnail if it has none.
 * @param {ProgramFields} program With the kind that it is to be published as.
 * @returns {{program: ProgramFields, problem: PublicationProblem | null}} Without a `problem`, `program` has a thumbnail.
 */
export function preparePublication(program) {
    const problem = findProblem(program);
    const needsThumbnail = problem === null && program.thumbnail === null;
    return {program: needsThumbnail ? {...program, thumbnail: renderScreenshot(program)} : program, problem};
}
