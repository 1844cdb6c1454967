import {SCREEN_HEIGHT, SCREEN_WIDTH} from 'core/machine/frame';

/** Corner radii in points. */
export const RADIUS = {control: 12, card: 16, sheet: 24, pill: 999};

/** Values of `boxShadow`, which are the same in both themes. */
export const SHADOWS = {knob: '0 1px 3px #00000040', notice: '0 1px 3px #00000033', toast: '0 8px 24px #00000047'};

/** The `aspectRatio` of a program's picture, which is that of the console's screen. */
export const THUMBNAIL_ASPECT_RATIO = SCREEN_WIDTH / SCREEN_HEIGHT;

/** Distance in points between the content and the edge of the screen. */
export const SCREEN_PADDING = 16;

/** Smallest side in points of anything that can be tapped. */
export const TOUCH_TARGET = 44;

/** Largest width in points of a column of text or controls, reached on tablets and in landscape. */
export const MAX_CONTENT_WIDTH = 640;

/**
 * Families of the fonts in assets/fonts. Each is both the file name (Android) and the PostScript name (iOS).
 * The code font's files have no ligatures, because `fontVariant` cannot turn them off on a phone.
 */
export const FONTS = {code: 'JetBrainsMono-Regular', codeBold: 'JetBrainsMono-Bold', pixel: 'Silkscreen-Regular'};

/** Text styles by the `variant` of `Text`. */
export const TYPOGRAPHY = {
    title: {fontSize: 22, lineHeight: 28, fontWeight: '700', letterSpacing: -0.3},
    heading: {fontSize: 17, lineHeight: 22, fontWeight: '600'},
    label: {fontSize: 15, lineHeight: 20, fontWeight: '600'},
    body: {fontSize: 15, lineHeight: 21},
    smallLabel: {fontSize: 13, lineHeight: 18, fontWeight: '600'},
    caption: {fontSize: 13, lineHeight: 18},
    footnote: {fontSize: 12, lineHeight: 16},
    code: {fontSize: 13, lineHeight: 22, fontFamily: FONTS.code},
    codeBold: {fontSize: 13, lineHeight: 22, fontFamily: FONTS.codeBold},
    pixel: {fontSize: 10, lineHeight: 14, fontFamily: FONTS.pixel, letterSpacing: 0.5},
};

/**
 * @typedef {object} Theme
 * @property {'light' | 'dark'} scheme
 * @property {Record<string, string>} colors Interface colours.
 * @property {Record<string, string>} syntax Code colours by the style names of `highlightLine`.
 * @property {Record<string, string>} device Colours of the handheld.
 */

/** @type {{dark: Theme, light: Theme}} */
export const THEMES = {
    dark: {
        scheme: 'dark',
        colors: {
            canvas: '#131218',
            panel: '#1E1C25',
            control: '#2A2833',
            outline: '#383544',
            textPrimary: '#F3F0EA',
            textSecondary: '#A29EB0',
            accent: '#FF6B4A',
            accentText: '#1B0B06',
            error: '#FF7A85',
            success: '#5BD6A0',
            warning: '#FFC857',
            accentSurface: '#3A2222',
            errorSurface: '#311F27',
            successSurface: '#182825',
            warningSurface: '#342B21',
            highlightSurface: '#251F36',
            backdrop: '#000000A8',
            knob: '#FFFFFF',
        },
        syntax: {keyword: '#FF8F73', function: '#6FD3F2', string: '#9BE28B', number: '#FFC857', label: '#C9A7FF', comment: '#8E8A9E'},
        device: {shell: '#2A2833', key: '#45414F', bezel: '#0C0B10'},
    },
    light: {
        scheme: 'light',
        colors: {
            canvas: '#F6F3EC',
            panel: '#FFFFFF',
            control: '#ECE8DE',
            outline: '#DDD8CB',
            textPrimary: '#1D1B24',
            textSecondary: '#666273',
            accent: '#C93A1B',
            accentText: '#FFFFFF',
            error: '#C2253A',
            success: '#14744A',
            warning: '#8A5A00',
            accentSurface: '#FDF0EB',
            errorSurface: '#FDEFF0',
            successSurface: '#E9F5ED',
            warningSurface: '#F3E8CC',
            highlightSurface: '#F5F1FD',
            backdrop: '#1D1B24A8',
            knob: '#FFFFFF',
        },
        syntax: {keyword: '#B8341A', function: '#0A6A8A', string: '#24711C', number: '#8A5A00', label: '#6B3FC0', comment: '#706C7C'},
        device: {shell: '#E6E0D2', key: '#45414F', bezel: '#0C0B10'},
    },
};
