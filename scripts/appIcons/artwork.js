// The app's mark: a cartridge whose label shows the hopping dot. Each character is one pixel and a key of PALETTE.
const CARTRIDGE_ROWS = [
    '.KKKKKKKKKKKKKKKK.....',
    'KWWWWWWWWWWWWWWWWKK...',
    'KWSrSrSrSrSSSSSSSWWK..',
    'KWSrSrSrSrSSSSSSSSSWK.',
    'KWSSSSSSSSSSSSSSSSSSK.',
    'KWSSNNNNNNNNNNNNNNSSsK',
    'KWSNNNNNNNNNNNNNNNNSsK',
    'KWSNLNNNNYYYYNNNNNNSsK',
    'KWSNNNNNYLLYYYNNNLNSsK',
    'KWSNNNNYLYYYYYYNNNNSsK',
    'KWSVVVVYYKYYKYYVVVVSsK',
    'KWSVVVVYYKYYKYYVVVVSsK',
    'KWSVVVVYCYYYYCYVVVVSsK',
    'KWSPPPPPyYYYYyPPPPPSsK',
    'KWSPPPPPPyyyyPPPPPPSsK',
    'KWSMMMMMMMMMMMMMMMMSsK',
    'KWSGGGGGGGGGGGGGGGGSsK',
    'KWSSggggggggggggggSSsK',
    'KWSSSSSSSSSSSSSSSSSSsK',
    'KssssssssssssssssssssK',
    '.KKKKKKKKKKKKKKKKKKKK.',
    '...KyyKyyKyyKyyKyyK...',
    '...KYYKYYKYYKYYKYYK...',
    '...KKKKKKKKKKKKKKKK...',
];

const PALETTE = {
    K: '#1D1B24',
    W: '#FFFFFF',
    S: '#F3EEE2',
    s: '#C9BFAC',
    r: '#C9BFAC',
    C: '#FF8F73',
    N: '#1F1750',
    V: '#3D2685',
    P: '#7436A8',
    M: '#C2489F',
    L: '#FFF4C7',
    Y: '#FFC857',
    y: '#F2952E',
    G: '#5BD6A0',
    g: '#1E9470',
};
const SILHOUETTE_KEYS = ['W', 'S', 's', 'L', 'Y', 'y', 'C', 'G'];
const BACKGROUND_COLOR = '#FF6B4A';
const SHADOW_COLOR = '#DE4A2F';

function getKey(x, y) {
    return CARTRIDGE_ROWS[y + CARTRIDGE_ROWS.length / 2]?.[x + CARTRIDGE_ROWS[0].length / 2];
}

/** @typedef {(x: number, y: number) => string | undefined} Layer The `#RRGGBB` of a pixel counted from the centre, or undefined if it is transparent. */

/** @type {Layer} */
export function getMarkColor(x, y) {
    return PALETTE[getKey(x, y)];
}

/** @type {Layer} */
export function getIconColor(x, y) {
    return getMarkColor(x, y) ?? (getMarkColor(x - 1, y - 1) ? SHADOW_COLOR : BACKGROUND_COLOR);
}

/** @type {Layer} */
export function getSilhouetteColor(x, y) {
    return SILHOUETTE_KEYS.includes(getKey(x, y)) ? PALETTE.W : undefined;
}
