import {useIsFocused, useNavigation} from '@react-navigation/native';
import {useState, useSyncExternalStore} from 'react';
import {useTranslation} from 'react-i18next';
import {describeNotice} from './describeNotice';
import {Handheld} from './Handheld';
import {openSourceLine} from './openSourceLine';
import {useDiscardGuard} from './session/useDiscardGuard';
import {usePlayback} from './session/usePlayback';
import {useRunSharing} from './session/useRunSharing';
import {DiscardSheet} from './sheets/DiscardSheet';
import {ErrorSheet} from './sheets/ErrorSheet';
import {PauseSheet} from './sheets/PauseSheet';

/**
 * The handheld and its sheets around an open session. The program runs while no sheet is open.
 * @param {{session: import('core/playback/RunSession').RunSession, programRef: object}} props
 */
export function ConsoleRun({session, programRef}) {
    const {t} = useTranslation('console');
    const navigation = useNavigation();
    const isFocused = useIsFocused();
    const runState = useSyncExternalStore(session.subscribe, session.getState);
    const [isMenuOpen, setIsMenuOpen] = useState(false);
    const [dismissedError, setDismissedError] = useState(null);
    const discardGuard = useDiscardGuard(session, runState.hasUnsavedChanges);
    const sharing = useRunSharing(session);

    const openMenu = () => setIsMenuOpen(true);
    const exit = () => navigation.goBack();
    const isPlaying = isFocused && !runState.error && !isMenuOpen && !discardGuard.isAsking && !sharing.isSharingScreenshot;
    usePlayback(session, {isPlaying, keepsDisplayAwake: runState.state !== 'ended', onPauseRequest: openMenu});

    function closeMenu() {
        sharing.cancelGif();
        setIsMenuOpen(false);
    }

    function restart() {
        discardGuard.runAfterConfirmation(() => {
            session.restart();
            closeMenu();
        });
    }

    function resetSaveData() {
        discardGuard.runAfterConfirmation(() => {
            session.resetSaveData();
            closeMenu();
        });
    }

    const diskOwner = session.storage.disk.owner;
    const notice = describeNotice(runState, diskOwner, t, {restart, retrySave: () => session.retrySave(), showError: () => setDismissedError(null)});

    return (
        <>
            <Handheld
                session={session}
                runState={runState}
                isPlaying={isPlaying}
                notice={notice}
                onExit={exit}
                onPause={openMenu}
                onScreenshot={() => sharing.shareScreenshot({onFinish: openMenu})}
            />
            <PauseSheet
                visible={isMenuOpen}
                session={session}
                sharing={sharing}
                hasSaveData={runState.hasSaveData}
                onResume={closeMenu}
                onRestart={restart}
                onReset={resetSaveData}
                onExit={exit}
            />
            <ErrorSheet
                error={runState.error === dismissedError ? null : runState.error}
                sourceCode={session.program.sourceCode}
                onClose={() => setDismissedError(runState.error)}
                onGoToLine={(line) => openSourceLine(navigation, programRef, line)}
                onRestart={runState.isCompiled ? restart : undefined}
                onExit={exit}
            />
            <DiscardSheet guard={discardGuard} diskOwner={diskOwner} />
        </>
    );
}
