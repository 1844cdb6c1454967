import {ROW_COUNT} from 'core/machine/audio/soundLayout';
import {Machine} from 'core/machine/Machine';
import {VOICE_COUNT} from 'core/machine/registers';
import {EntryIndex} from 'core/machine/Rom';
import {listClips, PRESET_PITCH} from './clips';

const PRESET_FRAME_COUNT = 20;
const GAP_FRAME_COUNT = 20;
const FULL_VOLUME = 15;
const BOTH_CHANNELS = 3;

/** Plays each clip of a sound entry once, without a program or a picture. A song that loops ends where it would repeat. */
export class ClipPlayer {
    isFinished = false;
    #machine;
    #steps;

    /** @param {Uint8Array} bytes A sound entry. */
    constructor(bytes) {
        this.#machine = new Machine({dataDisk: [{index: EntryIndex.SOUND, comment: '', bytes}]});
        this.#steps = playClips(this.#machine, listClips(bytes));
    }

    /** @returns {{audioLeft: Float32Array, audioRight: Float32Array}} The next frame's samples. */
    runFrame() {
        const {audio} = this.#machine;
        this.isFinished = this.#steps.next().done;
        audio.renderFrame();
        return {audioLeft: audio.left, audioRight: audio.right};
    }
}

// Each of these generators yields once for each frame.

function* playSong({sequencer}, pattern) {
    const player = sequencer.musicPlayer;
    const playedRows = new Set();
    sequencer.startMusic(pattern);
    while (player.speed > 0) {
        const startsRow = player.tick <= 0;
        sequencer.update();
        const position = player.index * ROW_COUNT + player.row;
        if (startsRow && playedRows.has(position)) {
            return;
        }
        playedRows.add(position);
        yield;
    }
}

function* playTrack({sequencer}, track) {
    sequencer.startTrack(track, 0);
    while (sequencer.trackPlayers[0].speed > 0) {
        sequencer.update();
        yield;
    }
}

function* playPreset({sound}, preset) {
    sound.play(0, PRESET_PITCH, undefined, preset);
    yield* waitFrames(PRESET_FRAME_COUNT);
}

function* waitFrames(frameCount) {
    for (let frame = 0; frame < frameCount; frame++) {
        yield;
    }
}

function* playClips(machine, clips) {
    const players = {song: playSong, track: playTrack, sound: playPreset};
    for (const {type, index} of clips) {
        // The previous clip may have faded or panned a voice.
        for (let voice = 0; voice < VOICE_COUNT; voice++) {
            machine.sound.setVolume(voice, FULL_VOLUME, BOTH_CHANNELS);
        }
        yield* players[type](machine, index);
        machine.sequencer.stopAll();
        yield* waitFrames(GAP_FRAME_COUNT);
    }
}
