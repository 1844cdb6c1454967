import {useNavigation} from '@react-navigation/native';
import {Ellipsis, FileX, Play, Plus, Share, Trash2, Upload} from 'lucide-react-native';
import {useState, useSyncExternalStore} from 'react';
import {useTranslation} from 'react-i18next';
import {BottomBar, Button, ButtonRow, Header, IconButton, LoadStateView, Screen, ScrollContent, StateView} from 'app/components';
import {useServices} from 'app/providers/ServicesProvider';
import {UnloadedProgramHeader} from 'app/screens/library/UnloadedProgramHeader';
import {DataSheets} from './DataSheets';
import {DiskSection} from './DiskSection';
import {ToolCards} from './ToolCards';
import {useStoredProgram} from './useStoredProgram';

function PackActions({programId}) {
    const {t} = useTranslation('tools');
    const navigation = useNavigation();

    return (
        <BottomBar>
            <ButtonRow>
                <Button variant="secondary" icon={Upload} label={t('data.publish')} onPress={() => navigation.navigate('Publish', {programId})} />
                <Button
                    icon={Play}
                    label={t('data.preview')}
                    onPress={() => navigation.navigate('Console', {programRef: {source: 'library', id: programId}})}
                />
            </ButtonRow>
        </BottomBar>
    );
}

function ProgramData({program}) {
    const {t} = useTranslation('tools');
    const [sheetName, setSheetName] = useState(null);

    return (
        <Screen>
            <Header title={program.name} subtitle={t('data.subtitle', {context: program.kind})}>
                <IconButton icon={Share} label={t('data.send')} onPress={() => setSheetName('send')} />
                <IconButton icon={Ellipsis} label={t('data.more')} onPress={() => setSheetName('menu')} />
            </Header>
            <ScrollContent>
                <ToolCards programId={program.id} />
                <DiskSection program={program} />
                <Button variant="secondary" icon={Plus} label={t('data.add')} onPress={() => setSheetName('addData')} />
            </ScrollContent>
            {program.kind === 'asset' && <PackActions programId={program.id} />}
            <DataSheets program={program} sheetName={sheetName} onChangeSheet={setSheetName} />
        </Screen>
    );
}

function DeletedState() {
    const {t} = useTranslation('tools');
    const navigation = useNavigation();

    return (
        <StateView icon={Trash2} title={t('data.deletedTitle')} message={t('data.deletedMessage')}>
            <Button label={t('library:deleted.title')} onPress={() => navigation.navigate('RecentlyDeleted')} />
        </StateView>
    );
}

/** The pictures and sounds of `route.params.programId`. An asset pack opens here in place of the Editor. */
export function ProgramDataScreen({route}) {
    const {t} = useTranslation('tools');
    const {value: program, error, reload} = useStoredProgram(route.params.programId);
    const {programStore} = useServices();
    const isDeleted = useSyncExternalStore(programStore.subscribe, programStore.getDeletedSummaries).some(({id}) => id === route.params.programId);

    if (program) {
        return <ProgramData key={program.id} program={program} />;
    }
    return (
        <Screen>
            <UnloadedProgramHeader programId={route.params.programId} isLoading={!error} />
            {isDeleted ? (
                <DeletedState />
            ) : (
                <LoadStateView error={error} icon={FileX} title={t('data.loadFailureTitle')} message={t('data.loadFailureMessage')} onRetry={reload} />
            )}
        </Screen>
    );
}
