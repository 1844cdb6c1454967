import {findMinimum} from 'core/arrays';
import {getColorDistances} from '../palettes';
import {measurePaletteError} from './cellColors';

const COLORS_PER_CELL = 3;
const BLACK = 0;
const MAX_COLOR_DISTANCE = getColorDistances(BLACK)[63];
// Each candidate is scored against each group, so this bounds the time that a photo takes.
const MAX_CANDIDATE_COUNT = 32;

/** Orders the colors from light to dark, as in the default palettes, and repeats the last one in any spare slot. */
function buildPalette(colors, backdrop) {
    const sortedColors = [...colors].sort((first, second) => getColorDistances(second)[BLACK] - getColorDistances(first)[BLACK]);
    return [backdrop, sortedColors[0], sortedColors[1] ?? sortedColors[0], sortedColors.at(-1)];
}

/** Greedily picks the three colors that best stand for all of `histogram`. */
function chooseMainColors(histogram) {
    const allColors = histogram.map(({color}) => color);
    const mainColors = [];
    while (mainColors.length < Math.min(COLORS_PER_CELL, allColors.length)) {
        const getDistance = (color) => Math.min(MAX_COLOR_DISTANCE, ...mainColors.map((mainColor) => getColorDistances(color)[mainColor]));
        mainColors.push(findMinimum(histogram, ({color, count}) => -count * Math.sqrt(getDistance(color))).color);
    }
    return mainColors;
}

function sumHistograms(histograms) {
    const counts = new Map();
    histograms.flat().forEach(({color, count}) => counts.set(color, (counts.get(color) ?? 0) + count));
    return Array.from(counts, ([color, count]) => ({color, count}));
}

/** Groups the cells so that the main colors of each group are at most three. */
function groupCells(histograms) {
    const groups = [];
    for (const histogram of [...histograms].sort((first, second) => second.length - first.length)) {
        const colors = chooseMainColors(histogram);
        const listMissingColors = (group) => colors.filter((color) => !group.colors.includes(color));
        const fittingGroups = groups.filter((group) => group.colors.length + listMissingColors(group).length <= COLORS_PER_CELL);
        const bestGroup = findMinimum(fittingGroups, (group) => listMissingColors(group).length);
        if (bestGroup) {
            bestGroup.colors.push(...listMissingColors(bestGroup));
            bestGroup.histograms.push(histogram);
        } else {
            groups.push({colors, histograms: [histogram]});
        }
    }
    return groups;
}

/**
 * Chooses palettes for the cells of a picture. Where more than `maxCount` would be needed, it greedily keeps those that lose least.
 * @param {import('./cellColors').Histogram[]} histograms One for each cell.
 * @param {{maxCount: number, backdrop: number}} options `backdrop` becomes color 0.
 * @returns {import('../palettes').Palette[]}
 */
export function choosePalettes(histograms, {maxCount, backdrop}) {
    const groups = groupCells(histograms.filter((histogram) => histogram.length > 0));
    if (groups.length <= maxCount) {
        return groups.map((group) => buildPalette(group.colors, backdrop));
    }

    const groupHistograms = groups.map((group) => sumHistograms(group.histograms));
    const largestGroups = [...groups].sort((first, second) => second.histograms.length - first.histograms.length).slice(0, MAX_CANDIDATE_COUNT);
    const candidates = [chooseMainColors(sumHistograms(histograms)), ...largestGroups.map((group) => group.colors)]
        .map((colors) => buildPalette(colors, backdrop))
        .map((palette) => ({palette, errors: groupHistograms.map((histogram) => measurePaletteError(histogram, palette))}));
    const palettes = new Set();
    const lowestErrors = groups.map(() => Infinity);
    for (let round = 0; round < maxCount; round++) {
        const best = findMinimum(candidates, ({errors}) => errors.reduce((total, error, index) => total + Math.min(error, lowestErrors[index]), 0));
        palettes.add(best.palette);
        best.errors.forEach((error, index) => (lowestErrors[index] = Math.min(error, lowestErrors[index])));
    }
    return [...palettes];
}
