import {useNavigation} from '@react-navigation/native';
import {ArrowDownToLine, Bug, Database, Globe, History, MessageSquareCode, Pencil} from 'lucide-react-native';
import {useTranslation} from 'react-i18next';
import {ActionSheet} from 'app/components';
import {RenameSheet} from 'app/screens/library/RenameSheet';
import {SendSheet} from 'app/screens/send/SendSheet';
import {ToolsSheet} from 'app/screens/tools/ToolsSheet';
import {GoToLineSheet} from './GoToLineSheet';
import {MoveEntriesSheet} from './MoveEntriesSheet';
import {OutlineSheet} from './OutlineSheet';

/** @typedef {'menu' | 'outline' | 'goToLine' | 'moveEntries' | 'rename' | 'send' | 'tools'} SheetName */

/**
 * The editor's menu and its other sheets, of which at most one is open.
 * @param {object} props
 * @param {import('../hooks/useOpenProgram').OpenProgram} props.openProgram
 * @param {import('../page/PageConnection').PageConnection} props.page
 * @param {SheetName | null} props.sheetName
 * @param {(sheetName: SheetName | null) => void} props.onChangeSheet
 * @param {(position: {line: number}) => void} props.onGoToLine
 * @param {(consoleParams: object) => void} props.onRun
 * @param {(action: () => void) => void} props.runAfterSave
 */
export function EditorSheets({openProgram: {programRef, isReadOnly, buffer}, page, sheetName, onChangeSheet, onGoToLine, onRun, runAfterSave}) {
    const {t} = useTranslation('editor');
    const navigation = useNavigation();
    const programId = programRef.id;

    const getSheetProps = (name) => ({visible: sheetName === name, onClose: () => onChangeSheet(null)});
    const openScreen = (routeName) => runAfterSave(() => navigation.navigate(routeName, {programId}));

    const readingActions = [
        {icon: ArrowDownToLine, label: t('goToLine.title'), onPress: () => onChangeSheet('goToLine')},
        {icon: Bug, label: t('menu.debug'), onPress: () => onRun({debug: 'start'})},
    ];
    const editingActions = [
        {icon: MessageSquareCode, label: t('command.toggleComment'), onPress: () => page.runCommand('toggleComment')},
        {icon: Database, label: t('menu.data'), onPress: () => openScreen('ProgramData')},
        {icon: History, label: t('library:history.title'), onPress: () => openScreen('History')},
        {icon: Globe, label: t('menu.publish'), onPress: () => openScreen('Publish')},
        {icon: Pencil, label: t('menu.rename'), onPress: () => onChangeSheet('rename')},
    ];

    return (
        <>
            <ActionSheet label={t('menu.title')} actions={isReadOnly ? readingActions : [...readingActions, ...editingActions]} {...getSheetProps('menu')} />
            <OutlineSheet getText={buffer.getText} onSelect={onGoToLine} {...getSheetProps('outline')} />
            <GoToLineSheet getText={buffer.getText} onSelect={onGoToLine} {...getSheetProps('goToLine')} />
            {!isReadOnly && (
                <>
                    <MoveEntriesSheet programId={programId} buffer={buffer} {...getSheetProps('moveEntries')} />
                    <RenameSheet programId={programId} {...getSheetProps('rename')} />
                    <SendSheet programId={programId} {...getSheetProps('send')} />
                    <ToolsSheet programId={programId} {...getSheetProps('tools')} />
                </>
            )}
        </>
    );
}
