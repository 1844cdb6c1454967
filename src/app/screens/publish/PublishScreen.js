import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {Header, Screen} from 'app/components';
import {useProgramSummary} from 'app/hooks/useProgramSummaries';
import {useServices} from 'app/providers/ServicesProvider';
import {SignInForm} from 'app/screens/account/SignInForm';
import {ProgramPicker} from './ProgramPicker';
import {PublishForm} from './PublishForm';
import {PublishSuccess} from './PublishSuccess';

function PublishSteps({initialProgramId}) {
    const {t} = useTranslation('gallery');
    const {session} = useServices();
    // This stays true if the sign-in expires, so that the form keeps its text.
    const [hasSignedIn, setHasSignedIn] = useState(session.getUser() !== null);
    const [programId, setProgramId] = useState(initialProgramId);
    const [result, setResult] = useState(null);
    const summary = useProgramSummary(programId);

    if (!hasSignedIn) {
        return <SignInForm reason="publish" onSignedIn={() => setHasSignedIn(true)} />;
    }
    if (result) {
        return <PublishSuccess {...result} />;
    }
    return (
        <>
            <Header title={t('publish.action')} />
            {summary ? <PublishForm summary={summary} onChangeProgram={setProgramId} onPublished={setResult} /> : <ProgramPicker onPick={setProgramId} />}
        </>
    );
}

/** Publishes a program: sign-in if needed, a choice of program unless `route.params.programId` is given, the form, then the link. */
export function PublishScreen({route}) {
    return (
        <Screen>
            <PublishSteps initialProgramId={route.params?.programId} />
        </Screen>
    );
}
