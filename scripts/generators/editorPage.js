import fs from 'node:fs';
import path from 'node:path';
import {build} from 'esbuild';

const PAGE_DIRECTORY = path.join(__dirname, '..', '..', 'src', 'editor');
const OLDEST_WEB_VIEWS = ['safari15', 'chrome90'];

async function bundleFile(fileName) {
    const {outputFiles} = await build({
        entryPoints: [path.join(PAGE_DIRECTORY, fileName)],
        bundle: true,
        minify: true,
        write: false,
        target: OLDEST_WEB_VIEWS,
        loader: {'.ttf': 'dataurl'},
    });
    return outputFiles[0].text;
}

/**
 * Inlines the editor's scripts, style sheet and font into one page, so that the WebView needs no file or network access.
 * @returns {Promise<{html: string}>}
 */
export default async function generateEditorPage() {
    const [style, workerScript, pageScript] = await Promise.all(['editor.css', 'analysisWorker.js', 'index.js'].map(bundleFile));
    const fragments = {
        style: `<style>${style}</style>`,
        scripts: `<script id="analysis-worker" type="text/plain">${workerScript}</script><script>${pageScript}</script>`,
    };
    const template = fs.readFileSync(path.join(PAGE_DIRECTORY, 'index.html'), 'utf8');
    return {html: template.replace(/<!-- (\w+) -->/g, (_comment, name) => fragments[name])};
}
