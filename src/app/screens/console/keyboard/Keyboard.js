import {useState} from 'react';
import {useHapticEffect} from '../device/useHapticEffect';
import {KeyboardPanel} from './KeyboardPanel';
import {COLUMN_COUNT, listKeys} from './keyLayout';

/**
 * The rubber keyboard, in one panel or split across two.
 * @param {object} props
 * @param {import('../layout/geometry').Rect[]} props.panelRects
 * @param {boolean} props.isVisible
 * @param {(code: number) => void} props.onKey
 * @param {() => void} props.onDismiss
 */
export function Keyboard({panelRects, isVisible, onKey, onDismiss}) {
    const playHapticEffect = useHapticEffect();
    const [page, setPage] = useState('letters');
    const columnCount = COLUMN_COUNT / panelRects.length;

    function pressKey(key) {
        playHapticEffect('tick');
        if (key.page) {
            setPage(key.page);
        } else {
            onKey(key.code);
        }
    }

    return panelRects.map((rect, index) => (
        <KeyboardPanel
            key={index}
            rect={rect}
            keys={listKeys(page, index * columnCount, columnCount)}
            columnCount={columnCount}
            isVisible={isVisible}
            onKeyPress={pressKey}
            onDismiss={onDismiss}
        />
    ));
}
