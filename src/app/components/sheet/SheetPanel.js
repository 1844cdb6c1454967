import {useState} from 'react';
import {Animated, ScrollView, useWindowDimensions, View} from 'react-native';
import {GestureDetector, usePanGesture} from 'react-native-gesture-handler';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {createStyleHook, RADIUS, SCREEN_PADDING} from 'app/theme';
import {Text} from '../Text';

const CLOSING_DRAG_DISTANCE = 80;

/**
 * The visible part of a `Sheet`, which documents the props. Its top can be dragged down.
 * @param {{progress: Animated.Value}} props `progress` runs from 0 (off screen) to 1 (open).
 */
export function SheetPanel({progress, onClose, title, message, icon, footer, isScrollable = true, children}) {
    const styles = useStyles();
    const insets = useSafeAreaInsets();
    const windowHeight = useWindowDimensions().height;
    const [dragOffset] = useState(() => new Animated.Value(0));
    const dragGesture = usePanGesture({
        onUpdate: ({translationY}) => dragOffset.setValue(Math.max(0, translationY)),
        onDeactivate: ({translationY}) => {
            Animated.spring(dragOffset, {toValue: 0, bounciness: 0, useNativeDriver: true}).start();
            if (translationY > CLOSING_DRAG_DISTANCE) {
                onClose();
            }
        },
    });
    const translateY = Animated.add(progress.interpolate({inputRange: [0, 1], outputRange: [windowHeight, 0]}), dragOffset);
    const content = (
        <>
            {Boolean(message) && <Text color="textSecondary">{message}</Text>}
            {children}
        </>
    );

    return (
        <Animated.View
            onAccessibilityEscape={onClose}
            style={[styles.panel, {marginTop: insets.top + 12, paddingBottom: Math.max(insets.bottom, SCREEN_PADDING), transform: [{translateY}]}]}>
            <GestureDetector gesture={dragGesture}>
                <View collapsable={false} style={styles.top}>
                    <View style={styles.handle} />
                    {Boolean(title) && (
                        <View style={styles.titleRow}>
                            {icon}
                            <Text role="heading" variant="title" numberOfLines={3} style={styles.title}>
                                {title}
                            </Text>
                        </View>
                    )}
                </View>
            </GestureDetector>
            {isScrollable ? (
                <ScrollView alwaysBounceVertical={false} keyboardShouldPersistTaps="handled" style={styles.body} contentContainerStyle={styles.column}>
                    {content}
                </ScrollView>
            ) : (
                <View style={[styles.body, styles.column]}>{content}</View>
            )}
            {footer && <View style={[styles.column, styles.footer]}>{footer}</View>}
        </Animated.View>
    );
}

const useStyles = createStyleHook(({colors}) => ({
    panel: {
        flexShrink: 1,
        width: '100%',
        maxWidth: 520,
        alignSelf: 'center',
        backgroundColor: colors.canvas,
        borderTopLeftRadius: RADIUS.sheet,
        borderTopRightRadius: RADIUS.sheet,
        boxShadow: `0 0 0 1px ${colors.outline}`,
    },
    top: {gap: 16, paddingHorizontal: SCREEN_PADDING, paddingTop: 8, paddingBottom: 12},
    handle: {alignSelf: 'center', width: 36, height: 4, borderRadius: 2, backgroundColor: colors.outline},
    titleRow: {flexDirection: 'row', alignItems: 'center', gap: 12},
    title: {flex: 1},
    body: {flexGrow: 0, flexShrink: 1},
    column: {gap: 12, paddingHorizontal: SCREEN_PADDING},
    footer: {paddingTop: 12},
}));
