import {createContext, useContext, useMemo, useSyncExternalStore} from 'react';
import {ThemeProvider} from 'app/theme';
import {useServices} from './ServicesProvider';

const SettingsContext = createContext(null);

/**
 * Provides the stored settings and the theme that they select.
 * @param {{children: import('react').ReactNode}} props
 */
export function SettingsProvider({children}) {
    const {settingsStore} = useServices();
    const settings = useSyncExternalStore(settingsStore.subscribe, settingsStore.getSettings);
    const value = useMemo(() => ({settings, updateSettings: (patch) => settingsStore.updateSettings(patch)}), [settings, settingsStore]);

    return (
        <SettingsContext value={value}>
            <ThemeProvider preference={settings.theme}>{children}</ThemeProvider>
        </SettingsContext>
    );
}

/** @returns {{settings: object, updateSettings: (patch: object) => Promise<void>}} */
export function useSettings() {
    return useContext(SettingsContext);
}
