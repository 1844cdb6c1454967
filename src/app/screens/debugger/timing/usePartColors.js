import {useTheme} from 'app/theme';

/** @returns {{main: string, vbl: string, raster: string}} The colour of each part of a frame. */
export function usePartColors() {
    const {syntax} = useTheme();

    return {main: syntax.function, vbl: syntax.string, raster: syntax.label};
}
