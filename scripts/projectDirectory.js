import path from 'node:path';

/** The absolute path of the directory that holds package.json. */
export const PROJECT_DIRECTORY = path.join(__dirname, '..');
