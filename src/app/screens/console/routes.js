import {ConsoleScreen} from './ConsoleScreen';

/** Screens of this feature, as props of `Stack.Screen`. Swipe-back is off, because it would take a slide on the d-pad or the touchscreen. */
export const consoleRoutes = [
    {name: 'Console', component: ConsoleScreen, options: {gestureEnabled: false, animation: 'fade_from_bottom', autoHideHomeIndicator: true}},
];
