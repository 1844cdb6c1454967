import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {Chip, SectionLabel} from 'app/components';
import {getPage} from '../docsContent';
import {usePageOpener} from '../usePageOpener';

/**
 * The "See also" section of a page.
 * @param {{links: import('core/docs/docsModel').Page['relatedLinks']}} props
 */
export function RelatedLinks({links}) {
    const {t} = useTranslation('docs');
    const openPage = usePageOpener();

    return (
        <>
            <SectionLabel>{t('seeAlso')}</SectionLabel>
            <View style={styles.chips}>
                {links.map(({pageId, commandName}) => (
                    <Chip
                        key={commandName ?? pageId}
                        label={commandName ?? getPage(pageId).title}
                        isCode={Boolean(commandName)}
                        onPress={() => openPage({pageId})}
                    />
                ))}
            </View>
        </>
    );
}

const styles = StyleSheet.create({
    chips: {flexDirection: 'row', flexWrap: 'wrap', gap: 8},
});
