import {useFocusEffect, useNavigation} from '@react-navigation/native';
import {useCallback, useRef} from 'react';
import {useServices} from 'app/providers/ServicesProvider';

/**
 * @param {import('./SignInForm').SignInReason} [reason]
 * @returns {(action: () => void) => void} Runs `action` at once if a user is signed in. Otherwise it opens Sign in, and runs `action` on
 *     return unless the user closed that screen.
 */
export function useSignInGate(reason) {
    const navigation = useNavigation();
    const {session} = useServices();
    const pendingActionRef = useRef(null);

    useFocusEffect(
        useCallback(() => {
            const pendingAction = pendingActionRef.current;
            pendingActionRef.current = null;
            if (session.getUser()) {
                pendingAction?.();
            }
        }, [session]),
    );

    return function runSignedIn(action) {
        if (session.getUser()) {
            action();
        } else if (navigation.isFocused()) {
            pendingActionRef.current = action;
            navigation.navigate('SignIn', {reason});
        }
    };
}
