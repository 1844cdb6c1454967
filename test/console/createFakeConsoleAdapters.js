import {FakeAudioOutput} from './FakeAudioOutput';
import {FakeFrameClock} from './FakeFrameClock';
import {FakeHardwareInput} from './FakeHardwareInput';

class FakeHaptics {
    effects = [];

    playEffect(effect) {
        this.effects.push(effect);
    }
}

class FakeWakeLock {
    isHeld = false;

    acquire() {
        this.isHeld = true;
        return () => {
            this.isHeld = false;
        };
    }
}

/** @returns {object} Adapters by port name. */
export function createFakeConsoleAdapters() {
    const frameClock = new FakeFrameClock();
    return {
        ConsoleDisplay: () => null,
        audioOutput: new FakeAudioOutput(frameClock),
        frameClock,
        haptics: new FakeHaptics(),
        hardwareInput: new FakeHardwareInput(),
        wakeLock: new FakeWakeLock(),
    };
}
