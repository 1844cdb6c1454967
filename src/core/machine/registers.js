/** The highest valid address. */
export const MAX_ADDRESS = 0xffff;
/** Size of the ROM, which starts at address 0. */
export const ROM_SIZE = 0x8000;
/** Address of the first of 256 characters, and of the first writable byte. */
export const CHARACTERS_START = 0x8000;
/** Address of BG 0. BG 1 follows it. */
export const PLANES_START = 0x9000;
/** Address of the working RAM, which follows the planes. */
export const WORKING_RAM_START = 0xa000;
/** Address of the RAM that is kept between runs. */
export const PERSISTENT_RAM_START = 0xe000;
/** First address after the persistent RAM. */
export const PERSISTENT_RAM_END = 0xf000;
/** Address of the sprite registers, which are the first hardware registers. */
export const SPRITES_START = 0xfe00;
/** Address of the 32 color registers. */
export const COLORS_START = 0xff00;
/** Address of the register that holds the `DisplayFlag` bits. */
export const DISPLAY_REGISTER = 0xff20;
/** Address of the low bytes of the scroll offsets: BG 0 x, BG 0 y, BG 1 x, BG 1 y. */
export const SCROLL_START = 0xff21;
/** Address of bit 8 of the four scroll offsets, in the same order. */
export const SCROLL_HIGH_REGISTER = 0xff25;
/** Address of the current scanline's index. */
export const RASTER_REGISTER = 0xff26;
/** Address of the registers of voice 0. */
export const VOICES_START = 0xff40;
/** First address after the hardware registers. */
export const REGISTERS_END = 0xff80;

/** Addresses of the input registers. */
export const InputRegister = Object.freeze({GAMEPADS: 0xff70, TOUCH_X: 0xff72, TOUCH_Y: 0xff73, KEY: 0xff74, STATUS: 0xff75, ENABLE: 0xff76});

/** Bytes in a character: 8 rows of low bits, then 8 rows of high bits. */
export const CHARACTER_BYTES = 16;
/** The difference between two characters of a large cell or sprite that lie one below the other. */
export const CHARACTERS_PER_ROW = 16;
/** Bytes in a plane: 32 × 32 cells, each a character and its attributes. */
export const PLANE_BYTES = 2048;
/** Width and height of a plane, in cells. */
export const PLANE_SIDE = 32;
/** Wraps a column or a row of a plane. */
export const COORDINATE_MASK = PLANE_SIDE - 1;
/** Bytes in a cell: its character, then its attributes. */
export const CELL_BYTES = 2;
/** Bytes before the cells of a tile map. The last two are its width and height. */
export const MAP_HEADER_BYTES = 4;
/** Number of sprites. */
export const SPRITE_COUNT = 64;
/** Bytes in a sprite's registers. */
export const SPRITE_BYTES = 4;
/** A sprite's position registers hold its screen position plus this offset. */
export const SPRITE_OFFSET = 32;
/** Offsets within a sprite's registers. */
export const SpriteRegister = Object.freeze({X: 0, Y: 1, CHARACTER: 2, ATTRIBUTES: 3});

/** Masks of the fields in the attributes of a cell or sprite. */
export const Attribute = Object.freeze({PALETTE: 0x07, FLIP_X: 0x08, FLIP_Y: 0x10, PRIORITY: 0x20, SIZE: 0xc0});
/** Bit index of `Attribute.SIZE`. */
export const SIZE_SHIFT = 6;
/** Bits of the display register. */
export const DisplayFlag = Object.freeze({SPRITES: 0x01, BG0: 0x02, BG1: 0x04, BG0_LARGE_CELLS: 0x08, BG1_LARGE_CELLS: 0x10});
/** Bits of a gamepad register. */
export const Button = Object.freeze({UP: 0x01, DOWN: 0x02, LEFT: 0x04, RIGHT: 0x08, A: 0x10, B: 0x20});
/** The lowest code of a printable key. */
export const FIRST_PRINTABLE_KEY = 32;
/** Codes of the keys that are not printable characters. */
export const KeyCode = Object.freeze({BACKSPACE: 8, RETURN: 10, RIGHT: 17, LEFT: 18, DOWN: 19, UP: 20});

/** Number of voices. */
export const VOICE_COUNT = 4;
/** Bytes in a voice's registers. */
export const VOICE_BYTES = 12;
/** Offsets within a voice's registers. A name with two parts lists the low nibble first. */
export const VoiceRegister = Object.freeze({
    FREQUENCY: 0,
    STATUS: 2,
    PEAK: 3,
    SHAPE: 4,
    LENGTH: 5,
    ATTACK_DECAY: 6,
    SUSTAIN_RELEASE: 7,
    LFO_FLAGS: 8,
    LFO_RATE_FREQUENCY: 9,
    LFO_VOLUME_WIDTH: 10,
});
/** Masks of the fields in `VoiceRegister.STATUS`. */
export const VoiceStatus = Object.freeze({VOLUME: 0x0f, LEFT: 0x10, RIGHT: 0x20, MIX: 0x30, INIT: 0x40, GATE: 0x80});
/** Masks of the fields in `VoiceRegister.SHAPE`. */
export const VoiceShape = Object.freeze({PULSE_WIDTH: 0x0f, WAVEFORM: 0x30, TIMEOUT: 0x40});
/** Masks of the fields in `VoiceRegister.LFO_FLAGS`. */
export const LfoFlag = Object.freeze({WAVEFORM: 0x03, INVERT: 0x04, ONE_SHOT: 0x08, RETRIGGER: 0x10});
