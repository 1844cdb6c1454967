import {EditorScreen} from './EditorScreen';

/** Screens of this feature, as props of `Stack.Screen`. */
export const editorRoutes = [
    // A swipe back from anywhere on the screen would compete with selecting text and with scrolling the symbol bar.
    {name: 'Editor', component: EditorScreen, options: {fullScreenGestureEnabled: false}},
];
