import {renderThumbnail} from 'core/emulator/renderThumbnail';
import {ApiAccount} from '../support/ApiAccount';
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
    const author = await ApiAccount.signIn(serverUrl, TEST_LOGINS[1]);
    const item = await author.publishItem({...PROGRAM, description: 'Ten seconds to launch, in six lines.', thumbnail: renderThumbnail(PROGRAM)});
    await author.addComment(item.id, 'The next version will have a rocket.');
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
