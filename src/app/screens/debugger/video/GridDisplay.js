import {StyleSheet} from 'react-native';
import Svg, {Path} from 'react-native-svg';
import {listIndices} from 'core/arrays';
import {clamp} from 'core/clamp';
import {getGridSide} from 'core/debugger/video/imageGrids';
import {THEMES} from 'app/theme';
import {GridCanvas} from './GridCanvas';

// The outlines lie on the program's colours, so in both themes they are bright with a dark edge.
const {warning: WINDOW_COLOR, textPrimary: SELECTION_COLOR, textSecondary: GRID_COLOR, canvas: SHADE_COLOR} = THEMES.dark.colors;

function buildRectsPath(rects, scale) {
    return rects.map(({x, y, width, height}) => `M${x * scale} ${y * scale}h${width * scale}v${height * scale}h${-width * scale}z`).join('');
}

function buildGridPath(columnCount, side) {
    const offsets = listIndices(columnCount - 1).map((index) => ((index + 1) * side) / columnCount);
    return offsets.map((offset) => `M${offset} 0V${side}M0 ${offset}H${side}`).join('');
}

function Outline({path, color}) {
    return (
        <>
            <Path d={path} fill="none" stroke={SHADE_COLOR} strokeWidth={4} />
            <Path d={path} fill="none" stroke={color} strokeWidth={2} />
        </>
    );
}

/**
 * A `GridCanvas` in which a tap selects a cell.
 * @param {object} props
 * @param {Uint8Array} props.memory
 * @param {import('core/debugger/video/imageGrids').ImageGrid} props.grid
 * @param {number} props.side In points.
 * @param {string} props.label
 * @param {{x: number, y: number, width: number, height: number}[]} [props.visibleRects] In the grid's pixels. The rest is dimmed.
 * @param {boolean} [props.hasGridLines]
 * @param {number} props.selectedIndex
 * @param {(index: number) => void} props.onSelect
 */
export function GridDisplay({memory, grid, side, label, visibleRects, hasGridLines = false, selectedIndex, onSelect}) {
    const {columnCount} = grid;
    const selectedCell = {x: selectedIndex % columnCount, y: Math.floor(selectedIndex / columnCount), width: 1, height: 1};
    const windowPath = visibleRects && buildRectsPath(visibleRects, side / getGridSide(grid));

    const getCellCoordinate = (points) => clamp(Math.floor((points * columnCount) / side), 0, columnCount - 1);
    const selectCell = ({nativeEvent}) => onSelect(getCellCoordinate(nativeEvent.locationY) * columnCount + getCellCoordinate(nativeEvent.locationX));

    return (
        <GridCanvas
            accessible
            role="img"
            aria-label={label}
            memory={memory}
            grid={grid}
            side={side}
            onStartShouldSetResponder={() => true}
            onResponderRelease={selectCell}>
            <Svg width={side} height={side} style={StyleSheet.absoluteFill}>
                {hasGridLines && <Path d={buildGridPath(columnCount, side)} stroke={GRID_COLOR} strokeWidth={0.5} />}
                {windowPath && <Path d={`M0 0H${side}V${side}H0z${windowPath}`} fill={SHADE_COLOR} fillOpacity={0.45} fillRule="evenodd" />}
                {windowPath && <Outline path={windowPath} color={WINDOW_COLOR} />}
                <Outline path={buildRectsPath([selectedCell], side / columnCount)} color={SELECTION_COLOR} />
            </Svg>
        </GridCanvas>
    );
}
