import {Children} from 'react';
import {View} from 'react-native';
import {createStyleHook, RADIUS} from 'app/theme';

/**
 * An outlined panel without padding.
 * @param {import('react-native').ViewProps} props
 */
export function Card({style, ...viewProps}) {
    const styles = useStyles();

    return <View style={[styles.card, style]} {...viewProps} />;
}

/**
 * A `Card` with a divider between each two children.
 * @param {import('react-native').ViewProps} props
 */
export function ListCard({children, ...cardProps}) {
    const styles = useStyles();

    return (
        <Card {...cardProps}>
            {Children.toArray(children).map((row, index) => (
                <View key={row.key} style={index > 0 && styles.dividedRow}>
                    {row}
                </View>
            ))}
        </Card>
    );
}

const useStyles = createStyleHook(({colors}) => ({
    card: {backgroundColor: colors.panel, borderColor: colors.outline, borderWidth: 1, borderRadius: RADIUS.card, overflow: 'hidden'},
    dividedRow: {borderTopWidth: 1, borderTopColor: colors.outline},
}));
