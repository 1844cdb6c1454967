import {FileX} from 'lucide-react-native';
import {useTranslation} from 'react-i18next';
import {getProgramKey} from 'core/program/programRef';
import {LoadStateView, Screen} from 'app/components';
import {UnloadedProgramHeader} from 'app/screens/library/UnloadedProgramHeader';
import {EditorWorkspace} from './EditorWorkspace';
import {useOpenProgram} from './hooks/useOpenProgram';

function ProgramEditor({programRef}) {
    const {t} = useTranslation('editor');
    const {value: openProgram, error, reload} = useOpenProgram(programRef);

    if (openProgram) {
        return <EditorWorkspace openProgram={openProgram} />;
    }
    return (
        <Screen>
            <UnloadedProgramHeader programId={programRef.id} isLoading={!error} />
            <LoadStateView
                error={error}
                icon={FileX}
                title={t('loadFailure.title')}
                message={t('loadFailure.message', {context: programRef.source})}
                onRetry={reload}
            />
        </Screen>
    );
}

/** The code editor. Its route has the parameters `programRef` and, to show a line or a run's error, `line` and `error`. */
export function EditorScreen({route}) {
    const {programRef} = route.params;

    return <ProgramEditor key={getProgramKey(programRef)} programRef={programRef} />;
}
