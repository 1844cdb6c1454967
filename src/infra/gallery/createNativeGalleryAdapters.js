import {nativeFileSystem} from 'infra/storage/nativeFileSystem';
import {createFileUploadPart} from './createFileUploadPart';

/** @returns {{createUploadPart: import('core/ports/createUploadPart').CreateUploadPart}} */
export function createNativeGalleryAdapters() {
    return {createUploadPart: (file) => createFileUploadPart(nativeFileSystem, file)};
}
