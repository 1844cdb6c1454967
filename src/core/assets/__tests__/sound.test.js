import {buildSoundEntry, SONG_ENTRY} from 'test/assets/assetBuilders';
import {ClipPlayer} from '../sound/ClipPlayer';
import {listClips} from '../sound/clips';

const NOTE = [49, 15];
const NO_TRACK = 64;
const FLAG = 128;
const FRAMES_PER_PATTERN = 32 * 8;

function playToEnd(bytes) {
    const player = new ClipPlayer(bytes);
    const peaks = [];
    while (!player.isFinished) {
        peaks.push(Math.max(...player.runFrame().audioLeft));
    }
    return peaks;
}

describe('listClips', () => {
    it.each([
        ['a loop end', [[0, NO_TRACK + FLAG], [0]], [0, 1]],
        ['a stop flag', [[0, NO_TRACK, NO_TRACK + FLAG], [0]], [0, 1]],
        ['an empty pattern', [[0], [0], [], [0]], [0, 3]],
    ])('starts a new song after %s', (_description, patterns, expectedIndices) => {
        const {bytes} = buildSoundEntry({patterns, tracks: [NOTE]});

        expect(listClips(bytes)).toEqual(expectedIndices.map((index) => ({type: 'song', index})));
    });

    it('lists a track that no song plays', () => {
        const {bytes} = buildSoundEntry({tracks: [[], NOTE]});

        expect(listClips(bytes)).toEqual([{type: 'track', index: 1}]);
    });

    it('lists each distinct edited preset of an entry that has only presets', () => {
        const {bytes} = buildSoundEntry({presets: [[8, 0, 0, 15], [40], [40]]});

        expect(listClips(bytes.subarray(0, 128))).toEqual([{type: 'sound', index: 1}]);
    });
});

describe('ClipPlayer', () => {
    it.each([
        ['song', SONG_ENTRY],
        ['track', buildSoundEntry({presets: [[8, 0, 0, 15]], tracks: [NOTE]})],
        ['preset', buildSoundEntry({presets: [[40, 0, 0, 15]]})],
    ])('makes a %s heard', (_type, {bytes}) => {
        expect(playToEnd(bytes)[5]).toBeGreaterThan(0.05);
    });

    it('plays a looping song once', () => {
        const {bytes} = buildSoundEntry({patterns: [[0], [0, NO_TRACK + FLAG]], tracks: [NOTE]});

        expect(Math.floor(playToEnd(bytes).length / FRAMES_PER_PATTERN)).toBe(2);
    });
});
