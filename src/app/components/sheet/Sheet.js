import {useEffect, useEffectEvent, useState} from 'react';
import {Animated, Easing, KeyboardAvoidingView, Modal, Platform, Pressable, StyleSheet} from 'react-native';
import {GestureHandlerRootView} from 'react-native-gesture-handler';
import {useAnimationDuration} from 'app/hooks/useAnimationDuration';
import {ToastOutlet} from 'app/providers/ToastProvider';
import {createStyleHook} from 'app/theme';
import {SheetPanel} from './SheetPanel';
import {SheetStack, useSheetStackEntry} from './SheetStack';

const SLIDE_DURATION_MS = 180;

/**
 * A panel that slides up over the screen. Its content scrolls and stays above the keyboard.
 * @param {object} props
 * @param {boolean} props.visible
 * @param {() => void} props.onClose Called on a tap outside, a drag down and Android's back button.
 * @param {() => void} [props.onClosed] Called once the sheet is gone. Open a system picker or share sheet from here.
 * @param {string} [props.title]
 * @param {string} [props.message] Secondary text under the title.
 * @param {import('react').ReactNode} [props.icon] Shown before the title.
 * @param {string} [props.label] The accessibility label, if it is not `title`.
 * @param {import('react').ReactNode} [props.footer] Stays visible under the scrolling content.
 * @param {boolean} [props.isScrollable] Pass false if `children` is a list that scrolls by itself.
 */
export function Sheet({visible, onClose, onClosed, label, ...panelProps}) {
    const styles = useStyles();
    const duration = useAnimationDuration(SLIDE_DURATION_MS);
    const {isPresented, isTopmost, releasePresentation} = useSheetStackEntry(visible);
    const [isDismissing, setIsDismissing] = useState(false);
    const [progress] = useState(() => new Animated.Value(0));

    function finishDismissal() {
        setIsDismissing(false);
        releasePresentation();
        if (!visible) {
            onClosed?.();
        }
    }

    // Only iOS dismisses a modal asynchronously, and reports the end through onDismiss.
    const dismissModal = useEffectEvent(() => (Platform.OS === 'ios' ? setIsDismissing(true) : finishDismissal()));

    useEffect(() => {
        if (isPresented) {
            const slide = Animated.timing(progress, {toValue: isTopmost ? 1 : 0, duration, easing: Easing.out(Easing.cubic), useNativeDriver: true});
            slide.start(({finished}) => finished && !isTopmost && dismissModal());
            return () => slide.stop();
        }
    }, [duration, isPresented, isTopmost, progress]);

    if (!isPresented) {
        return null;
    }
    return (
        <Modal
            transparent
            statusBarTranslucent
            navigationBarTranslucent
            supportedOrientations={['portrait', 'portrait-upside-down', 'landscape']}
            aria-label={label ?? panelProps.title}
            visible={!isDismissing}
            onRequestClose={onClose}
            onDismiss={finishDismissal}>
            <GestureHandlerRootView>
                <SheetStack>
                    <Animated.View style={[StyleSheet.absoluteFill, styles.backdrop, {opacity: progress}]} />
                    <KeyboardAvoidingView behavior="padding" style={[styles.container, !visible && styles.closing]}>
                        <Pressable accessible={false} tabIndex={-1} style={StyleSheet.absoluteFill} onPress={onClose} />
                        <SheetPanel progress={progress} onClose={onClose} {...panelProps} />
                    </KeyboardAvoidingView>
                    <ToastOutlet />
                </SheetStack>
            </GestureHandlerRootView>
        </Modal>
    );
}

const useStyles = createStyleHook(({colors}) => ({
    backdrop: {backgroundColor: colors.backdrop},
    container: {flex: 1, justifyContent: 'flex-end'},
    // The second tap of a double tap must not repeat the action that closed the sheet.
    closing: {pointerEvents: 'none'},
}));
