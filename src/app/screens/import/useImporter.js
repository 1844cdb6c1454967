import {useNavigation} from '@react-navigation/native';
import {useEffect, useEffectEvent} from 'react';
import {useTranslation} from 'react-i18next';
import {parseGalleryLink} from 'core/gallery/galleryLink';
import {readProgramFile} from 'core/program/importProgram';
import {MAX_FILE_BYTES} from 'core/program/limits';
import {decodeProgramLink, isProgramLink} from 'core/program/programLink';
import {useServices} from 'app/providers/ServicesProvider';
import {useToast} from 'app/providers/ToastProvider';

const LINK_SCHEME = /^(https?|dotcade):/i;

/**
 * Adds programs to the Library from the picker, the clipboard and other apps. An import always creates a program, and never runs it.
 * @param {{onError: (error: Error) => void}} options
 * @returns {{importPickedFile: () => Promise<void>, importPastedLink: () => Promise<void>}}
 */
export function useImporter({onError}) {
    const {t} = useTranslation('files');
    const navigation = useNavigation();
    const {programStore, filePicker, incomingLinks, clipboard, apiBaseUrl} = useServices();
    const {showToast} = useToast();

    async function addProgram(fields) {
        const {name} = await programStore.createProgram(fields);
        showToast(t('import.done', {name}));
        navigation.popTo('Library');
    }

    async function importPickedFile() {
        const file = await filePicker.pickFile({maxBytes: MAX_FILE_BYTES});
        if (file) {
            await addProgram(readProgramFile(file));
        }
    }

    // Every screen above the Library is removed, so a run ends, and a screen with unsaved changes asks first.
    function openGalleryItem(itemId) {
        const state = navigation.getState();
        navigation.reset({...state, index: 1, routes: [state.routes[0], {name: 'GalleryItem', params: {itemId}}]});
    }

    async function openLink(link) {
        const itemId = parseGalleryLink(link, apiBaseUrl);
        if (isProgramLink(link)) {
            await addProgram(decodeProgramLink(link));
        } else if (itemId) {
            openGalleryItem(itemId);
        } else {
            showToast(t('import.notALink'), {tone: 'error'});
        }
    }

    async function importPastedLink() {
        await openLink((await clipboard.readText()).trim());
    }

    async function importReceivedFile(url) {
        await addProgram(readProgramFile(await incomingLinks.readFile(url, {maxBytes: MAX_FILE_BYTES})));
    }

    const handleIncomingUrl = useEffectEvent((url) => (LINK_SCHEME.test(url) ? openLink(url) : importReceivedFile(url)).catch(onError));
    useEffect(() => incomingLinks.subscribe((url) => handleIncomingUrl(url)), [incomingLinks]);

    return {importPickedFile: () => importPickedFile().catch(onError), importPastedLink: () => importPastedLink().catch(onError)};
}
