import 'test/console/nativeConsoleModules';
import {DeviceEventEmitter, NativeModules} from 'react-native';
import {createNativeHardwareInput} from '../createNativeHardwareInput';
import {CODES_BY_HID_USAGE, CODES_BY_SCAN_CODE} from '../keyCodes';

let events;
let unsubscribe;

beforeEach(() => {
    jest.clearAllMocks();
    events = [];
    unsubscribe = createNativeHardwareInput().subscribe((event) => events.push(event));
});

afterEach(() => unsubscribe());

it.each([
    ['ArrowUp', 0x52, 103],
    ['ArrowDown', 0x51, 108],
    ['ArrowLeft', 0x50, 105],
    ['ArrowRight', 0x4f, 106],
    ['KeyZ', 0x1d, 44],
    ['KeyX', 0x1b, 45],
    ['Digit0', 0x27, 11],
    ['Enter', 0x28, 28],
    ['Backspace', 0x2a, 14],
    ['Space', 0x2c, 57],
    ['Slash', 0x38, 53],
    ['Numpad0', 0x62, 82],
])('names %s on iOS (usage %d) and Android (scan code %d)', (expectedCode, hidUsage, scanCode) => {
    DeviceEventEmitter.emit('hardwareKey', {type: 'down', hidUsage, text: ''});
    DeviceEventEmitter.emit('hardwareKey', {type: 'down', scanCode, text: ''});

    expect(events.map(({code}) => code)).toEqual([expectedCode, expectedCode]);
});

it('knows the same keys on both platforms', () => {
    expect(new Set(CODES_BY_SCAN_CODE.values())).toEqual(new Set(CODES_BY_HID_USAGE.values()));
});

it('keeps the text of a key that it cannot name', () => {
    DeviceEventEmitter.emit('hardwareKey', {type: 'down', hidUsage: 0x87, text: '_'});

    expect(events).toEqual([{type: 'down', code: 'Unidentified', text: '_'}]);
});

it('releases the buttons of a controller that disconnects', () => {
    DeviceEventEmitter.emit('hardwareControllerChange', {playerIndex: 0, controls: {hatX: 1}});
    DeviceEventEmitter.emit('hardwareControllerDisconnect');

    expect(events.map(({type, code}) => `${type} ${code}`)).toEqual(['down Controller1Right', 'up Controller1Right']);
});

it('returns the keyboard to other views on unsubscribe', () => {
    const {addListener, removeListeners} = NativeModules.HardwareInput;

    unsubscribe();

    expect(addListener).toHaveBeenCalledTimes(3);
    expect(removeListeners.mock.calls).toEqual([[1], [1], [1]]);
});
