import {useMemo} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {listDrawnBands} from 'core/assets/merge/sheetBands';
import {renderSheet} from 'core/assets/preview/renderSheet';
import {convertPngToUri} from 'core/image/dataUri';
import {EntryIndex} from 'core/machine/Rom';
import {getEntry} from 'core/program/dataDisk';
import {Button, Checkbox, ListCard, PixelImage, Sheet} from 'app/components';

function renderBands(dataDisk) {
    const entry = getEntry(dataDisk, EntryIndex.CHARACTERS);
    return listDrawnBands(dataDisk).map((band) => ({...band, uri: convertPngToUri(renderSheet(dataDisk, entry, band).encodePng({isCompressed: false}))}));
}

function BandList({dataDisk, selection: {omittedIndices, setSelected}}) {
    const {t} = useTranslation('tools');
    const bands = useMemo(() => renderBands(dataDisk), [dataDisk]);
    const isLastOneLeft = omittedIndices.length === bands.length - 1;

    return (
        <ListCard>
            {bands.map(({index, first, last, uri}) => (
                <Checkbox
                    key={index}
                    label={t('merge.band', {first, last})}
                    value={!omittedIndices.includes(index)}
                    style={styles.row}
                    onChange={(isSelected) => setSelected(index, isSelected || isLastOneLeft)}>
                    <PixelImage uri={uri} style={styles.band} />
                </Checkbox>
            ))}
        </ListCard>
    );
}

/**
 * Chooses bands of a disk's main characters. At least one stays selected.
 * @param {{dataDisk: object[], selection: import('./useMergeSelection').Selection, visible: boolean, onClose: () => void}} props
 */
export function BandsSheet({dataDisk, selection, visible, onClose}) {
    const {t} = useTranslation('tools');
    const footer = <Button label={t('merge.bandsDone')} onPress={onClose} />;

    return (
        <Sheet title={t('merge.bandsTitle')} message={t('merge.bandsMessage')} visible={visible} footer={footer} onClose={onClose}>
            <BandList dataDisk={dataDisk} selection={selection} />
        </Sheet>
    );
}

const styles = StyleSheet.create({
    row: {flexDirection: 'row-reverse', paddingHorizontal: 14, paddingVertical: 8},
    band: {flex: 1, aspectRatio: 8, borderRadius: 4},
});
