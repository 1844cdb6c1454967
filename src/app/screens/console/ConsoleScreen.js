import {CircleAlert} from 'lucide-react-native';
import {useTranslation} from 'react-i18next';
import {Header, LoadStateView, Screen} from 'app/components';
import {useTheme} from 'app/theme';
import {ConsoleRun} from './ConsoleRun';
import {useRunSession} from './session/useRunSession';

/** Runs `route.params.programRef`. A tool also gets `diskRef`, the program whose data it edits. `debug: 'start'` stops at the first line. */
export function ConsoleScreen({route}) {
    const {programRef, diskRef, debug} = route.params;
    const {t} = useTranslation('console');
    const {device} = useTheme();
    const {session, error, reload} = useRunSession(programRef, diskRef, debug);

    if (session) {
        return <ConsoleRun session={session} programRef={programRef} />;
    }
    return (
        <Screen style={!error && {backgroundColor: device.shell}}>
            <Header leading="close" />
            <LoadStateView
                error={error}
                icon={CircleAlert}
                title={t('loadFailure.title')}
                message={t('loadFailure.message', {context: programRef.source})}
                onRetry={reload}
            />
        </Screen>
    );
}
