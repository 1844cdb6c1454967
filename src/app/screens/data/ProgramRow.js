import {StyleSheet} from 'react-native';
import {ListRow, Thumbnail} from 'app/components';
import {TILE_WIDTH} from './entries/EntryTile';

/**
 * A program's thumbnail and name. Other props go to `ListRow`.
 * @param {{summary: {name: string, kind: string, thumbnailUri: string | null}}} props
 */
export function ProgramRow({summary, ...rowProps}) {
    const thumbnail = <Thumbnail uri={summary.thumbnailUri} kind={summary.kind} style={styles.thumbnail} />;

    return <ListRow titleVariant="label" title={summary.name} leading={thumbnail} {...rowProps} />;
}

const styles = StyleSheet.create({
    thumbnail: {width: TILE_WIDTH},
});
