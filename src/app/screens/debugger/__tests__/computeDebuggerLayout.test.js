import {SCREEN_WIDTH} from 'core/machine/frame';
import {computeDebuggerLayout} from '../computeDebuggerLayout';

const WINDOWS = [
    {width: 320, height: 568, pixelRatio: 2, insets: {top: 20, right: 0, bottom: 0, left: 0}},
    {width: 568, height: 320, pixelRatio: 2, insets: {top: 0, right: 0, bottom: 0, left: 0}},
    {width: 390, height: 844, pixelRatio: 3, insets: {top: 47, right: 0, bottom: 34, left: 0}},
    {width: 844, height: 390, pixelRatio: 3, insets: {top: 0, right: 47, bottom: 21, left: 47}},
    {width: 411, height: 914, pixelRatio: 2.625, insets: {top: 24, right: 0, bottom: 24, left: 0}},
    {width: 820, height: 1180, pixelRatio: 2, insets: {top: 24, right: 0, bottom: 20, left: 0}},
];
const CONTROL_PARTS = {gamepad: ['dpad', 'actionButtons'], keyboard: ['keyboard'], none: []};

function areOverlapping(first, second) {
    const overlapsHorizontally = first.left < second.left + second.width && second.left < first.left + first.width;
    return overlapsHorizontally && first.top < second.top + second.height && second.top < first.top + first.height;
}

describe.each(WINDOWS)('in a window of $width × $height', (window) => {
    describe.each(Object.keys(CONTROL_PARTS))('with controls %p', (controls) => {
        const layout = computeDebuggerLayout({...window, controls});
        const rects = ['header', 'screen', 'panel', ...CONTROL_PARTS[controls]].map((name) => layout[name]);

        it('keeps the parts apart', () => {
            expect(rects.filter((rect) => rects.some((other) => other !== rect && areOverlapping(rect, other)))).toEqual([]);
        });

        it('keeps the parts inside the window', () => {
            expect(rects.filter(({left, top, width, height}) => left < 0 || top < 0 || left + width > window.width || top + height > window.height)).toEqual(
                [],
            );
        });

        it('scales the screen by whole device pixels', () => {
            const scale = (layout.screen.width * window.pixelRatio) / SCREEN_WIDTH;

            expect(scale).toBeCloseTo(Math.round(scale));
        });
    });
});
