import {memo, useMemo} from 'react';
import {useTranslation} from 'react-i18next';
import {ScrollView, useWindowDimensions, View} from 'react-native';
import {CodeText, MAX_CODE_LINE_LENGTH, Text, Touchable} from 'app/components';
import {createStyleHook, RADIUS} from 'app/theme';
import {RowList} from '../RowList';

const ROW_HEIGHT = 26;
const CHARACTER_WIDTH = 8;
const GUTTER_PADDING = 14;
const LINE_PADDING = 36;
// A line that is cut ends with an ellipsis.
const MAX_COLUMN_COUNT = MAX_CODE_LINE_LENGTH + 1;

function SourceLineRow({line, text, tone, hasBreakpoint, gutterWidth, onToggle}) {
    const {t} = useTranslation('debugger');
    const styles = useStyles();

    return (
        <Touchable
            role="checkbox"
            aria-checked={hasBreakpoint}
            aria-label={t('code.breakpointLabel', {line, code: text.trim().slice(0, MAX_COLUMN_COUNT)})}
            style={[styles.line, styles[tone]]}
            onPress={() => onToggle(line)}>
            <View style={[styles.gutter, {width: gutterWidth}, hasBreakpoint && styles.breakpoint]}>
                <Text
                    variant={hasBreakpoint ? 'codeBold' : 'code'}
                    color={hasBreakpoint ? 'accentText' : 'textSecondary'}
                    align="right"
                    style={styles.lineNumber}>
                    {line}
                </Text>
            </View>
            <CodeText>{text}</CodeText>
        </Touchable>
    );
}

const SourceLine = memo(SourceLineRow);

/**
 * The whole program. A tap on a line toggles its breakpoint.
 * @param {object} props
 * @param {string[]} props.sourceLines
 * @param {import('./useSourceFocus').SourceFocus} props.focus
 * @param {number | null} props.currentLine The line that runs next, or that failed.
 * @param {'warning' | 'error'} props.currentTone
 * @param {{lines: number[], toggleLine: (line: number) => void}} props.breakpoints
 */
export function SourceList({sourceLines, focus, currentLine, currentTone, breakpoints}) {
    const styles = useStyles();
    const characterWidth = CHARACTER_WIDTH * useWindowDimensions().fontScale;
    const columnCount = useMemo(() => sourceLines.reduce((maximum, text) => Math.max(maximum, text.replaceAll('\t', '        ').length), 0), [sourceLines]);
    const gutterWidth = Math.max(2, String(sourceLines.length).length) * characterWidth + GUTTER_PADDING;
    const width = gutterWidth + Math.min(columnCount, MAX_COLUMN_COUNT) * characterWidth + LINE_PADDING;

    function renderLine(index) {
        const line = index + 1;
        const selectionTone = focus.isSelected && index === focus.index ? 'selected' : null;
        return (
            <SourceLine
                line={line}
                text={sourceLines[index]}
                tone={line === currentLine ? currentTone : selectionTone}
                hasBreakpoint={breakpoints.lines.includes(line)}
                gutterWidth={gutterWidth}
                onToggle={breakpoints.toggleLine}
            />
        );
    }

    return (
        <ScrollView horizontal bounces={false} contentContainerStyle={[styles.content, {width}]}>
            <RowList rowCount={sourceLines.length} rowHeight={ROW_HEIGHT} target={focus} renderRow={renderLine} />
        </ScrollView>
    );
}

const useStyles = createStyleHook(({colors, syntax}) => ({
    content: {flexGrow: 1},
    line: {flex: 1, flexDirection: 'row', alignItems: 'center', gap: 8, paddingLeft: 3, borderLeftWidth: 3, borderLeftColor: 'transparent'},
    warning: {borderLeftColor: colors.warning, backgroundColor: colors.warningSurface},
    error: {borderLeftColor: colors.error, backgroundColor: colors.errorSurface},
    selected: {borderLeftColor: syntax.label, backgroundColor: colors.highlightSurface},
    gutter: {paddingRight: 8, borderRadius: 4, borderTopRightRadius: RADIUS.control, borderBottomRightRadius: RADIUS.control},
    breakpoint: {backgroundColor: colors.accent},
    lineNumber: {fontSize: 12, lineHeight: 20},
}));
