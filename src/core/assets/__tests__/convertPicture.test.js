import {getEntry} from 'core/program/dataDisk';
import {buildPng, Color} from 'test/assets/assetBuilders';
import {listDrawnCharacters} from '../characters';
import {convertPicture} from '../picture/convertPicture';
import {renderEntry} from '../preview/renderEntry';

const {BACKDROP, BLUE, GREEN, MAGENTA, RED, WHITE, YELLOW} = Color;

const convertPng = (width, height, getColor, maxPaletteCount = 8) => convertPicture(buildPng(width, height, getColor), {maxPaletteCount});
const listCharacters = ({dataDisk}) => listDrawnCharacters(getEntry(dataDisk, 2).bytes);
const renderLastEntry = ({dataDisk}) => renderEntry(dataDisk, dataDisk.at(-1)).pixels;
const getDiagonalColor = (x, y) => (x % 8 === y % 8 ? RED : null);

it('lays out a 16 × 16 sprite as the console expects', () => {
    expect(listCharacters(convertPng(16, 16, getDiagonalColor))).toEqual([0, 1, 16, 17]);
});

it('pads a picture of an odd size with transparency', () => {
    expect([...renderLastEntry(convertPng(3, 5, () => RED)).subarray(0, 4)]).toEqual([RED, RED, RED, BACKDROP]);
});

it('undoes an enlargement', () => {
    const picture = convertPng(48, 48, (x, y) => getDiagonalColor(Math.floor(x / 3), Math.floor(y / 3)));

    expect(picture).toMatchObject({scale: 3, width: 16, dataDisk: convertPng(16, 16, getDiagonalColor).dataDisk});
});

it('never shrinks a picture below one character', () => {
    expect(convertPng(8, 8, (x) => (x < 4 ? RED : null)).scale).toBe(1);
});

it('continues a strip that is wider than the sheet further down', () => {
    expect(listCharacters(convertPng(144, 16, (x, y) => (x >= 128 ? getDiagonalColor(x, y) : null)))).toEqual([32, 33, 48, 49]);
});

it('makes the background of an opaque picture transparent', () => {
    const picture = convertPng(16, 8, (x, y) => (x === 3 && y === 3 ? RED : MAGENTA));

    expect([picture.isBackgroundRemoved, listCharacters(picture)]).toEqual([true, [0]]);
});

it('keeps six colors in two palettes, with a map that applies them', () => {
    const colors = [RED, GREEN, BLUE, null, null, null, null, null, WHITE, YELLOW, MAGENTA];

    const picture = convertPng(colors.length, 8, (x) => colors[x]);

    expect([...renderLastEntry(picture).subarray(0, colors.length)]).toEqual(colors.map((color) => color ?? BACKDROP));
});

it("merges a cell's fourth color with its closest one", () => {
    const darkRed = 32;

    const picture = convertPng(8, 8, (x) => [darkRed, RED, RED, GREEN, GREEN, BLUE, BLUE, null][x]);

    expect([picture.isColorReduced, renderLastEntry(picture)[0]]).toEqual([true, RED]);
});

it('uses no more palettes than it may', () => {
    const {dataDisk} = convertPng(64, 8, (x, y) => (y === 0 ? null : x), 2);

    expect(getEntry(dataDisk, 1).bytes).toHaveLength(8);
});

it('reduces a whole screen to its distinct tiles and a map', () => {
    const picture = convertPng(160, 128, getDiagonalColor);

    expect([listCharacters(picture), renderLastEntry(picture).at(-1)]).toEqual([[1], RED]);
});

it('refuses a picture with too many distinct tiles', () => {
    const getNoiseColor = (x, y) => (Math.sin(x * 12.9898 + y * y * 78.233) * 43758.5453) & 63;

    expect(() => convertPng(160, 128, getNoiseColor)).toThrow('TOO_MANY_CHARACTERS');
});

it('refuses a blank picture', () => {
    expect(() => convertPng(8, 8, () => null)).toThrow('BLANK');
});
