import {useNavigation} from '@react-navigation/native';
import {Copy, FolderOpen, Gamepad2, History, Palette, Pencil, Play, Shapes, Share, Trash2, Wrench} from 'lucide-react-native';
import {useTranslation} from 'react-i18next';
import {PROGRAM_KINDS} from 'core/program/program';
import {ActionSheet} from 'app/components';
import {useProgramActions} from 'app/hooks/useProgramActions';
import {useSheetState} from 'app/hooks/useSheetState';
import {useStorageAction} from 'app/hooks/useStorageAction';
import {useServices} from 'app/providers/ServicesProvider';
import {SendSheet} from 'app/screens/send/SendSheet';
import {DeleteSheet} from './DeleteSheet';
import {RenameSheet} from './RenameSheet';

const KIND_ICONS = {game: Gamepad2, tool: Wrench, asset: Palette};

function KindSheet({summary, ...sheetProps}) {
    const {t} = useTranslation('library');
    const {programStore} = useServices();
    const runStorageAction = useStorageAction();
    const actions = PROGRAM_KINDS.map((kind) => ({
        icon: KIND_ICONS[kind],
        label: t(`common:kind.${kind}`),
        description: t(`kindHint.${kind}`),
        isSelected: kind === summary.kind,
        onPress: () => runStorageAction(() => programStore.updateProgram(summary.id, {kind})),
    }));

    return <ActionSheet title={t('menu.changeKind')} actions={actions} {...sheetProps} />;
}

/**
 * Everything that can be done with one program of the Library, and the sheets that follow from it.
 * @param {{summary: object, visible: boolean, onClose: () => void}} props
 */
export function ProgramMenu({summary, visible, onClose}) {
    const {t} = useTranslation('library');
    const navigation = useNavigation();
    const {openProgram, playProgram, duplicateProgram} = useProgramActions();
    const nextSheet = useSheetState();
    const getSheetProps = (name) => ({visible: nextSheet.visible && nextSheet.value === name, onClose: nextSheet.close});

    const deleteAction = {icon: Trash2, label: t('menu.delete'), isDestructive: true, onPress: () => nextSheet.open('delete')};
    const actions = [
        {icon: FolderOpen, label: t('menu.open'), onPress: () => openProgram(summary)},
        {icon: Play, label: t('menu.play'), onPress: () => playProgram(summary)},
        {icon: Share, label: t('menu.send'), onPress: () => nextSheet.open('send')},
        {icon: Copy, label: t('menu.duplicate'), onPress: () => duplicateProgram(summary)},
        {icon: Pencil, label: t('menu.rename'), onPress: () => nextSheet.open('rename')},
        {icon: Shapes, label: t('menu.changeKind'), onPress: () => nextSheet.open('kind')},
        {icon: History, label: t('history.title'), onPress: () => navigation.navigate('History', {programId: summary.id})},
        deleteAction,
    ];
    const menuProps = summary.isDamaged ? {title: t('damaged.title'), message: t('damaged.message'), actions: [deleteAction]} : {title: summary.name, actions};

    return (
        <>
            <ActionSheet visible={visible} onClose={onClose} {...menuProps} />
            <SendSheet programId={summary.id} {...getSheetProps('send')} />
            <RenameSheet programId={summary.id} {...getSheetProps('rename')} />
            <KindSheet summary={summary} {...getSheetProps('kind')} />
            <DeleteSheet summary={summary} {...getSheetProps('delete')} />
        </>
    );
}
