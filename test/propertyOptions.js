const SEED = 160128;

/**
 * @param {number} runCount The number of runs in CI. The environment variable PROPERTY_SCALE multiplies it.
 * @returns {{seed: number, numRuns: number}} Options for `fc.assert` that make a property repeatable.
 */
export function createPropertyOptions(runCount) {
    return {seed: SEED, numRuns: runCount * Number(process.env.PROPERTY_SCALE ?? 1)};
}
