import {ChevronDown, ChevronUp, Trophy} from 'lucide-react-native';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {Button, Card, Text} from 'app/components';
import {createStyleHook, useTheme} from 'app/theme';
import {ExampleCard} from './ExampleCard';
import {RichText} from './RichText';

/**
 * A chapter's task, with a solution that is hidden at first.
 * @param {import('./Block').BlockProps} props
 */
export function ChallengeCard({block, page}) {
    const {t} = useTranslation('docs');
    const styles = useStyles();
    const {colors} = useTheme();
    const [isExpanded, setIsExpanded] = useState(false);

    return (
        <>
            <Card style={styles.card}>
                <View style={styles.titleRow}>
                    <Trophy color={colors.accent} size={20} />
                    <Text role="heading" variant="heading">
                        {t('challenge.title')}
                    </Text>
                </View>
                <RichText spans={block.spans} />
                <Button
                    variant="secondary"
                    icon={isExpanded ? ChevronUp : ChevronDown}
                    label={t(isExpanded ? 'challenge.hide' : 'challenge.show')}
                    aria-expanded={isExpanded}
                    onPress={() => setIsExpanded(!isExpanded)}
                />
            </Card>
            {isExpanded && <ExampleCard block={block.solution} page={page} />}
        </>
    );
}

const useStyles = createStyleHook(({colors}) => ({
    card: {gap: 12, marginTop: 14, padding: 14, borderColor: colors.accent},
    titleRow: {flexDirection: 'row', alignItems: 'center', gap: 8},
}));
