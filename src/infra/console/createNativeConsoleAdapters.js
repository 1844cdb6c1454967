import {createFrameClock} from './createFrameClock';
import {createNativeAudioOutput} from './createNativeAudioOutput';
import {createNativeHaptics} from './createNativeHaptics';
import {createNativeHardwareInput} from './createNativeHardwareInput';
import {createNativeWakeLock} from './createNativeWakeLock';
import {SkiaConsoleDisplay} from './SkiaConsoleDisplay';

/** @returns {object} Adapters by port name. */
export function createNativeConsoleAdapters() {
    return {
        ConsoleDisplay: SkiaConsoleDisplay,
        audioOutput: createNativeAudioOutput(),
        frameClock: createFrameClock(),
        haptics: createNativeHaptics(),
        hardwareInput: createNativeHardwareInput(),
        wakeLock: createNativeWakeLock(),
    };
}
