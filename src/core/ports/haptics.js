/**
 * The `haptics` port.
 * @typedef {object} Haptics
 * @property {(effect: 'press' | 'tick') => void} playEffect 'press' is for a button; 'tick' is lighter, for a key or a change of direction.
 */

export {};
