import fs from 'node:fs';

/**
 * Copies the record files under `fixtureDirectory` into the documents directory.
 * @param {import('core/ports/fileSystem').FileSystem} fileSystem
 * @param {string} fixtureDirectory
 */
export async function loadDocumentsFixture(fileSystem, fixtureDirectory) {
    for (const path of fs.readdirSync(fixtureDirectory, {recursive: true}).filter((candidate) => candidate.endsWith('.record'))) {
        await fileSystem.writeFile(`${fileSystem.documentsDirectory}/${path}`, fs.readFileSync(`${fixtureDirectory}/${path}`));
    }
}
