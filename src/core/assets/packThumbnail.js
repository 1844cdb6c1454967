import {SCREEN_HEIGHT, SCREEN_WIDTH} from 'core/machine/frame';
import {DEFAULT_COLORS} from 'core/machine/startUp';
import {getAssetType} from './assetEntries';
import {Raster} from './preview/Raster';
import {renderEntry} from './preview/renderEntry';

const DISPLAY_ORDER = ['map', 'characters', 'font', 'sound', 'palettes'];

/**
 * @param {import('core/program/dataDisk').DataDisk} disk
 * @returns {import('core/program/dataDisk').RomEntry[]} The entries that can be shown, with those that say most about a pack first.
 */
export function listEntriesForDisplay(disk) {
    return DISPLAY_ORDER.flatMap((type) => disk.filter((entry) => getAssetType(entry) === type));
}

/**
 * @param {import('core/program/dataDisk').DataDisk} disk
 * @returns {Uint8Array} A 160 × 128 PNG of the first page of the asset viewer that is not blank, without the viewer's bars.
 */
export function renderPackThumbnail(disk) {
    for (const entry of listEntriesForDisplay(disk)) {
        const raster = renderEntry(disk, entry);
        if (raster.pixels.some((color) => color !== raster.backdrop)) {
            return raster.enlargeTo(SCREEN_WIDTH, SCREEN_HEIGHT).encodePng();
        }
    }
    return new Raster(SCREEN_WIDTH, SCREEN_HEIGHT, DEFAULT_COLORS[0]).encodePng();
}

/**
 * @param {{kind: string}} program
 * @param {import('core/program/dataDisk').DataDisk} dataDisk
 * @returns {{dataDisk: object[], thumbnail?: Uint8Array | null}} The patch that gives `program` this disk, and a pack the thumbnail to match.
 */
export function buildDiskPatch({kind}, dataDisk) {
    if (kind !== 'asset') {
        return {dataDisk};
    }
    return {dataDisk, thumbnail: listEntriesForDisplay(dataDisk).length > 0 ? renderPackThumbnail(dataDisk) : null};
}
