import {errorCodes, pick} from '@react-native-documents/picker';
import {checkFileSize} from './checkFileSize';
import {readExternalFile} from './readExternalFile';

/** @type {import('core/ports/sharing').FilePicker} */
export const nativeFilePicker = {
    async pickFile({maxBytes}) {
        try {
            // No type filter: Android has no MIME type for .nx, .bas or .dotcade.
            const [{uri, name, size}] = await pick({mode: 'import'});
            checkFileSize(size, maxBytes);
            return {fileName: name ?? '', bytes: await readExternalFile(uri, maxBytes)};
        } catch (error) {
            if (error.code === errorCodes.OPERATION_CANCELED) {
                return null;
            }
            throw error;
        }
    },
};
