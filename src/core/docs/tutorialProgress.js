/** @typedef {{completedChapterIds: string[], lastChapterId: string | null}} TutorialProgress */

/**
 * @param {TutorialProgress} progress
 * @param {string} chapterId
 * @param {boolean} isCompleted
 * @returns {TutorialProgress}
 */
export function setChapterCompletion(progress, chapterId, isCompleted) {
    const otherIds = progress.completedChapterIds.filter((id) => id !== chapterId);
    return {...progress, completedChapterIds: isCompleted ? [...otherIds, chapterId] : otherIds};
}

/**
 * @template {{id: string}} Chapter
 * @param {Chapter[]} chapters
 * @param {TutorialProgress} progress
 * @returns {Chapter | undefined} The first uncompleted chapter from the last opened one on, wrapping around. Undefined if all are completed.
 */
export function findCurrentChapter(chapters, {completedChapterIds, lastChapterId}) {
    const lastIndex = chapters.findIndex(({id}) => id === lastChapterId);
    const candidates = [...chapters.slice(Math.max(lastIndex, 0)), ...chapters];
    return candidates.find(({id}) => !completedChapterIds.includes(id));
}
