import {useEffect, useState} from 'react';
import {StyleSheet, View} from 'react-native';
import {GridPicture} from 'core/debugger/video/GridPicture';
import {getGridSide} from 'core/debugger/video/imageGrids';
import {useServices} from 'app/providers/ServicesProvider';
import {useTheme} from 'app/theme';

function FixedSizePicture({memory, grid, side}) {
    const {ConsoleDisplay} = useServices();
    const [picture] = useState(() => new GridPicture(getGridSide(grid)));

    useEffect(() => picture.drawGrid(memory, grid), [grid, memory, picture]);

    return <ConsoleDisplay frameSource={picture} frameWidth={picture.side} frameHeight={picture.side} width={side} height={side} />;
}

/**
 * A live picture of an `ImageGrid`, under its children. Other props go to the view.
 * @param {{memory: Uint8Array, grid: import('core/debugger/video/imageGrids').ImageGrid, side: number}} props `side` is in points.
 */
export function GridCanvas({memory, grid, side, children, ...viewProps}) {
    const {colors} = useTheme();

    return (
        <View style={[styles.canvas, {width: side, height: side, boxShadow: `0 0 0 1px ${colors.outline}`}]} {...viewProps}>
            <FixedSizePicture key={getGridSide(grid)} memory={memory} grid={grid} side={side} />
            {children}
        </View>
    );
}

const styles = StyleSheet.create({
    canvas: {overflow: 'hidden', borderRadius: 4, pointerEvents: 'box-only'},
});
