import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {extractGridCell} from 'core/debugger/video/imageGrids';
import {Card, Text} from 'app/components';
import {TOUCH_TARGET} from 'app/theme';
import {CardBar} from '../CardBar';
import {GridCanvas} from './GridCanvas';
import {GridDisplay} from './GridDisplay';
import {IndexStepper} from './IndexStepper';

const MIN_DETAILS_WIDTH = 156;
const CHIP_ROW_HEIGHT = 48;
const MIN_SIDE = 128;
const ENLARGED_CELL_SIDE = 48;
// Keeps the pixels of a picture close to equal in size.
const SIDE_STEP = 64;

/**
 * A `GridDisplay`, which takes the other props, beside the registers of its selected cell.
 * @param {object} props
 * @param {{width: number, height: number}} props.size Of the tab.
 * @param {'character' | 'cell' | 'sprite'} props.itemName
 * @param {string} props.caption Shown under the picture, beside an enlargement of the selected cell.
 * @param {string} props.title Names the selected cell.
 * @param {Record<string, string | number>} props.fields Values by their key under `video.fields`.
 * @param {import('react').ReactNode} props.control The content of the card's first row.
 */
export function GridInspector({size, itemName, caption, title, fields, control, ...displayProps}) {
    const {t} = useTranslation('debugger');
    const {memory, grid, selectedIndex, onSelect} = displayProps;
    const freeSide = Math.min(size.width - MIN_DETAILS_WIDTH, size.height - CHIP_ROW_HEIGHT);
    const side = Math.max(MIN_SIDE, freeSide - (freeSide % SIDE_STEP));

    return (
        <View style={styles.row}>
            <View style={[styles.figure, {width: side}]}>
                <GridDisplay side={side} {...displayProps} />
                <View style={styles.captionRow}>
                    <GridCanvas aria-hidden memory={memory} grid={extractGridCell(grid, selectedIndex)} side={ENLARGED_CELL_SIDE} />
                    <Text variant="footnote" color="textSecondary" style={styles.caption}>
                        {caption}
                    </Text>
                </View>
            </View>
            <Card role="group" aria-label={title} style={styles.details}>
                <CardBar style={styles.controlBar}>{control}</CardBar>
                <View style={styles.fields}>
                    <View style={styles.field}>
                        <IndexStepper title={title} itemName={itemName} index={selectedIndex} count={grid.columnCount ** 2} onChange={onSelect} />
                    </View>
                    {Object.entries(fields).map(([name, value]) => (
                        <View accessible key={name} style={styles.field}>
                            <Text variant="caption" color="textSecondary">
                                {t(`video.fields.${name}`)}
                            </Text>
                            <Text variant="codeBold">{value}</Text>
                        </View>
                    ))}
                </View>
            </Card>
        </View>
    );
}

const styles = StyleSheet.create({
    row: {flexDirection: 'row', alignItems: 'flex-start', gap: 10, padding: 1},
    figure: {gap: 10},
    captionRow: {flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: 10},
    caption: {flexGrow: 1, flexBasis: MIN_SIDE},
    details: {flex: 1},
    controlBar: {minHeight: TOUCH_TARGET + 1},
    fields: {paddingHorizontal: 14, paddingBottom: 10},
    field: {flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', justifyContent: 'space-between'},
});
