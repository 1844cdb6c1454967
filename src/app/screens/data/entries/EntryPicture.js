import {StyleSheet, useWindowDimensions, View} from 'react-native';
import {isSheetEntry} from 'core/assets/assetEntries';
import {PixelImage} from 'app/components';
import {useEntryImage} from './useEntryImage';

const MAP_SCREEN_COUNT = 2;
const MAX_POINTS_PER_PIXEL = 8;
const MAX_WINDOW_HEIGHT_SHARE = 0.34;

/**
 * The large preview of an entry, centred on its backdrop colour.
 * @param {{dataDisk: object[], entry: object, label: string}} props `label` is the accessibility label.
 */
export function EntryPicture({dataDisk, entry, label}) {
    const {uri, backgroundColor, width, height} = useEntryImage(dataDisk, entry, MAP_SCREEN_COUNT);
    const maxHeight = useWindowDimensions().height * MAX_WINDOW_HEIGHT_SHARE;
    const maxWidth = width * Math.min(MAX_POINTS_PER_PIXEL, maxHeight / height);

    return (
        <View style={[styles.backdrop, isSheetEntry(entry) && styles.sheetBackdrop, {backgroundColor}]}>
            <View style={[styles.frame, {maxWidth}]}>
                <PixelImage uri={uri} label={label} style={{aspectRatio: width / height}} />
            </View>
        </View>
    );
}

const styles = StyleSheet.create({
    backdrop: {minHeight: 96, alignItems: 'center', justifyContent: 'center'},
    sheetBackdrop: {padding: 12},
    frame: {width: '100%'},
});
