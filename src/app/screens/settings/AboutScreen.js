import {Fragment} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {Header, ListCard, ListRow, Screen, ScrollContent, SectionLabel, Sheet, Tag, Text, Wordmark} from 'app/components';
import {useSheetState} from 'app/hooks/useSheetState';
import about from 'generated/about.json';

/** The app's version, and the licence of each font and library in it. */
export function AboutScreen() {
    const {t} = useTranslation('settings');
    const licenseSheet = useSheetState();

    return (
        <Screen>
            <Header title={t('about.title')} />
            <ScrollContent>
                <View style={styles.introduction}>
                    <Wordmark size={40} />
                    <Tag>{t('about.version', {version: about.version})}</Tag>
                    <Text color="textSecondary" align="center">
                        {t('about.description')}
                    </Text>
                </View>
                {['fonts', 'libraries'].map((section) => (
                    <Fragment key={section}>
                        <SectionLabel>{t(`about.${section}`)}</SectionLabel>
                        <ListCard>
                            {about[section].map((notice) => (
                                <ListRow key={notice.name} title={notice.name} value={notice.license} onPress={() => licenseSheet.open(notice)} />
                            ))}
                        </ListCard>
                    </Fragment>
                ))}
            </ScrollContent>
            <Sheet title={licenseSheet.value?.name} visible={licenseSheet.visible} onClose={licenseSheet.close}>
                <Text selectable variant="caption">
                    {licenseSheet.value?.text}
                </Text>
            </Sheet>
        </Screen>
    );
}

const styles = StyleSheet.create({
    introduction: {alignItems: 'center', gap: 12, padding: 16},
});
