import {startPreviewServer} from '../../dev/preview/server';

/**
 * Serves the preview for the whole run and passes its address to the workers in PREVIEW_URL.
 * @returns {Promise<() => Promise<void>>} The teardown function.
 */
export default async function setUpPreview() {
    const preview = await startPreviewServer({isWatching: false, outputDirectory: 'build/e2e-preview'});
    process.env.PREVIEW_URL = preview.url;
    return preview.stop;
}
