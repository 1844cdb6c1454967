import {createContext, useContext} from 'react';
import {StatusBar, StyleSheet, useColorScheme} from 'react-native';
import {THEMES} from './tokens';

const ThemeContext = createContext(THEMES.light);

/**
 * @param {object} props
 * @param {'auto' | 'light' | 'dark'} [props.preference] 'auto' follows the system.
 * @param {import('react').ReactNode} props.children
 */
export function ThemeProvider({preference = 'auto', children}) {
    const systemScheme = useColorScheme();
    const isDark = (preference === 'auto' ? systemScheme : preference) === 'dark';

    return (
        <ThemeContext value={isDark ? THEMES.dark : THEMES.light}>
            <StatusBar barStyle={isDark ? 'light-content' : 'dark-content'} />
            {children}
        </ThemeContext>
    );
}

/** @returns {import('./tokens').Theme} */
export function useTheme() {
    return useContext(ThemeContext);
}

/**
 * Builds a style sheet once for each theme.
 * @template Styles
 * @param {(theme: import('./tokens').Theme) => Styles} buildStyles
 * @returns {() => Styles} A hook that returns the style sheet of the current theme.
 */
export function createStyleHook(buildStyles) {
    const stylesByScheme = {};

    return function useStyles() {
        const theme = useTheme();
        stylesByScheme[theme.scheme] ??= StyleSheet.create(buildStyles(theme));
        return stylesByScheme[theme.scheme];
    };
}
