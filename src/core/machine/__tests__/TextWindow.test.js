import {Machine} from '../Machine';
import {KeyCode} from '../registers';
import {readScreenText} from '../screenText';

const readRows = (machine) => readScreenText(machine.memory.bytes);

function createMachineWithWindow(width, height) {
    const machine = new Machine();
    machine.text.setWindow(0, 0, width, height, 0);
    return machine;
}

describe('TextWindow', () => {
    it('writes lower case as upper case and skips control codes', () => {
        const machine = new Machine();

        const cycles = machine.text.writeText(1, 0, 'a\nB');

        expect([readRows(machine), cycles]).toEqual([[' AB'], 4]);
    });

    it.each([
        [42, 4, '0042'],
        [12345, 3, '345'],
        [-42, 4, '-042'],
    ])('writes the number %i to %i cells', (value, cellCount, expectedRow) => {
        const machine = new Machine();

        machine.text.writeNumber(0, 0, value, cellCount);

        expect(readRows(machine)).toEqual([expectedRow]);
    });

    it('wraps printed text at the edge of the window', () => {
        const machine = createMachineWithWindow(3, 2);

        machine.text.print('ABCD');

        expect(readRows(machine)).toEqual(['ABC', 'D']);
    });

    it('defers a scroll until more is printed', () => {
        const machine = createMachineWithWindow(3, 2);

        machine.text.print('A\nB\n');

        expect([readRows(machine), machine.text.consumeScrollFlag()]).toEqual([['A', 'B'], false]);
    });

    it('charges a scroll for the whole window', () => {
        const machine = createMachineWithWindow(3, 2);
        machine.text.print('A\nB\n');

        const cycles = machine.text.print('C');

        expect([readRows(machine), cycles, machine.text.consumeScrollFlag()]).toEqual([['B', 'C'], 14, true]);
    });

    it('keeps bit 8 of a scroll offset when it clears the screen', () => {
        const {display, text} = new Machine();
        display.setScroll(1, 300, -3);

        text.clearScreen();

        expect([display.getScrollX(1), display.getScrollY(1)]).toEqual([256, 256]);
    });
});

describe('LineEditor', () => {
    const BACKSPACE = String.fromCharCode(KeyCode.BACKSPACE);

    function enterKeys({input, lineEditor}, keys) {
        lineEditor.begin();
        for (const key of keys) {
            input.latch({gamepads: [0, 0], touch: null, key: key.charCodeAt(0)});
            lineEditor.step();
        }
    }

    it('completes on Return with the text as typed', () => {
        const machine = new Machine();

        enterKeys(machine, 'Hi\n');

        expect(machine.lineEditor.state).toMatchObject({text: 'Hi', isComplete: true});
    });

    it('removes a character across the start of a row', () => {
        const machine = createMachineWithWindow(2, 2);

        enterKeys(machine, `AB${BACKSPACE}`);

        expect([machine.lineEditor.state.text, readRows(machine)]).toEqual(['A', ['A_']]);
    });

    it('does not remove the prompt', () => {
        const machine = new Machine();
        machine.text.print('>');

        enterKeys(machine, BACKSPACE);

        expect(readRows(machine)).toEqual(['>_']);
    });

    it('does not report a scroll during editing', () => {
        const machine = createMachineWithWindow(2, 1);

        enterKeys(machine, 'ABC');

        expect([readRows(machine), machine.text.consumeScrollFlag()]).toEqual([['C_'], false]);
    });

    it('accepts no key between two entries', () => {
        const machine = new Machine();

        enterKeys(machine, '\n');

        expect(machine.input.canAcceptKey()).toBe(false);
    });
});

describe('readScreenText', () => {
    it('shows a character outside the font as a tilde', () => {
        const machine = new Machine();

        machine.background.setCell(1, 1, 5);

        expect(readRows(machine)).toEqual(['', ' ~']);
    });
});
