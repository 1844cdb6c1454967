import {MAX_FILE_BYTES} from 'core/program/limits';
import {useSheetState} from 'app/hooks/useSheetState';
import {useServices} from 'app/providers/ServicesProvider';

/**
 * @returns {{pickPicture: (onPick: (file: import('core/ports/sharing').ExternalFile) => void) => Promise<void>, errorSheet: object}}
 *     An error of the picker or of `onPick` opens `errorSheet`, the state of a `PictureErrorSheet`.
 */
export function usePicturePicker() {
    const {filePicker} = useServices();
    const errorSheet = useSheetState();

    async function pickPicture(onPick) {
        try {
            const file = await filePicker.pickFile({maxBytes: MAX_FILE_BYTES});
            if (file) {
                onPick(file);
            }
        } catch (error) {
            errorSheet.open(error);
        }
    }

    return {pickPicture, errorSheet};
}
