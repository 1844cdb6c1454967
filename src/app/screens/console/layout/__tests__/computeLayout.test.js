import {SCREEN_HEIGHT, SCREEN_WIDTH} from 'core/machine/frame';
import {computeLayout} from '../computeLayout';
import {NOTICE_HEIGHT} from '../geometry';

const NO_INSETS = {top: 0, right: 0, bottom: 0, left: 0};
const defineWindow = (width, height, pixelRatio, insets) => ({width, height, pixelRatio, insets: {...NO_INSETS, ...insets}});
const PHONE = defineWindow(390, 844, 3, {top: 47, bottom: 34});
const WINDOWS = [
    PHONE,
    defineWindow(844, 390, 3, {left: 47, right: 47, bottom: 21}),
    defineWindow(320, 568, 2, {top: 20}),
    defineWindow(568, 320, 2),
    defineWindow(360, 640, 3, {top: 24, bottom: 48}),
    defineWindow(640, 360, 3, {top: 24, right: 48}),
    defineWindow(375, 667, 2, {top: 20}),
    defineWindow(1080 / 2.625, 2400 / 2.625, 2.625, {top: 49, bottom: 24}),
    defineWindow(2400 / 2.625, 1080 / 2.625, 2.625, {top: 28, left: 49, bottom: 24}),
    defineWindow(673, 841, 2.625, {top: 30, bottom: 24}),
    defineWindow(820, 1180, 2, {top: 24, bottom: 20}),
    defineWindow(1180, 820, 2, {top: 24, bottom: 20}),
];
const STATES = ['gamepad', 'keyboard', 'none'].flatMap((controls) => [0, NOTICE_HEIGHT].map((noticeHeight) => ({controls, noticeHeight})));
const TOLERANCE = 0.5;

function listVisibleParts(options) {
    const {header, screen, bezel, screenOffset, notice, dpad, actionButtons, systemButtons, keyboardPanels} = computeLayout(options);
    const bezelRect = {
        left: screen.left - bezel.side,
        top: screen.top - bezel.top + screenOffset,
        width: screen.width + 2 * bezel.side,
        height: screen.height + bezel.top + bezel.bottom,
    };
    const controls = {gamepad: [dpad, actionButtons, systemButtons], keyboard: keyboardPanels, none: []}[options.controls];
    // In landscape the header's empty middle spans the screen, so only its buttons count.
    const headerButtons = [header.left, header.left + header.width - 96].map((left) => ({...header, left, width: 96}));
    return [...headerButtons, bezelRect, options.noticeHeight > 0 && {...notice, top: notice.top + screenOffset}, ...controls].filter(Boolean);
}

function areOverlapping(first, second) {
    const getOverlap = (start, size) => Math.min(first[start] + first[size], second[start] + second[size]) - Math.max(first[start], second[start]);
    return getOverlap('left', 'width') > TOLERANCE && getOverlap('top', 'height') > TOLERANCE;
}

function isOutsideSafeArea(part, {width, height, insets}) {
    const margins = [
        part.left - insets.left,
        part.top - insets.top,
        width - insets.right - part.left - part.width,
        height - insets.bottom - part.top - part.height,
    ];
    return Math.min(...margins) < -TOLERANCE;
}

describe.each(WINDOWS)('in a window of $width × $height at $pixelRatio×', (window) => {
    const variants = STATES.map((state) => ({...window, ...state}));

    it('puts every console pixel on a whole number of device pixels', () => {
        const lengths = variants
            .map(computeLayout)
            .flatMap(({screen}) => [screen.left, screen.top, screen.width / SCREEN_WIDTH, screen.height / SCREEN_HEIGHT]);

        const devicePixels = lengths.map((length) => length * window.pixelRatio);
        expect(devicePixels).toEqual(devicePixels.map((count) => expect.closeTo(Math.round(count))));
    });

    it('lets no part cover another', () => {
        const overlaps = variants.flatMap((options) => {
            const parts = listVisibleParts(options);
            return parts.filter((part) => parts.some((other) => other !== part && areOverlapping(part, other)));
        });

        expect(overlaps).toEqual([]);
    });

    it('keeps every part inside the safe area', () => {
        expect(variants.flatMap(listVisibleParts).filter((part) => isOutsideSafeArea(part, window))).toEqual([]);
    });

    it('makes the pad at least 100 points wide, so that A and B are 44', () => {
        const padSizes = variants.filter(({controls}) => controls === 'gamepad').map((options) => computeLayout(options).actionButtons.width);

        expect(Math.min(...padSizes)).toBeGreaterThanOrEqual(100);
    });
});

it('uses the largest scale that fits a phone', () => {
    expect(computeLayout({...PHONE, controls: 'gamepad', noticeHeight: 0}).screen.width * PHONE.pixelRatio).toBe(7 * SCREEN_WIDTH);
});

it('moves neither the screen nor the pad of a phone for a notice', () => {
    const [withoutNotice, withNotice] = [0, NOTICE_HEIGHT].map((noticeHeight) => computeLayout({...PHONE, controls: 'gamepad', noticeHeight}));

    expect(withNotice).toMatchObject({screen: withoutNotice.screen, dpad: withoutNotice.dpad});
});
