import {useMemo} from 'react';
import {useTranslation} from 'react-i18next';
import {ListRow} from 'app/components';
import {describeEntry} from './describeEntry';
import {EntryTile} from './EntryTile';

/**
 * An entry with its preview, type and size. Pressing one that has sound plays it, in place of `onPress`. Other props go to `ListRow`.
 * @param {{dataDisk: object[], entry: object, player: import('./useEntryPlayer').EntryPlayer}} props
 */
export function EntryRow({dataDisk, entry, player, ...rowProps}) {
    const {t} = useTranslation('tools');
    const {title, details, isPlayable} = useMemo(() => describeEntry(entry, t), [entry, t]);
    const isPlaying = player.playingIndex === entry.index;
    const playbackProps = isPlayable && {'aria-label': t(isPlaying ? 'entry.stop' : 'entry.play', {title}), onPress: () => player.toggleEntry(entry)};

    return (
        <ListRow
            titleVariant="label"
            title={title}
            subtitle={details}
            hasChevron={false}
            leading={<EntryTile dataDisk={dataDisk} entry={entry} isPlaying={isPlayable ? isPlaying : undefined} />}
            {...rowProps}
            {...playbackProps}
        />
    );
}
