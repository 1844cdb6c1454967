/**
 * @typedef {'up' | 'down' | 'left' | 'right' | 'a' | 'b'} ButtonName
 * @typedef {Record<ButtonName, string>} PlayerKeyMap W3C `KeyboardEvent.code` values, which name key positions in any layout.
 * @typedef {{player1: PlayerKeyMap, player2: PlayerKeyMap}} KeyMap
 */

/**
 * The physical keys that drive the two gamepads until the user changes them in Settings.
 * @type {KeyMap}
 */
export const DEFAULT_KEY_MAP = Object.freeze({
    player1: Object.freeze({up: 'ArrowUp', down: 'ArrowDown', left: 'ArrowLeft', right: 'ArrowRight', a: 'KeyZ', b: 'KeyX'}),
    player2: Object.freeze({up: 'KeyE', down: 'KeyD', left: 'KeyS', right: 'KeyF', a: 'KeyQ', b: 'KeyA'}),
});
