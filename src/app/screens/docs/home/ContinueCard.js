import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {getCoverPicture} from 'core/docs/docsModel';
import {findCurrentChapter} from 'core/docs/tutorialProgress';
import {Card, ListRow, ProgressBar, Thumbnail} from 'app/components';
import {getPage} from '../docsContent';
import {PageRow} from '../PageRow';

// Before the first chapter and after the last, the card shows the game that the tutorial builds.
const DEFAULT_COVER_CHAPTER_ID = 'game';

/**
 * Leads to the current chapter, or to the examples once every chapter is completed.
 * @param {object} props
 * @param {import('core/docs/docsModel').Page[]} props.chapters
 * @param {import('core/docs/tutorialProgress').TutorialProgress} props.progress
 * @param {() => void} props.onShowExamples
 */
export function ContinueCard({chapters, progress, onShowExamples}) {
    const {t} = useTranslation('docs');
    const chapter = findCurrentChapter(chapters, progress);
    const total = chapters.length;
    const completedCount = chapters.filter(({id}) => progress.completedChapterIds.includes(id)).length;
    const coverChapter = chapter && progress.lastChapterId ? chapter : getPage(DEFAULT_COVER_CHAPTER_ID);
    const cover = <Thumbnail uri={getCoverPicture(coverChapter).uri} style={styles.cover} />;

    return (
        <Card>
            {chapter ? (
                <PageRow
                    page={chapter}
                    leading={cover}
                    title={t(progress.lastChapterId ? 'tutorial.continue' : 'tutorial.start', {title: chapter.title})}
                    subtitle={t('tutorial.position', {number: chapters.indexOf(chapter) + 1, total})}
                />
            ) : (
                <ListRow
                    leading={cover}
                    title={t('tutorial.allDoneTitle')}
                    titleVariant="label"
                    subtitle={t('tutorial.allDoneHint')}
                    onPress={onShowExamples}
                />
            )}
            {completedCount > 0 && (
                <ProgressBar progress={completedCount / total} label={t('tutorial.progress', {completedCount, total})} style={styles.progress} />
            )}
        </Card>
    );
}

const styles = StyleSheet.create({
    cover: {width: 80, marginVertical: 4},
    progress: {height: 6, marginHorizontal: 14, marginBottom: 14},
});
