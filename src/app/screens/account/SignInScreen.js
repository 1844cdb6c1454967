import {Screen} from 'app/components';
import {SignInForm} from './SignInForm';

/** Signs in, then returns to the screen that asked. Route parameters: `{reason?: SignInReason}`. */
export function SignInScreen({navigation, route}) {
    function leaveScreen() {
        // The user may have closed the screen while the request was in flight.
        if (navigation.isFocused()) {
            navigation.goBack();
        }
    }

    return (
        <Screen>
            <SignInForm reason={route.params?.reason} onSignedIn={leaveScreen} />
        </Screen>
    );
}
