function fillMemory({machine, meter}, address, length, value) {
    machine.memory.fill(address, length, value ?? 0);
    meter.charge(length);
}

function copyMemory({machine, meter}, source, length, destination) {
    machine.memory.copy(source, length, destination);
    meter.charge(length);
}

/** @type {import('.').CommandGroup} */
export const MEMORY_COMMANDS = {
    topic: 'memory',
    statements: [
        {syntax: 'POKE address:trunc, value:trunc', bind: ({memory}) => memory.writeByte},
        {syntax: 'POKEW address:trunc, value:trunc', run: ({machine}, address, value) => machine.memory.writeWord(address, value)},
        {syntax: 'POKEL address:trunc, value:trunc', run: ({machine}, address, value) => machine.memory.writeLong(address, value)},
        {syntax: 'FILL address:trunc, length:trunc[, value:trunc]', run: fillMemory},
        {syntax: 'COPY source:trunc, length:trunc TO destination:trunc', run: copyMemory},
        {syntax: 'ROL address:trunc, bits:trunc', run: ({machine}, address, bitCount) => machine.memory.rotateByteLeft(address, bitCount)},
        {syntax: 'ROR address:trunc, bits:trunc', run: ({machine}, address, bitCount) => machine.memory.rotateByteLeft(address, -bitCount)},
    ],
    functions: [
        {syntax: 'PEEK(address:trunc)', isInteger: true, bind: ({memory}) => memory.readByte},
        {syntax: 'PEEKW(address:trunc)', isInteger: true, run: ({machine}, address) => machine.memory.readWord(address)},
        {syntax: 'PEEKL(address:trunc)', run: ({machine}, address) => Math.fround(machine.memory.readLong(address))},
        {syntax: 'ROM(entry:0..15)', isInteger: true, run: ({machine}, index) => machine.rom.getAddress(index)},
        {syntax: 'SIZE(entry:0..15)', isInteger: true, run: ({machine}, index) => machine.rom.getSize(index)},
    ],
};
