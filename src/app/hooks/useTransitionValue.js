import {useEffect, useState} from 'react';
import {Animated, Easing} from 'react-native';
import {useAnimationDuration} from './useAnimationDuration';

/**
 * Returns a value for an opacity or a transform that eases to `targetValue` whenever that changes.
 * @param {number} targetValue
 * @param {{initialValue?: number, durationMs?: number}} [options]
 * @returns {Animated.Value}
 */
export function useTransitionValue(targetValue, {initialValue = targetValue, durationMs = 160} = {}) {
    const duration = useAnimationDuration(durationMs);
    const [value] = useState(() => new Animated.Value(initialValue));

    useEffect(() => {
        const transition = Animated.timing(value, {toValue: targetValue, duration, easing: Easing.out(Easing.cubic), useNativeDriver: true});
        transition.start();
        return () => transition.stop();
    }, [duration, targetValue, value]);

    return value;
}
