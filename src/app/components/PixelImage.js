import {useEffect, useState} from 'react';
import {Image, PixelRatio, StyleSheet, View} from 'react-native';
import {useServices} from 'app/providers/ServicesProvider';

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
    const {imageScaler} = useServices();
    const [pixelWidth, setPixelWidth] = useState(0);
    const [result, setResult] = useState({});

    useEffect(() => {
        let isCurrent = true;
        if (pixelWidth > 0) {
            imageScaler.enlargeImage(uri, pixelWidth).then(
                (enlargedUri) => isCurrent && setResult({enlargedUri}),
                (error) => isCurrent && setResult({error}),
            );
        }
        return () => {
            isCurrent = false;
        };
    }, [imageScaler, pixelWidth, uri]);

    const accessibilityProps = label ? {accessible: true, role: 'img', 'aria-label': label} : {'aria-hidden': true};

    return (
        <View
            style={[styles.box, style]}
            onLayout={({nativeEvent}) => setPixelWidth(PixelRatio.getPixelSizeForLayoutSize(nativeEvent.layout.width))}
            {...accessibilityProps}>
            {result.enlargedUri && <Image source={{uri: result.enlargedUri}} resizeMode={resizeMode} fadeDuration={0} style={StyleSheet.absoluteFill} />}
            {result.error && fallback}
        </View>
    );
}

const styles = StyleSheet.create({
    box: {overflow: 'hidden'},
});
