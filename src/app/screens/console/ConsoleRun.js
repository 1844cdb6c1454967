import {useIsFocused, useNavigation} from '@react-navigation/native';
import {useState, useSyncExternalStore} from 'react';
import {useTranslation} from 'react-i18next';
import {DebuggerView} from 'app/screens/debugger/DebuggerView';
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
 * The handheld or the debugger, and their sheets, around an open session. The program runs while no sheet is open and the debugger has not stopped it.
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
    const {debugSession} = session;
    const openDebugger = session.canDebug() ? () => session.openDebugger() : undefined;
    const editLine = () => openSourceLine(navigation, programRef, runState.error);
    const isCovered = !isFocused || isMenuOpen || discardGuard.isAsking || sharing.isSharingScreenshot;
    const isPlaying = !isCovered && !runState.error && runState.debuggerMode !== 'stopped';
    usePlayback(session, {isPlaying, keepsDisplayAwake: runState.state !== 'ended', onPauseRequest: debugSession ? () => debugSession.pause() : openMenu});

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
    const deviceProps = {session, runState, isPlaying, notice, onExit: exit};

    return (
        <>
            {debugSession ? (
                <DebuggerView {...deviceProps} debugSession={debugSession} programRef={programRef} onRestart={restart} onEditLine={editLine} />
            ) : (
                <Handheld {...deviceProps} onPause={openMenu} onScreenshot={() => sharing.shareScreenshot({onFinish: openMenu})} onDebug={openDebugger} />
            )}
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
                error={debugSession || runState.error === dismissedError ? null : runState.error}
                sourceCode={session.program.sourceCode}
                onClose={() => setDismissedError(runState.error)}
                onGoToLine={editLine}
                onDebug={openDebugger}
                onRestart={runState.isCompiled ? restart : undefined}
                onExit={exit}
            />
            <DiscardSheet guard={discardGuard} diskOwner={diskOwner} />
        </>
    );
}
