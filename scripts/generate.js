// Runs each module of scripts/generators and writes the result of its default export to generated/NAME.json, which the app imports.
import fs from 'node:fs';
import path from 'node:path';

const GENERATOR_DIRECTORY = path.join(__dirname, 'generators');
const OUTPUT_DIRECTORY = path.join(__dirname, '..', 'generated');

async function runGenerators() {
    fs.mkdirSync(OUTPUT_DIRECTORY, {recursive: true});
    for (const fileName of fs.readdirSync(GENERATOR_DIRECTORY).filter((name) => name.endsWith('.js'))) {
        const data = await require(path.join(GENERATOR_DIRECTORY, fileName)).default();
        fs.writeFileSync(path.join(OUTPUT_DIRECTORY, `${path.parse(fileName).name}.json`), JSON.stringify(data));
    }
}

runGenerators();
