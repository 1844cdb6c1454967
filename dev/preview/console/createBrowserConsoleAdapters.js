import {createFrameClock} from 'infra/console/createFrameClock';
import {SkiaConsoleDisplay} from 'infra/console/SkiaConsoleDisplay';
import {createBrowserAudioOutput} from './createBrowserAudioOutput';
import {createBrowserHardwareInput} from './createBrowserHardwareInput';

/**
 * Import this module only after `LoadSkiaWeb`, because Skia reads `global.CanvasKit` at import time.
 * @returns {object} Adapters by port name.
 */
export function createBrowserConsoleAdapters() {
    return {
        ConsoleDisplay: SkiaConsoleDisplay,
        audioOutput: createBrowserAudioOutput(),
        frameClock: createFrameClock(),
        haptics: {playEffect() {}},
        hardwareInput: createBrowserHardwareInput(),
        wakeLock: {acquire: () => () => {}},
    };
}
