import {findCurrentChapter, setChapterCompletion} from '../tutorialProgress';

const CHAPTERS = [{id: 'a'}, {id: 'b'}, {id: 'c'}];

describe('findCurrentChapter', () => {
    it.each([
        ['starts at the first chapter', [], null, 'a'],
        ['stays at the last opened chapter', [], 'b', 'b'],
        ['skips a completed chapter', ['b'], 'b', 'c'],
        ['wraps around to a skipped chapter', ['b', 'c'], 'c', 'a'],
        ['ignores a chapter that no longer exists', ['removed'], 'removed', 'a'],
        ['finds none once all are completed', ['a', 'b', 'c'], 'c', undefined],
    ])('%s', (_, completedChapterIds, lastChapterId, expectedId) => {
        expect(findCurrentChapter(CHAPTERS, {completedChapterIds, lastChapterId})?.id).toBe(expectedId);
    });
});

describe('setChapterCompletion', () => {
    const progress = {completedChapterIds: ['a'], lastChapterId: 'a'};

    it('adds a chapter', () => {
        expect(setChapterCompletion(progress, 'b', true).completedChapterIds).toEqual(['a', 'b']);
    });

    it('lists a chapter only once', () => {
        expect(setChapterCompletion(progress, 'a', true).completedChapterIds).toEqual(['a']);
    });

    it('removes a chapter', () => {
        expect(setChapterCompletion(progress, 'a', false).completedChapterIds).toEqual([]);
    });
});
