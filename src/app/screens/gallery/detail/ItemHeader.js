import {useNavigation} from '@react-navigation/native';
import {Ellipsis, Flag, LayoutGrid, Share, Trash2, Upload} from 'lucide-react-native';
import {useTranslation} from 'react-i18next';
import {ActionSheet, Header, IconButton} from 'app/components';
import {useProgramSummaries} from 'app/hooks/useProgramSummaries';
import {useSheetState} from 'app/hooks/useSheetState';
import {useUser} from 'app/hooks/useUser';
import {useBlockAction} from '../blocking/useBlockAction';
import {useLinkSharer} from '../useLinkSharer';
import {DeleteItemSheet} from './DeleteItemSheet';
import {ReportSheet} from './ReportSheet';

/**
 * Share, Report (Delete for the owner) and the menu of an item.
 * @param {{summary: import('infra/gallery/createGalleryApi').ItemSummary}} props
 */
export function ItemHeader({summary}) {
    const {t} = useTranslation('gallery');
    const navigation = useNavigation();
    const shareLink = useLinkSharer();
    const isOwner = useUser()?.id === summary.ownerId;
    const localProgram = useProgramSummaries().find(({publishedItemId}) => publishedItemId === summary.id);
    const blockAction = useBlockAction(summary);
    const menu = useSheetState();
    const reportSheet = useSheetState();
    const deleteSheet = useSheetState();
    const handle = summary.ownerHandle;
    const actions = [
        {icon: LayoutGrid, label: t('author.open', {handle}), onPress: () => navigation.navigate('GalleryAuthor', {handle})},
        isOwner && localProgram && {icon: Upload, label: t('publish.update'), onPress: () => navigation.navigate('Publish', {programId: localProgram.id})},
        blockAction,
    ];

    return (
        <Header>
            <IconButton icon={Share} label={t('shareLink')} onPress={() => shareLink(summary.webUrl)} />
            {isOwner ? (
                <IconButton icon={Trash2} label={t('deleteItem.action')} onPress={() => deleteSheet.open()} />
            ) : (
                <IconButton icon={Flag} label={t('report.action')} onPress={() => reportSheet.open()} />
            )}
            <IconButton icon={Ellipsis} label={t('moreActions')} onPress={() => menu.open()} />
            <ActionSheet title={summary.title} actions={actions} visible={menu.visible} onClose={menu.close} />
            <ReportSheet itemId={summary.id} visible={reportSheet.visible} onClose={reportSheet.close} />
            <DeleteItemSheet summary={summary} localProgramId={localProgram?.id} visible={deleteSheet.visible} onClose={deleteSheet.close} />
        </Header>
    );
}
