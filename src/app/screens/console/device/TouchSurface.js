import {useState} from 'react';
import {View} from 'react-native';
import {GestureDetector, useManualGesture} from 'react-native-gesture-handler';

/**
 * A view that tracks every finger that lands on it, also after the finger slides off. Other props go to the view.
 * Its gesture never activates, so any number of surfaces work at the same time.
 * @param {object} props
 * @param {(points: {x: number, y: number}[]) => void} props.onPointsChange Receives all fingers, oldest first, relative to the view.
 * @param {(point: {x: number, y: number}) => void} [props.onPointDown]
 */
export function TouchSurface({onPointsChange, onPointDown, ...viewProps}) {
    const [pointsById] = useState(() => new Map());

    function updatePoints({changedTouches}) {
        changedTouches.forEach(({id, x, y}) => pointsById.set(id, {x, y}));
        onPointsChange([...pointsById.values()]);
    }

    // `allTouches` is of no use here: on iOS it still includes a finger that has lifted.
    function removePoints({changedTouches}) {
        changedTouches.forEach(({id}) => pointsById.delete(id));
        onPointsChange([...pointsById.values()]);
    }

    const gesture = useManualGesture({
        testID: viewProps.testID,
        onTouchesDown: (event) => {
            updatePoints(event);
            event.changedTouches.forEach((point) => onPointDown?.(point));
        },
        onTouchesMove: updatePoints,
        onTouchesUp: removePoints,
        onTouchesCancel: removePoints,
    });

    return (
        <GestureDetector gesture={gesture}>
            <View collapsable={false} {...viewProps} />
        </GestureDetector>
    );
}
