import {CYCLES_PER_FRAME} from 'core/basic/limits';
import {getEntry} from 'core/program/dataDisk';
import {GamepadButton} from 'test/HeadlessConsole';
import {BUILT_IN_PROGRAMS, runSample} from '../../../scripts/generators/docs/runSample';
import {startExample} from './support/compiledDocs';

const SPRITE_REGISTERS = 0xfe00;
const SPRITE_OFFSET = 32;
const WHITE = 63;
const GROUND_Y = 88;

function readSprite(headlessConsole) {
    const [x, y] = headlessConsole.readMemory(SPRITE_REGISTERS, 2);
    return {x: x - SPRITE_OFFSET, y: y - SPRITE_OFFSET};
}

function runToolOnEmptyDisk(toolId, script) {
    const onDiskSave = jest.fn();
    runSample({...BUILT_IN_PROGRAMS.get(toolId), isToolRun: true, onDiskSave}, script);
    return onDiskSave.mock.lastCall[0];
}

describe('Your first sprite', () => {
    it('moves the rabbit one pixel a frame', () => {
        const headlessConsole = startExample('sprites #2');

        headlessConsole.holdButtons(GamepadButton.RIGHT, 10);

        expect(readSprite(headlessConsole).x).toBe(82);
    });

    it('doubles the speed of the bee while a button is held', () => {
        const headlessConsole = startExample('sprites #4');

        headlessConsole.holdButtons(GamepadButton.UP | GamepadButton.A, 10);

        expect(readSprite(headlessConsole).y).toBe(36);
    });
});

describe('the steps that use a tool', () => {
    it('show what was drawn on the first canvas', () => {
        const dataDisk = runToolOnEmptyDisk('graphics-designer', 'wait:20 tap:12,20 tap:140,8 wait:20');

        const headlessConsole = startExample('drawing #1', {dataDisk});

        expect(headlessConsole.readPixel({x: 76, y: 60})).toBe(WHITE);
    });

    it('fire the laser starter as sound 0', () => {
        const dataDisk = runToolOnEmptyDisk('sound-composer', 'wait:20 tap:24,120 tap:132,24 tap:140,8 wait:20');
        const headlessConsole = startExample('sound-and-music #2', {dataDisk});

        headlessConsole.holdButtons(GamepadButton.A, 4);

        expect(headlessConsole.isAudible()).toBe(true);
    });

    it('store a wall of the maze editor at the stated offset', () => {
        const headlessConsole = startExample('custom-tools #2', {isToolRun: true});

        headlessConsole.tapScreen({x: 3 * 8, y: 5 * 8});
        headlessConsole.tapScreen({x: 0, y: 0});

        expect(getEntry(headlessConsole.getSavedDisk(), 4).bytes[5 * 20 + 3]).toBe(1);
    });
});

describe('Bump and jump', () => {
    function startOnGround(label) {
        const headlessConsole = startExample(label);
        headlessConsole.runFrames(60);
        return headlessConsole;
    }

    it('scores when the bee reaches the heart', () => {
        const headlessConsole = startExample('collisions #1');

        headlessConsole.holdButtons(GamepadButton.RIGHT, 30);

        expect(headlessConsole.readText()).toContain('001');
    });

    it('lifts the rabbit when A is pressed', () => {
        const headlessConsole = startOnGround('collisions #2');

        headlessConsole.holdButtons(GamepadButton.A, 20);

        expect(readSprite(headlessConsole).y).toBeLessThan(GROUND_Y - 30);
    });

    it('lands the rabbit on the ground after a jump', () => {
        const headlessConsole = startOnGround('collisions #2');

        headlessConsole.holdButtons(GamepadButton.A, 60);

        expect(readSprite(headlessConsole).y).toBe(GROUND_Y);
    });

    it('collects the three low coins in the solution', () => {
        const headlessConsole = startOnGround('collisions #3');

        headlessConsole.holdButtons(GamepadButton.RIGHT, 120);

        expect(headlessConsole.readText()).toContain('03');
    });
});

describe('Coin Rain', () => {
    function playUntilGameOver() {
        const headlessConsole = startExample('game #2');
        let maxCycleCount = 0;
        headlessConsole.pressButtons(GamepadButton.A);
        headlessConsole.runUntil(
            () => {
                maxCycleCount = Math.max(maxCycleCount, headlessConsole.emulator.cycleUsage.main);
                return headlessConsole.readText().includes('GAME OVER');
            },
            {timeoutFrames: 10000},
        );
        return {headlessConsole, maxCycleCount, scoreText: /\d{5}/.exec(headlessConsole.readText())[0]};
    }

    it('goes from its title to a score and a game over', () => {
        expect(Number(playUntilGameOver().scoreText)).toBeGreaterThan(0);
    });

    it('stays within the cycle budget', () => {
        expect(playUntilGameOver().maxCycleCount).toBeLessThan(CYCLES_PER_FRAME);
    });

    it('shows the high score in the next run', () => {
        const {headlessConsole, scoreText} = playUntilGameOver();

        const nextRun = startExample('game #2', {persistentRam: headlessConsole.emulator.getPersistentRam()});

        expect(nextRun.readText()).toContain(`BEST ${scoreText}`);
    });
});
