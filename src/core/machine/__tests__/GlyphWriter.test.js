import {convertFrameToColors} from '../frame';
import {Machine} from '../Machine';
import {readScreenText} from '../screenText';

// The third write of a text is the first one that comes from the cache.
const CACHED_WRITE_COUNT = 3;

function createMachineWithCachedText(x, text) {
    const machine = new Machine();
    for (let count = 0; count < CACHED_WRITE_COUNT; count++) {
        machine.text.writeText(x, 0, text);
        machine.background.clearPlane(0);
    }
    machine.video.renderFrame();
    return machine;
}

function printAndRender(machine, text) {
    machine.text.print(text);
    machine.video.renderFrame();
    return {memory: Buffer.from(machine.memory.bytes), colors: Buffer.from(convertFrameToColors(machine.video.frame))};
}

describe('after a text has been cached', () => {
    it.each([
        ['the same text', 'GAME OVER', () => {}],
        ['another text', 'GAME WON!', () => {}],
        ['it in a narrower window', 'GAME OVER', ({text}) => text.setWindow(0, 0, 5, 5, 0)],
        ['it in another palette', 'GAME OVER', ({background}) => background.setAttributes(7, 3)],
        ['it in another font', 'GAME OVER', ({text}) => text.setFontBase(200)],
    ])('printing %s produces the same memory and picture as on a new machine', (_, text, configure) => {
        const machines = [createMachineWithCachedText(0, 'GAME OVER'), new Machine()];
        machines.forEach(configure);

        const [actual, expected] = machines.map((machine) => printAndRender(machine, text));

        expect(actual).toEqual(expected);
    });

    it('a text that passes the right edge still wraps to the left one', () => {
        const {text, memory} = createMachineWithCachedText(27, 'GAME OVER');

        text.writeText(27, 0, 'GAME OVER');

        expect(readScreenText(memory.bytes)).toEqual(['OVER']);
    });
});
