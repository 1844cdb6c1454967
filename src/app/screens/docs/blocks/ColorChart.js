import {View} from 'react-native';
import {formatSystemColor} from 'core/image/formatSystemColor';
import {SYSTEM_PALETTE} from 'core/machine/frame';
import {Card, Text} from 'app/components';
import {createStyleHook} from 'app/theme';

/**
 * The console's 64 colors with their numbers.
 * @param {import('./Block').BlockProps} props
 */
export function ColorChart({block}) {
    const styles = useStyles();

    return (
        <Card accessible role="img" aria-label={block.caption} style={styles.chart}>
            {SYSTEM_PALETTE.map((_, color) => (
                <View key={color} style={styles.cell}>
                    <View style={[styles.swatch, {backgroundColor: formatSystemColor(color)}]} />
                    <Text variant="footnote" color="textSecondary" align="center">
                        {color}
                    </Text>
                </View>
            ))}
        </Card>
    );
}

const useStyles = createStyleHook(({colors}) => ({
    chart: {flexDirection: 'row', flexWrap: 'wrap', padding: 10},
    cell: {width: '12.5%', gap: 2, padding: 3},
    swatch: {height: 32, borderRadius: 6, borderWidth: 1, borderColor: colors.outline},
}));
