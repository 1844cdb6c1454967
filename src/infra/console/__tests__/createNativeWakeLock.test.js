import 'test/console/nativeConsoleModules';
import {NativeModules} from 'react-native';
import {createNativeWakeLock} from '../createNativeWakeLock';

const {activate, deactivate} = NativeModules.ReactNativeKCKeepAwake;

beforeEach(() => jest.clearAllMocks());

it('keeps the display on once acquired', () => {
    createNativeWakeLock().acquire();

    expect(activate).toHaveBeenCalledTimes(1);
    expect(deactivate).not.toHaveBeenCalled();
});

it('lets the display sleep once released', () => {
    const release = createNativeWakeLock().acquire();

    release();

    expect(deactivate).toHaveBeenCalledTimes(1);
});
