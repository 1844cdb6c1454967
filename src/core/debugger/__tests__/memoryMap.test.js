import {Rom} from 'core/machine/Rom';
import {locateAddress, parseAddress, readMemoryRow} from '../memoryMap';

describe('locateAddress', () => {
    const {entries} = new Rom([{index: 5, comment: 'DATA', bytes: new Uint8Array(16)}]);

    it.each([
        [0x03ff, 'rom', 0, null],
        [0x0400, 'rom', 5, null],
        [0x0410, 'rom', null, null],
        [0x8c00, 'characters', 192, null],
        [0x9843, 'bg1', 1, 'attributes'],
        [0xefff, 'persistentRam', null, null],
        [0xfe0d, 'sprites', 3, 'spriteY'],
        [0xff26, 'video', null, 'rasterLine'],
        [0xff27, 'video', null, null],
        [0xff4e, 'voices', 1, 'voiceStatus'],
        [0xffff, 'reserved', null, null],
    ])('names address %i', (address, regionId, itemIndex, field) => {
        expect(locateAddress(address, entries)).toEqual({regionId, itemIndex, field});
    });
});

describe('parseAddress', () => {
    it.each(['$A000', 'a000', ' 0xA000 ', '40960'])('reads %p', (text) => {
        expect(parseAddress(text)).toBe(0xa000);
    });

    it.each(['', '$', '$10000', '65536', '-1', 'G0'])('rejects %p', (text) => {
        expect(parseAddress(text)).toBeNull();
    });
});

describe('readMemoryRow', () => {
    it('marks the bytes that have changed', () => {
        const memory = new Uint8Array(16).fill(0xab, 10, 11);

        expect(readMemoryRow(memory, new Uint8Array(16), 1)).toEqual({hexBytes: '00 00 AB 00 00 00 00 00', changeMask: 0b100});
    });
});
