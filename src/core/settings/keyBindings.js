/** @typedef {import('core/input/keyMap').KeyMap} KeyMap */
/** @typedef {{player: 'player1' | 'player2', button: import('core/input/keyMap').ButtonName}} PlayerButton */

function setKey(keyMap, {player, button}, code) {
    return {...keyMap, [player]: {...keyMap[player], [button]: code}};
}

/**
 * @param {KeyMap} keyMap
 * @param {PlayerButton} target
 * @param {string} code
 * @returns {PlayerButton | undefined} The button other than `target` that `code` is bound to.
 */
export function findConflictingButton(keyMap, target, code) {
    return Object.entries(keyMap)
        .flatMap(([player, keys]) => Object.keys(keys).map((button) => ({player, button})))
        .find(({player, button}) => keyMap[player][button] === code && (player !== target.player || button !== target.button));
}

/**
 * @param {KeyMap} keyMap
 * @param {PlayerButton} target
 * @param {string} code
 * @returns {KeyMap} With `code` bound to `target`. A button that had `code` gets the former key of `target`, so no key is bound twice.
 */
export function bindKey(keyMap, target, code) {
    const conflictingButton = findConflictingButton(keyMap, target, code);
    const boundKeyMap = setKey(keyMap, target, code);
    return conflictingButton ? setKey(boundKeyMap, conflictingButton, keyMap[target.player][target.button]) : boundKeyMap;
}
