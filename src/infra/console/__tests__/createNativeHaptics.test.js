import 'test/console/nativeConsoleModules';
import {NativeModules} from 'react-native';
import {HapticFeedbackTypes} from 'react-native-haptic-feedback';
import {createNativeHaptics} from '../createNativeHaptics';

it.each([
    ['press', HapticFeedbackTypes.impactLight],
    ['tick', HapticFeedbackTypes.selection],
])('plays %s as %s, subject to the system setting', (effect, expectedType) => {
    createNativeHaptics().playEffect(effect);

    expect(NativeModules.RNHapticFeedback.trigger).toHaveBeenLastCalledWith(expectedType, {enableVibrateFallback: false, ignoreAndroidSystemSettings: false});
});
