import {useState} from 'react';
import {TouchSurface} from '../device/TouchSurface';
import {KeyCap} from './KeyCap';
import {ROW_COUNT} from './keyLayout';

/**
 * Keys on one touch surface, so that there are no gaps between them and overlapping presses by two thumbs all count.
 * @param {object} props
 * @param {import('./keyLayout').Key[]} props.keys
 * @param {number} props.columnCount
 * @param {number} props.width
 * @param {number} props.height
 * @param {(key: import('./keyLayout').Key) => void} props.onKeyPress Called when a finger lands.
 */
export function KeyGrid({keys, columnCount, width, height, onKeyPress}) {
    const [pressedPoint, setPressedPoint] = useState(null);
    const columnWidth = width / columnCount;
    const rowHeight = height / ROW_COUNT;

    function findKey({x, y}) {
        const row = Math.floor(y / rowHeight);
        return keys.find((key) => key.row === row && x < (key.column + key.span) * columnWidth);
    }

    function handlePointDown(point) {
        const key = findKey(point);
        if (key) {
            onKeyPress(key);
            setPressedPoint(point);
        }
    }

    const pressedKey = pressedPoint && findKey(pressedPoint);

    return (
        <TouchSurface
            testID="keys"
            style={{width, height}}
            onPointDown={handlePointDown}
            onPointsChange={(points) => points.length === 0 && setPressedPoint(null)}>
            {keys.map((key) => (
                <KeyCap
                    key={`${key.row}:${key.column}`}
                    definition={key}
                    rect={{left: key.column * columnWidth, top: key.row * rowHeight, width: key.span * columnWidth, height: rowHeight}}
                    isPressed={key === pressedKey}
                    onActivate={() => onKeyPress(key)}
                />
            ))}
        </TouchSurface>
    );
}
