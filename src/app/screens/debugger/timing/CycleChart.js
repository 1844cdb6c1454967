import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import Svg, {Path} from 'react-native-svg';
import {CHART_FRAME_COUNT} from 'core/debugger/Profiler';
import {getFramePercentage} from 'core/debugger/timingReport';
import {Text} from 'app/components';
import {useTheme} from 'app/theme';
import {usePartColors} from './usePartColors';

const SLOT_WIDTH = 6;
const BAR_WIDTH = 4;
const CHART_WIDTH = CHART_FRAME_COUNT * SLOT_WIDTH;

/** Stacks the parts of each frame, newest at the right. A part that used any cycles is at least a point high. */
function buildBarPaths(timings, height) {
    const paths = {raster: '', vbl: '', main: '', overBudget: ''};
    timings.forEach((timing, index) => {
        const left = CHART_WIDTH - (timings.length - index) * SLOT_WIDTH + 1;
        let bottom = height;
        for (const part of ['raster', 'vbl', 'main'].filter((name) => timing[name] > 0)) {
            const top = Math.max(0, bottom - Math.max(1, Math.round((getFramePercentage(timing[part]) * height) / 100)));
            paths[part === 'main' && timing.isOverBudget ? 'overBudget' : part] += `M${left} ${bottom}V${top}h${BAR_WIDTH}V${bottom}z`;
            bottom = top;
        }
    });
    return paths;
}

/**
 * The cycles of the last second's frames, under a line at the budget. The legend has the newest frame's shares.
 * @param {{timings: import('core/debugger/Profiler').FrameTiming[], height: number}} props
 */
export function CycleChart({timings, height}) {
    const {t} = useTranslation('debugger');
    const {colors} = useTheme();
    const partColors = usePartColors();
    const latestTiming = timings.at(-1) ?? {main: 0, vbl: 0, raster: 0};
    const usedParts = Object.keys(partColors).filter((part) => part === 'main' || timings.some((timing) => getFramePercentage(timing[part]) >= 0.5));

    return (
        <View style={styles.chart}>
            <View style={styles.legend}>
                <Text variant="footnote" color="textSecondary" numberOfLines={1} style={styles.title}>
                    {t('timing.chartTitle')}
                </Text>
                {usedParts.map((part) => (
                    <View key={part} style={styles.legendItem}>
                        <View style={[styles.swatch, {backgroundColor: partColors[part]}]} />
                        <Text variant="footnote" color="textSecondary" style={styles.share}>
                            {t(`timing.legend.${part}`, {percentage: Math.round(getFramePercentage(latestTiming[part]))})}
                        </Text>
                    </View>
                ))}
            </View>
            <View accessible role="img" aria-label={t('timing.chartLabel', {count: timings.filter((timing) => timing.isOverBudget).length})}>
                <Svg width="100%" height={height} viewBox={`0 0 ${CHART_WIDTH} ${height}`} preserveAspectRatio="none">
                    <Path d={`M1 ${height - 0.5}H${CHART_WIDTH}`} stroke={colors.outline} strokeDasharray={[BAR_WIDTH, SLOT_WIDTH - BAR_WIDTH]} />
                    <Path d={`M0 0.5H${CHART_WIDTH}`} stroke={colors.error} strokeDasharray={[3, 3]} />
                    {Object.entries(buildBarPaths(timings, height)).map(
                        ([part, path]) => path !== '' && <Path key={part} d={path} fill={partColors[part] ?? colors.error} />,
                    )}
                </Svg>
            </View>
        </View>
    );
}

const styles = StyleSheet.create({
    chart: {gap: 8},
    legend: {flexDirection: 'row', gap: 10},
    title: {flex: 1},
    legendItem: {flexDirection: 'row', alignItems: 'center', gap: 5},
    swatch: {width: 9, height: 9, borderRadius: 2},
    share: {fontVariant: ['tabular-nums']},
});
