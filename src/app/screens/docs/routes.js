import {DocsPageScreen, DocsScreen} from './DocsScreen';

/** Screens of this feature, as props of `Stack.Screen`. */
export const docsRoutes = [
    {name: 'Docs', component: DocsScreen},
    {name: 'DocsPage', component: DocsPageScreen},
];
