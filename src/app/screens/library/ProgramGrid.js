import {Plus, SearchX, Shapes} from 'lucide-react-native';
import {useMemo, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {filterPrograms} from 'core/library/filterPrograms';
import {PROGRAM_KINDS} from 'core/program/program';
import {Button, CartridgeGrid, Chip, SearchField, StateView} from 'app/components';
import {useProgramActions} from 'app/hooks/useProgramActions';
import {useSyncRefresh} from 'app/screens/sync/useSyncRefresh';
import {ProgramCartridge} from './ProgramCartridge';

const NO_FILTER = {query: '', kind: null};

function FilterControls({filter, programCount, onChange}) {
    const {t} = useTranslation('library');

    return (
        <View style={styles.controls}>
            <SearchField placeholder={t('search')} value={filter.query} style={styles.search} onChangeText={(query) => onChange({...filter, query})} />
            <View role="radiogroup" style={styles.chips}>
                {[null, ...PROGRAM_KINDS].map((kind) => (
                    <Chip
                        key={kind}
                        label={kind ? t(`filter.${kind}`) : t('filter.all', {programCount})}
                        isSelected={kind === filter.kind}
                        onPress={() => onChange({...filter, kind})}
                    />
                ))}
            </View>
        </View>
    );
}

function NoMatches({filter: {query, kind}, onReset}) {
    const {t} = useTranslation('library');
    const {createProgram} = useProgramActions();

    if (query.trim() === '') {
        return (
            <StateView icon={Shapes} title={t(`emptyKind.${kind}.title`)} message={t(`emptyKind.${kind}.message`)}>
                <Button icon={Plus} label={t(`emptyKind.${kind}.action`)} onPress={() => createProgram(kind)} />
            </StateView>
        );
    }
    return (
        <StateView icon={SearchX} title={t('noMatches.title')} message={t('noMatches.message')}>
            <Button variant="secondary" label={t('noMatches.action')} onPress={onReset} />
        </StateView>
    );
}

/**
 * The searchable grid of the Library.
 * @param {{summaries: object[], onOpenMenu: (summary: object) => void}} props
 */
export function ProgramGrid({summaries, onOpenMenu}) {
    const [filter, setFilter] = useState(NO_FILTER);
    const matches = useMemo(() => filterPrograms(summaries, filter), [filter, summaries]);
    const refreshProps = useSyncRefresh();

    return (
        <CartridgeGrid
            items={matches}
            renderCartridge={(summary) => <ProgramCartridge summary={summary} onOpenMenu={onOpenMenu} />}
            ListHeaderComponent={<FilterControls filter={filter} programCount={summaries.length} onChange={setFilter} />}
            ListEmptyComponent={<NoMatches filter={filter} onReset={() => setFilter(NO_FILTER)} />}
            {...refreshProps}
        />
    );
}

const styles = StyleSheet.create({
    controls: {flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: 12, paddingBottom: 12},
    search: {flexGrow: 1, flexBasis: 280},
    chips: {flexDirection: 'row', flexWrap: 'wrap', flexShrink: 1, gap: 8},
});
