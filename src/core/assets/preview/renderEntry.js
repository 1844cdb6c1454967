import {SCREEN_HEIGHT, SCREEN_WIDTH} from 'core/machine/frame';
import {getAssetType} from '../assetEntries';
import {renderMap} from './renderMap';
import {renderPianoRoll} from './renderPianoRoll';
import {renderSheet} from './renderSheet';
import {renderSwatches} from './renderSwatches';

const SWATCHES_SIZE = {width: 80, height: 64};

/**
 * @param {import('core/program/dataDisk').DataDisk} disk
 * @param {import('core/program/dataDisk').RomEntry} entry
 * @param {{screenCount?: number}} [options] How many screens of a map to draw, in each direction.
 * @returns {import('./Raster').Raster | null} At most `screenCount` screens wide and high. Null for data of no known type.
 */
export function renderEntry(disk, entry, {screenCount = 1} = {}) {
    switch (getAssetType(entry)) {
        case 'font':
        case 'characters':
            return renderSheet(disk, entry);
        case 'palettes':
            return renderSwatches(entry.bytes, SWATCHES_SIZE);
        case 'map':
            return renderMap(disk, entry, {width: SCREEN_WIDTH * screenCount, height: SCREEN_HEIGHT * screenCount});
        case 'sound':
            return renderPianoRoll(entry.bytes);
        default:
            return null;
    }
}
