import {formatRelativeDate} from 'app/i18n/format';

/** @typedef {import('infra/sync/SyncEngine').SyncStatus} SyncStatus */
/** @typedef {import('i18next').TFunction} TFunction Of the namespace 'sync'. */

/**
 * @param {SyncStatus} status
 * @param {{syncState: string}[]} summaries
 * @param {TFunction} t
 * @returns {string} For example "Up to date · 1 min ago".
 */
export function describeSyncStatus({state, lastSyncedAt}, summaries, t) {
    const countPrograms = (syncState) => summaries.filter((summary) => summary.syncState === syncState).length;
    if (state === 'idle' && countPrograms('conflict') > 0) {
        return t('state.conflicts', {count: countPrograms('conflict')});
    }
    if (state === 'idle' && countPrograms('pending') > 0) {
        return t('state.pending', {count: countPrograms('pending')});
    }
    if (lastSyncedAt === null || !['idle', 'offline', 'failed'].includes(state)) {
        return t(`state.${state}`);
    }
    return t(state === 'idle' ? 'stateWithTime' : 'stateWithLastSync', {state: t(`state.${state}`), time: formatRelativeDate(lastSyncedAt)});
}

/**
 * @param {string} errorKind
 * @param {TFunction} t
 * @returns {string}
 */
export function describeSyncError(errorKind, t) {
    return t([`error.${errorKind}`, 'error.other']);
}

/**
 * @param {SyncStatus['refusedPrograms']} refusedPrograms At least one.
 * @param {TFunction} t
 * @returns {{title: string, message: string}}
 */
export function describeRefusal(refusedPrograms, t) {
    const [{name, code}] = refusedPrograms;
    return {title: t('refused.title', {count: refusedPrograms.length, name}), message: t([`refused.${code}`, 'refused.other'])};
}
