import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {filterPrograms} from 'core/library/filterPrograms';
import {Button, ListCard, SearchField, SectionLabel, Text} from 'app/components';
import {useProgramSummaries} from 'app/hooks/useProgramSummaries';
import {formatSize} from 'app/i18n/format';
import {ProgramRow} from './ProgramRow';

const PAGE_SIZE = 12;
const MIN_COUNT_FOR_SEARCH = 7;

/**
 * A section of a sheet that offers programs of the Library, most recent first. It is absent if none qualifies.
 * @param {object} props
 * @param {string} props.label
 * @param {(summary: object) => boolean} props.isEligible
 * @param {(programRef: import('core/program/programRef').ProgramRef) => void} props.onSelect
 */
export function LibraryProgramList({label, isEligible, onSelect}) {
    const {t} = useTranslation('tools');
    const [query, setQuery] = useState('');
    const [rowCount, setRowCount] = useState(PAGE_SIZE);
    const summaries = useProgramSummaries().filter((summary) => !summary.isDamaged && isEligible(summary));
    const matches = filterPrograms(summaries, {query, kind: null});
    const describeProgram = ({kind, diskSize}) =>
        t('programList.details', {context: diskSize === 0 ? 'empty' : undefined, kind: t(`common:kind.${kind}`), size: formatSize(diskSize)});

    if (summaries.length === 0) {
        return null;
    }
    return (
        <>
            <SectionLabel>{label}</SectionLabel>
            {summaries.length >= MIN_COUNT_FOR_SEARCH && <SearchField placeholder={t('library:search')} value={query} onChangeText={setQuery} />}
            {matches.length === 0 ? (
                <Text color="textSecondary">{t('programList.noMatch')}</Text>
            ) : (
                <ListCard>
                    {matches.slice(0, rowCount).map((summary) => (
                        <ProgramRow
                            key={summary.id}
                            summary={summary}
                            subtitle={describeProgram(summary)}
                            onPress={() => onSelect({source: 'library', id: summary.id})}
                        />
                    ))}
                </ListCard>
            )}
            {matches.length > rowCount && <Button variant="secondary" label={t('programList.showMore')} onPress={() => setRowCount(rowCount + PAGE_SIZE)} />}
        </>
    );
}
