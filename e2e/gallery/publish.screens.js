import {randomBytes} from 'node:crypto';
import {readExample, receiveProgram, waitForImportToastToClose} from '../support/library';
import {getButton, getField, getHeading, getText, pressSheetButton} from '../support/locators';
import {openGallery, openPublishForm, submitPublishForm} from './galleryActions';
import {test} from './galleryTest';

const SLOW_UPLOAD_BYTES_PER_SECOND = 20000;

// Comments that do not compress, so that the upload takes several progress events.
const PADDING = Array.from({length: 200}, () => `\n'${randomBytes(750).toString('base64')}`).join('');

async function limitUploadRate(page, bytesPerSecond) {
    const session = await page.context().newCDPSession(page);
    await session.send('Network.enable');
    await session.send('Network.emulateNetworkConditions', {offline: false, latency: 0, downloadThroughput: -1, uploadThroughput: bytesPerSecond});
    return () => session.detach();
}

test('publishing', {tag: '@layout'}, async ({page, user: _user, captureScreen}) => {
    const example = readExample('hop-hill');
    await openPublishForm(page, {...example, sourceCode: example.sourceCode + PADDING});
    await waitForImportToastToClose(page);
    await getField(page, 'Description').fill('Collect every coin before the sun sets. A jumps.');
    await captureScreen('publish');

    const removeLimit = await limitUploadRate(page, SLOW_UPLOAD_BYTES_PER_SECOND);
    await submitPublishForm(page);
    await getText(page, /^[2-9]\d%$/).waitFor();
    await captureScreen('publish-uploading');

    await removeLimit();
    await getHeading(page, "It's in the Gallery").waitFor();
    await captureScreen('publish-success');
});

test('choosing a program, and problems', async ({page, context, server, user: _user, captureScreen}) => {
    await openGallery(page);
    await getButton(page, 'Publish').click();
    await captureScreen('publish-no-programs');

    await getButton(page, 'Go to Library').click();
    await receiveProgram(page, {name: 'Unfinished', sourceCode: 'CLS\nPRINT "HELLO'});
    await receiveProgram(page, {...readExample('meadow-tiles'), thumbnail: null});
    await receiveProgram(page, readExample('raster-wave'));
    await openGallery(page);
    await getButton(page, 'Publish').click();
    await waitForImportToastToClose(page);
    await captureScreen('publish-choose');

    await getButton(page, /^Unfinished/).click();
    await getButton(page, 'Go to line').waitFor();
    await captureScreen('publish-compile-error');

    await getButton(page, 'Change').click();
    await captureScreen('publish-change');

    await pressSheetButton(page, /^Meadow Tiles/);
    await getField(page, 'Title').fill('');
    await getButton(page, 'Publish').click();
    await getText(page, 'Give it a title.').waitFor();
    await captureScreen('publish-invalid');

    await server.addFault({method: 'POST', path: '/items', status: 413});
    await getField(page, 'Title').fill('Meadow Tiles');
    await submitPublishForm(page);
    await getText(page, 'This is too big to publish.').waitFor();
    await captureScreen('publish-too-large');

    await context.setOffline(true);
    await getText(page, 'Offline.').waitFor();
    await captureScreen('publish-offline');
});
