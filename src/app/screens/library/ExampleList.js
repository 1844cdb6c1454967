import {useTranslation} from 'react-i18next';
import {ScrollView, StyleSheet} from 'react-native';
import {Cartridge, SectionLabel} from 'app/components';
import {listBuiltInPrograms} from 'app/content/builtInPrograms';
import {useSheetState} from 'app/hooks/useSheetState';
import {SCREEN_PADDING} from 'app/theme';
import {ExampleSheet} from './ExampleSheet';

/** The built-in examples in a row that scrolls sideways. */
export function ExampleList() {
    const {t} = useTranslation('library');
    const sheet = useSheetState();

    return (
        <>
            <SectionLabel>{t('examples.title')}</SectionLabel>
            <ScrollView horizontal showsHorizontalScrollIndicator={false} style={styles.scroller} contentContainerStyle={styles.row}>
                {listBuiltInPrograms('examples').map((example) => (
                    <Cartridge
                        key={example.id}
                        title={example.name}
                        caption={example.summary}
                        thumbnailUri={example.thumbnailUri}
                        style={styles.cartridge}
                        onPress={() => sheet.open(example)}
                    />
                ))}
            </ScrollView>
            {sheet.value && <ExampleSheet example={sheet.value} visible={sheet.visible} onClose={sheet.close} />}
        </>
    );
}

const styles = StyleSheet.create({
    scroller: {flexGrow: 0, marginHorizontal: -SCREEN_PADDING},
    row: {gap: 12, paddingHorizontal: SCREEN_PADDING},
    cartridge: {width: 150},
});
