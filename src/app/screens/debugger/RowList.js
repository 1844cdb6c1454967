import {useEffect, useRef, useState} from 'react';
import {StyleSheet, useWindowDimensions, View, VirtualizedList} from 'react-native';
import {useLayoutSize} from './useLayoutSize';

/** In viewports. The rows are rendered again with each refresh, so few are kept. */
const WINDOW_SIZE = 3;

function MeasuredRowList({height, rowCount, rowHeight, target, targetAlignment = 'center', renderRow}) {
    const listRef = useRef(null);
    const visibleRowCount = height / rowHeight;
    const leadingRowCount = targetAlignment === 'center' ? Math.trunc((visibleRowCount - 1) / 2) : 0;
    const alignedTopIndex = Math.max(0, Math.min((target?.index ?? 0) - leadingRowCount, rowCount - Math.max(1, Math.floor(visibleRowCount))));
    const [initialIndex] = useState(alignedTopIndex);
    const topIndex = useRef(initialIndex);

    useEffect(() => {
        const rowsAbove = target?.index - topIndex.current;
        const isInView = rowsAbove >= 1 && rowsAbove + 2 <= visibleRowCount;
        if (target && (targetAlignment === 'top' || !isInView)) {
            listRef.current.scrollToOffset({offset: alignedTopIndex * rowHeight, animated: false});
        }
    }, [alignedTopIndex, rowHeight, target, targetAlignment, visibleRowCount]);

    return (
        <VirtualizedList
            ref={listRef}
            data={{rowCount}}
            getItemCount={(data) => data.rowCount}
            getItem={(_, index) => index}
            getItemLayout={(_, index) => ({index, length: rowHeight, offset: index * rowHeight})}
            keyExtractor={String}
            initialScrollIndex={initialIndex}
            initialNumToRender={Math.ceil(visibleRowCount)}
            maxToRenderPerBatch={Math.ceil(visibleRowCount)}
            windowSize={WINDOW_SIZE}
            renderItem={({index}) => <View style={{height: rowHeight}}>{renderRow(index)}</View>}
            onScroll={({nativeEvent}) => {
                topIndex.current = nativeEvent.contentOffset.y / rowHeight;
            }}
        />
    );
}

/**
 * A list of any number of equal rows, of which only those near the viewport exist.
 * @param {object} props
 * @param {number} props.rowCount
 * @param {number} props.rowHeight At the normal text size.
 * @param {(index: number) => import('react').ReactNode} props.renderRow
 * @param {{index: number}} [props.target] Each new object scrolls its row into view.
 * @param {'center' | 'top'} [props.targetAlignment] 'center' does not scroll if the target and its neighbours are in view.
 */
export function RowList({rowHeight, ...listProps}) {
    const {fontScale} = useWindowDimensions();
    const [{height}, onLayout] = useLayoutSize();

    return (
        <View style={styles.container} onLayout={onLayout}>
            {height > 0 && <MeasuredRowList height={height} rowHeight={Math.ceil(rowHeight * fontScale)} {...listProps} />}
        </View>
    );
}

const styles = StyleSheet.create({
    container: {flex: 1},
});
