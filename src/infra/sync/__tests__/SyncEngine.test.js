import {buildErrorResponse} from 'test/api/createFakeHttpAdapter';
import {buildEntry, buildFields, buildThumbnail} from 'test/storage/programBuilders';
import {createSyncedPair} from 'test/sync/createSyncedPair';
import {dropResponse} from 'test/sync/TestDevice';
import {UPLOAD_DELAY_MS} from '../SyncEngine';

let server;
let phone;
let tablet;
let id;

beforeEach(async () => {
    jest.useFakeTimers();
    ({server, phone, tablet, id} = await createSyncedPair());
});

afterEach(() => jest.clearAllTimers());

function listUploads() {
    return server.requests.filter(({method}) => method === 'PUT').map(({body}) => body);
}

describe('transfer', () => {
    it('carries every field', async () => {
        const origin = {originId: 'origin', originTitle: 'Hop Hill', originHandle: 'dotcade', publishedItemId: 'item'};
        const fields = buildFields({kind: 'tool', dataDisk: [buildEntry(2)], thumbnail: buildThumbnail(1), isThumbnailChosen: true, ...origin});
        await phone.saveAndSync(id, fields);

        await tablet.syncEngine.syncNow();

        expect(await tablet.loadPrograms()).toMatchObject([{...fields, syncState: 'synced'}]);
    });

    it('syncs 1,000 unchanged programs with one request that carries no source', async () => {
        await Promise.all(Array.from({length: 999}, () => phone.programStore.createProgram(buildFields())));
        await phone.syncEngine.syncNow();
        const responses = [];

        await phone.syncWith(async (sendRequest) => {
            responses.push(await sendRequest());
            return responses.at(-1);
        });

        expect(responses).toMatchObject([{config: {method: 'get'}, data: {programs: [], tombstones: []}}]);
    });

    it('downloads every page', async () => {
        await Promise.all(Array.from({length: 249}, () => phone.programStore.createProgram(buildFields())));
        await phone.syncEngine.syncNow();

        await tablet.syncEngine.syncNow();

        expect(tablet.programStore.getSummaries()).toHaveLength(250);
    });

    it('notifies the Library once for a page of downloads', async () => {
        await Promise.all(Array.from({length: 20}, () => phone.programStore.createProgram(buildFields())));
        await phone.syncEngine.syncNow();
        const listener = jest.fn();
        tablet.programStore.subscribe(listener);

        await tablet.syncEngine.syncNow();

        expect(listener).toHaveBeenCalledTimes(1);
    });

    it('keeps to the backoff while only an upload fails', async () => {
        server.addRoute('PUT', /programs/, () => buildErrorResponse(500, 'internal_error'));

        await phone.saveAndSync(id, {sourceCode: 'NEW'});
        await jest.advanceTimersByTimeAsync(60000);

        expect(listUploads().length).toBeLessThan(8);
    });

    it("replaces a damaged program with the server's copy", async () => {
        const {fileSystem} = tablet.storage.adapters;
        const [fileName] = await fileSystem.listDirectory(`/documents/programs/${id}`);
        await fileSystem.writeFile(`/documents/programs/${id}/${fileName}`, new Uint8Array(0));
        await Promise.allSettled([tablet.programStore.loadProgram(id)]);

        await tablet.syncEngine.syncNow();

        expect(await tablet.loadPrograms()).toMatchObject([{sourceCode: 'BASE'}]);
    });
});

describe('triggers', () => {
    it('uploads a burst of saves once, shortly afterwards', async () => {
        await phone.programStore.updateProgram(id, {sourceCode: 'ONE'});
        await phone.programStore.updateProgram(id, {sourceCode: 'TWO'});

        await jest.advanceTimersByTimeAsync(UPLOAD_DELAY_MS);

        expect(listUploads()).toMatchObject([{sourceCode: 'TWO'}]);
    });

    it('makes no request while nothing changes', async () => {
        await jest.advanceTimersByTimeAsync(100 * UPLOAD_DELAY_MS);

        expect(server.requests).toEqual([]);
    });

    it('downloads at start', async () => {
        await phone.saveAndSync(id, {sourceCode: 'NEW'});
        tablet.syncEngine.stop();

        tablet.syncEngine.start();
        await jest.advanceTimersByTimeAsync(0);

        expect(await tablet.loadPrograms()).toMatchObject([{sourceCode: 'NEW'}]);
    });

    it('keeps an offline save pending through a restart, and uploads it on reconnection', async () => {
        phone.network.setOnline(false);
        await phone.saveAndSync(id, {sourceCode: 'OFFLINE'});
        await phone.launchApp();
        const offlineState = phone.getSyncState(id);

        phone.network.setOnline(true);
        await jest.advanceTimersByTimeAsync(0);

        expect([offlineState, phone.getSyncState(id)]).toEqual(['pending', 'synced']);
    });
});

