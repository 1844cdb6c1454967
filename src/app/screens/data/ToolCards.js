import {ChevronRight} from 'lucide-react-native';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {ButtonRow, Card, Text, Thumbnail, Touchable} from 'app/components';
import {listBuiltInPrograms} from 'app/content/builtInPrograms';
import {useIsLandscape} from 'app/hooks/useIsLandscape';
import {useToolRunner} from 'app/screens/tools/useToolRunner';
import {useTheme} from 'app/theme';

const LABEL_KEYS = {'graphics-designer': 'data.draw', 'sound-composer': 'data.compose'};

function ToolCard({tool, onPress}) {
    const {t} = useTranslation('tools');
    const {colors} = useTheme();
    const isCompact = useIsLandscape();

    return (
        <Touchable onPress={onPress}>
            <Card style={[styles.card, isCompact && styles.compactCard]}>
                <Thumbnail uri={tool.thumbnailUri} style={[styles.thumbnail, isCompact && styles.compactThumbnail]} />
                <View style={styles.caption}>
                    <Text variant="label">{t(LABEL_KEYS[tool.id])}</Text>
                    <ChevronRight color={colors.textSecondary} size={18} />
                </View>
            </Card>
        </Touchable>
    );
}

/**
 * Draw and Compose, which open the built-in tools on a program.
 * @param {{programId: string}} props
 */
export function ToolCards({programId}) {
    const runTool = useToolRunner(programId);

    return (
        <ButtonRow>
            {listBuiltInPrograms('tools').map((tool) => (
                <ToolCard key={tool.id} tool={tool} onPress={() => runTool({source: 'builtIn', id: tool.id})} />
            ))}
        </ButtonRow>
    );
}

const styles = StyleSheet.create({
    card: {padding: 6},
    compactCard: {flexDirection: 'row', gap: 4},
    thumbnail: {borderRadius: 10},
    compactThumbnail: {width: 80},
    caption: {flexGrow: 1, flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between', minHeight: 34, paddingHorizontal: 8, paddingTop: 4},
});
