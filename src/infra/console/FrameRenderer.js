import {AlphaType, ColorType, FilterMode, MipmapMode, Skia, TileMode} from '@shopify/react-native-skia';
import {COLOR_REGISTER_COUNT, getFrameLayout, SCREEN_HEIGHT, SCREEN_WIDTH} from 'core/machine/frame';

// The GPU's equivalent of convertFrameToRgba. Runtime SkSL has no bit operators, hence floor and mod.
const buildPaletteLookupShader = ({width, height, stride}) => `
uniform shader frame;

float readByte(float x, float y) {
    return floor(frame.eval(float2(x, y) + 0.5).a * 255.0 + 0.5);
}

half4 main(float2 position) {
    float2 pixel = clamp(floor(position), float2(0.0), float2(${width - 1}.0, ${height - 1}.0));
    float paletteIndex = mod(readByte(pixel.x, pixel.y), ${COLOR_REGISTER_COUNT}.0);
    float colorOffset = pixel.y * ${COLOR_REGISTER_COUNT}.0 + paletteIndex;
    float color = readByte(mod(colorOffset, ${stride}.0), ${height}.0 + floor(colorOffset / ${stride}.0));
    float3 levels = mod(floor(color / float3(16.0, 4.0, 1.0)), 4.0);
    return half4(half3(levels / 3.0), 1.0);
}`;

/** Records indexed frames as Skia pictures. */
export class FrameRenderer {
    recorder = Skia.PictureRecorder();
    paint = Skia.Paint();

    /**
     * @param {number} [frameWidth] In pixels.
     * @param {number} [frameHeight]
     */
    constructor(frameWidth = SCREEN_WIDTH, frameHeight = SCREEN_HEIGHT) {
        this.layout = getFrameLayout(frameWidth, frameHeight);
        this.imageInfo = {width: this.layout.stride, height: this.layout.rowCount, colorType: ColorType.Alpha_8, alphaType: AlphaType.Premul};
        this.effect = Skia.RuntimeEffect.Make(buildPaletteLookupShader(this.layout));
    }

    /**
     * @param {Uint8Array} frame Must own its whole buffer, because native Skia ignores `byteOffset`.
     * @param {number} width
     * @param {number} height
     * @returns {import('@shopify/react-native-skia').SkPicture} The caller must dispose it.
     */
    recordPicture(frame, width, height) {
        const data = Skia.Data.fromBytes(frame);
        const image = Skia.Image.MakeImage(this.imageInfo, data, this.imageInfo.width);
        const imageShader = image.makeShaderOptions(TileMode.Clamp, TileMode.Clamp, FilterMode.Nearest, MipmapMode.None);
        const shader = this.effect.makeShaderWithChildren([], [imageShader]);
        this.paint.setShader(shader);

        const canvas = this.recorder.beginRecording(Skia.XYWHRect(0, 0, width, height));
        canvas.scale(width / this.layout.width, height / this.layout.height);
        canvas.drawPaint(this.paint);
        const picture = this.recorder.finishRecordingAsPicture();

        // The garbage collector does not see the native memory behind these objects.
        [shader, imageShader, image, data].forEach((resource) => resource.dispose());
        return picture;
    }
}
