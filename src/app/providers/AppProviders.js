import {PersistQueryClientProvider} from '@tanstack/react-query-persist-client';
import {SheetStack} from 'app/components';
import {BreakpointsProvider} from './BreakpointsProvider';
import {ServicesProvider} from './ServicesProvider';
import {SettingsProvider} from './SettingsProvider';
import {ToastProvider} from './ToastProvider';

/**
 * Every context that screens use, apart from navigation.
 * @param {{services: object, children: import('react').ReactNode}} props
 */
export function AppProviders({services, children}) {
    return (
        <ServicesProvider services={services}>
            <PersistQueryClientProvider client={services.queryClient} persistOptions={services.queryPersistOptions}>
                <SettingsProvider>
                    <BreakpointsProvider>
                        <ToastProvider>
                            <SheetStack>{children}</SheetStack>
                        </ToastProvider>
                    </BreakpointsProvider>
                </SettingsProvider>
            </PersistQueryClientProvider>
        </ServicesProvider>
    );
}
