import {useNavigation} from '@react-navigation/native';
import {FileArchive, FileCode, Globe, Link, Upload} from 'lucide-react-native';
import {useCallback} from 'react';
import {useTranslation} from 'react-i18next';
import {buildGalleryLink} from 'core/gallery/galleryLink';
import {encodeArchive} from 'core/program/archive';
import {formatNxText} from 'core/program/nxFormat';
import {encodeProgramLink} from 'core/program/programLink';
import {encodeUtf8} from 'core/program/text';
import {ActionSheet} from 'app/components';
import {useAsyncResult} from 'app/hooks/useAsyncResult';
import {useProgramSummary} from 'app/hooks/useProgramSummaries';
import {useServices} from 'app/providers/ServicesProvider';
import {useToast} from 'app/providers/ToastProvider';

// With a generic type, messaging apps keep the file's own extension.
const MIME_TYPE = 'application/octet-stream';

/**
 * Sends a program of the Library as a file or a link through the system's share sheet.
 * @param {{programId: string, visible: boolean, onClose: () => void}} props
 */
export function SendSheet({programId, visible, onClose}) {
    const {t} = useTranslation('files');
    const navigation = useNavigation();
    const {programStore, fileSharer, apiBaseUrl} = useServices();
    const isPublished = Boolean(useProgramSummary(programId)?.publishedItemId);
    const {showToast} = useToast();
    const loadLink = useCallback(
        async () => (visible ? encodeProgramLink(await programStore.loadProgram(programId)) : undefined),
        [programId, programStore, visible],
    );
    const {value: link} = useAsyncResult(loadLink);
    const isTooLargeForLink = link === null;

    const shareArchive = (program) => fileSharer.shareFile({fileName: `${program.name}.dotcade`, mimeType: MIME_TYPE, bytes: encodeArchive(program)});
    const shareNxFile = (program) => fileSharer.shareFile({fileName: `${program.name}.nx`, mimeType: MIME_TYPE, bytes: encodeUtf8(formatNxText(program))});
    // `link` is undefined while `loadLink` is pending and after it has failed.
    const shareLink = (program) => fileSharer.shareLink(link ?? encodeProgramLink(program));
    const shareGalleryLink = (program) => fileSharer.shareLink(buildGalleryLink(apiBaseUrl, program.publishedItemId));

    async function sendProgram(shareProgram) {
        try {
            await shareProgram(await programStore.loadProgram(programId));
        } catch {
            showToast(t('send.failed'), {tone: 'error'});
        }
    }

    const actions = [
        {icon: FileArchive, label: t('send.file'), description: t('send.fileHint'), onPress: () => sendProgram(shareArchive)},
        {
            icon: Link,
            label: t('send.link'),
            description: t(isTooLargeForLink ? 'send.linkTooLarge' : 'send.linkHint'),
            disabled: isTooLargeForLink,
            onPress: () => sendProgram(shareLink),
        },
        {icon: FileCode, label: t('send.nx'), description: t('send.nxHint'), onPress: () => sendProgram(shareNxFile)},
        isPublished && {icon: Globe, label: t('gallery:sendLink'), description: t('gallery:sendLinkHint'), onPress: () => sendProgram(shareGalleryLink)},
        {
            icon: Upload,
            label: t(isPublished ? 'gallery:publish.update' : 'send.publish'),
            description: t('send.publishHint'),
            onPress: () => navigation.navigate('Publish', {programId}),
        },
    ];

    return <ActionSheet title={t('send.title')} visible={visible} actions={actions} onClose={onClose} />;
}
