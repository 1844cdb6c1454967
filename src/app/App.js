import {useCallback} from 'react';
import {I18nextProvider} from 'react-i18next';
import {GestureHandlerRootView} from 'react-native-gesture-handler';
import {initialWindowMetrics, SafeAreaProvider} from 'react-native-safe-area-context';
import {LoadingView, Screen} from './components';
import {loadServices} from './composition/loadServices';
import {useAsyncResult} from './hooks/useAsyncResult';
import {i18n} from './i18n';
import {RootNavigator} from './navigation/RootNavigator';
import {AppProviders} from './providers/AppProviders';
import {CrashBoundary} from './screens/failure/CrashBoundary';
import {FailureScreen} from './screens/failure/FailureScreen';
import {ThemeProvider} from './theme';

function StartupScreen({error, onRetry}) {
    return (
        <ThemeProvider>
            {error ? (
                <FailureScreen
                    title={i18n.t('startFailure.title')}
                    message={i18n.t('startFailure.message')}
                    actionLabel={i18n.t('retry')}
                    error={error}
                    onRetry={onRetry}
                />
            ) : (
                <Screen>
                    <LoadingView />
                </Screen>
            )}
        </ThemeProvider>
    );
}

/**
 * The whole app, on whichever platform the entry point's adapters reach.
 * @param {{adapters: object}} props Implementations of core/ports by port name.
 */
export function App({adapters}) {
    const {value: services, error, reload} = useAsyncResult(useCallback(() => loadServices(adapters), [adapters]));

    return (
        <I18nextProvider i18n={i18n}>
            <GestureHandlerRootView>
                <SafeAreaProvider initialMetrics={initialWindowMetrics}>
                    {services ? (
                        <AppProviders services={services}>
                            <CrashBoundary>
                                <RootNavigator />
                            </CrashBoundary>
                        </AppProviders>
                    ) : (
                        <StartupScreen error={error} onRetry={reload} />
                    )}
                </SafeAreaProvider>
            </GestureHandlerRootView>
        </I18nextProvider>
    );
}
