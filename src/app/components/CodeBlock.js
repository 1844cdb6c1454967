import {ScrollView, StyleSheet, Text as NativeText, View} from 'react-native';
import {highlightLine} from 'core/basic/highlight';
import {useTheme} from 'app/theme';
import {Text} from './Text';

/** `CodeText` cuts a longer line, because a native text view lays out all of its text at once. */
export const MAX_CODE_LINE_LENGTH = 400;
const DIGIT_WIDTH = 8;

function splitIntoSpans(lineText) {
    const spans = [];
    let offset = 0;
    for (const {from, to, style} of highlightLine(lineText)) {
        spans.push({text: lineText.slice(offset, from)}, {text: lineText.slice(from, to), style});
        offset = to;
    }
    return [...spans, {text: lineText.slice(offset)}];
}

/**
 * One line of BASIC in the syntax colours. Other props go to `Text`.
 * @param {{children: string}} props
 */
export function CodeText({children, ...textProps}) {
    const {syntax} = useTheme();
    const lineText = children.length > MAX_CODE_LINE_LENGTH ? `${children.slice(0, MAX_CODE_LINE_LENGTH)}…` : children;

    return (
        <Text variant="code" {...textProps}>
            {splitIntoSpans(lineText || ' ').map(({text, style}, index) =>
                style ? (
                    <NativeText key={index} style={{color: syntax[style]}}>
                        {text}
                    </NativeText>
                ) : (
                    text
                ),
            )}
        </Text>
    );
}

/**
 * A few lines of BASIC that scroll sideways. It has no background; put it in a `Card`.
 * @param {object} props
 * @param {string} props.code
 * @param {number} [props.firstLine] Number of the first line.
 * @param {boolean} [props.hasLineNumbers]
 * @param {number} [props.markedLine] Number of a line to tint.
 * @param {'error' | 'warning' | 'success'} [props.markTone]
 */
export function CodeBlock({code, firstLine = 1, hasLineNumbers = true, markedLine, markTone = 'error'}) {
    const {colors} = useTheme();
    const lines = code.split('\n');
    const gutterWidth = String(firstLine + lines.length - 1).length * DIGIT_WIDTH;

    return (
        <ScrollView horizontal style={styles.scroller} contentContainerStyle={styles.content}>
            {lines.map((lineText, index) => (
                <View key={index} style={[styles.line, firstLine + index === markedLine && {backgroundColor: colors[`${markTone}Surface`]}]}>
                    {hasLineNumbers && (
                        <Text variant="code" color="textSecondary" align="right" style={[styles.lineNumber, {minWidth: gutterWidth}]}>
                            {firstLine + index}
                        </Text>
                    )}
                    <CodeText>{lineText}</CodeText>
                </View>
            ))}
        </ScrollView>
    );
}

const styles = StyleSheet.create({
    scroller: {flexGrow: 0},
    content: {flexGrow: 1, flexDirection: 'column', paddingVertical: 8},
    line: {flexDirection: 'row', gap: 12, paddingHorizontal: 14},
    lineNumber: {fontSize: 12},
});
