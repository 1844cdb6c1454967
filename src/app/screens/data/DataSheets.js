import {useNavigation} from '@react-navigation/native';
import {GitFork, History, PackagePlus, Pencil, Wrench} from 'lucide-react-native';
import {useMemo} from 'react';
import {useTranslation} from 'react-i18next';
import {ActionSheet} from 'app/components';
import {RenameSheet} from 'app/screens/library/RenameSheet';
import {SendSheet} from 'app/screens/send/SendSheet';
import {ToolsSheet} from 'app/screens/tools/ToolsSheet';
import {AddDataFlow} from './merge/AddDataFlow';
import {AddToProgramFlow} from './merge/AddToProgramFlow';
import {buildMergeSource} from './merge/mergeSource';

/** @typedef {'menu' | 'rename' | 'send' | 'tools' | 'addData' | 'addToProgram'} SheetName */

/**
 * The data screen's menu and its other sheets, of which at most one is open.
 * @param {object} props
 * @param {import('core/program/program').Program} props.program
 * @param {SheetName | null} props.sheetName
 * @param {(sheetName: SheetName | null) => void} props.onChangeSheet
 */
export function DataSheets({program, sheetName, onChangeSheet}) {
    const {t} = useTranslation('tools');
    const navigation = useNavigation();
    const source = useMemo(() => buildMergeSource(program), [program]);
    const {id: programId, originId, originTitle} = program;
    const getSheetProps = (name) => ({visible: sheetName === name, onClose: () => onChangeSheet(null)});

    const actions = [
        {icon: PackagePlus, label: t('data.addToProgram'), disabled: program.dataDisk.length === 0, onPress: () => onChangeSheet('addToProgram')},
        {icon: Wrench, label: t('data.otherTools'), onPress: () => onChangeSheet('tools')},
        {icon: Pencil, label: t('data.rename'), onPress: () => onChangeSheet('rename')},
        {icon: History, label: t('library:history.title'), onPress: () => navigation.navigate('History', {programId})},
        originId && {icon: GitFork, label: t('editor:basedOn', {title: originTitle}), onPress: () => navigation.navigate('GalleryItem', {itemId: originId})},
    ];

    return (
        <>
            <ActionSheet title={program.name} actions={actions} {...getSheetProps('menu')} />
            <RenameSheet programId={programId} {...getSheetProps('rename')} />
            <SendSheet programId={programId} {...getSheetProps('send')} />
            <ToolsSheet programId={programId} hasDataSummary={false} {...getSheetProps('tools')} />
            <AddDataFlow program={program} {...getSheetProps('addData')} />
            <AddToProgramFlow source={source} {...getSheetProps('addToProgram')} />
        </>
    );
}
