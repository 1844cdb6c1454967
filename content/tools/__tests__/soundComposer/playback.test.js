import {HeadlessConsole} from 'test/HeadlessConsole';
import {
    getListPoint,
    getRollPoint,
    NO_TRACK,
    Note,
    openSong,
    openTrack,
    saveAndReadSteps,
    SongButton,
    startComposer,
    Tab,
    ToolbarButton,
} from '../support/soundComposer';

const FRAMES_PER_STEP = 8;
const FRAMES_PER_PATTERN = 32 * FRAMES_PER_STEP;
const PLAYHEAD_COLOR = 60;
const METER_COLOR = 52;
const SUSTAINED_NOTE = {0: [Note.C4, 0x0f, 0]};
const VOICES = [0, 1, 2, 3];

const findPlayheadX = (composer) => Array.from({length: 144}, (_, x) => composer.readPixel({x, y: 33})).indexOf(PLAYHEAD_COLOR);

it.each([
    {page: 'NOTES', pixelsPerStep: 8},
    {page: 'SONG', pixelsPerStep: 3},
])('moves the playhead of the $page page', ({page, pixelsPerStep}) => {
    const composer = startComposer();
    composer.tapEach(Tab[page], ToolbarButton.PLAY);
    const startX = findPlayheadX(composer);

    composer.runFrames(4 * FRAMES_PER_STEP);

    expect(findPlayheadX(composer) - startX).toBe(4 * pixelsPerStep);
});

it('lights the meter of the voice that sounds', () => {
    const composer = openSong({patterns: [[NO_TRACK, NO_TRACK, 0, NO_TRACK]], tracks: [SUSTAINED_NOTE]});

    composer.tapScreen(ToolbarButton.PLAY);

    expect(VOICES.filter((voice) => composer.readPixel({x: 34 + voice * 24, y: 29}) === METER_COLOR)).toEqual([2]);
});

it('stops at the second tap on Play', () => {
    const composer = openSong({tracks: [SUSTAINED_NOTE]});

    composer.tapRepeatedly(ToolbarButton.PLAY, 2);

    expect(composer.isAudible()).toBe(false);
});

it('repeats the track, with the notes added since Play', () => {
    const composer = openTrack();
    composer.tapEach(ToolbarButton.PLAY, getRollPoint(0, Note.C4));

    composer.runFrames(FRAMES_PER_PATTERN);

    expect(composer.isAudible()).toBe(true);
});

it('leaves the tracks unchanged', () => {
    const composer = openSong({tracks: [SUSTAINED_NOTE]});

    composer.tapEach(ToolbarButton.PLAY, SongButton.LOOP_END);

    expect(saveAndReadSteps(composer)).toEqual(SUSTAINED_NOTE);
});

it('turns tracks 0 to 3 of a new entry into a four-voice loop for MUSIC', () => {
    const composer = startComposer();
    composer.tapScreen(Tab.NOTES);
    VOICES.forEach((voice) => composer.tapEach(ToolbarButton.TITLE, getListPoint(voice), getRollPoint(0, Note.C4)));
    const game = new HeadlessConsole({sourceCode: 'MUSIC 0\nWAIT 600', dataDisk: composer.saveDisk()});

    game.runFrames(FRAMES_PER_PATTERN + FRAMES_PER_STEP);

    expect(VOICES.filter((voice) => game.readMemory(0xff43 + voice * 12, 1)[0] > 0)).toEqual(VOICES);
});
