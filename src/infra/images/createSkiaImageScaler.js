import {FilterMode, MipmapMode, Skia} from '@shopify/react-native-skia';
import QuickLRU from 'quick-lru';
import {decodeDataUri, formatPngUri} from 'core/image/dataUri';

const CACHED_IMAGE_COUNT = 120;
const MAX_SIDE = 2048;

// React Native's fetch reads file and HTTP URIs, but on Android no data URIs.
async function readImageBytes(uri) {
    if (uri.startsWith('data:')) {
        return decodeDataUri(uri);
    }
    const response = await fetch(uri);
    return new Uint8Array(await response.arrayBuffer());
}

function drawEnlarged(image, pixelWidth) {
    const [width, height] = [image.width(), image.height()];
    const scale = Math.ceil(Math.min(pixelWidth / width, MAX_SIDE / Math.max(width, height)));
    const surface = Skia.Surface.Make(width * scale, height * scale);
    const canvas = surface.getCanvas();
    canvas.scale(scale, scale);
    canvas.drawImageOptions(image, 0, 0, FilterMode.Nearest, MipmapMode.None);
    const snapshot = surface.makeImageSnapshot();
    const base64 = snapshot.encodeToBase64();
    [snapshot, surface, image].forEach((resource) => resource.dispose());
    return formatPngUri(base64);
}

/** @returns {import('core/ports/imageScaler').ImageScaler} */
export function createSkiaImageScaler() {
    const cache = new QuickLRU({maxSize: CACHED_IMAGE_COUNT});

    return {
        async enlargeImage(uri, pixelWidth) {
            const key = `${pixelWidth} ${uri}`;
            if (!cache.has(key)) {
                const data = Skia.Data.fromBytes(await readImageBytes(uri));
                const image = Skia.Image.MakeImageFromEncoded(data);
                data.dispose();
                if (!image) {
                    throw new Error(`uri ${uri.slice(0, 100)} is not a decodable image`);
                }
                cache.set(key, drawEnlarged(image, pixelWidth));
            }
            return cache.get(key);
        },
    };
}
