import {ErrorBoundary} from 'react-error-boundary';
import {useTranslation} from 'react-i18next';
import {FailureScreen} from './FailureScreen';

function CrashScreen({error, resetErrorBoundary}) {
    const {t} = useTranslation();

    return <FailureScreen title={t('crash.title')} message={t('crash.message')} actionLabel={t('crash.action')} error={error} onRetry={resetErrorBoundary} />;
}

/**
 * Catches an error while rendering `children`, and offers to mount them again.
 * @param {{children: import('react').ReactNode}} props
 */
export function CrashBoundary({children}) {
    return <ErrorBoundary FallbackComponent={CrashScreen}>{children}</ErrorBoundary>;
}
