// Writes server/openapi.json from the server's routes, and the app's API types from that document. With --check, fails if either is stale.
import {execFileSync} from 'node:child_process';
import fs from 'node:fs';
import path from 'node:path';
import {getServerPython} from './serverPython';

const ROOT_DIRECTORY = path.join(__dirname, '..');
const TYPE_GENERATOR = path.join(ROOT_DIRECTORY, 'node_modules', 'openapi-typescript', 'bin', 'cli.js');

const openApiDocument = execFileSync(getServerPython(), ['-m', 'dotcade_server.openapi'], {encoding: 'utf8'});
const types = execFileSync(process.execPath, [TYPE_GENERATOR, '--default-non-nullable=false'], {input: openApiDocument, encoding: 'utf8'});

for (const [fileName, expectedText] of Object.entries({'server/openapi.json': openApiDocument, 'src/infra/api/schema.d.ts': types})) {
    const filePath = path.join(ROOT_DIRECTORY, fileName);
    if (!process.argv.includes('--check')) {
        fs.writeFileSync(filePath, expectedText);
    } else if (fs.readFileSync(filePath, 'utf8') !== expectedText) {
        console.error(`${fileName} is stale. Run: npm run generate:api`);
        process.exitCode = 1;
    }
}
