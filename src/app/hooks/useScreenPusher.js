import {useNavigation} from '@react-navigation/native';

/** @returns {(routeName: string, params: object) => void} Pushes a screen only while the caller's is focused, so a double tap pushes one. */
export function useScreenPusher() {
    const navigation = useNavigation();

    return (routeName, params) => {
        if (navigation.isFocused()) {
            navigation.push(routeName, params);
        }
    };
}
