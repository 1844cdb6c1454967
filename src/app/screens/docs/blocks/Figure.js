import {StyleSheet, View} from 'react-native';
import {SCREEN_WIDTH} from 'core/machine/frame';
import {Card, Text, Thumbnail} from 'app/components';

/**
 * A frame of the console above its caption, or at half that size beside it if `isCompact` is set.
 * @param {{picture: import('core/docs/docsModel').Picture, isCompact?: boolean}} props
 */
export function Figure({picture, isCompact = false}) {
    if (isCompact) {
        return (
            <View style={[styles.figure, styles.compactFigure]}>
                <Thumbnail uri={picture.uri} style={styles.compactFrame} />
                <Text variant="caption" color="textSecondary" style={styles.compactCaption}>
                    {picture.caption}
                </Text>
            </View>
        );
    }

    return (
        <View style={styles.figure}>
            <View style={styles.frame}>
                <Thumbnail uri={picture.uri} />
            </View>
            <Text variant="caption" color="textSecondary" align="center">
                {picture.caption}
            </Text>
        </View>
    );
}

/** @param {import('./Block').BlockProps} props */
export function ScreenshotCard({block}) {
    return (
        <Card>
            <Figure picture={block.picture} />
        </Card>
    );
}

const styles = StyleSheet.create({
    figure: {alignItems: 'center', gap: 10, padding: 14},
    frame: {width: '100%', maxWidth: 2 * SCREEN_WIDTH},
    compactFigure: {flexDirection: 'row', gap: 14},
    compactFrame: {width: SCREEN_WIDTH, maxWidth: '50%'},
    compactCaption: {flex: 1},
});
