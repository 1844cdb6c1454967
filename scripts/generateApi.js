// Writes the files that keep the app and the server in agreement: the OpenAPI document from the server's routes, the app's API types
// from that document, and the web gallery's keyword styles from the app's highlighter. With --check, fails if one of them is stale.
import {execFileSync} from 'node:child_process';
import fs from 'node:fs';
import path from 'node:path';
import {highlightLine} from 'core/basic/highlight';
import {KEYWORDS} from 'core/basic/lexer/keywords';
import {PROJECT_DIRECTORY} from './projectDirectory';
import {getServerPython} from './serverPython';

const TYPE_GENERATOR = path.join(PROJECT_DIRECTORY, 'node_modules', 'openapi-typescript', 'bin', 'cli.js');

function generateFiles() {
    const openApiDocument = execFileSync(getServerPython(), ['-m', 'dotcade_server.openapi'], {encoding: 'utf8'});
    const types = execFileSync(process.execPath, [TYPE_GENERATOR, '--default-non-nullable=false'], {input: openApiDocument, encoding: 'utf8'});
    const styleByWord = Object.fromEntries([...KEYWORDS].sort().map((word) => [word, highlightLine(word)[0].style]));
    return {
        'server/openapi.json': openApiDocument,
        'src/infra/api/schema.d.ts': types,
        'server/dotcade_server/web/word_styles.json': `${JSON.stringify(styleByWord, null, 2)}\n`,
    };
}

for (const [fileName, expectedText] of Object.entries(generateFiles())) {
    const filePath = path.join(PROJECT_DIRECTORY, fileName);
    if (!process.argv.includes('--check')) {
        fs.writeFileSync(filePath, expectedText);
    } else if (fs.readFileSync(filePath, 'utf8') !== expectedText) {
        console.error(`${fileName} is stale. Run: npm run generate:api`);
        process.exitCode = 1;
    }
}
