import {VoiceRegister} from '../registers';

const Command = Object.freeze({MIX: 0x0, SLOW_SPEED: 0xd, SPEED: 0xe, EXTENDED: 0xf});
const ExtendedCommand = Object.freeze({BREAK: 0, CUT: 1});
const SLOW_SPEED_BASE = 16;

// The commands that store their parameter in one nibble of a voice register.
const NIBBLE_COMMANDS = {
    0x1: {register: VoiceRegister.ATTACK_DECAY, shift: 0},
    0x2: {register: VoiceRegister.ATTACK_DECAY, shift: 4},
    0x3: {register: VoiceRegister.SUSTAIN_RELEASE, shift: 0},
    0x4: {register: VoiceRegister.SUSTAIN_RELEASE, shift: 4},
    0x5: {register: VoiceRegister.LFO_RATE_FREQUENCY, shift: 0},
    0x6: {register: VoiceRegister.LFO_RATE_FREQUENCY, shift: 4},
    0x7: {register: VoiceRegister.LFO_VOLUME_WIDTH, shift: 0},
    0x8: {register: VoiceRegister.LFO_VOLUME_WIDTH, shift: 4},
    0x9: {register: VoiceRegister.SHAPE, shift: 0},
};

/**
 * Applies the command of a track's row.
 * @param {number} commandByte The command in the high nibble and its parameter in the low nibble. 0 does nothing.
 * @param {import('./Sound').Sound} sound
 * @param {import('./Sequencer').Player} player
 * @param {number} voice
 */
export function applyTrackCommand(commandByte, sound, player, voice) {
    const command = commandByte >> 4;
    const parameter = commandByte & 0x0f;
    const nibble = NIBBLE_COMMANDS[command];
    if (nibble) {
        sound.writeBits(voice, nibble.register, 0x0f << nibble.shift, parameter << nibble.shift);
    } else if (command === Command.MIX && parameter > 0) {
        sound.setVolume(voice, undefined, parameter);
    } else if (command === Command.SLOW_SPEED) {
        player.speed = SLOW_SPEED_BASE + parameter;
    } else if (command === Command.SPEED) {
        player.speed = parameter;
    } else if (command === Command.EXTENDED && parameter === ExtendedCommand.BREAK) {
        player.hasBreak = true;
    } else if (command === Command.EXTENDED && parameter === ExtendedCommand.CUT) {
        sound.releaseNote(voice);
        sound.setVolume(voice, 0);
    }
}
