import {CYCLES_PER_FRAME} from 'core/basic/limits';
import {GamepadButton} from 'test/HeadlessConsole';
import {ExampleConsole, readExample} from './support/ExampleConsole';

const Sprite = {SHIELD: 0, SHIP: 1, PICKUP: 5, FIRST_BULLET: 10, FIRST_ENEMY: 35};
const BULLET_COUNT = 16;
const ENEMY_COUNT = 20;
// A bullet is 8 pixels wide and the ship 16, so their centers align at this difference in position.
const BULLET_OFFSET = 4;

function openTitle(emulatorOptions) {
    const game = new ExampleConsole(readExample('star-patrol'), emulatorOptions);
    game.runUntilText('PRESS A');
    return game;
}

function startGame() {
    const game = openTitle();
    game.pressButtons(GamepadButton.A);
    return game;
}

// The autopilot fires constantly. It dodges what is about to hit the ship, or else follows the pickup or the first enemy.
function getAutopilotInput(game) {
    const ship = game.readSpritePosition(Sprite.SHIP);
    const enemies = game.readSpritePositions(Sprite.FIRST_ENEMY, ENEMY_COUNT);
    const bullets = game.readSpritePositions(Sprite.FIRST_BULLET, BULLET_COUNT).map(({x, y}) => ({x: x - BULLET_OFFSET, y: y - BULLET_OFFSET}));
    const hazard = [...bullets, ...enemies].find(({x, y}) => Math.abs(x - ship.x) < 12 && y > ship.y - 26 && y < ship.y + 10);
    const target = [game.readSpritePosition(Sprite.PICKUP), ...enemies].find(({y}) => y > 0 && y < ship.y) ?? ship;
    const shouldMoveRight = hazard ? hazard.x < ship.x : target.x > ship.x;
    return {gamepads: [GamepadButton.A | GamepadButton.DOWN | (shouldMoveRight ? GamepadButton.RIGHT : GamepadButton.LEFT), 0]};
}

function loseGame(game) {
    game.holdButtons(GamepadButton.A, 400);
    game.runUntilText('SCORE');
}

describe('Star Patrol', () => {
    it('scores for shooting enemies', () => {
        const game = startGame();

        game.holdButtons(GamepadButton.A, 400);

        expect(game.readScore()).toBeGreaterThan(0);
    });

    it('surrounds the ship with a shield when B is tapped', () => {
        const game = startGame();

        game.pressButtons(GamepadButton.B);

        const ship = game.readSpritePosition(Sprite.SHIP);
        expect(game.readSpritePosition(Sprite.SHIELD)).toEqual({x: ship.x - 4, y: ship.y - 3});
    });

    it('is over when the last ship is lost', () => {
        const game = startGame();

        loseGame(game);

        expect(game.readText()).toContain('GAME OVER');
    });

    it('shows the high score in the next run', () => {
        const game = startGame();
        loseGame(game);

        const nextRun = openTitle({persistentRam: game.emulator.getPersistentRam()});

        expect(game.readScore()).toBeGreaterThan(0);
        expect(nextRun.readScore()).toBe(game.readScore());
    });

    describe('played through all eight waves', () => {
        let game;

        beforeAll(() => {
            game = startGame();
            game.runUntilText('SCORE', () => getAutopilotInput(game));
        });

        it('shows the ending', () => {
            expect(game.readText()).toContain('GALAXY SAVED');
        });

        it('stays within the cycle budget', () => {
            expect(game.peakCycleCount).toBeLessThan(CYCLES_PER_FRAME);
            expect(game.hasOverrunLines).toBe(false);
        });
    });
});
