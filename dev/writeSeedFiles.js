import fs from 'node:fs';
import path from 'node:path';
import {encodeArchive} from 'core/program/archive';
import {parseNxText} from 'core/program/nxFormat';
import generateBuiltInPrograms from '../scripts/generators/builtInPrograms';

function writeArchive(outputDirectory, {id, name, kind, description, nxText, thumbnailBase64}) {
    const fileName = `${id}.dotcade`;
    const program = {...parseNxText(nxText), name, kind, thumbnail: Buffer.from(thumbnailBase64, 'base64'), originId: null};
    fs.writeFileSync(path.join(outputDirectory, fileName), encodeArchive(program));
    return {fileName, description};
}

/**
 * Writes the built-in examples as `.dotcade` files, with the index that dev/server/seed.py reads.
 * @param {string} outputDirectory Created if it does not exist.
 */
export function writeSeedFiles(outputDirectory) {
    fs.mkdirSync(outputDirectory, {recursive: true});
    const examples = generateBuiltInPrograms().filter(({category}) => category === 'examples');
    // The gallery lists the newest item first, so the first example is published last.
    const index = examples.reverse().map((example) => writeArchive(outputDirectory, example));
    fs.writeFileSync(path.join(outputDirectory, 'index.json'), JSON.stringify(index));
}
