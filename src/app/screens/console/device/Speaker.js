import Svg, {Circle} from 'react-native-svg';
import {DEVICE_COLORS} from 'app/theme';

const COLUMN_COUNT = 6;
const ROW_COUNT = 4;
const HOLES = Array.from({length: COLUMN_COUNT * ROW_COUNT}, (_, index) => ({cx: (index % COLUMN_COUNT) + 0.5, cy: Math.floor(index / COLUMN_COUNT) + 0.5}));

/**
 * The speaker grille, which is decoration.
 * @param {{width: number, height: number}} props
 */
export function Speaker({width, height}) {
    return (
        <Svg aria-hidden width={width} height={height} viewBox={`0 0 ${COLUMN_COUNT} ${ROW_COUNT}`}>
            {HOLES.map((hole, index) => (
                <Circle key={index} {...hole} r={0.24} fill={DEVICE_COLORS.speakerHole} />
            ))}
        </Svg>
    );
}
