import {trigger} from 'react-native-haptic-feedback';

const FEEDBACK_TYPES = {press: 'impactLight', tick: 'selection'};

/** @returns {import('core/ports/haptics').Haptics} */
export function createNativeHaptics() {
    return {playEffect: (effect) => trigger(FEEDBACK_TYPES[effect])};
}
