import {useTranslation} from 'react-i18next';
import {getAssetType} from 'core/assets/assetEntries';
import {Card, ListCard, Sheet, Text} from 'app/components';
import {useSheetState} from 'app/hooks/useSheetState';
import {describeEntry} from './entries/describeEntry';
import {EntryPicture} from './entries/EntryPicture';
import {EntryRow} from './entries/EntryRow';
import {useEntryPlayer} from './entries/useEntryPlayer';

function PictureSheet({dataDisk, entry, ...sheetProps}) {
    const {t} = useTranslation('tools');
    const {title, content} = describeEntry(entry, t);

    return (
        <Sheet title={title} message={content} {...sheetProps}>
            <Card>
                <EntryPicture dataDisk={dataDisk} entry={entry} label={title} />
            </Card>
        </Sheet>
    );
}

/**
 * A read-only list of a disk's pictures and sounds. Pressing a row enlarges its picture or plays it.
 * @param {{dataDisk: import('core/program/dataDisk').DataDisk}} props The pictures are redrawn whenever the identity of `dataDisk` changes.
 */
export function DiskPreview({dataDisk}) {
    const {t} = useTranslation('tools');
    const player = useEntryPlayer();
    const pictureSheet = useSheetState();

    if (dataDisk.length === 0) {
        return <Text color="textSecondary">{t('data.nothingToPreview')}</Text>;
    }
    return (
        <>
            <ListCard>
                {dataDisk.map((entry) => (
                    <EntryRow
                        key={entry.index}
                        dataDisk={dataDisk}
                        entry={entry}
                        player={player}
                        onPress={getAssetType(entry) === 'custom' ? undefined : () => pictureSheet.open(entry)}
                    />
                ))}
            </ListCard>
            {pictureSheet.value && <PictureSheet dataDisk={dataDisk} entry={pictureSheet.value} visible={pictureSheet.visible} onClose={pictureSheet.close} />}
        </>
    );
}
