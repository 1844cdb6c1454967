import {FlatList, StyleSheet, useWindowDimensions, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {SCREEN_PADDING} from 'app/theme';

const GAP = 12;
const PREFERRED_CELL_WIDTH = 176;

/**
 * A virtualised grid as wide as the screen, with at least two columns. Other props go to `FlatList`.
 * @template {{id: string}} Item
 * @param {{items: Item[], renderCartridge: (item: Item) => import('react').ReactNode}} props
 */
export function CartridgeGrid({items, renderCartridge, contentContainerStyle, ...listProps}) {
    const insets = useSafeAreaInsets();
    const rowWidth = useWindowDimensions().width - insets.left - insets.right - 2 * SCREEN_PADDING;
    const columnCount = Math.max(2, Math.floor((rowWidth + GAP) / (PREFERRED_CELL_WIDTH + GAP)));
    const cellWidth = (rowWidth + GAP) / columnCount - GAP;

    return (
        <FlatList
            key={columnCount} // FlatList cannot change numColumns while mounted.
            data={items}
            numColumns={columnCount}
            initialNumToRender={5}
            maxToRenderPerBatch={3}
            windowSize={5}
            keyboardDismissMode="on-drag"
            keyboardShouldPersistTaps="handled"
            renderItem={({item}) => <View style={{width: cellWidth}}>{renderCartridge(item)}</View>}
            columnWrapperStyle={styles.row}
            contentContainerStyle={[styles.content, contentContainerStyle]}
            {...listProps}
        />
    );
}

const styles = StyleSheet.create({
    content: {flexGrow: 1, paddingHorizontal: SCREEN_PADDING},
    row: {gap: GAP, paddingBottom: GAP},
});
