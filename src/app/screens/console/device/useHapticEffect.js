import {useServices} from 'app/providers/ServicesProvider';
import {useSettings} from 'app/providers/SettingsProvider';

/** @returns {import('core/ports/haptics').Haptics['playEffect']} Does nothing if vibration is off in Settings. */
export function useHapticEffect() {
    const {haptics} = useServices();
    const {isVibrationEnabled} = useSettings().settings;

    return (effect) => {
        if (isVibrationEnabled) {
            haptics.playEffect(effect);
        }
    };
}
