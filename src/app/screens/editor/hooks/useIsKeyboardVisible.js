import {useEffect, useState} from 'react';
import {Keyboard} from 'react-native';

// Only iOS emits the "will" events, which let the layout change together with the keyboard.
const VISIBILITY_BY_EVENT = {keyboardWillShow: true, keyboardDidShow: true, keyboardWillHide: false, keyboardDidHide: false};

/** @returns {boolean} Whether the on-screen keyboard is open. */
export function useIsKeyboardVisible() {
    const [isVisible, setIsVisible] = useState(() => Keyboard.isVisible());

    useEffect(() => {
        const subscriptions = Object.entries(VISIBILITY_BY_EVENT).map(([name, value]) => Keyboard.addListener(name, () => setIsVisible(value)));
        return () => subscriptions.forEach((subscription) => subscription.remove());
    }, []);

    return isVisible;
}
