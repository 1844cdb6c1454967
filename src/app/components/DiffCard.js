import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {useTheme} from 'app/theme';
import {Card} from './Card';
import {CodeText} from './CodeBlock';
import {Text} from './Text';

const MAX_LINE_COUNT = 40;

function DiffLines({lines, sides}) {
    const {t} = useTranslation();
    const {colors} = useTheme();
    const labelLength = Math.max(sides.removed.label.length, sides.added.label.length);

    return (
        <View style={styles.lines}>
            {lines.slice(0, MAX_LINE_COUNT).map(({change, lineNumber, text}) => (
                <View key={`${change}${lineNumber}`} style={[styles.line, {backgroundColor: colors[sides[change].color]}]}>
                    <Text variant="code" color="textSecondary">
                        {sides[change].label.padStart(labelLength)}
                    </Text>
                    <CodeText numberOfLines={1} style={styles.code}>
                        {text.trim()}
                    </CodeText>
                </View>
            ))}
            {lines.length > MAX_LINE_COUNT && (
                <Text variant="footnote" color="textSecondary" style={styles.remainder}>
                    {t('diff.moreLines', {count: lines.length - MAX_LINE_COUNT})}
                </Text>
            )}
        </View>
    );
}

/**
 * What differs between two versions of a program: a sentence, then the first differing lines.
 * @param {object} props
 * @param {string} props.summary
 * @param {import('core/program/programDiff').LineDifference[]} props.lines
 * @param {Record<'removed' | 'added', {label: string, color: string}>} props.sides `color` is a key of `theme.colors`.
 */
export function DiffCard({summary, lines, sides}) {
    return (
        <Card>
            <Text variant="caption" color="textSecondary" style={styles.summary}>
                {summary}
            </Text>
            {lines.length > 0 && <DiffLines lines={lines} sides={sides} />}
        </Card>
    );
}

const styles = StyleSheet.create({
    summary: {paddingHorizontal: 14, paddingVertical: 10},
    lines: {paddingBottom: 8},
    line: {flexDirection: 'row', gap: 12, paddingHorizontal: 14},
    code: {flex: 1},
    remainder: {paddingHorizontal: 14, paddingTop: 6},
});
