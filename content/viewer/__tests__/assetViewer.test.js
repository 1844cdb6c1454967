import fs from 'node:fs';
import path from 'node:path';
import {listIndices} from 'core/arrays';
import {buildViewerProgram} from 'core/assets/assetViewer';
import {parseNxText} from 'core/program/nxFormat';
import {buildMapEntry, buildPalettesEntry, buildSheetEntry, buildSoundEntry, Color, SONG_ENTRY} from 'test/assets/assetBuilders';
import {GamepadButton, HeadlessConsole} from 'test/HeadlessConsole';

const VIEWER = parseNxText(fs.readFileSync(path.join(__dirname, '..', 'asset-viewer.nx'), 'utf8'));
// Each LOAD ends a frame, and a page has up to three.
const PAGE_LOAD_FRAMES = 6;
const SHEET = buildSheetEntry({1: 1});
const PALETTES = buildPalettesEntry([[Color.BLUE, Color.RED, Color.GREEN, Color.YELLOW]]);
const WIDE_MAP = buildMapEntry(listIndices(30).map((column) => [column === 29 ? 1 : 0, 0]));

class ViewerConsole extends HeadlessConsole {
    constructor(dataDisk) {
        super(buildViewerProgram(VIEWER, {dataDisk}), {attachedDisk: dataDisk, isToolRun: true});
        this.runFrames(PAGE_LOAD_FRAMES);
    }

    applyInput(input) {
        this.runFrames(PAGE_LOAD_FRAMES, input);
    }

    isAudible() {
        return Math.max(...this.emulator.audioLeft) > 0.01;
    }
}

describe('pages', () => {
    it('say that an empty pack is empty', () => {
        expect(new ViewerConsole([]).readText()).toContain('NOTHING HERE YET');
    });

    it.each([
        ['the right arrow', (viewer) => viewer.tapScreen({x: 150, y: 8}), /JUKEBOX[^]*2\/3/],
        ['the left arrow', (viewer) => viewer.tapScreen({x: 8, y: 8}), /PALETTES[^]*3\/3/],
        ['A', (viewer) => viewer.pressButtons(GamepadButton.A), /JUKEBOX/],
        ['B', (viewer) => viewer.pressButtons(GamepadButton.B), /PALETTES/],
    ])('turn with %s', (_control, turnPage, expectedText) => {
        const viewer = new ViewerConsole([PALETTES, SHEET, SONG_ENTRY]);

        turnPage(viewer);

        expect(viewer.readText()).toMatch(expectedText);
    });

    it("show an entry's name as text, whatever it contains", () => {
        expect(new ViewerConsole([{...SHEET, comment: 'A":END\n'}]).readText()).toContain('A END');
    });

    it('show the colors of a palette', () => {
        const viewer = new ViewerConsole([PALETTES]);

        expect([20, 40, 56, 72].map((y) => viewer.readPixel({x: 80, y}))).toEqual([Color.BLUE, Color.RED, Color.GREEN, Color.YELLOW]);
    });
});

describe('a sheet', () => {
    it('gives the number of a tapped character', () => {
        const viewer = new ViewerConsole([SHEET]);

        viewer.tapScreen({x: 60, y: 64});

        expect(viewer.readText()).toContain('#5 ');
    });

    it('does not fill the screen with a drawn character 0', () => {
        expect(new ViewerConsole([buildSheetEntry({0: 1})]).readPixel({x: 4, y: 30})).toBe(Color.BACKDROP);
    });

    it("shows the characters in the font's range on a second page", () => {
        const viewer = new ViewerConsole([buildSheetEntry({193: 1})]);

        viewer.pressButtons(GamepadButton.A);

        expect(viewer.readText()).toContain('#192');
        expect(viewer.readPixel({x: 28, y: 64})).toBe(Color.WHITE);
    });
});

describe('a map', () => {
    it.each([
        ['a drag', (viewer) => viewer.dragThrough([150, 10].map((x) => ({x, y: 64})))],
        ['the d-pad', (viewer) => viewer.holdButtons(GamepadButton.RIGHT, 60)],
    ])('pans to its edge with %s', (_control, panMap) => {
        const viewer = new ViewerConsole([SHEET, WIDE_MAP]);

        panMap(viewer);

        expect([151, 152].map((x) => viewer.readPixel({x, y: 64}))).toEqual([Color.BACKDROP, Color.WHITE]);
    });

    it("fills the screen if it needs the font's characters", () => {
        const cells = listIndices(320).map(() => [230, 0]);

        const viewer = new ViewerConsole([buildSheetEntry({230: 1}), buildMapEntry(cells, {width: 20})]);

        expect(viewer.readPixel({x: 0, y: 0})).toBe(Color.WHITE);
    });
});

describe('the jukebox', () => {
    it('starts the first song behind the pictures', () => {
        expect(new ViewerConsole([SHEET, SONG_ENTRY]).isAudible()).toBe(true);
    });

    it('stops on STOP', () => {
        const viewer = new ViewerConsole([SONG_ENTRY]);

        viewer.tapScreen({x: 120, y: 24});

        expect(viewer.isAudible()).toBe(false);
    });

    it.each([
        ['a track on a tap', {presets: [[8, 0, 0, 15]], tracks: [[49, 15]]}, (viewer) => viewer.tapScreen({x: 40, y: 24})],
        ['a sound on A', {presets: [[40, 0, 0, 15]]}, (viewer) => viewer.pressButtons(GamepadButton.A)],
    ])('plays %s', (_description, parts, pressPlay) => {
        const viewer = new ViewerConsole([buildSoundEntry(parts)]);
        const wasAudible = viewer.isAudible();

        pressPlay(viewer);

        expect([wasAudible, viewer.isAudible()]).toEqual([false, true]);
    });
});
