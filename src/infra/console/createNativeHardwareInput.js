import {NativeEventEmitter, NativeModules} from 'react-native';
import {ControllerTracker} from 'core/input/ControllerTracker';
import {CODES_BY_HID_USAGE, CODES_BY_SCAN_CODE} from './keyCodes';

/**
 * Adapts the app's own `HardwareInput` module, which sends three events:
 * - `hardwareKey`: `{type, text}` with `hidUsage` on iOS and `scanCode` on Android.
 * - `hardwareControllerChange`: `{playerIndex, controls}`, as taken by `ControllerTracker.updateController`.
 * - `hardwareControllerDisconnect`, after which the remaining controllers may have other player indices.
 * @returns {import('core/ports/hardwareInput').HardwareInput}
 */
export function createNativeHardwareInput() {
    return {
        subscribe(listener) {
            const emitter = new NativeEventEmitter(NativeModules.HardwareInput);
            const controllers = new ControllerTracker(listener);
            const subscriptions = [
                emitter.addListener('hardwareKey', ({type, hidUsage, scanCode, text}) =>
                    listener({type, code: CODES_BY_HID_USAGE.get(hidUsage) ?? CODES_BY_SCAN_CODE.get(scanCode) ?? 'Unidentified', text}),
                ),
                emitter.addListener('hardwareControllerChange', ({playerIndex, controls}) => controllers.updateController(playerIndex, controls)),
                emitter.addListener('hardwareControllerDisconnect', () => controllers.releaseAll()),
            ];
            return () => subscriptions.forEach((subscription) => subscription.remove());
        },
    };
}
