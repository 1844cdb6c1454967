import {CYCLES_PER_FRAME} from 'core/basic/limits';
import {ExampleConsole, readExample} from './support/ExampleConsole';

const RESPONSE_FRAME_COUNT = 30;
const COMMANDS_TO_KITCHEN = ['EAST', 'LOOK BOAT', 'SEARCH NET', 'TAKE LAMP', 'WEST', 'UNLOCK DOOR', 'NORTH'];
const COMMANDS_TO_MATCHES = [...COMMANDS_TO_KITCHEN, 'FEED CAT', 'TAKE MATCHES'];
const WINNING_COMMANDS = [...COMMANDS_TO_MATCHES, 'LIGHT LAMP', 'DOWN', 'TAKE OIL', 'UP', 'UP', 'FILL BEACON', 'LIGHT BEACON'];

function playCommands(commands) {
    const game = new ExampleConsole(readExample('the-lighthouse'));
    game.runUntilText('PRESS ENTER');
    for (const line of ['', ...commands]) {
        game.typeText(`${line}\n`);
        game.runFrames(RESPONSE_FRAME_COUNT);
    }
    return game;
}

function readUnwrappedText(game) {
    return game.readText().replace(/\s+/g, ' ');
}

describe('The Lighthouse', () => {
    it('is won by lighting the filled beacon', () => {
        const game = playCommands([...WINNING_COMMANDS, '']);

        expect(game.readText()).toContain(`WON IN ${WINNING_COMMANDS.length} MOVES`);
    });

    it('stays within the cycle budget', () => {
        const game = playCommands(WINNING_COMMANDS);

        expect(game.peakCycleCount).toBeLessThan(CYCLES_PER_FRAME);
        expect(game.hasOverrunLines).toBe(false);
    });

    it('starts again with an empty inventory after the ending', () => {
        const game = playCommands([...WINNING_COMMANDS, '', '', '', 'ITEMS']);

        expect(game.readText()).toContain('YOU HAVE: NOTHING');
    });

    it('wraps text between words', () => {
        const game = playCommands(['EAST']);

        expect(readUnwrappedText(game)).toContain('IT SMELLS OF TAR. A NET DRIPS BESIDE AN UPTURNED BOAT. THE SHORE IS WEST.');
    });

    it.each(['get lamp', 'PICK UP THE LANTERN, PLEASE', 'I TAKE THE LAMP', 'GRAB LANTREN', '  LAMP   TAKE'])('understands "%s"', (command) => {
        const game = playCommands(['E', command]);

        expect(game.readText()).toContain('TAKEN.');
    });

    it.each([
        ['an unknown word', ['XYZZY'], 'PARDON?'],
        ['an item in another room', ['TAKE OIL'], "THAT ISN'T HERE"],
        ['the locked door', ['NORTH'], 'THE DOOR IS LOCKED'],
        ['the matches under the cat', [...COMMANDS_TO_KITCHEN, 'TAKE MATCHES'], "THE CAT WON'T MOVE"],
        ['the cellar without a light', [...COMMANDS_TO_KITCHEN, 'DOWN'], 'TOO DARK'],
        ['the empty beacon', [...COMMANDS_TO_MATCHES, 'UP', 'LIGHT BEACON'], 'IT NEEDS OIL FIRST'],
    ])('refuses %s', (_, commands, expectedText) => {
        expect(playCommands(commands).readText()).toContain(expectedText);
    });

    it('hints at the next unsolved puzzle', () => {
        const game = playCommands([...COMMANDS_TO_KITCHEN, 'HINT']);

        expect(game.readText()).toContain('FEED THE CAT');
    });
});
