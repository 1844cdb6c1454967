import {useWindowDimensions} from 'react-native';
import {MAX_CONTENT_WIDTH} from 'app/theme';

/** @returns {boolean} True on a tablet and in landscape, where two bars fit side by side. */
export function useIsWideWindow() {
    const {width, height} = useWindowDimensions();
    return width >= MAX_CONTENT_WIDTH || width > height;
}
