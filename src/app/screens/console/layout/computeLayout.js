import {computeLandscapeLayout} from './computeLandscapeLayout';
import {computePortraitLayout} from './computePortraitLayout';

/** @typedef {import('./geometry').Rect} Rect */

/**
 * @typedef {object} LayoutOptions
 * @property {number} width The window's width in points.
 * @property {number} height The window's height in points.
 * @property {{top: number, right: number, bottom: number, left: number}} insets The safe area's insets.
 * @property {number} pixelRatio
 * @property {'gamepad' | 'keyboard' | 'none'} controls Which controls are shown.
 * @property {number} noticeHeight With its margin; 0 if there is no notice.
 */

/**
 * @typedef {object} ConsoleLayout
 * @property {boolean} isLandscape
 * @property {Rect} header
 * @property {Rect} screen
 * @property {{top: number, side: number, bottom: number}} bezel The bezel's thickness around `screen`.
 * @property {number} screenOffset How far the screen and the notice slide down when there are no controls.
 * @property {Rect} notice
 * @property {Rect} dpad A square.
 * @property {Rect} actionButtons A square.
 * @property {Rect | null} systemButtons Null if there is no room, in which case the header holds their actions.
 * @property {Rect | null} speaker
 * @property {Rect[]} keyboardPanels One panel, or the left and right halves of a split keyboard.
 */

/**
 * Positions every part of the handheld in the window.
 * @param {LayoutOptions} options
 * @returns {ConsoleLayout}
 */
export function computeLayout(options) {
    return options.width > options.height ? computeLandscapeLayout(options) : computePortraitLayout(options);
}
