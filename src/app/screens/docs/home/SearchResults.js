import {SearchX} from 'lucide-react-native';
import {useEffect, useMemo, useRef} from 'react';
import {useTranslation} from 'react-i18next';
import {Keyboard} from 'react-native';
import {ListCard, ListRow, ScrollContent, SectionLabel, StateView} from 'app/components';
import {listBuiltInPrograms} from 'app/content/builtInPrograms';
import {getPage, searchDocs} from '../docsContent';
import {PageRow} from '../PageRow';
import {usePageOpener} from '../usePageOpener';

function PageResult({link}) {
    const {t} = useTranslation('docs');
    const openPage = usePageOpener();
    const page = getPage(link.pageId);
    const heading = page.blocks.find(({type, anchor}) => type === 'heading' && anchor === link.anchor);
    const sectionProps = heading && {title: heading.text, subtitle: page.title};

    function openResult() {
        Keyboard.dismiss();
        openPage(link);
    }

    return <PageRow page={page} value={t(`search.kind.${page.kind}`)} onPress={openResult} {...sectionProps} />;
}

function ProgramResult({programId, onOpenProgram}) {
    const {t} = useTranslation('docs');
    const program = listBuiltInPrograms('examples').find(({id}) => id === programId);

    function openResult() {
        Keyboard.dismiss();
        onOpenProgram(program);
    }

    return <ListRow title={program.name} titleVariant="label" subtitle={program.summary} value={t('search.kind.program')} onPress={openResult} />;
}

/**
 * The pages, sections and example programs that match `query`.
 * @param {{query: string, onOpenProgram: (program: import('app/content/builtInPrograms').BuiltInProgramSummary) => void}} props
 */
export function SearchResults({query, onOpenProgram}) {
    const {t} = useTranslation('docs');
    const scrollerRef = useRef(null);
    const targets = useMemo(() => searchDocs(query), [query]);

    useEffect(() => {
        scrollerRef.current.scrollTo({y: 0, animated: false});
    }, [query]);

    return (
        <ScrollContent ref={scrollerRef} keyboardDismissMode="on-drag">
            {targets.length === 0 ? (
                <StateView icon={SearchX} title={t('search.emptyTitle')} message={t('search.emptyMessage')} />
            ) : (
                <>
                    <SectionLabel>{t('search.results')}</SectionLabel>
                    <ListCard testID="docs-results">
                        {targets.map((target) =>
                            target.programId ? (
                                <ProgramResult key={target.programId} programId={target.programId} onOpenProgram={onOpenProgram} />
                            ) : (
                                <PageResult key={target.pageId} link={target} />
                            ),
                        )}
                    </ListCard>
                </>
            )}
        </ScrollContent>
    );
}
