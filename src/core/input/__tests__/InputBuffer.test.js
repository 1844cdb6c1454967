import {BUTTON_BITS} from '../gamepad';
import {InputBuffer, MAX_QUEUED_KEYS} from '../InputBuffer';

const {a, b, left} = BUTTON_BITS;

let input;

beforeEach(() => {
    input = new InputBuffer();
});

const takeFrames = (frameCount) => Array.from({length: frameCount}, () => input.takeFrameInput(true));
const takeButtons = (frameCount) => takeFrames(frameCount).map(({gamepads}) => gamepads[0]);
const takeTouches = (frameCount) => takeFrames(frameCount).map(({touch}) => touch);
const takeKeys = (frameCount) => takeFrames(frameCount).map(({key}) => key);

describe('buttons', () => {
    it('shows a tap shorter than a frame for one frame', () => {
        input.setButtons('pad', a);
        input.setButtons('pad', 0);

        expect(takeButtons(2)).toEqual([a, 0]);
    });

    it('keeps two taps between frames apart', () => {
        [a, 0, a, 0].forEach((bits) => input.setButtons('pad', bits));

        expect(takeButtons(4)).toEqual([a, 0, a, 0]);
    });

    it('shows presses of different buttons in the same frame', () => {
        input.setButtons('dpad', left);
        input.setButtons('pad', a);
        input.setButtons('pad', a | b);

        expect(takeButtons(1)).toEqual([left | a | b]);
    });

    it('holds a button until every source releases it', () => {
        input.setButtons('pad', a);
        input.setButtons('hardware', a);
        input.setButtons('pad', 0);

        expect(takeButtons(2)).toEqual([a, a]);
    });
});

describe('touch', () => {
    it('shows a tap shorter than a frame for one frame', () => {
        input.setTouch({x: 1, y: 2});
        input.setTouch(null);

        expect(takeTouches(2)).toEqual([{x: 1, y: 2}, null]);
    });

    it('keeps the first and last point of a stroke and skips stale moves', () => {
        [1, 2, 3, 4].forEach((x) => input.setTouch({x, y: 0}));
        input.setTouch(null);

        expect(takeTouches(3)).toEqual([{x: 1, y: 0}, {x: 4, y: 0}, null]);
    });
});

describe('keys', () => {
    it('delivers one key a frame, in order', () => {
        [65, 66].forEach((key) => input.enqueueKey(key));

        expect(takeKeys(3)).toEqual([65, 66, 0]);
    });

    it('keeps a key until the program can accept it', () => {
        input.enqueueKey(65);

        const refusedKey = input.takeFrameInput(false).key;

        expect([refusedKey, ...takeKeys(1)]).toEqual([0, 65]);
    });

    it('bounds the queue', () => {
        for (let index = 0; index <= MAX_QUEUED_KEYS; index++) {
            input.enqueueKey(65);
        }

        expect(takeKeys(MAX_QUEUED_KEYS + 1).filter(Boolean)).toHaveLength(MAX_QUEUED_KEYS);
    });
});

it('sends Start for exactly one frame', () => {
    input.pressStart();

    expect(takeFrames(2).map(({pause}) => pause)).toEqual([true, false]);
});

it('releases everything on reset', () => {
    input.setButtons('pad', a);
    input.setTouch({x: 1, y: 1});
    input.enqueueKey(65);

    input.reset();

    expect(input.takeFrameInput(true)).toEqual({gamepads: [0, 0], touch: null, key: 0, pause: false});
});
