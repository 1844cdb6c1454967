import {useNavigation} from '@react-navigation/native';
import {BookOpen, Ellipsis, Palette, Settings, Trash2} from 'lucide-react-native';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {ActionSheet, IconButton, Wordmark} from 'app/components';
import {useProgramActions} from 'app/hooks/useProgramActions';
import {useSheetState} from 'app/hooks/useSheetState';
import {SCREEN_PADDING} from 'app/theme';

/** The wordmark, with the ways to Docs, Settings and the Library's rarer actions. */
export function LibraryHeader() {
    const {t} = useTranslation('library');
    const navigation = useNavigation();
    const {createProgram} = useProgramActions();
    const menu = useSheetState();
    const menuActions = [
        {icon: Palette, label: t('newAssetPack'), description: t('newAssetPackHint'), onPress: () => createProgram('asset')},
        {icon: Trash2, label: t('deleted.title'), description: t('deleted.hint'), onPress: () => navigation.navigate('RecentlyDeleted')},
    ];

    return (
        <View style={styles.header}>
            <View style={styles.wordmark}>
                <Wordmark />
            </View>
            <IconButton icon={BookOpen} label={t('docs')} onPress={() => navigation.navigate('Docs')} />
            <IconButton icon={Settings} label={t('settings')} onPress={() => navigation.navigate('Settings')} />
            <IconButton icon={Ellipsis} label={t('libraryMenu')} onPress={menu.open} />
            <ActionSheet title={t('title')} visible={menu.visible} actions={menuActions} onClose={menu.close} />
        </View>
    );
}

const styles = StyleSheet.create({
    header: {flexDirection: 'row', alignItems: 'center', minHeight: 56, paddingLeft: SCREEN_PADDING, paddingRight: 8},
    wordmark: {flex: 1},
});
