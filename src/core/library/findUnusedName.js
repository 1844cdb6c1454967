import {appendNameSuffix} from 'core/program/programName';

/**
 * @param {string} baseName
 * @param {{name: string}[]} programs
 * @returns {string} `baseName`, with the lowest number from 2 appended if one of `programs` has that name.
 */
export function findUnusedName(baseName, programs) {
    const usedNames = new Set(programs.map((program) => program.name));
    let name = baseName;
    for (let number = 2; usedNames.has(name); number++) {
        name = appendNameSuffix(baseName, ` ${number}`);
    }
    return name;
}