describe('failures', () => {
    it('retries with growing delays', async () => {
        const attemptTimes = [];
        server.addRoute('GET', /sync/, () => {
            attemptTimes.push(Date.now());
            return buildErrorResponse(503, 'unavailable');
        });

        await phone.syncEngine.syncNow();
        await jest.advanceTimersByTimeAsync(60000);

        const delays = attemptTimes.slice(1).map((time, index) => time - attemptTimes[index]);
        expect(delays.map((delay) => Math.floor(Math.log2(delay / 1000)))).toEqual([1, 2, 3, 4]);
    });

    it('reports the error until a retry succeeds', async () => {
        const removeRoute = server.addRoute('GET', /sync/, () => buildErrorResponse(503, 'unavailable'));
        await phone.syncEngine.syncNow();
        const failedStatus = phone.syncEngine.getStatus();
        removeRoute();

        await jest.advanceTimersByTimeAsync(3000);

        expect([failedStatus, phone.syncEngine.getStatus()]).toMatchObject([
            {state: 'failed', errorKind: 'server'},
            {state: 'idle', errorKind: null},
        ]);
    });

    it('repeats an unanswered upload unchanged before it sends later typing', async () => {
        await phone.programStore.updateProgram(id, {sourceCode: 'ONE'});
        await phone.syncWithDroppedResponses();
        await phone.programStore.updateProgram(id, {sourceCode: 'TWO'});

        await phone.launchApp();

        const [firstUpload, ...laterUploads] = listUploads();
        expect(laterUploads).toEqual([firstUpload, expect.objectContaining({sourceCode: 'TWO'})]);
        expect(phone.getSyncState(id)).toBe('synced');
    });

    it('does not mistake the download of its own unanswered upload for a conflict', async () => {
        await phone.programStore.updateProgram(id, {sourceCode: 'ONE'});
        await phone.syncWithDroppedResponses();
        await phone.programStore.updateProgram(id, {sourceCode: 'TWO'});

        await phone.syncWith((sendRequest, {method}) => (method === 'put' ? dropResponse(sendRequest) : sendRequest()));

        expect(phone.getSyncState(id)).toBe('pending');
    });

    it('takes an edit that another device made on top of an unanswered upload', async () => {
        await phone.programStore.updateProgram(id, {sourceCode: 'ONE'});
        await phone.syncWithDroppedResponses();
        await tablet.syncEngine.syncNow();
        await tablet.saveAndSync(id, {sourceCode: 'TWO'});

        await phone.syncEngine.syncNow();

        expect(await phone.loadPrograms()).toMatchObject([{sourceCode: 'TWO', syncState: 'synced'}]);
    });

    it.each([
        [413, 'quota_exceeded'],
        [422, 'validation_failed'],
        [500, 'internal_error'],
    ])('uploads a program behind five that get %i', async (status, code) => {
        server.addRoute('PUT', /programs/, ({body}) => body.name === 'Refused' && buildErrorResponse(status, code));
        await Promise.all(Array.from({length: 5}, () => phone.programStore.createProgram({name: 'Refused'})));
        const accepted = await phone.programStore.createProgram({name: 'Accepted'});

        await jest.advanceTimersByTimeAsync(10000);

        expect(phone.getSyncState(accepted.id)).toBe('synced');
    });

    it('reports a refused revision and does not send it again by itself', async () => {
        server.addRoute('PUT', /programs/, () => buildErrorResponse(413, 'quota_exceeded'));

        await phone.saveAndSync(id, {sourceCode: 'LARGE'});
        await jest.advanceTimersByTimeAsync(100 * UPLOAD_DELAY_MS);

        expect(phone.syncEngine.getStatus().refusedPrograms).toEqual([{name: 'Game', code: 'quota_exceeded'}]);
        expect(listUploads()).toHaveLength(1);
    });

    it('downloads a change again after the disk was full', async () => {
        await phone.saveAndSync(id, {sourceCode: 'NEW'});
        tablet.storage.interruptAfter(0);
        await tablet.syncEngine.syncNow();
        tablet.storage.resume();

        await tablet.syncEngine.syncNow();

        expect(await tablet.loadPrograms()).toMatchObject([{sourceCode: 'NEW'}]);
    });
});

describe('deletion', () => {
    it('moves the program to Recently deleted on the other device', async () => {
        await phone.deleteAndSync(id);

        await tablet.syncEngine.syncNow();

        expect(tablet.programStore.getDeletedSummaries()).toMatchObject([{id}]);
    });

    it('does not bring back a program that is purged during its first upload', async () => {
        const created = await phone.programStore.createProgram({name: 'New'});

        await phone.syncWith((sendRequest) => sendRequest().finally(() => phone.programStore.purgeProgram(created.id)));
        await phone.launchApp();
        await tablet.syncEngine.syncNow();

        expect([phone, tablet].map(({programStore}) => programStore.getAllSummaries())).toMatchObject([[{id}], [{id}]]);
    });

    it.each([
        ['before', ['phone', 'tablet', 'phone']],
        ['after', ['tablet', 'phone']],
    ])('loses to an edit if it reaches the server %s the edit', async (_, syncOrder) => {
        await phone.programStore.deleteProgram(id);
        await tablet.programStore.updateProgram(id, {sourceCode: 'EDIT'});

        for (const deviceName of syncOrder) {
            await {phone, tablet}[deviceName].syncEngine.syncNow();
        }

        expect(await phone.loadPrograms()).toMatchObject([{sourceCode: 'EDIT', syncState: 'synced'}]);
    });

    it('beats an automatic thumbnail', async () => {
        await phone.deleteAndSync(id);

        await tablet.saveAndSync(id, {thumbnail: buildThumbnail(1)});

        expect(await tablet.loadPrograms()).toEqual([]);
    });

    it('keeps a program that is restored while its deletion is unanswered', async () => {
        await phone.programStore.deleteProgram(id);
        await phone.syncWithDroppedResponses();
        await phone.programStore.restoreDeletedProgram(id);

        await phone.syncEngine.syncNow();

        expect(phone.getSyncState(id)).toBe('synced');
    });
});
