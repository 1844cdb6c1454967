// `npm run dev`: starts the server, Metro and the browser preview. If the server cannot start, the app still does, offline.
import {execFileSync} from 'node:child_process';
import path from 'node:path';
import concurrently from 'concurrently';
import {PROJECT_DIRECTORY} from '../scripts/projectDirectory';
import {getServerPython} from '../scripts/serverPython';
import {startPreviewServer} from './preview/server';
import testLogins from './server/test_logins.json';
import {writeSeedFiles} from './writeSeedFiles';

const SEED_DIRECTORY = 'build/seed';
const API_PORT = 8000;
const PREVIEW_PORT = 8080;
const METRO_PORT = 8081;
const OFFLINE_NOTICE = 'The server is not running, so the app works offline: no gallery, accounts or sync.';

const METRO_COMMAND = {name: 'metro', prefixColor: 'cyan', command: `react-native start --port ${METRO_PORT} --no-interactive`};

function prepareServerCommand(isFake) {
    try {
        const python = path.relative(PROJECT_DIRECTORY, getServerPython());
        writeSeedFiles(path.join(PROJECT_DIRECTORY, SEED_DIRECTORY));
        const command = `${python} -m dev.server develop --port ${API_PORT} --seed-directory ${SEED_DIRECTORY}${isFake ? ' --fake' : ''}`;
        return {name: 'server', prefixColor: 'magenta', command};
    } catch (error) {
        console.error(`${error.message}\n${OFFLINE_NOTICE}`);
        return null;
    }
}

function printAddresses({previewUrl, hasServer}) {
    console.log(`\n  Browser preview    ${previewUrl}`);
    console.log(`  Metro              http://localhost:${METRO_PORT}`);
    if (hasServer) {
        console.log(`  API, web gallery   http://127.0.0.1:${API_PORT}`);
        testLogins.forEach(({handle, password}) => console.log(`  Test login         ${handle} / ${password}`));
    }
    console.log();
}

async function startDevelopment() {
    execFileSync(process.execPath, ['-r', '@babel/register', 'scripts/generate.js'], {cwd: PROJECT_DIRECTORY, stdio: 'inherit'});
    const preview = await startPreviewServer({port: PREVIEW_PORT});
    const serverCommand = prepareServerCommand(process.argv.includes('--fake-server'));
    printAddresses({previewUrl: preview.url, hasServer: serverCommand !== null});

    // concurrently forwards SIGINT and SIGTERM to each command's whole process tree.
    const {commands, result} = concurrently([METRO_COMMAND, serverCommand].filter(Boolean), {cwd: PROJECT_DIRECTORY});
    const server = commands.find(({name}) => name === 'server');
    server?.close.subscribe(({exitCode}) => exitCode > 0 && console.error(OFFLINE_NOTICE));
    try {
        await result;
    } catch {
        process.exitCode = 1; // concurrently has printed which command failed.
    } finally {
        await preview.stop();
    }
}

startDevelopment();
