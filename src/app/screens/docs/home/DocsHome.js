import {useDeferredValue, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {MAX_QUERY_LENGTH} from 'core/docs/search';
import {Header, Screen, ScrollContent, SearchField, SegmentedControl} from 'app/components';
import {useSheetState} from 'app/hooks/useSheetState';
import {ExampleSheet} from 'app/screens/library/ExampleSheet';
import {MAX_CONTENT_WIDTH, SCREEN_PADDING} from 'app/theme';
import {prepareSearch} from '../docsContent';
import {ExamplesTab} from './ExamplesTab';
import {ReferenceTab} from './ReferenceTab';
import {SearchResults} from './SearchResults';
import {TutorialTab} from './TutorialTab';

const TABS = ['tutorial', 'reference', 'examples'];

/**
 * The search field above the three tabs, which give way to the results while there is a query.
 * @param {{shouldFocusSearch?: boolean}} props
 */
export function DocsHome({shouldFocusSearch = false}) {
    const {t} = useTranslation('docs');
    const [tab, setTab] = useState(TABS[0]);
    const [searchText, setSearchText] = useState('');
    const query = useDeferredValue(searchText.trim());
    const exampleSheet = useSheetState();

    return (
        <Screen>
            <Header title={t('title')} />
            <View style={styles.search}>
                <SearchField
                    autoFocus={shouldFocusSearch}
                    maxLength={MAX_QUERY_LENGTH}
                    placeholder={t('search.placeholder')}
                    value={searchText}
                    onChangeText={setSearchText}
                    onFocus={prepareSearch}
                />
            </View>
            {query ? (
                <SearchResults query={query} onOpenProgram={exampleSheet.open} />
            ) : (
                <ScrollContent keyboardDismissMode="on-drag">
                    <SegmentedControl label={t('title')} options={TABS.map((value) => ({value, label: t(`tabs.${value}`)}))} value={tab} onChange={setTab} />
                    {tab === 'tutorial' && <TutorialTab onShowExamples={() => setTab('examples')} />}
                    {tab === 'reference' && <ReferenceTab />}
                    {tab === 'examples' && <ExamplesTab onOpenProgram={exampleSheet.open} />}
                </ScrollContent>
            )}
            {exampleSheet.value && <ExampleSheet example={exampleSheet.value} visible={exampleSheet.visible} onClose={exampleSheet.close} />}
        </Screen>
    );
}

const styles = StyleSheet.create({
    search: {width: '100%', maxWidth: MAX_CONTENT_WIDTH, alignSelf: 'center', paddingHorizontal: SCREEN_PADDING, paddingBottom: 8},
});
