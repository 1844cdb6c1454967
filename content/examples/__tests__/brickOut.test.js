import {CYCLES_PER_FRAME} from 'core/basic/limits';
import {ExampleConsole, readExample} from './support/ExampleConsole';

const BALL_COUNT = 3;
const BALL_CENTER_OFFSET = 4;
const PADDLE_SPRITE = 10;
const PADDLE_HALF_WIDTH = 16;
const PADDLE_Y = 113;

function openTitle(emulatorOptions) {
    const game = new ExampleConsole(readExample('brick-out'), emulatorOptions);
    game.runUntilText('TAP TO START');
    return game;
}

function startGame() {
    const game = openTitle();
    game.tapScreen({x: 80, y: PADDLE_Y});
    return game;
}

// The autopilot follows the lowest ball. Its drifting offset varies the angle of each return.
function getAutopilotInput(game, frame) {
    const balls = game.readSpritePositions(0, BALL_COUNT).filter(({y}) => y < PADDLE_Y);
    const [lowestBall = {x: 80}] = balls.sort((first, second) => second.y - first.y);
    return {touch: {x: lowestBall.x + BALL_CENTER_OFFSET + Math.round(Math.sin(frame / 50) * 11), y: PADDLE_Y}};
}

function loseGame(game) {
    game.runUntilText('SCORE', () => ({touch: {x: 0, y: PADDLE_Y}}));
}

describe('Brick Out', () => {
    it('centers the paddle on the touch', () => {
        const game = startGame();

        game.runFrames(40, {touch: {x: 50, y: 20}});

        expect(game.readSpritePosition(PADDLE_SPRITE).x).toBe(50 - PADDLE_HALF_WIDTH);
    });

    it('does not serve without a touch', () => {
        const game = startGame();

        game.runFrames(300);

        expect(game.readText()).toContain('TOUCH TO SERVE');
    });

    it('scores 10 for the first brick', () => {
        const game = startGame();

        game.runUntil(() => game.readScore() > 0, {input: {touch: {x: 80, y: PADDLE_Y}}});

        expect(game.readScore()).toBe(10);
    });

    it('is over when the last ball is lost', () => {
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

    describe('played through all five levels', () => {
        let game;

        beforeAll(() => {
            game = startGame();
            game.runUntilText('SCORE', (frame) => getAutopilotInput(game, frame));
        });

        it('shows the ending', () => {
            expect(game.readText()).toContain('YOU BROKE OUT');
        });

        it('stays within the cycle budget', () => {
            expect(game.peakCycleCount).toBeLessThan(CYCLES_PER_FRAME);
            expect(game.hasOverrunLines).toBe(false);
        });
    });
});
