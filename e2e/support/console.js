import {expect} from '@playwright/test';
import {decode} from 'fast-png';
import {SCREEN_HEIGHT, SCREEN_WIDTH, SYSTEM_PALETTE} from 'core/machine/frame';
import {decodeConsoleText} from './consoleText';
import {chooseProgramAction, receiveProgram} from './library';
import {getButton} from './locators';

/** @typedef {import('@playwright/test').Page} Page */
/** @typedef {{x: number, y: number}} Point */

const COLORS_BY_RGB = new Map(SYSTEM_PALETTE.map((rgb, color) => [rgb.join(), color]));

/**
 * @param {Page} page
 * @returns {import('@playwright/test').Locator}
 */
export function getConsoleScreen(page) {
    return page.getByRole('img', {name: 'Console screen'});
}

/**
 * Adds a program to the Library and plays it from its card.
 * @param {Page} page
 * @param {Partial<import('core/program/program').ProgramFields>} fields
 */
export async function playProgram(page, {name = 'Demo', ...fields}) {
    await receiveProgram(page, {name, ...fields});
    await chooseProgramAction(page, name, 'Play');
    await getConsoleScreen(page).or(page.getByRole('dialog').getByText('Go to line')).first().waitFor();
}

/**
 * Reads the console's picture from a screenshot. Toasts are left out of it.
 * @param {Page} page
 * @returns {Promise<number[][]>} Colours 0..63 by y, then x; -1 where something else, such as a sheet's backdrop, covers the screen.
 */
export async function readConsolePixels(page) {
    const {data, width, height, channels} = decode(await getConsoleScreen(page).screenshot({style: '[role=alert] {visibility: hidden}'}));
    function readPixel(x, y) {
        const offset = (Math.floor(((y + 0.5) * height) / SCREEN_HEIGHT) * width + Math.floor(((x + 0.5) * width) / SCREEN_WIDTH)) * channels;
        return COLORS_BY_RGB.get(data.subarray(offset, offset + 3).join()) ?? -1;
    }
    return Array.from({length: SCREEN_HEIGHT}, (_row, y) => Array.from({length: SCREEN_WIDTH}, (_pixel, x) => readPixel(x, y)));
}

/**
 * Reads the text on the console from a screenshot. See `decodeConsoleText`.
 * @param {Page} page
 * @returns {Promise<string>}
 */
async function readConsoleText(page) {
    return decodeConsoleText(await readConsolePixels(page));
}

/**
 * Waits until the console shows `expected` in the default font.
 * @param {Page} page
 * @param {string | RegExp} expected A string may be any part of the text.
 */
export async function expectConsoleText(page, expected) {
    await expect.poll(() => readConsoleText(page)).toMatch(expected);
}

/**
 * Waits until the console pixel at `point` has `expectedColor`, 0..63.
 * @param {Page} page
 * @param {Point} point
 * @param {number} expectedColor
 */
export async function expectConsolePixel(page, {x, y}, expectedColor) {
    await expect.poll(async () => (await readConsolePixels(page))[y][x]).toBe(expectedColor);
}

async function getSettledBox(locator) {
    // This also waits until the element has stopped moving.
    await locator.scrollIntoViewIfNeeded();
    return locator.boundingBox();
}

/**
 * @param {Page} page
 * @param {Point} point A console pixel.
 * @returns {Promise<Point>} Its centre in the page.
 */
export async function locateConsolePixel(page, {x, y}) {
    const box = await getSettledBox(getConsoleScreen(page));
    return {x: box.x + ((x + 0.5) * box.width) / SCREEN_WIDTH, y: box.y + ((y + 0.5) * box.height) / SCREEN_HEIGHT};
}

/**
 * @param {Page} page
 * @param {string} name Such as 'Up', 'A' or a key of the on-screen keyboard.
 * @returns {Promise<Point>} The button's centre in the page.
 */
export async function locateButton(page, name) {
    const box = await getSettledBox(getButton(page, name));
    return {x: box.x + box.width / 2, y: box.y + box.height / 2};
}

/**
 * Puts fingers on the page with real touch events, and leaves them down.
 * @param {Page} page
 * @param {Point[]} pagePoints One for each finger.
 * @returns {Promise<{moveTo: (pagePoints: Point[]) => Promise<void>, release: () => Promise<void>, cancel: () => Promise<void>}>}
 */
export async function startTouches(page, pagePoints) {
    const devTools = await page.context().newCDPSession(page);
    const dispatchTouches = (type, points) => devTools.send('Input.dispatchTouchEvent', {type, touchPoints: points.map((point, id) => ({...point, id}))});
    await dispatchTouches('touchStart', pagePoints);
    return {
        moveTo: (points) => dispatchTouches('touchMove', points),
        release: () => dispatchTouches('touchEnd', []),
        cancel: () => dispatchTouches('touchCancel', []),
    };
}

/**
 * Holds buttons of the on-screen gamepad, each with its own finger.
 * @param {Page} page
 * @param {('Up' | 'Down' | 'Left' | 'Right' | 'A' | 'B')[]} names At most one direction, as on a real d-pad.
 * @returns {ReturnType<typeof startTouches>}
 */
export async function holdButtons(page, names) {
    return startTouches(page, await Promise.all(names.map((name) => locateButton(page, name))));
}

/**
 * Waits for `tickCount` display ticks, each of which runs at least one console frame.
 * @param {Page} page
 * @param {number} tickCount
 */
export async function waitForTicks(page, tickCount) {
    await page.evaluate(async (count) => {
        for (let index = 0; index < count; index++) {
            await new Promise(requestAnimationFrame);
        }
    }, tickCount);
}

/**
 * Drags one finger through console pixels. The program sees each point, and the release, for at least one frame.
 * @param {Page} page
 * @param {Point[]} points
 */
export async function dragOnConsole(page, [firstPoint, ...otherPoints]) {
    const touch = await startTouches(page, [await locateConsolePixel(page, firstPoint)]);
    await waitForTicks(page, 3);
    for (const point of otherPoints) {
        await touch.moveTo([await locateConsolePixel(page, point)]);
        await waitForTicks(page, 3);
    }
    await touch.release();
    await waitForTicks(page, 3);
}

/**
 * Taps a console pixel.
 * @param {Page} page
 * @param {Point} point
 */
export function tapConsole(page, point) {
    return dragOnConsole(page, [point]);
}
