import {View} from 'react-native';
import {createStyleHook} from 'app/theme';

/**
 * @param {{progress: number, label: string}} props `progress` runs from 0 to 1; `label` is the accessibility label.
 */
export function ProgressBar({progress, label, style}) {
    const styles = useStyles();
    const percent = Math.round(progress * 100);

    return (
        <View accessible role="progressbar" aria-label={label} aria-valuemin={0} aria-valuemax={100} aria-valuenow={percent} style={[styles.track, style]}>
            <View style={[styles.fill, {width: `${percent}%`}]} />
        </View>
    );
}

const useStyles = createStyleHook(({colors}) => ({
    track: {height: 8, borderRadius: 4, overflow: 'hidden', backgroundColor: colors.control},
    fill: {height: '100%', backgroundColor: colors.accent},
}));
