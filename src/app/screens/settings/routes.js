import {AboutScreen} from './AboutScreen';
import {KeyMappingScreen} from './KeyMappingScreen';
import {SettingsScreen} from './SettingsScreen';

/** Screens of this feature, as props of `Stack.Screen`. */
export const settingsRoutes = [
    {name: 'Settings', component: SettingsScreen},
    {name: 'KeyMapping', component: KeyMappingScreen},
    {name: 'About', component: AboutScreen},
];
