import {useEffect, useRef, useState} from 'react';
import {useHapticEffect} from './useHapticEffect';

/**
 * Connects a group of on-screen buttons to the first gamepad, with a haptic effect for each new press.
 * @param {import('core/input/InputBuffer').InputBuffer} input
 * @param {string} sourceId Names the group.
 * @param {'press' | 'tick'} hapticEffect
 * @returns {{pressedBits: number, updatePressedBits: (bits: number) => void, tapButton: (bit: number) => void}}
 */
export function usePressedButtons(input, sourceId, hapticEffect) {
    const playHapticEffect = useHapticEffect();
    const [pressedBits, setPressedBits] = useState(0);
    // Several touch events can arrive before the next render.
    const latestBits = useRef(0);

    // A control that unmounts under a finger never sees that finger lift.
    useEffect(() => () => input.setButtons(sourceId, 0), [input, sourceId]);

    function updatePressedBits(bits) {
        if (bits === latestBits.current) {
            return;
        }
        input.setButtons(sourceId, bits);
        if (bits & ~latestBits.current) {
            playHapticEffect(hapticEffect);
        }
        latestBits.current = bits;
        setPressedBits(bits);
    }

    function tapButton(bit) {
        updatePressedBits(bit);
        updatePressedBits(0);
    }

    return {pressedBits, updatePressedBits, tapButton};
}
