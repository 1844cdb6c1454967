import {useCallback, useState} from 'react';
import {Image, PixelRatio, StyleSheet, View} from 'react-native';
import {useAsyncResult} from 'app/hooks/useAsyncResult';
import {useServices} from 'app/providers/ServicesProvider';

function EnlargedImage({uri, pixelWidth, resizeMode, fallback}) {
    const {imageScaler} = useServices();
    const {value: enlargedUri, error} = useAsyncResult(useCallback(() => imageScaler.enlargeImage(uri, pixelWidth), [imageScaler, pixelWidth, uri]));

    if (error) {
        return fallback;
    }
    return enlargedUri && <Image source={{uri: enlargedUri}} resizeMode={resizeMode} fadeDuration={0} style={StyleSheet.absoluteFill} />;
}

/**
 * Shows pixel art without smoothing, centred in the box that `style` gives it.
 * React Native's `Image` always interpolates, so the picture is first enlarged to the box's size in device pixels.
 * @param {object} props
 * @param {string} props.uri A data, file or HTTP URI of a PNG.
 * @param {string} [props.label] The accessibility label. Without it the picture is decorative.
 * @param {'contain' | 'cover'} [props.resizeMode]
 * @param {import('react').ReactNode} [props.fallback] Shown if the picture cannot be loaded.
 */
export function PixelImage({uri, label, resizeMode = 'contain', fallback, style}) {
    const [pixelWidth, setPixelWidth] = useState(0);

    // A hidden screen reports a width of 0, and keeps its picture.
    function handleLayout({nativeEvent: {layout}}) {
        if (layout.width > 0) {
            setPixelWidth(PixelRatio.getPixelSizeForLayoutSize(layout.width));
        }
    }

    const accessibilityProps = label ? {accessible: true, role: 'img', 'aria-label': label} : {'aria-hidden': true};

    return (
        <View style={[styles.box, style]} onLayout={handleLayout} {...accessibilityProps}>
            {pixelWidth > 0 && <EnlargedImage uri={uri} pixelWidth={pixelWidth} resizeMode={resizeMode} fallback={fallback} />}
        </View>
    );
}

const styles = StyleSheet.create({
    box: {overflow: 'hidden'},
});
