import {Download, Globe, Plus} from 'lucide-react-native';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {BottomBar, Button, ButtonRow, Screen} from 'app/components';
import {useProgramActions} from 'app/hooks/useProgramActions';
import {useProgramSummaries} from 'app/hooks/useProgramSummaries';
import {useSheetState} from 'app/hooks/useSheetState';
import {ImportSheets} from 'app/screens/import/ImportSheets';
import {SyncBanner} from 'app/screens/sync/SyncBanner';
import {SyncPrompts} from 'app/screens/sync/SyncPrompts';
import {EmptyLibrary} from './EmptyLibrary';
import {LibraryHeader} from './LibraryHeader';
import {ProgramGrid} from './ProgramGrid';
import {ProgramMenu} from './ProgramMenu';

/** The home screen: the user's programs as cartridges. */
export function LibraryScreen({navigation}) {
    const {t} = useTranslation('library');
    const summaries = useProgramSummaries();
    const {createProgram} = useProgramActions();
    const importSheet = useSheetState();
    const programMenu = useSheetState();

    return (
        <Screen>
            <SyncPrompts>
                <LibraryHeader />
                <SyncBanner style={styles.banner} />
                {summaries.length === 0 ? (
                    <EmptyLibrary onImport={importSheet.open} />
                ) : (
                    <>
                        <ProgramGrid summaries={summaries} onOpenMenu={programMenu.open} />
                        <BottomBar>
                            <ButtonRow>
                                <Button variant="secondary" icon={Globe} label={t('gallery')} onPress={() => navigation.navigate('Gallery')} />
                                <Button variant="secondary" icon={Download} label={t('import')} onPress={importSheet.open} />
                                <Button icon={Plus} label={t('new')} onPress={() => createProgram('game')} />
                            </ButtonRow>
                        </BottomBar>
                    </>
                )}
                {programMenu.value && <ProgramMenu summary={programMenu.value} visible={programMenu.visible} onClose={programMenu.close} />}
                <ImportSheets visible={importSheet.visible} onClose={importSheet.close} />
            </SyncPrompts>
        </Screen>
    );
}

const styles = StyleSheet.create({
    banner: {marginBottom: 12},
});
