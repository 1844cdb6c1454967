import {selectRetainedVersions} from 'core/program/retention';

/**
 * What a generation file's name says. The name carries all that pruning needs, so a save reads no older file.
 * @typedef {object} GenerationFile
 * @property {number} generation Incremented when the content changes. Each generation is one version in the history.
 * @property {number} amendment Incremented when only metadata changes, such as the sync state or an automatic thumbnail.
 * @property {number} savedAtMs When the generation was first written.
 * @property {string} reason Why the generation was written.
 * @property {string | null} thumbnailChecksum
 */

const FILE_NAME_PATTERN = /^(\d+)\.(\d+)_(\d+)_([A-Za-z]+)(?:_([0-9a-f]{8}))?\.record$/;

/**
 * @param {GenerationFile} file
 * @returns {string}
 */
export function getGenerationFileName({generation, amendment, savedAtMs, reason, thumbnailChecksum}) {
    return `${generation}.${amendment}_${savedAtMs}_${reason}${thumbnailChecksum ? `_${thumbnailChecksum}` : ''}.record`;
}

/**
 * @param {string} thumbnailChecksum
 * @returns {string} A name that changes with the picture, so image caches never show a stale one.
 */
export function getThumbnailFileName(thumbnailChecksum) {
    return `${thumbnailChecksum}.png`;
}

/**
 * @param {GenerationFile} first
 * @param {GenerationFile} second
 * @returns {number} Negative if `first` is newer.
 */
export function compareGenerationFiles(first, second) {
    return second.generation - first.generation || second.amendment - first.amendment;
}

/**
 * @param {string[]} fileNames The contents of a program's directory.
 * @returns {GenerationFile[]} Newest first.
 */
export function parseGenerationFiles(fileNames) {
    return fileNames
        .map((fileName) => FILE_NAME_PATTERN.exec(fileName))
        .filter(Boolean)
        .map(([, generation, amendment, savedAtMs, reason, thumbnailChecksum = null]) => ({
            generation: Number(generation),
            amendment: Number(amendment),
            savedAtMs: Number(savedAtMs),
            reason,
            thumbnailChecksum,
        }))
        .sort(compareGenerationFiles);
}

/**
 * @param {string[]} fileNames The contents of a program's directory.
 * @returns {string[]} The generation files that the history no longer needs, then the thumbnails that no retained file refers to.
 */
export function selectObsoleteFileNames(fileNames) {
    const files = parseGenerationFiles(fileNames);
    const versions = files.filter((file, index) => file.generation !== files[index - 1]?.generation);
    // The file before the newest stays even if it is superseded: a power cut can still lose the newest, which is not flushed.
    const retainedFiles = new Set([...files.slice(0, 2), ...selectRetainedVersions(versions)]);
    const thumbnailNames = new Set([...retainedFiles].map((file) => file.thumbnailChecksum && getThumbnailFileName(file.thumbnailChecksum)));
    return [
        ...files.filter((file) => !retainedFiles.has(file)).map(getGenerationFileName),
        ...fileNames.filter((fileName) => fileName.endsWith('.png') && !thumbnailNames.has(fileName)),
    ];
}
