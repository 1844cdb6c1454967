import {StyleSheet, View} from 'react-native';
import {useTheme} from 'app/theme';
import {Text} from './Text';

const SYNTAX_STYLES = ['keyword', 'function', 'string', 'number', 'label'];

/**
 * The initial of a handle on a tile whose colour the handle determines.
 * @param {{handle: string}} props
 */
export function Avatar({handle}) {
    const {syntax} = useTheme();
    const codeSum = [...handle].reduce((sum, character) => sum + character.codePointAt(0), 0);

    return (
        <View aria-hidden style={[styles.tile, {backgroundColor: syntax[SYNTAX_STYLES[codeSum % SYNTAX_STYLES.length]]}]}>
            <Text variant="label" color="accentText" allowFontScaling={false}>
                {handle[0].toUpperCase()}
            </Text>
        </View>
    );
}

const styles = StyleSheet.create({
    tile: {width: 34, height: 34, alignItems: 'center', justifyContent: 'center', borderRadius: 10},
});
