import {appendNameSuffix} from 'core/program/programName';

/**
 * @param {string} baseName
 * @param {Set<string>} usedNames
 * @returns {string} `baseName`, with the lowest number from 2 appended if it is in use.
 */
export function findUnusedName(baseName, usedNames) {
    let name = baseName;
    for (let number = 2; usedNames.has(name); number++) {
        name = appendNameSuffix(baseName, ` ${number}`);
    }
    return name;
}
