import {useTranslation} from 'react-i18next';
import {StyleSheet, useWindowDimensions, View} from 'react-native';
import {Cartridge, Text} from 'app/components';
import {listBuiltInPrograms} from 'app/content/builtInPrograms';
import {MAX_CONTENT_WIDTH} from 'app/theme';

const CELL_PADDING = 6;

/**
 * The built-in example programs, as a grid of cartridges.
 * @param {{onOpenProgram: (program: import('app/content/builtInPrograms').BuiltInProgramSummary) => void}} props
 */
export function ExamplesTab({onOpenProgram}) {
    const {t} = useTranslation('docs');
    const columnCount = useWindowDimensions().width >= MAX_CONTENT_WIDTH ? 3 : 2;

    return (
        <>
            <Text color="textSecondary">{t('examples.hint')}</Text>
            <View style={styles.grid}>
                {listBuiltInPrograms('examples').map((program) => (
                    <View key={program.id} style={[styles.cell, {width: `${100 / columnCount}%`}]}>
                        <Cartridge title={program.name} caption={program.summary} thumbnailUri={program.thumbnailUri} onPress={() => onOpenProgram(program)} />
                    </View>
                ))}
            </View>
        </>
    );
}

const styles = StyleSheet.create({
    grid: {flexDirection: 'row', flexWrap: 'wrap', margin: -CELL_PADDING},
    cell: {padding: CELL_PADDING},
});
