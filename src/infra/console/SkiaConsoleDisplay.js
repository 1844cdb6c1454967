import {Canvas, useCanvasRef} from '@shopify/react-native-skia';
import {memo, useEffect, useState} from 'react';
import {FrameRenderer} from './FrameRenderer';

function FramePresenter({canvasRef, frameSource, width, height, frameWidth, frameHeight}) {
    const [renderer] = useState(() => new FrameRenderer(frameWidth, frameHeight));

    useEffect(() => {
        let previousPicture = null;
        let unsubscribe = null;

        function presentFrame(frame) {
            // Skia unmounts the canvas's children a moment after the canvas.
            if (canvasRef.current === null) {
                return;
            }
            const picture = renderer.recordPicture(frame, width, height);
            // This is the call that Canvas itself makes; it is the only way to draw without React or Reanimated.
            global.SkiaViewApi.setJsiProperty(canvasRef.current.getNativeId(), 'picture', picture);
            previousPicture?.dispose();
            previousPicture = picture;
        }

        // Canvas draws its empty scene in a microtask after it commits this component, which would erase a frame presented sooner.
        const timeoutId = setTimeout(() => {
            unsubscribe = frameSource.subscribeToFrames(presentFrame);
        }, 0);
        return () => {
            clearTimeout(timeoutId);
            unsubscribe?.();
        };
    }, [canvasRef, frameSource, renderer, width, height]);

    return null;
}

function SkiaCanvas({width, height, ...frameProps}) {
    const canvasRef = useCanvasRef();

    return (
        <Canvas ref={canvasRef} colorSpace="srgb" style={{width, height}}>
            <FramePresenter canvasRef={canvasRef} width={width} height={height} {...frameProps} />
        </Canvas>
    );
}

/**
 * The `ConsoleDisplay` port. Memoised, because every render of a Skia canvas erases it.
 * @type {import('react').ComponentType<import('core/ports/consoleDisplay').ConsoleDisplayProps>}
 */
export const SkiaConsoleDisplay = memo(SkiaCanvas);
