import {BEZEL_BORDER, BEZEL_FOOTER_HEIGHT, fitScreen, HEADER_HEIGHT, MAX_KEYBOARD_HEIGHT, roundToPixel, SYSTEM_BUTTONS_HEIGHT} from './geometry';

const MARGIN = 4;
const MIN_COLUMN_WIDTHS = {gamepad: 116, keyboard: 156, none: 96};
const MIN_COLUMN_SHARES = {gamepad: 0.175, keyboard: 0.21, none: 0.11};
const MAX_PAD_SIZE = 200;
const PAD_COLUMN_SHARE = 0.92;
const PAD_HEIGHT_SHARE = 0.46;
const THIN_BEZEL = {top: BEZEL_BORDER, side: BEZEL_BORDER, bottom: BEZEL_BORDER};

function computeControls({columnLefts: [leftColumn, rightColumn], columnWidth, top, bottom}) {
    const size = Math.floor(Math.min(columnWidth * PAD_COLUMN_SHARE, (bottom - top) * PAD_HEIGHT_SHARE, MAX_PAD_SIZE));
    const pad = {top: Math.round((top + bottom - size) / 2), width: size, height: size};
    const padInset = Math.round((columnWidth - size) / 2);
    const systemButtonsTop = Math.min(pad.top + size + HEADER_HEIGHT, bottom - SYSTEM_BUTTONS_HEIGHT - BEZEL_BORDER);
    const keyboardHeight = Math.min(bottom - top - HEADER_HEIGHT, MAX_KEYBOARD_HEIGHT);
    const keyboardPanel = {top: bottom - keyboardHeight, width: columnWidth - 2 * MARGIN, height: keyboardHeight};

    return {
        dpad: {...pad, left: leftColumn + padInset},
        actionButtons: {...pad, left: rightColumn + padInset},
        systemButtons: {left: rightColumn, top: systemButtonsTop, width: columnWidth, height: SYSTEM_BUTTONS_HEIGHT},
        speaker: null,
        keyboardPanels: [leftColumn, rightColumn].map((left) => ({...keyboardPanel, left: left + MARGIN})),
    };
}

/**
 * The screen is between two columns of controls.
 * @param {import('./computeLayout').LayoutOptions} options
 * @returns {import('./computeLayout').ConsoleLayout}
 */
export function computeLandscapeLayout({width, height, insets, pixelRatio, controls, noticeHeight}) {
    // A camera cutout is on one side only, but the screen stays centred.
    const sideInset = Math.max(insets.left, insets.right);
    const bottom = height - insets.bottom;
    const freeHeight = bottom - insets.top - 2 * MARGIN - noticeHeight;
    const minColumnWidth = Math.max(MIN_COLUMN_WIDTHS[controls], width * MIN_COLUMN_SHARES[controls]);
    const size = fitScreen(width - 2 * (sideInset + minColumnWidth + BEZEL_BORDER), freeHeight - 2 * BEZEL_BORDER, pixelRatio);

    const hasFooter = size.height + BEZEL_BORDER + BEZEL_FOOTER_HEIGHT <= freeHeight;
    const bezel = hasFooter ? {...THIN_BEZEL, bottom: BEZEL_FOOTER_HEIGHT} : THIN_BEZEL;
    const bezelTop = insets.top + MARGIN + (freeHeight - bezel.top - size.height - bezel.bottom) / 2;
    const screen = {...size, left: roundToPixel((width - size.width) / 2, pixelRatio), top: roundToPixel(bezelTop + bezel.top, pixelRatio)};
    const bezelLeft = screen.left - bezel.side;
    const columnWidth = Math.floor(bezelLeft - sideInset);

    return {
        isLandscape: true,
        header: {left: sideInset, top: insets.top + MARGIN, width: width - 2 * sideInset, height: HEADER_HEIGHT - MARGIN},
        screen,
        bezel,
        screenOffset: 0,
        notice: {left: bezelLeft, top: screen.top + screen.height + bezel.bottom, width: screen.width + 2 * bezel.side, height: noticeHeight},
        ...computeControls({columnLefts: [sideInset, width - sideInset - columnWidth], columnWidth, top: insets.top, bottom}),
    };
}
