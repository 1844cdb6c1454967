import {Check} from 'lucide-react-native';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {Text} from 'app/components';
import {createStyleHook, RADIUS, useTheme} from 'app/theme';
import {listPages} from '../docsContent';
import {PageRow} from '../PageRow';
import {useTutorialProgress} from '../useTutorialProgress';
import {ContinueCard} from './ContinueCard';
import {PageGroups} from './PageGroups';

function ChapterRow({chapter, number, isCompleted}) {
    const {t} = useTranslation('docs');
    const styles = useStyles();
    const {colors} = useTheme();
    const badge = (
        <View aria-hidden style={[styles.badge, isCompleted && styles.completedBadge]}>
            {isCompleted ? (
                <Check color={colors.success} size={18} strokeWidth={2.5} />
            ) : (
                <Text variant="smallLabel" color="textSecondary">
                    {number}
                </Text>
            )}
        </View>
    );

    return <PageRow page={chapter} leading={badge} aria-label={isCompleted ? t('tutorial.completedLabel', {title: chapter.title}) : undefined} />;
}

/**
 * The chapter to continue with, then every chapter.
 * @param {{onShowExamples: () => void}} props
 */
export function TutorialTab({onShowExamples}) {
    const {progress} = useTutorialProgress();
    const chapters = listPages('chapter');

    function renderRow(chapter) {
        const isCompleted = progress.completedChapterIds.includes(chapter.id);
        return <ChapterRow key={chapter.id} chapter={chapter} number={chapters.indexOf(chapter) + 1} isCompleted={isCompleted} />;
    }

    return (
        <>
            <ContinueCard chapters={chapters} progress={progress} onShowExamples={onShowExamples} />
            <PageGroups pages={chapters} renderRow={renderRow} />
        </>
    );
}

const useStyles = createStyleHook(({colors}) => ({
    badge: {minWidth: 32, minHeight: 32, alignItems: 'center', justifyContent: 'center', borderRadius: RADIUS.pill, backgroundColor: colors.control},
    completedBadge: {backgroundColor: colors.successSurface},
}));
