import {useTranslation} from 'react-i18next';
import {Header} from 'app/components';
import {useProgramSummary} from 'app/hooks/useProgramSummaries';

/**
 * The header of a screen whose program is loading or has failed to load. It has no title unless `programId` is in the Library.
 * @param {{programId: string, isLoading: boolean}} props
 */
export function UnloadedProgramHeader({programId, isLoading}) {
    const {t} = useTranslation();
    const summary = useProgramSummary(programId);

    return <Header title={summary?.name} subtitle={summary && isLoading ? t('opening') : undefined} />;
}
