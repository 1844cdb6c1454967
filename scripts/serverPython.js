import fs from 'node:fs';
import path from 'node:path';

const EXECUTABLE = process.platform === 'win32' ? 'Scripts/python.exe' : 'bin/python';
const PYTHON_PATH = path.join(__dirname, '..', 'server', '.venv', EXECUTABLE);

/**
 * @returns {string} The path of the interpreter in the server's virtual environment.
 * @throws {Error} If the server's packages are not installed.
 */
export function getServerPython() {
    if (!fs.existsSync(PYTHON_PATH)) {
        throw new Error("The server's packages are not installed. Run: poetry -C server install");
    }
    return PYTHON_PATH;
}
