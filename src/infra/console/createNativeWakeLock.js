import {activateKeepAwake, deactivateKeepAwake} from '@sayem314/react-native-keep-awake';

/** @returns {import('core/ports/wakeLock').WakeLock} */
export function createNativeWakeLock() {
    return {
        acquire() {
            activateKeepAwake();
            return deactivateKeepAwake;
        },
    };
}
