import {VOICE_BYTES, VOICE_COUNT, VOICES_START} from '../registers';
import {Channel} from './Channel';
import {Voice} from './Voice';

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
    }

    /** Fills `left` and `right` with 1/60 s of sound from the voice registers as they are now. */
    renderFrame() {
        const {voices, leftChannel, rightChannel} = this;
        const voiceCount = VOICE_COUNT;
        let isStereo = false;
        for (let index = 0; index < voiceCount && !isStereo; index++) {
            isStereo = voices[index].isPanned();
        }
        for (let index = 0; index < voiceCount; index++) {
            voices[index].renderFrame(leftChannel, isStereo ? rightChannel : null);
        }
        leftChannel.renderSamples();
        if (isStereo) {
            rightChannel.renderSamples();
        } else {
            rightChannel.copySamples(leftChannel);
        }
    }
}
