import {useWindowDimensions} from 'react-native';

/** @returns {boolean} Whether the window is wider than it is high. */
export function useIsLandscape() {
    const {width, height} = useWindowDimensions();

    return width > height;
}
