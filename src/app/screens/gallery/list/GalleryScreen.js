import {Gamepad2, Palette, Search, SearchX, Upload} from 'lucide-react-native';
import {useMemo, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {ActivityIndicator, StyleSheet, View} from 'react-native';
import {MAX_FIELD_LENGTHS} from 'core/gallery/galleryForms';
import {Button, Header, IconButton, Screen, SearchField, StateView} from 'app/components';
import {useDebouncedValue} from 'app/hooks/useDebouncedValue';
import {useServices} from 'app/providers/ServicesProvider';
import {SCREEN_PADDING, useTheme} from 'app/theme';
import {useIsOffline} from '../useIsOffline';
import {GalleryFilters} from './GalleryFilters';
import {ItemGrid} from './ItemGrid';
import {useItemList} from './useItemList';

const SEARCH_DELAY_MS = 300;
const TAB_ICONS = {programs: Gamepad2, assets: Palette};

function BrowsingHeader({query, onSearch, onPublish}) {
    const {t} = useTranslation('gallery');
    const {colors} = useTheme();
    const isOffline = useIsOffline(query);

    return (
        <Header title={t('title')} style={styles.browsingHeader}>
            {query.isRefetching && <ActivityIndicator aria-label={t('updating')} color={colors.textSecondary} />}
            <IconButton icon={Search} label={t('search.open')} onPress={onSearch} />
            <Button variant="secondary" size="small" icon={Upload} label={t('publish.action')} disabled={isOffline} onPress={onPublish} />
        </Header>
    );
}

function SearchHeader({text, onChangeText, onCancel}) {
    const {t} = useTranslation('gallery');

    return (
        <View style={styles.searchHeader}>
            <SearchField
                autoFocus
                placeholder={t('search.placeholder')}
                maxLength={MAX_FIELD_LENGTHS.searchText}
                value={text}
                style={styles.searchField}
                onChangeText={onChangeText}
            />
            <Button variant="link" label={t('common:cancel')} onPress={onCancel} />
        </View>
    );
}

/** The published programs and asset packs. A search covers both tabs. */
export function GalleryScreen({navigation}) {
    const {t} = useTranslation('gallery');
    const {galleryQueries} = useServices();
    const [filter, setFilter] = useState({tab: 'programs', sort: 'new'});
    const [isSearchOpen, setIsSearchOpen] = useState(false);
    const [typedText, setTypedText] = useState('');
    const debouncedText = useDebouncedValue(typedText.trim(), SEARCH_DELAY_MS);
    const searchText = typedText === '' ? '' : debouncedText;
    const queryOptions = useMemo(
        () => (searchText ? galleryQueries.buildSearchQuery({q: searchText, sort: filter.sort}) : galleryQueries.buildFeedQuery(filter)),
        [filter, galleryQueries, searchText],
    );
    const list = useItemList(queryOptions);

    function closeSearch() {
        setIsSearchOpen(false);
        setTypedText('');
    }

    const emptyState = searchText ? (
        <StateView icon={SearchX} title={t('search.emptyTitle')} message={t('search.emptyMessage', {searchText})} />
    ) : (
        <StateView icon={TAB_ICONS[filter.tab]} title={t(`empty.${filter.tab}`)} message={t('empty.message')} />
    );

    return (
        <Screen>
            {isSearchOpen ? (
                <SearchHeader text={typedText} onChangeText={setTypedText} onCancel={closeSearch} />
            ) : (
                <BrowsingHeader query={list.query} onSearch={() => setIsSearchOpen(true)} onPublish={() => navigation.navigate('Publish')} />
            )}
            <ItemGrid
                key={searchText}
                list={list}
                emptyState={emptyState}
                header={<GalleryFilters filter={filter} hasTabs={!searchText} onChange={setFilter} />}
            />
        </Screen>
    );
}

const styles = StyleSheet.create({
    browsingHeader: {paddingRight: SCREEN_PADDING},
    searchHeader: {flexDirection: 'row', alignItems: 'center', gap: 8, minHeight: 56, paddingLeft: SCREEN_PADDING, paddingRight: 12},
    searchField: {flex: 1},
});
