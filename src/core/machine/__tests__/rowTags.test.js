import {Machine} from '../Machine';
import {PLANES_START, WORKING_RAM_START} from '../registers';

const ROW_WRITES = [
    ['clear', ({background}) => background.clearPlane(0)],
    ['fill', ({background}) => background.fill(0, 0, 9, 0, 5)],
    ['copy from ROM', ({map}) => map.copyToPlane(0, 0, 10, 1, 0, 0)],
];

function createMachine() {
    const machine = new Machine();
    machine.map.setSource(0, 20, 20);
    return machine;
}

describe.each(ROW_WRITES)('a repeated %s', (_, writeRow) => {
    it('marks nothing', () => {
        const machine = createMachine();
        writeRow(machine);
        machine.video.renderFrame();

        writeRow(machine);

        expect(machine.memory.dirtyBlocks.first).toBeNull();
    });

    it('overwrites a byte that was written in between', () => {
        const machine = createMachine();
        writeRow(machine);
        const expectedByte = machine.memory.readByte(PLANES_START);
        machine.memory.writeByte(PLANES_START, expectedByte + 1);

        writeRow(machine);

        expect(machine.memory.readByte(PLANES_START)).toBe(expectedByte);
    });
});

it('repeats a copy from RAM, whose source may have changed', () => {
    const {map, memory} = createMachine();
    map.setSource(WORKING_RAM_START, 20, 20);
    map.copyToPlane(0, 0, 10, 1, 0, 0);
    memory.writeByte(WORKING_RAM_START, 9);

    map.copyToPlane(0, 0, 10, 1, 0, 0);

    expect(memory.readByte(PLANES_START)).toBe(9);
});
