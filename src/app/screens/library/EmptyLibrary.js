import {useNavigation} from '@react-navigation/native';
import {Globe, Plus} from 'lucide-react-native';
import {useTranslation} from 'react-i18next';
import {RefreshControl, StyleSheet, useWindowDimensions, View} from 'react-native';
import {Button, CartridgeShell, ScrollContent, StateView, Thumbnail} from 'app/components';
import {useProgramActions} from 'app/hooks/useProgramActions';
import {useSyncRefresh} from 'app/screens/sync/useSyncRefresh';
import {ExampleList} from './ExampleList';

// In a shorter window the illustration would push the buttons out of view.
const MIN_HEIGHT_FOR_ILLUSTRATION = 500;

/**
 * The Library of a fresh install.
 * @param {{onImport: () => void}} props
 */
export function EmptyLibrary({onImport}) {
    const {t} = useTranslation('library');
    const navigation = useNavigation();
    const {createProgram} = useProgramActions();
    const refreshProps = useSyncRefresh();
    const illustration = useWindowDimensions().height >= MIN_HEIGHT_FOR_ILLUSTRATION && (
        <CartridgeShell style={styles.cartridge}>
            <Thumbnail />
        </CartridgeShell>
    );

    return (
        <ScrollContent contentContainerStyle={styles.content} refreshControl={refreshProps.onRefresh && <RefreshControl {...refreshProps} />}>
            <StateView illustration={illustration} title={t('empty.title')} message={t('empty.message')} style={styles.state}>
                <Button icon={Plus} label={t('new')} onPress={() => createProgram('game')} />
                <Button variant="secondary" icon={Globe} label={t('empty.browseGallery')} onPress={() => navigation.navigate('Gallery')} />
                <View style={styles.links}>
                    <Button variant="link" size="small" label={t('empty.import')} onPress={onImport} />
                    <Button variant="link" size="small" label={t('newAssetPack')} onPress={() => createProgram('asset')} />
                </View>
            </StateView>
            <ExampleList />
        </ScrollContent>
    );
}

const styles = StyleSheet.create({
    content: {maxWidth: '100%'},
    state: {paddingHorizontal: 0},
    cartridge: {width: 132, paddingBottom: 20, marginBottom: 16, transform: [{rotate: '-6deg'}]},
    links: {width: '100%', flexDirection: 'row', justifyContent: 'center', gap: 20, marginTop: 4},
});
