import {useFocusEffect, useNavigation} from '@react-navigation/native';
import {useCallback, useRef} from 'react';
import {useServices} from 'app/providers/ServicesProvider';

/**
 * @param {import('./SignInForm').SignInReason} reason
 * @returns {(onSignedIn?: () => void) => void} Opens Sign in above the calling screen, unless the user has left that screen.
 *     `onSignedIn` runs on return if the user signed in.
 */
export function useSignInPrompt(reason) {
    const navigation = useNavigation();
    const {session} = useServices();
    const callbackRef = useRef(null);

    useFocusEffect(
        useCallback(() => {
            const onSignedIn = callbackRef.current;
            callbackRef.current = null;
            if (session.getUser()) {
                onSignedIn?.();
            }
        }, [session]),
    );

    return function promptSignIn(onSignedIn) {
        if (navigation.isFocused()) {
            callbackRef.current = onSignedIn;
            navigation.navigate('SignIn', {reason});
        }
    };
}
