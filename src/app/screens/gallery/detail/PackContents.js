import {PackagePlus} from 'lucide-react-native';
import {useMemo} from 'react';
import {useTranslation} from 'react-i18next';
import {getDiskSize} from 'core/program/dataDisk';
import {decodeDiskBase64} from 'infra/storage/base64';
import {Button, SectionLabel} from 'app/components';
import {useSheetState} from 'app/hooks/useSheetState';
import {formatSize} from 'app/i18n/format';
import {DiskPreview} from 'app/screens/data/DiskPreview';
import {AddToProgramFlow} from 'app/screens/data/merge/AddToProgramFlow';

/**
 * Previews the pictures and sounds of an asset pack, and adds them to one of the user's programs.
 * @param {{item: import('infra/gallery/createGalleryApi').GalleryItem}} props
 */
export function PackContents({item: {title, ownerHandle, dataDisk}}) {
    const {t} = useTranslation('gallery');
    const addFlow = useSheetState();
    const source = useMemo(() => ({name: title, handle: ownerHandle, dataDisk: decodeDiskBase64(dataDisk)}), [dataDisk, ownerHandle, title]);

    return (
        <>
            {source.dataDisk.length > 0 && (
                <Button variant="secondary" icon={PackagePlus} label={t('tools:data.addToProgram')} onPress={() => addFlow.open()} />
            )}
            <SectionLabel detail={formatSize(getDiskSize(source.dataDisk))}>{t('packContents')}</SectionLabel>
            <DiskPreview dataDisk={source.dataDisk} />
            <AddToProgramFlow source={source} visible={addFlow.visible} onClose={addFlow.close} />
        </>
    );
}
