import {CYCLES_PER_FRAME} from 'core/basic/limits';
import {GamepadButton} from 'test/HeadlessConsole';
import {ExampleConsole, readExample} from './support/ExampleConsole';

const HERO_SPRITE = 2;
const JUMP_FRAME_COUNT = 20;
// For each level, the frames at which a hero who always runs right has to jump to reach the carrot.
const JUMP_FRAMES_BY_LEVEL = [
    [96, 180, 224, 316, 348, 408, 536, 580, 636, 684, 776, 848, 892],
    [60, 132, 172, 268, 340, 432, 520, 616, 644, 696, 760, 828, 872, 928],
    [32, 76, 160, 204, 256, 304, 348, 468, 532, 612, 652, 692, 740, 816, 880],
    [36, 80, 120, 164, 220, 296, 364, 452, 496, 592, 652, 692, 732, 780, 824, 872, 912],
];

function openTitle(emulatorOptions) {
    const game = new ExampleConsole(readExample('hop-hill'), emulatorOptions);
    game.runUntilText('PRESS A');
    return game;
}

function startGame() {
    const game = openTitle();
    game.pressButtons(GamepadButton.A);
    return game;
}

function waitForLevel(game, level) {
    game.runUntilText(`HILL ${level}`);
    game.runUntil(() => !game.readText().includes('HILL'));
}

function completeLevel(game, level) {
    const jumpFrames = JUMP_FRAMES_BY_LEVEL[level - 1];
    waitForLevel(game, level);
    game.runUntilText(level === JUMP_FRAMES_BY_LEVEL.length ? 'SCORE' : `HILL ${level + 1}`, (frame) => {
        const isJumping = jumpFrames.some((start) => frame >= start && frame < start + JUMP_FRAME_COUNT);
        return {gamepads: [GamepadButton.RIGHT | (isJumping ? GamepadButton.A : 0), 0]};
    });
}

// One jump clears the first step. Every later attempt ends in the first pit.
function loseGame(game) {
    waitForLevel(game, 1);
    game.holdButtons(GamepadButton.RIGHT, JUMP_FRAMES_BY_LEVEL[0][0]);
    game.holdButtons(GamepadButton.RIGHT | GamepadButton.A, JUMP_FRAME_COUNT);
    game.runUntilText('SCORE', () => ({gamepads: [GamepadButton.RIGHT, 0]}));
}

function measureJumpHeight(pressFrameCount) {
    const game = startGame();
    waitForLevel(game, 1);
    const groundY = game.readSpritePosition(HERO_SPRITE).y;
    game.holdButtons(GamepadButton.A, pressFrameCount);
    game.runFrames(JUMP_FRAME_COUNT - pressFrameCount);
    return groundY - game.readSpritePosition(HERO_SPRITE).y;
}

describe('Hop Hill', () => {
    it('scores 10 for each of the first three coins', () => {
        const game = startGame();
        waitForLevel(game, 1);

        game.holdButtons(GamepadButton.RIGHT, 70);

        expect(game.readScore()).toBe(30);
    });

    it('jumps higher while A is held', () => {
        expect(measureJumpHeight(JUMP_FRAME_COUNT)).toBeGreaterThan(measureJumpHeight(2));
    });

    it('is over when the last heart is lost', () => {
        const game = startGame();

        loseGame(game);

        expect(game.readText()).toContain('GAME OVER');
    });

    it('shows the high score in the next run', () => {
        const game = startGame();
        loseGame(game);

        const nextRun = openTitle({persistentRam: game.emulator.getPersistentRam()});
        nextRun.runUntilText('BEST');

        expect(game.readScore()).toBeGreaterThan(0);
        expect(nextRun.readScore()).toBe(game.readScore());
    });

    describe('played through all four levels', () => {
        let game;

        beforeAll(() => {
            game = startGame();
            [1, 2, 3, 4].forEach((level) => completeLevel(game, level));
        });

        it('shows the ending', () => {
            expect(game.readText()).toContain('WHAT A FEAST');
        });

        it('stays within the cycle budget', () => {
            expect(game.peakCycleCount).toBeLessThan(CYCLES_PER_FRAME);
            expect(game.hasOverrunLines).toBe(false);
        });
    });
});
