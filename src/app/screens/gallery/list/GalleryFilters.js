import {useNavigation} from '@react-navigation/native';
import {Flame, Sparkles, UserRound} from 'lucide-react-native';
import {useTranslation} from 'react-i18next';
import {ScrollView, StyleSheet, View} from 'react-native';
import {Chip, SegmentedControl} from 'app/components';
import {useUser} from 'app/hooks/useUser';
import {SCREEN_PADDING} from 'app/theme';

const TABS = ['programs', 'assets'];
const SORT_ICONS = {new: Sparkles, popular: Flame};

/**
 * The tabs and sort orders of the Gallery, and the way to the user's own items.
 * @param {{filter: {tab: string, sort: string}, hasTabs: boolean, onChange: (filter: {tab: string, sort: string}) => void}} props
 */
export function GalleryFilters({filter, hasTabs, onChange}) {
    const {t} = useTranslation('gallery');
    const navigation = useNavigation();
    const user = useUser();
    const tabOptions = TABS.map((value) => ({value, label: t(`tab.${value}`)}));

    return (
        <View style={styles.filters}>
            {hasTabs && <SegmentedControl options={tabOptions} value={filter.tab} onChange={(tab) => onChange({...filter, tab})} />}
            <ScrollView
                horizontal
                keyboardShouldPersistTaps="handled"
                showsHorizontalScrollIndicator={false}
                style={styles.scroller}
                contentContainerStyle={styles.chips}>
                <View role="radiogroup" aria-label={t('sort.label')} style={styles.sortOrders}>
                    {Object.entries(SORT_ICONS).map(([sort, icon]) => (
                        <Chip key={sort} icon={icon} label={t(`sort.${sort}`)} isSelected={sort === filter.sort} onPress={() => onChange({...filter, sort})} />
                    ))}
                </View>
                {user && <Chip icon={UserRound} label={t('account:ownItems')} onPress={() => navigation.navigate('GalleryAuthor', {handle: user.handle})} />}
            </ScrollView>
        </View>
    );
}

const styles = StyleSheet.create({
    filters: {gap: 8, paddingTop: 4, paddingBottom: 8},
    scroller: {marginHorizontal: -SCREEN_PADDING},
    chips: {flexGrow: 1, gap: 8, paddingHorizontal: SCREEN_PADDING, paddingVertical: 4},
    sortOrders: {flexGrow: 1, flexDirection: 'row', gap: 8},
});
