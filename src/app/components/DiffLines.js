import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {useTheme} from 'app/theme';
import {CodeText} from './CodeBlock';
import {Text} from './Text';

/**
 * The first differing lines of two versions of a program. It has no background; put it in a `Card`.
 * @param {object} props
 * @param {import('core/program/programDiff').LineDifference[]} props.lines
 * @param {number} props.maxLineCount
 * @param {Record<'removed' | 'added', {label: string, color: string}>} props.sides `color` is a key of `theme.colors`.
 */
export function DiffLines({lines, maxLineCount, sides}) {
    const {t} = useTranslation();
    const {colors} = useTheme();
    const labelLength = Math.max(sides.removed.label.length, sides.added.label.length);

    return (
        <View style={styles.lines}>
            {lines.slice(0, maxLineCount).map(({change, lineNumber, text}) => (
                <View key={`${change}${lineNumber}`} style={[styles.line, {backgroundColor: colors[sides[change].color]}]}>
                    <Text variant="code" color="textSecondary">
                        {sides[change].label.padStart(labelLength)}
                    </Text>
                    <CodeText numberOfLines={1} style={styles.code}>
                        {text.trim()}
                    </CodeText>
                </View>
            ))}
            {lines.length > maxLineCount && (
                <Text variant="footnote" color="textSecondary" style={styles.remainder}>
                    {t('diff.moreLines', {count: lines.length - maxLineCount})}
                </Text>
            )}
        </View>
    );
}

const styles = StyleSheet.create({
    lines: {paddingBottom: 8},
    line: {flexDirection: 'row', gap: 12, paddingHorizontal: 14},
    code: {flex: 1},
    remainder: {paddingHorizontal: 14, paddingTop: 6},
});
