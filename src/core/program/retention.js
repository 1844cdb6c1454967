const MINUTE_MS = 60 * 1000;
const HOUR_MS = 60 * MINUTE_MS;
const DAY_MS = 24 * HOUR_MS;

/** Number of days for which a deleted program can be restored. */
const DELETED_RETENTION_DAYS = 30;

const RECENT_VERSION_COUNT = 5;

// Each rule keeps the last version of the `count` most recent periods that have one.
const PERIOD_RULES = [
    {periodMs: MINUTE_MS, count: 5},
    {periodMs: 10 * MINUTE_MS, count: 5},
    {periodMs: HOUR_MS, count: 5},
    {periodMs: DAY_MS, count: 7},
    {periodMs: 30 * DAY_MS, count: 6},
];

// Saves that replace content wholesale. Each reason has its own quota, so that frequent downloads do not evict a tool's checkpoints.
const CHECKPOINT_REASONS = ['tool', 'sync', 'restore', 'conflict'];
const CHECKPOINTS_PER_REASON = 8;

/** Upper bound on the number of versions that `selectRetainedVersions` returns. */
export const MAX_RETAINED_VERSIONS =
    RECENT_VERSION_COUNT + PERIOD_RULES.reduce((total, {count}) => total + count, 0) + 2 * CHECKPOINT_REASONS.length * CHECKPOINTS_PER_REASON;

function selectLastOfEachPeriod(versions, {periodMs, count}) {
    const getPeriod = (version) => Math.floor(version.savedAtMs / periodMs);
    return versions.filter((version, index) => index === 0 || getPeriod(version) !== getPeriod(versions[index - 1])).slice(0, count);
}

function selectCheckpoints(versions, reason) {
    const indices = [...versions.keys()].filter((index) => versions[index].reason === reason);
    return indices.slice(0, CHECKPOINTS_PER_REASON).flatMap((index) => versions.slice(index, index + 2));
}

/**
 * Prunes a version history: it keeps the latest versions, fewer as they age, and each recent checkpoint save with the version before it.
 * @template {{savedAtMs: number, reason: string}} Version
 * @param {Version[]} versions Newest first.
 * @returns {Version[]} Newest first.
 */
export function selectRetainedVersions(versions) {
    const retainedVersions = new Set([
        ...versions.slice(0, RECENT_VERSION_COUNT),
        ...PERIOD_RULES.flatMap((rule) => selectLastOfEachPeriod(versions, rule)),
        ...CHECKPOINT_REASONS.flatMap((reason) => selectCheckpoints(versions, reason)),
    ]);
    return versions.filter((version) => retainedVersions.has(version));
}

/**
 * @param {string} deletedAt ISO 8601.
 * @param {number} nowMs
 * @returns {number} The days, rounded up, until a deleted program is purged; 0 if it is due.
 */
export function getDaysUntilPurge(deletedAt, nowMs) {
    return Math.max(0, Math.ceil(DELETED_RETENTION_DAYS - (nowMs - Date.parse(deletedAt)) / DAY_MS));
}
