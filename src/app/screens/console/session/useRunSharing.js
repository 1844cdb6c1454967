import {useEffect, useRef, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {encodeFramePng} from 'core/image/png';
import {encodeGif} from 'core/playback/encodeGif';
import {useServices} from 'app/providers/ServicesProvider';
import {useToast} from 'app/providers/ToastProvider';

const SCREENSHOT_SCALE = 4;

/**
 * @typedef {object} RunSharing
 * @property {boolean} isSharingScreenshot True until the system's share sheet closes.
 * @property {number | null} gifProgress 0..1 while a GIF is being encoded.
 * @property {(options?: {onFinish?: () => void}) => Promise<void>} shareScreenshot
 * @property {() => Promise<void>} shareGif
 * @property {() => void} cancelGif
 */

/**
 * Shares pictures of a run through the system's share sheet.
 * @param {import('core/playback/RunSession').RunSession} session
 * @returns {RunSharing}
 */
export function useRunSharing(session) {
    const {t} = useTranslation('console');
    const {fileSharer} = useServices();
    const {showToast} = useToast();
    const [isSharingScreenshot, setIsSharingScreenshot] = useState(false);
    const [gifProgress, setGifProgress] = useState(null);
    const gifAbortController = useRef(null);

    const cancelGif = () => gifAbortController.current?.abort();
    useEffect(() => cancelGif, []);

    async function shareImage(extension, bytes) {
        try {
            await fileSharer.shareFile({fileName: `${session.program.name}.${extension}`, mimeType: `image/${extension}`, bytes});
        } catch {
            showToast(t('shareFailed'), {tone: 'error'});
        }
    }

    async function shareScreenshot({onFinish} = {}) {
        setIsSharingScreenshot(true);
        await shareImage('png', encodeFramePng(session.getFrame(), SCREENSHOT_SCALE));
        setIsSharingScreenshot(false);
        onFinish?.();
    }

    async function shareGif() {
        gifAbortController.current = new AbortController();
        const bytes = await encodeGif(session.getClip(), {onProgress: setGifProgress, signal: gifAbortController.current.signal});
        setGifProgress(null);
        if (bytes) {
            await shareImage('gif', bytes);
        }
    }

    return {isSharingScreenshot, gifProgress, shareScreenshot, shareGif, cancelGif};
}
