import {DarkTheme, DefaultTheme, NavigationContainer} from '@react-navigation/native';
import {createNativeStackNavigator} from '@react-navigation/native-stack';
import {useMemo} from 'react';
import {useToast} from 'app/providers/ToastProvider';
import {consoleRoutes} from 'app/screens/console/routes';
import {docsRoutes} from 'app/screens/docs/routes';
import {editorRoutes} from 'app/screens/editor/routes';
import {galleryRoutes} from 'app/screens/gallery/routes';
import {libraryRoutes} from 'app/screens/library/routes';
import {settingsRoutes} from 'app/screens/settings/routes';
import {toolsRoutes} from 'app/screens/tools/routes';
import {useTheme} from 'app/theme';

const Stack = createNativeStackNavigator();
const ROUTES = [...libraryRoutes, ...editorRoutes, ...consoleRoutes, ...toolsRoutes, ...docsRoutes, ...galleryRoutes, ...settingsRoutes];

function buildNavigationTheme({scheme, colors}) {
    const baseTheme = scheme === 'dark' ? DarkTheme : DefaultTheme;
    return {...baseTheme, colors: {...baseTheme.colors, background: colors.canvas, primary: colors.accent}};
}

/** The one stack of screens, with the Library at its root. Each screen draws its own header. */
export function RootNavigator() {
    const theme = useTheme();
    const {hideActionToast} = useToast();
    const navigationTheme = useMemo(() => buildNavigationTheme(theme), [theme]);
    // On iOS, a native screen's own style overrides the StatusBar component.
    const statusBarStyle = theme.scheme === 'dark' ? 'light' : 'dark';

    return (
        <NavigationContainer theme={navigationTheme} onStateChange={hideActionToast}>
            <Stack.Navigator initialRouteName="Library" screenOptions={{headerShown: false, statusBarStyle}}>
                {ROUTES.map((route) => (
                    <Stack.Screen key={route.name} {...route} />
                ))}
            </Stack.Navigator>
        </NavigationContainer>
    );
}
