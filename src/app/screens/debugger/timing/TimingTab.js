import {TimerReset} from 'lucide-react-native';
import {useTranslation} from 'react-i18next';
import {ScrollView, StyleSheet, View} from 'react-native';
import {findHotSpots} from 'core/debugger/timingReport';
import {Button, Text} from 'app/components';
import {BudgetCard} from './BudgetCard';
import {CycleChart} from './CycleChart';
import {HotSpotList} from './HotSpotList';

const CHART_HEIGHT = 64;

/**
 * Where the cycles go: by frame, by part of the frame, by line and by SUB.
 * @param {object} props
 * @param {import('core/debugger/debugState').DebugState} props.state
 * @param {import('core/basic/parser/parseProgram').ParsedProgram} props.program
 * @param {string[]} props.sourceLines
 * @param {(line: number) => void} props.onShowLine
 * @param {() => void} props.onReset
 */
export function TimingTab({state: {timings, profile}, program, sourceLines, onShowLine, onReset}) {
    const {t} = useTranslation('debugger');
    const hotSpots = findHotSpots(program, profile);
    const isEmpty = hotSpots.lines.length === 0;

    return (
        <ScrollView contentContainerStyle={styles.content}>
            <CycleChart timings={timings} height={CHART_HEIGHT} />
            <BudgetCard timings={timings} />
            <HotSpotList title={t('timing.costliestLines')} hotSpots={hotSpots.lines} sourceLines={sourceLines} onShowLine={onShowLine} />
            <HotSpotList title={t('timing.costliestSubs')} hotSpots={hotSpots.subs} sourceLines={sourceLines} onShowLine={onShowLine} />
            <View style={styles.footer}>
                <Text variant="caption" color="textSecondary" style={styles.note}>
                    {isEmpty ? t('timing.noHotSpots') : t('timing.averageNote', {count: Math.max(1, profile.frameCount)})}
                </Text>
                {!isEmpty && <Button size="small" variant="secondary" icon={TimerReset} label={t('timing.reset')} onPress={onReset} />}
            </View>
        </ScrollView>
    );
}

const styles = StyleSheet.create({
    content: {gap: 12, paddingVertical: 4},
    footer: {flexDirection: 'row', alignItems: 'center', gap: 12},
    note: {flex: 1},
});
