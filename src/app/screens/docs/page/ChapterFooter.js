import {useNavigation} from '@react-navigation/native';
import {ArrowRight, Check, CircleCheck} from 'lucide-react-native';
import {useEffect} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {Button, Card, ListRow, Text} from 'app/components';
import {useTheme} from 'app/theme';
import {listPages} from '../docsContent';
import {useTutorialProgress} from '../useTutorialProgress';

/**
 * Stores `chapter` as the last opened one, and offers to complete it and go on to the next.
 * @param {{chapter: import('core/docs/docsModel').Page}} props
 */
export function ChapterFooter({chapter}) {
    const {t} = useTranslation('docs');
    const {colors} = useTheme();
    const navigation = useNavigation();
    const {progress, saveLastChapter, saveCompletion} = useTutorialProgress();
    const chapters = listPages('chapter');
    const nextChapter = chapters[chapters.indexOf(chapter) + 1];

    useEffect(() => {
        saveLastChapter(chapter.id);
    }, [chapter.id, saveLastChapter]);

    function leaveChapter() {
        if (nextChapter) {
            navigation.replace('DocsPage', {pageId: nextChapter.id});
        } else {
            navigation.goBack();
        }
    }

    function completeChapter() {
        saveCompletion(chapter.id, true);
        leaveChapter();
    }

    if (progress.completedChapterIds.includes(chapter.id)) {
        const undoButton = <Button variant="link" size="small" label={t('tutorial.undo')} onPress={() => saveCompletion(chapter.id, false)} />;
        return (
            <View style={styles.footer}>
                <Card>
                    <ListRow
                        leading={<CircleCheck color={colors.success} size={22} />}
                        title={t('tutorial.completed')}
                        titleVariant="label"
                        trailing={undoButton}
                    />
                </Card>
                {nextChapter && <Button icon={ArrowRight} label={t('tutorial.next', {title: nextChapter.title})} onPress={leaveChapter} />}
            </View>
        );
    }

    return (
        <View style={styles.footer}>
            <Button icon={Check} label={t(nextChapter ? 'tutorial.complete' : 'tutorial.completeLast')} onPress={completeChapter} />
            {nextChapter && (
                <Text variant="caption" color="textSecondary" align="center">
                    {t('tutorial.next', {title: nextChapter.title})}
                </Text>
            )}
        </View>
    );
}

const styles = StyleSheet.create({
    footer: {gap: 10, marginTop: 16},
});
