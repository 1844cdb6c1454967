import {useState} from 'react';
import {StyleSheet} from 'react-native';
import {sortByRelevance} from 'core/debugger/variables';
import {Card} from 'app/components';
import {useSheetState} from 'app/hooks/useSheetState';
import {CycleChart} from '../timing/CycleChart';
import {CallStackBar} from './CallStackBar';
import {SourceList} from './SourceList';
import {VariableChips} from './VariableChips';
import {VariableList} from './VariableList';
import {VariableSheet} from './VariableSheet';

const NEARBY_LINE_COUNT = 2;
const MIN_HEIGHT_WITH_BOTH_LISTS = 300;
const MIN_HEIGHT_WITH_CHART = 320;
const MIN_HEIGHT_WITH_EVERYTHING = 560;
const CHART_HEIGHT = 44;

/**
 * The call stack, the source with its breakpoints, and the variables.
 * @param {object} props
 * @param {import('core/debugger/debugState').DebugState} props.state
 * @param {{height: number}} props.size
 * @param {string[]} props.sourceLines
 * @param {import('./useSourceFocus').SourceFocus} props.focus
 * @param {{lines: number[], toggleLine: (line: number) => void}} props.breakpoints
 * @param {(line: number) => void} props.onShowLine
 */
export function CodeTab({state, size, sourceLines, focus, breakpoints, onShowLine}) {
    const [isListOpen, setIsListOpen] = useState(size.height >= MIN_HEIGHT_WITH_EVERYTHING);
    const variableSheet = useSheetState();
    const {stopReason, position, variables} = state;
    const nearbyCode = sourceLines.slice(Math.max(0, focus.index - NEARBY_LINE_COUNT), focus.index + NEARBY_LINE_COUNT + 1).join('\n');
    const hasChart = stopReason !== 'failed' && size.height >= (isListOpen ? MIN_HEIGHT_WITH_EVERYTHING : MIN_HEIGHT_WITH_CHART);
    const variableProps = {previousVariables: state.previous.variables, onSelect: variableSheet.open};

    return (
        <>
            {(!isListOpen || size.height >= MIN_HEIGHT_WITH_BOTH_LISTS) && (
                <Card style={styles.source}>
                    <CallStackBar state={state} onShowLine={onShowLine} />
                    <SourceList
                        sourceLines={sourceLines}
                        focus={focus}
                        currentLine={stopReason === null || stopReason === 'ended' ? null : position.line}
                        currentTone={stopReason === 'failed' ? 'error' : 'warning'}
                        breakpoints={breakpoints}
                    />
                </Card>
            )}
            {isListOpen ? (
                <VariableList variables={variables} onClose={() => setIsListOpen(false)} {...variableProps} />
            ) : (
                <VariableChips variables={sortByRelevance(variables, nearbyCode)} onShowAll={() => setIsListOpen(true)} {...variableProps} />
            )}
            {hasChart && <CycleChart timings={state.timings} height={CHART_HEIGHT} />}
            <VariableSheet visible={variableSheet.visible} variable={variableSheet.value} variables={variables} onClose={variableSheet.close} />
        </>
    );
}

const styles = StyleSheet.create({
    source: {flex: 1},
});
