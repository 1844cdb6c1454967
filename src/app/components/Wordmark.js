import {StyleSheet} from 'react-native';
import {Text} from './Text';

/**
 * The app's name in pixel type.
 * @param {{size?: number}} props Font size in points; multiples of 8 keep the pixels square.
 */
export function Wordmark({size = 24}) {
    const style = [styles.text, {fontSize: size, lineHeight: size * 1.25}];

    return (
        <Text role="heading" aria-label="Dotcade" variant="pixel" allowFontScaling={false} style={style}>
            <Text variant="pixel" color="accent" allowFontScaling={false} style={style}>
                DOT
            </Text>
            CADE
        </Text>
    );
}

const styles = StyleSheet.create({
    text: {letterSpacing: -2},
});
