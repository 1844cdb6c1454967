import {useState} from 'react';

/** @returns {[{width: number, height: number}, import('react-native').ViewProps['onLayout']]} A view's size, 0 × 0 until its layout, and its handler. */
export function useLayoutSize() {
    const [size, setSize] = useState({width: 0, height: 0});

    return [size, ({nativeEvent: {layout}}) => setSize({width: layout.width, height: layout.height})];
}
