import {Binary, Music, Play, Square} from 'lucide-react-native';
import {StyleSheet, View} from 'react-native';
import {getAssetType, isSheetEntry} from 'core/assets/assetEntries';
import {PixelImage} from 'app/components';
import {useTheme} from 'app/theme';
import {useEntryImage} from './useEntryImage';

const TYPE_ICONS = {sound: Music, custom: Binary};

/** Width in points of the picture at the start of a row. */
export const TILE_WIDTH = 70;

/**
 * An icon in the place of a row's picture.
 * @param {{icon: import('react').ElementType, isActive?: boolean}} props
 */
export function IconTile({icon: Icon, isActive = false}) {
    const {colors} = useTheme();

    return (
        <View style={[styles.tile, {backgroundColor: isActive ? colors.accent : colors.accentSurface}]}>
            <Icon color={isActive ? colors.accentText : colors.accent} size={22} />
        </View>
    );
}

function PictureTile({dataDisk, entry}) {
    const {uri, backgroundColor} = useEntryImage(dataDisk, entry, 1);

    return (
        <View style={[styles.tile, {backgroundColor}]}>
            <PixelImage uri={uri} style={[StyleSheet.absoluteFill, isSheetEntry(entry) && styles.sheet]} />
        </View>
    );
}

/**
 * The small preview of an entry.
 * @param {{dataDisk: object[], entry: object, isPlaying?: boolean}} props With `isPlaying`, it shows a play or a stop icon.
 */
export function EntryTile({dataDisk, entry, isPlaying}) {
    const icon = TYPE_ICONS[getAssetType(entry)];
    if (isPlaying !== undefined) {
        return <IconTile icon={isPlaying ? Square : Play} isActive={isPlaying} />;
    }
    return icon ? <IconTile icon={icon} /> : <PictureTile dataDisk={dataDisk} entry={entry} />;
}

const styles = StyleSheet.create({
    tile: {width: TILE_WIDTH, height: 56, alignItems: 'center', justifyContent: 'center', borderRadius: 6, overflow: 'hidden'},
    sheet: {margin: 4},
});
