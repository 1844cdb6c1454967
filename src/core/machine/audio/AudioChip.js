import {VOICE_BYTES, VOICE_COUNT, VOICES_START} from '../registers';
import {Channel} from './Channel';
import {Voice} from './Voice';

function discardChange() {}

/** The four-voice sound chip. */
export class AudioChip {
    /** @param {import('../Memory').Memory} memory */
    constructor(memory) {
        const getRegisters = (index) => memory.bytes.subarray(VOICES_START + index * VOICE_BYTES, VOICES_START + (index + 1) * VOICE_BYTES);
        this.voices = Array.from({length: VOICE_COUNT}, (_, index) => new Voice(getRegisters(index)));
        this.leftChannel = new Channel();
        this.rightChannel = new Channel();
        this.left = this.leftChannel.samples;
        this.right = this.rightChannel.samples;

        const addToLeft = this.leftChannel.addChange;
        const addToRight = this.rightChannel.addChange;
        const addToBoth = (index, levelChange, slopeChange) => {
            addToLeft(index, levelChange, slopeChange);
            addToRight(index, levelChange, slopeChange);
        };
        this.stereoOutputsByMix = [discardChange, addToLeft, addToRight, addToBoth];
        /** If no voice is panned, only the left channel is drawn, and the right one is a copy. */
        this.monoOutputsByMix = [discardChange, null, null, addToLeft];
        /** Whether a voice has ever been active. Until then the channels are silent, and most programs never play a note. */
        this.hasStarted = false;
    }

    /** Fills `left` and `right` with 1/60 s of sound from the voice registers as they are now. */
    renderFrame() {
        const {voices, leftChannel, rightChannel} = this;
        this.hasStarted ||= this.isAnyVoiceActive();
        if (!this.hasStarted) {
            return;
        }
        let isStereo = false;
        for (let index = 0; index < VOICE_COUNT && !isStereo; index++) {
            isStereo = voices[index].isPanned();
        }
        for (let index = 0; index < VOICE_COUNT; index++) {
            voices[index].renderFrame(isStereo ? this.stereoOutputsByMix : this.monoOutputsByMix);
        }
        leftChannel.renderSamples();
        if (isStereo) {
            rightChannel.renderSamples();
        } else {
            rightChannel.copySamples(leftChannel);
        }
    }

    isAnyVoiceActive() {
        const {voices} = this;
        for (let index = 0; index < VOICE_COUNT; index++) {
            if (voices[index].isActive()) {
                return true;
            }
        }
        return false;
    }
}
