import {View} from 'react-native';
import {createStyleHook} from 'app/theme';
import {Text} from './Text';

/**
 * A small label in pixel type, such as a program's kind.
 * @param {{children: string, color?: string}} props `color` is a key of `theme.colors`.
 */
export function Tag({children, color = 'textSecondary', style}) {
    const styles = useStyles();

    return (
        <View style={[styles.tag, style]}>
            <Text variant="pixel" color={color} numberOfLines={1}>
                {children}
            </Text>
        </View>
    );
}

const useStyles = createStyleHook(({colors}) => ({
    tag: {paddingHorizontal: 6, paddingVertical: 2, borderRadius: 5, backgroundColor: colors.control},
}));
