import {NO_INPUT} from '../Emulator';

/**
 * A change of input that applies before its frame. `gamepads` and `touch` persist; `key` and `pause` last one frame.
 * @typedef {{frame: number, gamepads?: number[], touch?: number[] | null, key?: number, pause?: boolean}} InputEvent
 */

/**
 * @param {InputEvent[]} events
 * @param {number} frameCount
 * @returns {import('../FrameLoop').FrameInput[]} The input of each frame.
 */
export function expandInputs(events, frameCount) {
    const eventsByFrame = new Map();
    events.forEach((event) => eventsByFrame.set(event.frame, {...eventsByFrame.get(event.frame), ...event}));

    let {gamepads, touch} = NO_INPUT;
    return Array.from({length: frameCount}, (_, frame) => {
        const event = eventsByFrame.get(frame) ?? {};
        gamepads = event.gamepads ?? gamepads;
        if (event.touch !== undefined) {
            touch = event.touch && {x: event.touch[0], y: event.touch[1]};
        }
        return {gamepads, touch, key: event.key ?? 0, pause: event.pause ?? false};
    });
}
