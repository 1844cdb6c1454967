import {HistoryScreen} from 'app/screens/history/HistoryScreen';
import {LibraryScreen} from './LibraryScreen';
import {RecentlyDeletedScreen} from './RecentlyDeletedScreen';

/** Screens of this feature, as props of `Stack.Screen`. */
export const libraryRoutes = [
    {name: 'Library', component: LibraryScreen},
    {name: 'RecentlyDeleted', component: RecentlyDeletedScreen},
    {name: 'History', component: HistoryScreen},
];
