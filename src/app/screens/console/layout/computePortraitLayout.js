import {clamp} from 'core/clamp';
import {BEZEL_BORDER, BEZEL_FOOTER_HEIGHT, fitScreen, HEADER_HEIGHT, MAX_KEYBOARD_HEIGHT, NOTICE_HEIGHT, roundToPixel, SYSTEM_BUTTONS_HEIGHT} from './geometry';

const MAX_BEZEL_SIDE = 20;
const MIN_CONTROLS_HEIGHT = 196;
const MIN_CONTROLS_SHARE = 0.3;
const MAX_NOTICE_WIDTH = 480;
const MIN_PAD_SIZE = 128;
const MAX_PAD_SIZE = 220;
const PAD_WIDTH_SHARE = 0.435;
const MARGIN_SHARE = 0.04;
const SPEAKER_SIZE = {width: 62, height: 40};
const MIN_WIDTH_WITH_SPEAKER = 350;

function computeGamepad({width, top, bottom, noticeHeight}) {
    const margin = Math.round(width * MARGIN_SHARE);
    const freeHeight = bottom - top - noticeHeight - BEZEL_BORDER;
    const hasSystemButtons = freeHeight - SYSTEM_BUTTONS_HEIGHT >= MIN_PAD_SIZE;
    const systemButtonsHeight = hasSystemButtons ? SYSTEM_BUTTONS_HEIGHT : 0;
    const size = Math.floor(Math.min(width * PAD_WIDTH_SHARE, freeHeight - systemButtonsHeight, MAX_PAD_SIZE));
    const systemButtonsTop = bottom - systemButtonsHeight - Math.min(margin, freeHeight - systemButtonsHeight - size);
    // The pad is centred as if there were no notice, so that it moves under the thumbs only when it has to.
    const padTop = Math.round(Math.max((top + systemButtonsTop - size) / 2 + margin, top + noticeHeight + BEZEL_BORDER));
    const hasSpeaker = hasSystemButtons && width >= MIN_WIDTH_WITH_SPEAKER;
    const pad = {top: Math.min(padTop, systemButtonsTop - size), width: size, height: size};

    return {
        dpad: {...pad, left: margin},
        actionButtons: {...pad, left: width - margin - size},
        systemButtons: hasSystemButtons ? {left: 0, top: systemButtonsTop, width, height: SYSTEM_BUTTONS_HEIGHT} : null,
        speaker: hasSpeaker ? {...SPEAKER_SIZE, left: width - 2 * margin - SPEAKER_SIZE.width, top: systemButtonsTop + BEZEL_BORDER} : null,
    };
}

/**
 * The screen is above the controls.
 * @param {import('./computeLayout').LayoutOptions} options
 * @returns {import('./computeLayout').ConsoleLayout}
 */
export function computePortraitLayout({width, height, insets, pixelRatio, controls, noticeHeight}) {
    const top = insets.top + HEADER_HEIGHT;
    const bottom = height - insets.bottom;
    // The gamepad can shrink to make room for a notice; the keyboard cannot.
    const controlsHeight = Math.max(MIN_CONTROLS_HEIGHT, height * MIN_CONTROLS_SHARE) + (controls === 'keyboard' ? noticeHeight : 0);
    const size = fitScreen(width, bottom - top - BEZEL_BORDER - BEZEL_FOOTER_HEIGHT - controlsHeight, pixelRatio);

    const sideSpace = (width - size.width) / 2;
    const side = Math.floor(Math.min(sideSpace * 0.75, MAX_BEZEL_SIDE));
    const spareHeight = bottom - top - size.height - BEZEL_FOOTER_HEIGHT - controlsHeight;
    const bezel = {top: Math.floor(clamp(spareHeight, BEZEL_BORDER, Math.max(side, BEZEL_BORDER))), side, bottom: BEZEL_FOOTER_HEIGHT};
    const screen = {...size, left: roundToPixel(sideSpace, pixelRatio), top: roundToPixel(top + bezel.top, pixelRatio)};
    const bezelBottom = screen.top + screen.height + bezel.bottom;

    const noticeWidth = Math.min(width * (1 - 2 * MARGIN_SHARE), MAX_NOTICE_WIDTH);
    const keyboardHeight = Math.floor(Math.min(bottom - bezelBottom - noticeHeight - BEZEL_BORDER, MAX_KEYBOARD_HEIGHT));

    return {
        isLandscape: false,
        header: {left: 0, top: insets.top, width, height: HEADER_HEIGHT},
        screen,
        bezel,
        screenOffset: controls === 'none' ? roundToPixel((bottom - bezelBottom - NOTICE_HEIGHT) / 2, pixelRatio) : 0,
        notice: {left: (width - noticeWidth) / 2, top: bezelBottom, width: noticeWidth, height: noticeHeight},
        keyboardPanels: [{left: 0, top: bottom - keyboardHeight, width, height: keyboardHeight}],
        ...computeGamepad({width, top: bezelBottom, bottom, noticeHeight}),
    };
}
