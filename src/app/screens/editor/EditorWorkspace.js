import {useRoute} from '@react-navigation/native';
import {useEffect, useState} from 'react';
import {ErrorCode} from 'core/basic/BasicError';
import {hasEntryHeader} from 'core/editing/moveEntriesToDisk';
import {PageEvent, PageRequest} from 'editor/protocol';
import {Screen} from 'app/components';
import {ToolTargetSheet} from 'app/screens/tools/ToolTargetSheet';
import {EditorHeader} from './bars/EditorHeader';
import {EditorToolbar} from './bars/EditorToolbar';
import {ErrorBar} from './bars/ErrorBar';
import {FindBar} from './bars/FindBar';
import {TypingBar} from './bars/TypingBar';
import {useBufferStorage} from './hooks/useBufferStorage';
import {useEditorMode} from './hooks/useEditorMode';
import {useProgramRunner} from './hooks/useProgramRunner';
import {useShortcuts} from './hooks/useShortcuts';
import {CodeView} from './page/CodeView';
import {PageConnection} from './page/PageConnection';
import {usePageEvent} from './page/usePageEvent';
import {SaveGuard} from './SaveGuard';
import {EditorSheets} from './sheets/EditorSheets';

/**
 * The editor for a loaded program.
 * @param {{openProgram: import('./hooks/useOpenProgram').OpenProgram}} props
 */
export function EditorWorkspace({openProgram}) {
    const {buffer, isReadOnly} = openProgram;
    const {params} = useRoute();
    const [page] = useState(() => new PageConnection());
    const [sheetName, setSheetName] = useState(null);
    const [searchQuery, setSearchQuery] = useState('');
    const [error, setError] = useState(null);
    const [refusedRunCount, setRefusedRunCount] = useState(0);
    const saveStatus = useBufferStorage(openProgram);
    const {mode, startBrowsing, startFinding} = useEditorMode(page);
    const {runProgram, runAfterSave, toolTargetProps} = useProgramRunner(openProgram, showCompileError);

    function openSheet(name) {
        startBrowsing();
        setSheetName(name);
    }

    function goToLine({line, column}) {
        page.sendRequest(PageRequest.GO_TO_LINE, {line, column});
    }

    function showCompileError(compileError) {
        page.sendRequest(PageRequest.SET_ERROR, {error: compileError});
        setRefusedRunCount((count) => count + 1);
        goToLine(compileError);
    }

    function startFixingError() {
        if (error.code === ErrorCode.ROM_ENTRY_IN_SOURCE && !isReadOnly && hasEntryHeader(buffer.getText())) {
            openSheet('moveEntries');
        } else {
            goToLine(error);
            page.focusCode();
        }
    }

    usePageEvent(page, PageEvent.ERROR_CHANGED, (payload) => setError(payload.error));
    usePageEvent(page, PageEvent.ENTRIES_PASTED, () => openSheet('moveEntries'));
    useShortcuts(page, {run: runProgram, find: startFinding, save: buffer.saveNow, goToLine: () => openSheet('goToLine'), escape: startBrowsing});

    // Each navigation makes a new `params`, so a second request for the same line works too.
    useEffect(() => {
        if (params.line) {
            page.sendRequest(PageRequest.GO_TO_LINE, {line: params.line});
        }
        if (params.error) {
            page.sendRequest(PageRequest.SET_ERROR, {error: params.error});
        }
    }, [page, params]);

    return (
        <Screen>
            <EditorHeader
                page={page}
                openProgram={openProgram}
                mode={mode}
                saveStatus={saveStatus}
                onRun={runProgram}
                onFind={startFinding}
                onOpenSheet={openSheet}
            />
            <SaveGuard buffer={buffer} saveStatus={saveStatus} />
            <CodeView page={page} openProgram={openProgram} />
            {error && <ErrorBar key={refusedRunCount} error={error} isCompact={mode !== 'browsing'} onPress={startFixingError} />}
            {mode === 'typing' && <TypingBar page={page} onHideKeyboard={startBrowsing} />}
            {mode === 'finding' && <FindBar page={page} query={searchQuery} onChangeQuery={setSearchQuery} canReplace={!isReadOnly} onClose={startBrowsing} />}
            {mode === 'browsing' && (
                <EditorToolbar
                    page={page}
                    openProgram={openProgram}
                    onRun={runProgram}
                    onShare={() => runAfterSave(() => openSheet('send'))}
                    onOpenTools={() => runAfterSave(() => openSheet('tools'))}
                />
            )}
            <EditorSheets
                openProgram={openProgram}
                page={page}
                sheetName={sheetName}
                onChangeSheet={setSheetName}
                onGoToLine={goToLine}
                onRun={runProgram}
                runAfterSave={runAfterSave}
            />
            <ToolTargetSheet toolId={openProgram.programRef.id} {...toolTargetProps} />
        </Screen>
    );
}
