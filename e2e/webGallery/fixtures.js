import axios from 'axios';
import {renderThumbnail} from 'core/emulator/renderThumbnail';
import {encodeArchive} from 'core/program/archive';
import {startFakeServer, TEST_LOGINS} from '../support/servers';
import {test as base} from '../support/test';

/** The program that the `item` fixture publishes. */
export const PROGRAM = {
    name: 'Countdown',
    kind: 'game',
    sourceCode: `'COUNTS DOWN, THEN LIFTS OFF\nSTART:\nFOR I=10 TO 1 STEP -1\n  PRINT "T MINUS ";STR$(I)\nNEXT I\nPRINT "LIFT-OFF!"\n`,
    dataDisk: [{index: 4, comment: 'LEVELS', bytes: Uint8Array.of(1, 2, 255)}],
};

async function publishItem(serverUrl) {
    const client = axios.create({baseURL: serverUrl, proxy: false});
    const {data: session} = await client.post('/auth/login', TEST_LOGINS[1]);
    client.defaults.headers.Authorization = `Bearer ${session.token}`;
    const archive = new Blob([encodeArchive({...PROGRAM, thumbnail: renderThumbnail(PROGRAM)})]);
    const form = axios.toFormData({title: PROGRAM.name, kind: PROGRAM.kind, description: 'Ten seconds to launch, in six lines.', archive}, new FormData());
    const {data: item} = await client.post('/items', form);
    await client.post(`/items/${item.id}/comments`, {body: 'The next version will have a rocket.'});
    return item;
}

/** `test` with a seeded `server`, a published `item` that has a comment, and a `page` that starts blank. */
export const test = base.extend({
    async page({context, loggedProblems: _loggedProblems}, provide) {
        await provide(await context.newPage());
    },

    async server({}, provide) {
        const server = await startFakeServer({isSeeded: true});
        await provide(server);
        await server.stop();
    },

    async item({server}, provide) {
        await provide(await publishItem(server.url));
    },
});
