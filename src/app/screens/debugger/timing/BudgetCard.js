import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {clamp} from 'core/clamp';
import {CYCLE_BUDGETS, findLatestOverrun} from 'core/debugger/timingReport';
import {SCREEN_HEIGHT} from 'core/machine/frame';
import {Card, Text} from 'app/components';
import {createStyleHook, useTheme} from 'app/theme';
import {usePartColors} from './usePartColors';

const MAX_NAMED_RANGE_COUNT = 4;

const formatShare = (amount, total) => `${clamp(amount / total, 0, 1) * 100}%`;

function formatRanges(ranges) {
    const names = ranges.slice(0, MAX_NAMED_RANGE_COUNT).map(({first, last}) => (first === last ? first : `${first}–${last}`));
    return names.join(', ') + (ranges.length > MAX_NAMED_RANGE_COUNT ? '…' : '');
}

function Meter({title, value, isExceeded, children}) {
    const styles = useStyles();

    return (
        <View accessible style={styles.meter}>
            <View style={styles.labels}>
                <Text variant="smallLabel">{title}</Text>
                <Text variant="caption" color={isExceeded ? 'error' : 'textSecondary'} align="right" style={styles.value}>
                    {value}
                </Text>
            </View>
            <View style={styles.track}>{children}</View>
        </View>
    );
}

/**
 * The newest frame's cycles against their budgets, and the scanlines that overran most recently.
 * @param {{timings: import('core/debugger/Profiler').FrameTiming[]}} props
 */
export function BudgetCard({timings}) {
    const {t} = useTranslation('debugger');
    const styles = useStyles();
    const {colors} = useTheme();
    const partColors = usePartColors();
    const overrun = findLatestOverrun(timings);

    return (
        <Card style={styles.card}>
            {Object.entries(CYCLE_BUDGETS).map(([part, budget]) => {
                const cycles = timings.at(-1)?.[part] ?? 0;
                return (
                    <Meter key={part} title={t(`timing.parts.${part}`)} value={t('timing.cyclesOfBudget', {cycles, budget})} isExceeded={cycles > budget}>
                        <View style={[styles.fill, {width: formatShare(cycles, budget), backgroundColor: cycles > budget ? colors.error : partColors[part]}]} />
                    </Meter>
                );
            })}
            <Meter
                title={t('timing.scanlines')}
                value={overrun ? t('timing.overrun', {ranges: formatRanges(overrun.ranges), frame: overrun.frame}) : t('timing.noOverrun')}
                isExceeded={overrun !== null}>
                {overrun?.ranges.map(({first, last}) => (
                    <View
                        key={first}
                        style={[styles.fill, styles.overrun, {left: formatShare(first, SCREEN_HEIGHT), width: formatShare(last - first + 1, SCREEN_HEIGHT)}]}
                    />
                ))}
            </Meter>
        </Card>
    );
}

const useStyles = createStyleHook(({colors}) => ({
    card: {gap: 10, padding: 14, paddingTop: 12},
    meter: {gap: 5},
    labels: {flexDirection: 'row', gap: 12},
    value: {flex: 1, fontVariant: ['tabular-nums']},
    track: {height: 6, borderRadius: 3, overflow: 'hidden', backgroundColor: colors.control},
    fill: {position: 'absolute', height: '100%'},
    overrun: {backgroundColor: colors.error},
}));
