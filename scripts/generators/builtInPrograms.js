import fs from 'node:fs';
import path from 'node:path';

const CONTENT_DIRECTORY = path.join(__dirname, '..', '..', 'content');
const CATEGORIES = ['tools', 'examples', 'viewer'];

function readProgram(category, id) {
    const readFile = (extension, encoding) => fs.readFileSync(path.join(CONTENT_DIRECTORY, category, `${id}.${extension}`), encoding);
    return {...JSON.parse(readFile('json', 'utf8')), id, category, nxText: readFile('nx', 'utf8'), thumbnailBase64: readFile('png', 'base64')};
}

function readCategory(category) {
    return fs
        .readdirSync(path.join(CONTENT_DIRECTORY, category))
        .filter((fileName) => fileName.endsWith('.json'))
        .map((fileName) => readProgram(category, path.parse(fileName).name))
        .sort((first, second) => first.order - second.order);
}

/**
 * Collects the built-in programs. Each is three files in content/: ID.json (metadata), ID.nx (source and data) and ID.png (thumbnail).
 * @returns {object[]}
 */
export default function generateBuiltInPrograms() {
    return CATEGORIES.flatMap(readCategory);
}
