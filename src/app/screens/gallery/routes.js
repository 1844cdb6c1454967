import {AccountScreen} from 'app/screens/account/AccountScreen';
import {SignInScreen} from 'app/screens/account/SignInScreen';
import {PublishScreen} from 'app/screens/publish/PublishScreen';
import {BlockedAuthorsScreen} from './blocking/BlockedAuthorsScreen';
import {GalleryItemScreen} from './detail/GalleryItemScreen';
import {AuthorScreen} from './list/AuthorScreen';
import {GalleryScreen} from './list/GalleryScreen';

/** Screens of the gallery, of publishing and of accounts, as props of `Stack.Screen`. */
export const galleryRoutes = [
    {name: 'Gallery', component: GalleryScreen},
    {name: 'GalleryAuthor', component: AuthorScreen},
    {name: 'GalleryItem', component: GalleryItemScreen},
    {name: 'BlockedAuthors', component: BlockedAuthorsScreen},
    {name: 'Publish', component: PublishScreen},
    {name: 'SignIn', component: SignInScreen, options: {animation: 'slide_from_bottom'}},
    {name: 'Account', component: AccountScreen},
];
