import {useEffect, useState} from 'react';
import {Animated, StyleSheet} from 'react-native';
import {useTransitionValue} from 'app/hooks/useTransitionValue';

/** How long a part of the handheld takes to slide in or out. */
export const SLIDE_DURATION_MS = 240;

const SLIDE_DISTANCE = 240;

/**
 * A part of the handheld that slides down when it stops being visible, and is then unmounted.
 * @param {{rect: import('../layout/geometry').Rect, isVisible: boolean, children: import('react').ReactNode}} props
 */
export function SlidingView({rect, isVisible, style, children}) {
    const opacity = useTransitionValue(isVisible ? 1 : 0, {durationMs: SLIDE_DURATION_MS});
    const translateY = opacity.interpolate({inputRange: [0, 1], outputRange: [SLIDE_DISTANCE, 0]});
    const [hasSlidOut, setHasSlidOut] = useState(!isVisible);
    if (isVisible && hasSlidOut) {
        setHasSlidOut(false);
    }

    useEffect(() => {
        if (!isVisible && !hasSlidOut) {
            const timeoutId = setTimeout(() => setHasSlidOut(true), SLIDE_DURATION_MS);
            return () => clearTimeout(timeoutId);
        }
    }, [hasSlidOut, isVisible]);

    if (hasSlidOut) {
        return null;
    }
    return (
        <Animated.View aria-hidden={!isVisible} style={[styles.part, !isVisible && styles.hidden, rect, style, {opacity, transform: [{translateY}]}]}>
            {children}
        </Animated.View>
    );
}

const styles = StyleSheet.create({
    part: {position: 'absolute'},
    hidden: {pointerEvents: 'none'},
});
