import {DEFAULT_KEY_MAP} from 'core/input/keyMap';
import {parseSettings} from '../settings';

it('has a default for every setting', () => {
    expect(parseSettings({})).toEqual({
        fontSize: 14,
        volume: 80,
        theme: 'auto',
        isVibrationEnabled: true,
        syncEnabled: true,
        keyMap: DEFAULT_KEY_MAP,
        blockedAuthors: [],
        tutorialProgress: {completedChapterIds: [], lastChapterId: null},
    });
});

it('replaces only the invalid values', () => {
    expect(parseSettings({fontSize: 99, volume: 5, keyMap: {player1: {}}})).toMatchObject({fontSize: 14, volume: 5, keyMap: DEFAULT_KEY_MAP});
});
