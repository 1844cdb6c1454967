/**
 * @param {string | null} code A W3C `KeyboardEvent.code`, or null for a button without a key.
 * @param {import('i18next').TFunction} t
 * @returns {string} For example "Z", "Arrow Up" or "Shift Left".
 */
export function describeKey(code, t) {
    return code === null ? t('settings:keys.none') : code.replace(/^(Key|Digit)/, '').replace(/([a-z])([A-Z0-9])/g, '$1 $2');
}

/**
 * @param {import('core/input/keyMap').PlayerKeyMap} keys
 * @param {import('i18next').TFunction} t
 * @returns {string} For example "Arrows, Z, X".
 */
export function summarizePlayerKeys({up, left, down, right, a, b}, t) {
    const directionCodes = [up, left, down, right];
    const directions = directionCodes.every((code) => code?.startsWith('Arrow'))
        ? t('settings:keys.arrows')
        : directionCodes.map((code) => describeKey(code, t)).join(' ');
    return [directions, describeKey(a, t), describeKey(b, t)].join(', ');
}
