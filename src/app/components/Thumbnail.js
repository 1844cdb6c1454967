import {StyleSheet, View} from 'react-native';
import {createStyleHook, THUMBNAIL_ASPECT_RATIO} from 'app/theme';
import {PixelImage} from './PixelImage';
import {PlaceholderThumbnail} from './PlaceholderThumbnail';

/**
 * A program's picture in the proportions of the console's screen. It fills the width that `style` or its parent gives it.
 * @param {object} props
 * @param {string | null} [props.uri] Without one, a placeholder is drawn.
 * @param {boolean} [props.isLoading] Leaves the frame blank until `uri` arrives.
 * @param {'game' | 'tool' | 'asset'} [props.kind] Selects the placeholder.
 * @param {string} [props.label] The accessibility label.
 */
export function Thumbnail({uri, isLoading = false, kind = 'game', label, style}) {
    const styles = useStyles();
    const placeholder = <PlaceholderThumbnail kind={kind} />;

    return (
        <View style={[styles.frame, style]}>
            {uri ? <PixelImage uri={uri} label={label} fallback={placeholder} style={StyleSheet.absoluteFill} /> : !isLoading && placeholder}
        </View>
    );
}

const useStyles = createStyleHook(({colors}) => ({
    frame: {aspectRatio: THUMBNAIL_ASPECT_RATIO, borderRadius: 4, overflow: 'hidden', backgroundColor: colors.control},
}));
