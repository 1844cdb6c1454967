import {useEffect, useState} from 'react';
import {AccessibilityInfo} from 'react-native';

/**
 * @param {number} durationMs
 * @returns {number} `durationMs`, or 0 if the user has asked the system for reduced motion.
 */
export function useAnimationDuration(durationMs) {
    const [isMotionReduced, setIsMotionReduced] = useState(false);

    useEffect(() => {
        AccessibilityInfo.isReduceMotionEnabled().then(setIsMotionReduced);
        const subscription = AccessibilityInfo.addEventListener('reduceMotionChanged', setIsMotionReduced);
        return () => subscription.remove();
    }, []);

    return isMotionReduced ? 0 : durationMs;
}
