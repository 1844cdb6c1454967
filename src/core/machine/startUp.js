import {DEFAULT_FONT_BASE} from './defaultFont';
import {
    CHARACTER_BYTES,
    CHARACTERS_START,
    COLORS_START,
    DISPLAY_REGISTER,
    DisplayFlag,
    PERSISTENT_RAM_END,
    PERSISTENT_RAM_START,
    VOICE_BYTES,
    VOICE_COUNT,
    VOICES_START,
} from './registers';
import {EntryIndex} from './Rom';

const GRAY_PALETTE = [0, 63, 42, 21];
const DEFAULT_VOICE = [0x00, 0x00, 0x3f, 0x00, 0x08, 0x00, 0x00, 0x0f, 0x00, 0x00, 0x00, 0x00];

/** The 32 color registers of a program that has no palette entry. */
export const DEFAULT_COLORS = [[5, 63, 47, 0], [0, 56, 52, 0], [0, 60, 12, 0], [0, 63, 60, 0], GRAY_PALETTE, GRAY_PALETTE, GRAY_PALETTE, GRAY_PALETTE].flat();

/**
 * Writes the start-up state to a zeroed address space.
 * @param {Uint8Array} memoryBytes
 * @param {import('./Rom').Rom} rom
 * @param {Uint8Array | null} persistentRam
 */
export function initializeMemory(memoryBytes, rom, persistentRam) {
    const copyClipped = (bytes, start, end) => memoryBytes.set(bytes.subarray(0, end - start), start);

    rom.mapInto(memoryBytes);
    memoryBytes[DISPLAY_REGISTER] = DisplayFlag.SPRITES | DisplayFlag.BG0 | DisplayFlag.BG1;
    memoryBytes.set(DEFAULT_COLORS, COLORS_START);
    copyClipped(rom.getBytes(EntryIndex.PALETTES), COLORS_START, DISPLAY_REGISTER);
    copyClipped(rom.getStartUpFont(), CHARACTERS_START + DEFAULT_FONT_BASE * CHARACTER_BYTES, PERSISTENT_RAM_START);
    copyClipped(rom.getBytes(EntryIndex.CHARACTERS), CHARACTERS_START, PERSISTENT_RAM_START);
    if (persistentRam) {
        copyClipped(persistentRam, PERSISTENT_RAM_START, PERSISTENT_RAM_END);
    }
    for (let voice = 0; voice < VOICE_COUNT; voice++) {
        memoryBytes.set(DEFAULT_VOICE, VOICES_START + voice * VOICE_BYTES);
    }
}
