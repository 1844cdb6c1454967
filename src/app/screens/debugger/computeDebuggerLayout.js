import {fitScreen, HEADER_HEIGHT, roundToPixel} from 'app/screens/console/layout/geometry';

/** @typedef {import('app/screens/console/layout/geometry').Rect} Rect */

const BEZEL = 6;
const GAP = 10;
const PAD_MARGIN = 2;
const MIN_PAD_SIZE = 70;
const MIN_PAD_SHARE = 0.2;
const MAX_PAD_SIZE = 150;
// At this height, A and B are each 44 points across.
const MIN_ACTION_BUTTONS_HEIGHT = 100;
const MAX_KEYBOARD_HEIGHT = 248;
const KEYBOARD_HEIGHT_SHARES = {portrait: 0.32, landscape: 0.53};
const LANDSCAPE_DEVICE_SHARE = 0.42;
// A touch program has no other controls, and needs a screen that a finger can aim at.
const SCREEN_HEIGHT_SHARES = {gamepad: 0.28, keyboard: 0.23, none: 0.31};

function computeScreenRect(area, pixelRatio) {
    const size = fitScreen(area.width - 2 * BEZEL, area.height - 2 * BEZEL, pixelRatio);
    return {...size, left: roundToPixel(area.left + (area.width - size.width) / 2, pixelRatio), top: roundToPixel(area.top + BEZEL, pixelRatio)};
}

function centerRect(area, width, height) {
    return {left: Math.round(area.left + (area.width - width) / 2), top: Math.round(area.top + (area.height - height) / 2), width, height};
}

/** Centres the d-pad in `area`, and A and B in its copy at `rightAreaLeft`. */
function computePadRects(area, rightAreaLeft) {
    const size = Math.floor(Math.min(area.width - 2 * PAD_MARGIN, area.height, MAX_PAD_SIZE));
    return {
        dpad: centerRect(area, size, size),
        actionButtons: centerRect({...area, left: rightAreaLeft}, size, Math.max(size, MIN_ACTION_BUTTONS_HEIGHT)),
    };
}

function computePortraitLayout({width, height, insets, pixelRatio, controls}) {
    const top = insets.top + HEADER_HEIGHT;
    const minSideWidth = controls === 'gamepad' ? Math.max(MIN_PAD_SIZE, width * MIN_PAD_SHARE) + 2 * PAD_MARGIN : GAP;
    const screenAreaHeight = height * SCREEN_HEIGHT_SHARES[controls] + 2 * BEZEL;
    const screen = computeScreenRect({left: minSideWidth, top, width: width - 2 * minSideWidth, height: screenAreaHeight}, pixelRatio);
    const sideWidth = screen.left - BEZEL;
    const panelTop = screen.top + screen.height + BEZEL + GAP;
    const keyboardHeight = Math.floor(Math.min(height * KEYBOARD_HEIGHT_SHARES.portrait, MAX_KEYBOARD_HEIGHT));
    const keyboard = {left: 0, top: height - insets.bottom - keyboardHeight, width, height: keyboardHeight};
    const isAboveKeyboard = controls === 'keyboard';

    return {
        header: {left: 0, top: insets.top, width, height: HEADER_HEIGHT},
        screen,
        keyboard,
        panel: {left: 0, top: panelTop, width, height: (isAboveKeyboard ? keyboard.top - BEZEL : height) - panelTop},
        panelEdge: isAboveKeyboard ? 'none' : 'bottom',
        ...computePadRects({left: 0, top, width: sideWidth, height: screen.height + 2 * BEZEL}, width - sideWidth),
    };
}

function computeLandscapeLayout({width, height, insets, pixelRatio, controls}) {
    const top = insets.top + HEADER_HEIGHT;
    const bottom = height - insets.bottom;
    const column = {left: insets.left, width: Math.round((width - insets.left - insets.right) * LANDSCAPE_DEVICE_SHARE)};
    const keyboardHeight = Math.floor(Math.min((bottom - top) * KEYBOARD_HEIGHT_SHARES.landscape, MAX_KEYBOARD_HEIGHT));
    const controlsHeight = {gamepad: (bottom - top) / 3, keyboard: keyboardHeight, none: 0}[controls];
    const screen = computeScreenRect({...column, top, height: bottom - top - controlsHeight - GAP}, pixelRatio);
    const padsTop = screen.top + screen.height + BEZEL + GAP;
    const panelLeft = column.left + column.width;

    return {
        header: {...column, top: insets.top, height: HEADER_HEIGHT},
        screen,
        keyboard: {...column, top: bottom - keyboardHeight, height: keyboardHeight},
        panel: {left: panelLeft, top: 0, width: width - panelLeft, height},
        panelEdge: 'right',
        ...computePadRects({left: column.left, top: padsTop, width: column.width / 2, height: bottom - padsTop - GAP}, column.left + column.width / 2),
    };
}

/**
 * Positions the small console and the debugger's panel in the window.
 * @param {Omit<import('app/screens/console/layout/computeLayout').LayoutOptions, 'noticeHeight'>} options
 * @returns {{header: Rect, screen: Rect, bezel: object, dpad: Rect, actionButtons: Rect, keyboard: Rect, panel: Rect, panelEdge: string}}
 *     `panelEdge` is the side of the window that the panel is attached to: 'bottom', 'right' or 'none'.
 */
export function computeDebuggerLayout(options) {
    const layout = options.width > options.height ? computeLandscapeLayout(options) : computePortraitLayout(options);
    return {...layout, bezel: {top: BEZEL, side: BEZEL, bottom: BEZEL}};
}
