import {useTranslation} from 'react-i18next';
import {MAX_FILE_BYTES} from 'core/program/limits';
import {useSheetState} from 'app/hooks/useSheetState';
import {useServices} from 'app/providers/ServicesProvider';
import {useToast} from 'app/providers/ToastProvider';

// A conversion blocks the JavaScript thread, so the busy toast, which animates natively, must render first.
const RENDER_DELAY_MS = 50;

/**
 * @returns {{pickPicture: (onPick: (file: import('core/ports/sharing').ExternalFile) => void) => Promise<void>, errorSheet: object}}
 *     An error of the picker or of `onPick` opens `errorSheet`, the state of a `PictureErrorSheet`.
 */
export function usePicturePicker() {
    const {t} = useTranslation('tools');
    const {filePicker} = useServices();
    const {showToast, hideToast} = useToast();
    const errorSheet = useSheetState();

    async function runConversion(convertFile) {
        showToast(t('picture.converting'), {tone: 'busy'});
        await new Promise((resolve) => setTimeout(resolve, RENDER_DELAY_MS));
        try {
            convertFile();
        } finally {
            hideToast();
        }
    }

    async function pickPicture(onPick) {
        try {
            const file = await filePicker.pickFile({maxBytes: MAX_FILE_BYTES});
            if (file) {
                await runConversion(() => onPick(file));
            }
        } catch (error) {
            errorSheet.open(error);
        }
    }

    return {pickPicture, errorSheet};
}
