import {AccountScreen} from 'app/screens/account/AccountScreen';
import {SignInScreen} from 'app/screens/account/SignInScreen';

/** Screens of the gallery, of publishing and of accounts, as props of `Stack.Screen`. */
export const galleryRoutes = [
    {name: 'SignIn', component: SignInScreen, options: {animation: 'slide_from_bottom'}},
    {name: 'Account', component: AccountScreen},
];
