import {VOICE_BYTES, VoiceRegister, VOICES_START, VoiceShape, VoiceStatus} from '../registers';
import {EntryIndex} from '../Rom';
import {PRESET_BYTES} from './soundLayout';

const {FREQUENCY, STATUS, SHAPE, LENGTH, ATTACK_DECAY, SUSTAIN_RELEASE, LFO_FLAGS, LFO_RATE_FREQUENCY, LFO_VOLUME_WIDTH} = VoiceRegister;
const MIX_SHIFT = 4;
const WAVEFORM_SHIFT = 4;
const A4_PITCH = 58;
// 440 Hz in the frequency register's unit of 1/16 Hz.
const A4_FREQUENCY = 7040;

function getVoiceAddress(voice) {
    return VOICES_START + voice * VOICE_BYTES;
}

/** The commands that write voice registers. An argument that is undefined keeps its field. */
export class Sound {
    /**
     * @param {import('../Memory').Memory} memory
     * @param {import('../Rom').Rom} rom
     */
    constructor(memory, rom) {
        this.bytes = memory.bytes;
        this.rom = rom;
        this.state = {source: null};
    }

    setSource(address) {
        this.state.source = address;
    }

    /** @throws {BasicError} ENTRY_NOT_IN_ROM if the program has selected no source and the default one is not mapped. */
    getSource() {
        return this.state.source ?? this.rom.getAddress(EntryIndex.SOUND);
    }

    /** A `length` above 0 also enables the timeout, and 0 disables it. */
    setSound(voice, waveform, pulseWidth, length) {
        if (waveform !== undefined) {
            this.writeBits(voice, SHAPE, VoiceShape.WAVEFORM, waveform << WAVEFORM_SHIFT);
        }
        this.writeNibbles(voice, SHAPE, pulseWidth);
        if (length !== undefined) {
            this.setLength(voice, length);
        }
    }

    setLength(voice, length) {
        this.bytes[getVoiceAddress(voice) + LENGTH] = length;
        this.writeBits(voice, SHAPE, VoiceShape.TIMEOUT, length > 0 ? VoiceShape.TIMEOUT : 0);
    }

    setVolume(voice, volume, mix) {
        this.writeNibbles(voice, STATUS, volume);
        if (mix !== undefined) {
            this.writeBits(voice, STATUS, VoiceStatus.MIX, mix << MIX_SHIFT);
        }
    }

    setEnvelope(voice, attack, decay, sustain, release) {
        this.writeNibbles(voice, ATTACK_DECAY, attack, decay);
        this.writeNibbles(voice, SUSTAIN_RELEASE, sustain, release);
    }

    setLfo(voice, rate, frequencyDepth, volumeDepth, pulseWidthDepth) {
        this.writeNibbles(voice, LFO_RATE_FREQUENCY, rate, frequencyDepth);
        this.writeNibbles(voice, LFO_VOLUME_WIDTH, volumeDepth, pulseWidthDepth);
    }

    /** Replaces the `LfoFlag` bits that `mask` selects. */
    setLfoFlags(voice, mask, bits) {
        this.writeBits(voice, LFO_FLAGS, mask, bits);
    }

    /** Starts a note at the unrounded `pitch` and returns the extra cycles. */
    play(voice, pitch, length, preset) {
        const cycles = preset === undefined ? 0 : this.loadPreset(voice, this.getSource(), preset);
        if (length !== undefined) {
            this.setLength(voice, length);
        }
        this.startNote(voice, pitch);
        return cycles;
    }

    /** Copies a preset from the sound data at `source` and returns the extra cycles. A byte past the end of memory is 0. */
    loadPreset(voice, source, preset) {
        const {bytes} = this;
        const presetAddress = source + preset * PRESET_BYTES;
        const destination = getVoiceAddress(voice) + SHAPE;
        for (let offset = 0; offset < PRESET_BYTES; offset++) {
            bytes[destination + offset] = bytes[presetAddress + offset] ?? 0;
        }
        return PRESET_BYTES;
    }

    startNote(voice, pitch) {
        const address = getVoiceAddress(voice);
        const frequency = (A4_FREQUENCY * 2 ** ((pitch - A4_PITCH) / 12)) | 0;
        this.bytes[address + FREQUENCY] = frequency;
        this.bytes[address + FREQUENCY + 1] = frequency >> 8;
        this.bytes[address + STATUS] |= VoiceStatus.INIT | VoiceStatus.GATE;
    }

    releaseNote(voice) {
        this.writeBits(voice, STATUS, VoiceStatus.GATE, 0);
    }

    writeNibbles(voice, register, low, high) {
        if (low !== undefined) {
            this.writeBits(voice, register, 0x0f, low);
        }
        if (high !== undefined) {
            this.writeBits(voice, register, 0xf0, high << 4);
        }
    }

    /** Replaces the bits that `mask` selects in a `VoiceRegister`. */
    writeBits(voice, register, mask, bits) {
        const address = getVoiceAddress(voice) + register;
        this.bytes[address] = (this.bytes[address] & ~mask) | (bits & mask);
    }
}
