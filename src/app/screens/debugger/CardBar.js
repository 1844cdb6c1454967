import {View} from 'react-native';
import {createStyleHook} from 'app/theme';

/**
 * The header or footer row of a `Card`.
 * @param {{isFooter?: boolean} & import('react-native').ViewProps} props
 */
export function CardBar({isFooter = false, style, ...viewProps}) {
    const styles = useStyles();

    return <View style={[styles.bar, isFooter ? styles.footer : styles.header, style]} {...viewProps} />;
}

const useStyles = createStyleHook(({colors}) => ({
    bar: {
        flexDirection: 'row',
        alignItems: 'center',
        justifyContent: 'space-between',
        gap: 10,
        minHeight: 40,
        paddingHorizontal: 14,
        borderColor: colors.outline,
    },
    header: {borderBottomWidth: 1},
    footer: {borderTopWidth: 1},
}));
