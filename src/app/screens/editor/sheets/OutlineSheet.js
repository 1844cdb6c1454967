import {ListTree, SquareFunction, Tag} from 'lucide-react-native';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {FlatList, View} from 'react-native';
import {buildOutline} from 'core/editing/symbols';
import {Card, ListRow, SearchField, Sheet, StateView} from 'app/components';
import {createStyleHook} from 'app/theme';

const MIN_SEARCHABLE_COUNT = 10;
const ICONS = {label: Tag, sub: SquareFunction};

function formatEntry({kind, name, parameters}) {
    if (kind === 'label') {
        return `${name}:`;
    }
    return parameters.length > 0 ? `SUB ${name}(${parameters.join(', ')})` : `SUB ${name}`;
}

function Divider() {
    return <View style={useStyles().divider} />;
}

function OutlineList({getText, onSelect}) {
    const {t} = useTranslation('editor');
    const styles = useStyles();
    const [outline] = useState(() => buildOutline(getText()));
    const [query, setQuery] = useState('');

    function renderEntry({item: entry}) {
        return (
            <ListRow
                icon={ICONS[entry.kind]}
                title={formatEntry(entry)}
                titleVariant="codeBold"
                value={t('outline.line', {line: entry.line})}
                hasChevron={false}
                onPress={() => onSelect(entry)}
            />
        );
    }

    if (outline.length === 0) {
        return <StateView icon={ListTree} title={t('outline.emptyTitle')} message={t('outline.emptyMessage')} />;
    }
    return (
        <>
            {outline.length >= MIN_SEARCHABLE_COUNT && <SearchField placeholder={t('outline.search')} value={query} onChangeText={setQuery} />}
            <Card style={styles.card}>
                <FlatList
                    data={outline.filter(({name}) => name.includes(query.trim().toUpperCase()))}
                    keyExtractor={({line}) => String(line)}
                    renderItem={renderEntry}
                    initialNumToRender={20}
                    keyboardShouldPersistTaps="handled"
                    ItemSeparatorComponent={Divider}
                    ListEmptyComponent={<ListRow title={t('outline.noMatches')} />}
                />
            </Card>
        </>
    );
}

/**
 * Lists the labels and SUBs of the text as it is when the sheet opens.
 * @param {{visible: boolean, getText: () => string, onSelect: (position: {line: number}) => void, onClose: () => void}} props
 */
export function OutlineSheet({visible, getText, onSelect, onClose}) {
    const {t} = useTranslation('editor');

    function selectEntry(entry) {
        onSelect(entry);
        onClose();
    }

    return (
        <Sheet title={t('outline.title')} isScrollable={false} visible={visible} onClose={onClose}>
            <OutlineList getText={getText} onSelect={selectEntry} />
        </Sheet>
    );
}

const useStyles = createStyleHook(({colors}) => ({
    card: {flexShrink: 1},
    divider: {height: 1, backgroundColor: colors.outline},
}));
