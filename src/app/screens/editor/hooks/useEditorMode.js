import {useNavigation} from '@react-navigation/native';
import {useCallback, useEffect, useState} from 'react';
import {Keyboard} from 'react-native';
import {PageEvent, PageRequest} from 'editor/protocol';
import {usePageEvent} from '../page/usePageEvent';

/** @typedef {'browsing' | 'typing' | 'finding'} EditorMode Selects the header's buttons and the bar under the code. */

/**
 * Typing starts when the code gets the focus, and ends when the keyboard closes or another screen opens.
 * @param {import('../page/PageConnection').PageConnection} page
 * @returns {{mode: EditorMode, startBrowsing: () => void, startFinding: () => void}}
 */
export function useEditorMode(page) {
    const navigation = useNavigation();
    const [mode, setMode] = useState('browsing');

    const startBrowsing = useCallback(() => {
        page.runCommand('blur');
        Keyboard.dismiss();
        setMode('browsing');
    }, [page]);

    usePageEvent(page, PageEvent.FOCUSED, () => setMode('typing'));
    useEffect(() => navigation.addListener('blur', startBrowsing), [navigation, startBrowsing]);

    // The code keeps the focus when the keyboard closes, because attaching a physical keyboard closes it too.
    useEffect(() => {
        const subscriptions = [
            Keyboard.addListener('keyboardDidHide', () => setMode((current) => (current === 'typing' ? 'browsing' : current))),
            Keyboard.addListener('keyboardDidShow', () => page.sendRequest(PageRequest.REPORT_FOCUS)),
        ];
        return () => subscriptions.forEach((subscription) => subscription.remove());
    }, [page]);

    return {mode, startBrowsing, startFinding: () => setMode('finding')};
}
