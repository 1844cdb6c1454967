import {VOICE_COUNT} from '../registers';
import {NO_NOTE, NOTE_OFF, PATTERN_COUNT, PatternFlag, PATTERNS_OFFSET, ROW_BYTES, ROW_COUNT, TRACK_COUNT, TRACK_MASK, TRACKS_OFFSET} from './soundLayout';
import {applyTrackCommand} from './trackCommands';

const DEFAULT_SPEED = 8;
const FIRST_TICK = -1;
const MUSIC_FIELDS = ['index', 'row', 'tick', 'speed'];

/**
 * @typedef {object} Player
 * @property {number} source Address of the sound data.
 * @property {number} index The pattern of the music player, or the track of a track player.
 * @property {number} row
 * @property {number} tick
 * @property {number} speed Frames for each row, or 0 while the player is stopped.
 * @property {boolean} hasBreak Whether the current row is the last one of its pattern or track.
 */

/** @returns {Player} */
function createPlayer() {
    return {source: 0, index: 0, row: 0, tick: 0, speed: 0, hasBreak: false};
}

/** Moves to the next row. Returns false if the pattern or track has ended, which resets the row to 0. */
function advanceRow(player) {
    player.row = player.hasBreak ? 0 : (player.row + 1) % ROW_COUNT;
    player.hasBreak = false;
    return player.row > 0;
}

function advanceTick(player) {
    const tick = player.tick === FIRST_TICK ? 0 : player.tick;
    player.tick = player.speed > 0 ? (tick + 1) % player.speed : tick;
}

/** The music player and one track player for each voice. They write the voice registers at each VBL. */
export class Sequencer {
    /**
     * @param {import('../Memory').Memory} memory
     * @param {import('./Sound').Sound} sound
     */
    constructor(memory, sound) {
        this.bytes = memory.bytes;
        this.sound = sound;
        this.musicPlayer = createPlayer();
        this.trackPlayers = Array.from({length: VOICE_COUNT}, createPlayer);
        this.players = [this.musicPlayer, ...this.trackPlayers];
    }

    startMusic(pattern) {
        this.startPlayer(this.musicPlayer, pattern);
    }

    startTrack(track, voice) {
        this.startPlayer(this.trackPlayers[voice], track);
    }

    /** Releases the note of `voice` and stops its track player. */
    stopVoice(voice) {
        this.sound.releaseNote(voice);
        this.trackPlayers[voice].speed = 0;
    }

    stopAll() {
        this.musicPlayer.speed = 0;
        for (let voice = 0; voice < VOICE_COUNT; voice++) {
            this.stopVoice(voice);
        }
    }

    /** Returns the music player's pattern (0), row (1), tick (2) or speed (3). */
    getMusicField(fieldIndex) {
        return this.musicPlayer[MUSIC_FIELDS[fieldIndex]];
    }

    /** Advances the running players by one frame and returns the cycles of the notes that they started. */
    update() {
        let cycles = 0;
        if (this.musicPlayer.speed > 0) {
            cycles += this.musicPlayer.tick > 0 ? 0 : this.stepMusic();
            advanceTick(this.musicPlayer);
        }
        for (let voice = 0; voice < VOICE_COUNT; voice++) {
            const player = this.trackPlayers[voice];
            if (player.speed > 0) {
                cycles += player.tick > 0 ? 0 : this.stepTrack(player, voice);
                advanceTick(player);
            }
        }
        return cycles;
    }

    startPlayer(player, index) {
        Object.assign(player, {source: this.sound.getSource(), index, row: 0, tick: FIRST_TICK, speed: DEFAULT_SPEED, hasBreak: false});
    }

    stepMusic() {
        const player = this.musicPlayer;
        if (player.tick !== FIRST_TICK && !advanceRow(player) && !this.advancePattern()) {
            player.speed = 0;
            return 0;
        }
        let cycles = 0;
        for (let voice = 0; voice < VOICE_COUNT; voice++) {
            const track = this.getPatternTrack(player.index, voice);
            if (track < TRACK_COUNT && this.trackPlayers[voice].speed === 0) {
                cycles += this.playRow(player, track, voice);
            }
        }
        return cycles;
    }

    stepTrack(player, voice) {
        if (player.tick !== FIRST_TICK && !advanceRow(player)) {
            player.speed = 0;
            return 0;
        }
        return this.playRow(player, player.index, voice);
    }

    /** Moves the music player to the pattern that follows. Returns false if the music has ended. */
    advancePattern() {
        const player = this.musicPlayer;
        if (this.hasPatternFlag(player.index, PatternFlag.STOP)) {
            return false;
        }
        if (this.hasPatternFlag(player.index, PatternFlag.LOOP_END)) {
            while (player.index > 0 && !this.hasPatternFlag(player.index, PatternFlag.LOOP_START)) {
                player.index--;
            }
            return true;
        }
        const nextPattern = player.index + 1;
        if (nextPattern === PATTERN_COUNT || this.trackPlayers.every((_, voice) => this.getPatternTrack(nextPattern, voice) >= TRACK_COUNT)) {
            return false;
        }
        player.index = nextPattern;
        return true;
    }

    playRow(player, track, voice) {
        const {sound} = this;
        const address = player.source + TRACKS_OFFSET + (track * ROW_COUNT + player.row) * ROW_BYTES;
        const note = this.readByte(address);
        const presetAndVolume = this.readByte(address + 1);
        const volume = presetAndVolume & 0x0f;
        const isNoteOn = note !== NO_NOTE && note !== NOTE_OFF;

        const cycles = isNoteOn ? sound.loadPreset(voice, player.source, presetAndVolume >> 4) : 0;
        if (volume > 0) {
            sound.setVolume(voice, volume);
        }
        applyTrackCommand(this.readByte(address + 2), sound, player, voice);
        if (isNoteOn) {
            sound.startNote(voice, note);
        } else if (note === NOTE_OFF) {
            sound.releaseNote(voice);
        }
        return cycles;
    }

    getPatternTrack(pattern, voice) {
        return this.readPatternByte(pattern, voice) & TRACK_MASK;
    }

    hasPatternFlag(pattern, flag) {
        return this.readPatternByte(pattern, flag) > TRACK_MASK;
    }

    readPatternByte(pattern, voice) {
        return this.readByte(this.musicPlayer.source + PATTERNS_OFFSET + pattern * VOICE_COUNT + voice);
    }

    /** Sound data past the end of memory reads as 0. */
    readByte(address) {
        return this.bytes[address] ?? 0;
    }
}
