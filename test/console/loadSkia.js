import initializeCanvasKit from 'canvaskit-wasm/bin/full/canvaskit';

/**
 * Makes later imports of react-native-skia draw with CanvasKit, which is Skia compiled to WebAssembly.
 * @param {object} [overrides] Exports to replace.
 * @returns {Promise<object>} The library's exports.
 */
export async function loadSkia(overrides) {
    global.CanvasKit = await initializeCanvasKit();
    const skia = {...require('@shopify/react-native-skia/lib/module/mock').Mock(global.CanvasKit), ...overrides};
    jest.doMock('@shopify/react-native-skia', () => skia);
    return skia;
}
