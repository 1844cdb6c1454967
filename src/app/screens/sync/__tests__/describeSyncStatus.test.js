import {i18n} from 'app/i18n';
import {describeRefusal, describeSyncError, describeSyncStatus} from '../describeSyncStatus';

const t = i18n.getFixedT(null, 'sync');
const FIVE_MINUTES_MS = 5 * 60 * 1000;

it.each([
    ['idle', ['synced', 'local'], 'Up to date · 5 min ago'],
    ['idle', ['pending', 'pending'], '2 programs waiting'],
    ['idle', ['pending', 'conflict'], '1 conflict to sort out in the Library'],
    ['offline', ['pending'], 'Offline · Last sync: 5 min ago'],
    ['syncing', ['pending'], 'Syncing…'],
])('describes the state %s with programs %j as "%s"', (state, syncStates, expectedText) => {
    const lastSyncedAt = new Date(Date.now() - FIVE_MINUTES_MS).toISOString();
    const summaries = syncStates.map((syncState) => ({syncState}));

    expect(describeSyncStatus({state, lastSyncedAt}, summaries, t)).toBe(expectedText);
});

it('has a sentence for an error kind without its own', () => {
    expect(describeSyncError('rateLimited', t)).toBe('The server has a problem. Dotcade will keep trying.');
});

it('counts several refused programs in place of naming them', () => {
    const refusedPrograms = ['One', 'Two'].map((name) => ({name, code: 'validation_failed'}));

    expect(describeRefusal(refusedPrograms, t).title).toBe("2 programs can't sync.");
});
