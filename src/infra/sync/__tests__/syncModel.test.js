import fc from 'fast-check';
import {buildCredentials} from 'test/api/buildCredentials';
import {createFakeApiAdapters} from 'test/api/createFakeApiAdapters';
import {FakeApiServer} from 'test/api/FakeApiServer';
import {createSignedInDevices} from 'test/sync/createSignedInDevices';
import {historyArbitrary, SyncModel} from 'test/sync/SyncModel';

const HISTORY_COUNT = Number(process.env.SYNC_HISTORY_COUNT ?? 200);
const SEED = Number(process.env.SYNC_SEED ?? 1);
const TIMEOUT_PER_HISTORY_MS = 2000;

// The history alone decides when a pass runs.
beforeAll(() => jest.useFakeTimers());

it(
    `converges without losing an edit or conflicting with itself in ${HISTORY_COUNT} random histories`,
    async () => {
        let conflictCount = 0;
        const checkHistory = async (history) => {
            const server = new FakeApiServer();
            const model = new SyncModel(await createSignedInDevices(3, () => createFakeApiAdapters(server), buildCredentials()));

            const {libraries, ...faults} = await model.runHistory(history);

            jest.clearAllTimers();
            conflictCount += model.resolvedConflictCount;
            expect(faults).toEqual({unsyncedCount: 0, lostMarkers: [], selfConflictCount: 0});
            expect(libraries).toEqual([libraries[0], libraries[0], libraries[0]]);
        };

        await fc.assert(fc.asyncProperty(historyArbitrary, checkHistory), {numRuns: HISTORY_COUNT, seed: SEED, unbiased: true});

        expect(conflictCount).toBeGreaterThan(HISTORY_COUNT);
    },
    HISTORY_COUNT * TIMEOUT_PER_HISTORY_MS,
);
