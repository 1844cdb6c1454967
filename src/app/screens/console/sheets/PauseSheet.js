import {Play} from 'lucide-react-native';
import {useEffect, useEffectEvent} from 'react';
import {useTranslation} from 'react-i18next';
import {createResumeHandler} from 'core/input/createHardwareInputHandler';
import {Button, ConfirmSheet, Sheet} from 'app/components';
import {useSheetState} from 'app/hooks/useSheetState';
import {useServices} from 'app/providers/ServicesProvider';
import {PauseOptions} from './PauseOptions';
import {RestartExitRow} from './RestartExitRow';

// A sheet unmounts its content while another is presented, so no key resumes the run under a confirmation.
function ResumeButton({onResume}) {
    const {t} = useTranslation('console');
    const {hardwareInput} = useServices();
    const resumeRun = useEffectEvent(onResume);

    useEffect(() => hardwareInput.subscribe(createResumeHandler(() => resumeRun())), [hardwareInput]);

    return <Button icon={Play} label={t('menu.resume')} onPress={onResume} />;
}

/**
 * The pause menu.
 * @param {object} props
 * @param {boolean} props.visible
 * @param {import('core/playback/RunSession').RunSession} props.session
 * @param {import('../session/useRunSharing').RunSharing} props.sharing
 * @param {boolean} props.hasSaveData
 * @param {() => void} props.onResume
 * @param {() => void} props.onRestart
 * @param {() => void} props.onReset Called once the user has confirmed that the save data should go.
 * @param {() => void} props.onExit
 */
export function PauseSheet({visible, session, sharing, hasSaveData, onResume, onRestart, onReset, onExit}) {
    const {t} = useTranslation('console');
    const resetSheet = useSheetState();

    function confirmReset() {
        resetSheet.close();
        onReset();
    }

    return (
        <>
            <Sheet visible={visible} title={t('menu.title')} onClose={onResume}>
                <ResumeButton onResume={onResume} />
                <RestartExitRow onRestart={onRestart} onExit={onExit} />
                <PauseOptions session={session} sharing={sharing} onReset={hasSaveData ? () => resetSheet.open() : undefined} />
            </Sheet>
            <ConfirmSheet
                isDestructive
                visible={resetSheet.visible}
                title={t('reset.title')}
                message={t('reset.message', {name: session.program.name})}
                confirmLabel={t('reset.confirm')}
                onConfirm={confirmReset}
                onClose={resetSheet.close}
            />
        </>
    );
}
