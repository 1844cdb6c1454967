import {buildCredentials} from 'test/api/buildCredentials';
import {createFakeApiAdapters} from 'test/api/createFakeApiAdapters';
import {createSyncedPair} from 'test/sync/createSyncedPair';
import {TestDevice} from 'test/sync/TestDevice';

const OTHER_CREDENTIALS = buildCredentials();

let server;
let phone;
let tablet;
let id;
let credentials;

beforeEach(async () => {
    jest.useFakeTimers();
    ({server, phone, tablet, id, credentials} = await createSyncedPair());
});

afterEach(() => jest.clearAllTimers());

function listStoredNames({handle}) {
    return [...server.accountsByHandle.get(handle).sync.records.values()].map(({body}) => body?.name);
}

async function switchAccount() {
    await phone.session.signOut();
    await phone.session.register(OTHER_CREDENTIALS);
}

async function answerAndSync(includesPrograms) {
    await phone.syncEngine.confirmAccount(includesPrograms);
    await phone.syncEngine.syncNow();
}

it('uploads the existing programs to the first account without asking', async () => {
    const device = new TestDevice(createFakeApiAdapters(server));
    await device.launchApp();
    await device.programStore.createProgram({name: 'Early'});

    await device.session.register(OTHER_CREDENTIALS);
    await jest.advanceTimersByTimeAsync(0);

    expect(listStoredNames(OTHER_CREDENTIALS)).toEqual(['Early']);
});

describe.each([
    ['signing out', () => phone.session.signOut()],
    ['turning sync off', () => phone.settingsStore.updateSettings({syncEnabled: false})],
])('%s', (_, stopSync) => {
    beforeEach(stopSync);

    it('deletes nothing', async () => {
        expect(await phone.loadPrograms()).toMatchObject([{name: 'Game', syncState: 'local'}]);
    });

    it('uploads nothing more', async () => {
        await phone.saveAndSync(id, {name: 'Renamed'});

        expect(listStoredNames(credentials)).toEqual(['Game']);
    });
});

describe('a rejected token', () => {
    beforeEach(async () => {
        server.accountsByToken.clear();
        await phone.saveAndSync(id, {name: 'Renamed'});
    });

    it('pauses sync with the edit pending', () => {
        expect([phone.syncEngine.getStatus().state, phone.getSyncState(id)]).toEqual(['expired', 'pending']);
    });

    it('resumes without a question when the same user signs in', async () => {
        await phone.session.signIn(credentials);
        await jest.advanceTimersByTimeAsync(0);

        expect(listStoredNames(credentials)).toEqual(['Renamed']);
    });
});

describe('another account', () => {
    beforeEach(async () => {
        await phone.programStore.createProgram({name: 'Never synced'});
        await switchAccount();
    });

    it('gets nothing before its user answers, also after a restart', async () => {
        await phone.launchApp();

        expect(phone.syncEngine.getStatus().state).toBe('awaitingConsent');
        expect(listStoredNames(OTHER_CREDENTIALS)).toEqual([]);
    });

    it('gets the programs if its user agrees', async () => {
        await answerAndSync(true);

        expect(listStoredNames(OTHER_CREDENTIALS)).toEqual(['Game', 'Never synced']);
    });

    it('gets only later programs if its user declines', async () => {
        await answerAndSync(false);

        await phone.programStore.createProgram({name: 'Later'});
        await phone.launchApp();

        expect(listStoredNames(OTHER_CREDENTIALS)).toEqual(['Later']);
    });

    it("does not delete from the first account's cloud", async () => {
        await answerAndSync(true);
        await phone.deleteAndSync(id);

        await phone.session.signIn(credentials);
        await answerAndSync(false);

        expect(listStoredNames(credentials)).toEqual(['Game']);
    });

    it('lets the first account apply a deletion that happened while it lacked the program', async () => {
        await answerAndSync(true);
        await tablet.deleteAndSync(id);
        await phone.session.signIn(credentials);
        await answerAndSync(false);

        await answerAndSync(true);

        expect(phone.programStore.getDeletedSummaries()).toMatchObject([{id}]);
    });

    it('can hand its edits back to the first account without a conflict', async () => {
        await answerAndSync(true);
        await phone.saveAndSync(id, {name: 'Renamed'});

        await phone.session.signIn(credentials);
        await answerAndSync(true);

        expect(listStoredNames(credentials)).toEqual(['Renamed', 'Never synced']);
    });
});

it('sends nothing of a pass to an account that signs in during it', async () => {
    await phone.programStore.updateProgram(id, {name: 'Renamed'});
    await phone.programStore.createProgram({name: 'Second'});

    await phone.syncWith((sendRequest, {method}) => (method === 'put' ? sendRequest().finally(switchAccount) : sendRequest()));

    expect(listStoredNames(OTHER_CREDENTIALS)).toEqual([]);
});

it('discards a download that arrives after another account signed in', async () => {
    await tablet.programStore.createProgram({name: 'Private'});
    await tablet.syncEngine.syncNow();

    await phone.syncWith((sendRequest, {method}) => (method === 'get' ? sendRequest().finally(switchAccount) : sendRequest()));

    expect(await phone.loadPrograms()).toMatchObject([{name: 'Game'}]);
});
