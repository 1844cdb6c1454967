import {useCallback} from 'react';
import {setChapterCompletion} from 'core/docs/tutorialProgress';
import {useStorageAction} from 'app/hooks/useStorageAction';
import {useServices} from 'app/providers/ServicesProvider';
import {useSettings} from 'app/providers/SettingsProvider';

/**
 * @returns {{
 *     progress: import('core/docs/tutorialProgress').TutorialProgress,
 *     saveLastChapter: (chapterId: string) => Promise<void>,
 *     saveCompletion: (chapterId: string, isCompleted: boolean) => Promise<void>,
 * }}
 */
export function useTutorialProgress() {
    const {settingsStore} = useServices();
    const {settings} = useSettings();
    const runStorageAction = useStorageAction();

    const updateProgress = useCallback(
        (update) => runStorageAction(() => settingsStore.updateSettings({tutorialProgress: update(settingsStore.getSettings().tutorialProgress)})),
        [runStorageAction, settingsStore],
    );
    const saveLastChapter = useCallback((lastChapterId) => updateProgress((progress) => ({...progress, lastChapterId})), [updateProgress]);
    const saveCompletion = (chapterId, isCompleted) => updateProgress((progress) => setChapterCompletion(progress, chapterId, isCompleted));

    return {progress: settings.tutorialProgress, saveLastChapter, saveCompletion};
}
