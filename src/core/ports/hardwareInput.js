/**
 * @typedef {object} HardwareInputEvent
 * @property {'down' | 'up'} type Auto-repeat sends further 'down' events.
 * @property {string} code A W3C `KeyboardEvent.code`, or a game controller's button as returned by `getControllerCode`.
 * @property {string} text What the key types in the user's layout; empty for 'up' and for a key that types nothing.
 */

/**
 * The `hardwareInput` port: physical keyboards and game controllers. While it has a subscriber, their events do not reach other views.
 * @typedef {object} HardwareInput
 * @property {(listener: (event: HardwareInputEvent) => void) => () => void} subscribe Returns the unsubscribe function.
 */

export {};
