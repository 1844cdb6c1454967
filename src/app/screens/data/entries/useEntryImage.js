import {useMemo} from 'react';
import {renderEntry} from 'core/assets/preview/renderEntry';
import {convertPngToUri} from 'core/image/dataUri';
import {formatSystemColor} from 'core/image/formatSystemColor';

/**
 * @param {import('core/program/dataDisk').DataDisk} dataDisk
 * @param {import('core/program/dataDisk').RomEntry} entry Of any type but 'custom'.
 * @param {number} screenCount See `renderEntry`.
 * @returns {{uri: string, backgroundColor: string, width: number, height: number}}
 */
export function useEntryImage(dataDisk, entry, screenCount) {
    return useMemo(() => {
        const raster = renderEntry(dataDisk, entry, {screenCount});
        return {
            uri: convertPngToUri(raster.encodePng({isCompressed: false})),
            backgroundColor: formatSystemColor(raster.backdrop),
            width: raster.width,
            height: raster.height,
        };
    }, [dataDisk, entry, screenCount]);
}
