import {listFreePalettes} from 'core/assets/merge/mergePalettes';
import {PALETTE_COUNT} from 'core/assets/palettes';
import {convertPicture} from 'core/assets/picture/convertPicture';
import {normalizeProgramName} from 'core/program/programName';

/**
 * Converts a PNG for adding to `target`, in as many palettes as that has free. If it has none, they will be an entry of their own.
 * @param {import('core/ports/sharing').ExternalFile} file
 * @param {import('core/program/program').Program} target
 * @param {import('i18next').TFunction} t For the `tools` namespace.
 * @returns {import('../merge/mergeSource').MergeSource} Its note says what the conversion changed.
 * @throws {import('core/assets/picture/PictureError').PictureError}
 */
export function readPictureSource({fileName, bytes}, target, t) {
    const picture = convertPicture(bytes, {maxPaletteCount: listFreePalettes(target).length || PALETTE_COUNT});
    const {dataDisk, scale, width, height} = picture;
    const notes = [
        scale > 1 && t('picture.scaled', {scale, width, height}),
        picture.isColorReduced && t('picture.colorReduced'),
        picture.isBackgroundRemoved && t('picture.backgroundRemoved'),
    ];
    return {name: normalizeProgramName(fileName.replace(/\.png$/i, '')) || t('picture.defaultName'), dataDisk, note: notes.filter(Boolean).join(' ')};
}
