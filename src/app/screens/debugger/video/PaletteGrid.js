import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {decodePalettes} from 'core/assets/palettes';
import {formatSystemColor} from 'core/image/formatSystemColor';
import {COLORS_START} from 'core/machine/registers';
import {Card, Text} from 'app/components';
import {createStyleHook, RADIUS} from 'app/theme';

/**
 * The eight palettes, with the number of each colour.
 * @param {{memory: Uint8Array}} props
 */
export function PaletteGrid({memory}) {
    const {t} = useTranslation('debugger');
    const styles = useStyles();

    return (
        <View style={styles.grid}>
            {decodePalettes(memory.subarray(COLORS_START)).map((palette, index) => (
                <Card accessible key={index} role="img" aria-label={t('video.paletteLabel', {index, colors: palette.join(', ')})} style={styles.palette}>
                    <Text variant="smallLabel">{t('video.palette', {index})}</Text>
                    <View style={styles.colors}>
                        {palette.map((color, colorIndex) => (
                            <View key={colorIndex} style={styles.color}>
                                <View style={[styles.swatch, {backgroundColor: formatSystemColor(color)}]} />
                                <Text variant="code" color="textSecondary" align="center">
                                    {color}
                                </Text>
                            </View>
                        ))}
                    </View>
                </Card>
            ))}
        </View>
    );
}

const useStyles = createStyleHook(({colors}) => ({
    grid: {flexDirection: 'row', flexWrap: 'wrap', gap: 8},
    palette: {flexGrow: 1, flexBasis: '40%', gap: 6, paddingHorizontal: 10, paddingTop: 8, paddingBottom: 2, borderRadius: RADIUS.control},
    colors: {flexDirection: 'row', gap: 4},
    color: {flex: 1},
    swatch: {height: 28, borderRadius: 6, borderWidth: 1, borderColor: colors.outline},
}));
