import {buildCredentials} from 'test/api/buildCredentials';
import {createFakeApiAdapters} from 'test/api/createFakeApiAdapters';
import {loadDocumentsFixture} from 'test/storage/loadDocumentsFixture';
import {FakeSyncAccount} from 'test/sync/FakeSyncAccount';
import {TestDevice} from 'test/sync/TestDevice';

describe('sync files of version 1', () => {
    const ACCOUNT_ID = '44e00555-05b1-46ac-a381-8c4155a8bd38';
    const CONFLICTED_PROGRAM_ID = 'f649912d-ae6e-407e-b6f5-a36409155004';
    const UNANSWERED_MUTATION_ID = '1d80f082-ab04-4174-8b00-19ccc5fd99a7';

    let apiAdapters;
    let device;

    beforeEach(async () => {
        jest.useFakeTimers();
        const credentials = buildCredentials();
        apiAdapters = createFakeApiAdapters();
        apiAdapters.apiServer.accountsByHandle.set(credentials.handle, {...credentials, userId: ACCOUNT_ID, sync: new FakeSyncAccount()});
        device = new TestDevice(apiAdapters);
        await loadDocumentsFixture(device.storage.adapters.fileSystem, `${__dirname}/fixtures/version-1`);
        await device.launchApp();
        await device.session.signIn(credentials);
        await device.syncEngine.syncNow();
    });

    it('hold a conflict', async () => {
        const {local, remote} = await device.syncEngine.loadConflict(CONFLICTED_PROGRAM_ID);

        expect([local.sourceCode, remote.fields.sourceCode]).toEqual(['PHONE', 'TABLET']);
    });

    it('hold an unanswered mutation', () => {
        expect(apiAdapters.apiServer.requests.find(({method}) => method === 'PUT').body.mutationId).toBe(UNANSWERED_MUTATION_ID);
    });

    it('hold the cursor', () => {
        expect(apiAdapters.apiServer.requests.find(({path}) => path === '/sync').params.since).toBe('2');
    });
});
