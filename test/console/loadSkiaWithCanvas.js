import {useImperativeHandle, useRef} from 'react';
import {loadSkia} from './loadSkia';

/** The id of every `FakeCanvas`. */
export const NATIVE_ID = 1007;

/** Records each picture that is handed to a canvas, as `(nativeId, 'picture', picture)`. */
export const setJsiProperty = jest.fn();

/** Stands in for Skia's native view. */
export const FakeCanvas = jest.fn(function Canvas({ref, children}) {
    useImperativeHandle(ref, () => ({getNativeId: () => NATIVE_ID}));
    return children;
});

/** @returns {Promise<object>} As `loadSkia`, with `FakeCanvas` as the library's `Canvas`. */
export function loadSkiaWithCanvas() {
    global.SkiaViewApi = {setJsiProperty};
    return loadSkia({Canvas: FakeCanvas, useCanvasRef: () => useRef(null)});
}
