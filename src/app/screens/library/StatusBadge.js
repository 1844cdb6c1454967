import {CircleAlert, CloudCheck, RefreshCw, Smartphone, TriangleAlert} from 'lucide-react-native';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {Text} from 'app/components';
import {useTheme} from 'app/theme';

const BADGES = {
    local: {Icon: Smartphone, color: 'textSecondary'},
    synced: {Icon: CloudCheck, color: 'textSecondary'},
    pending: {Icon: RefreshCw, color: 'textSecondary'},
    conflict: {Icon: TriangleAlert, color: 'warning', hasText: true},
    damaged: {Icon: CircleAlert, color: 'error', hasText: true},
};

/**
 * A program's sync state as an icon, with a word where the user has to act.
 * @param {{status: keyof typeof BADGES}} props
 */
export function StatusBadge({status}) {
    const {t} = useTranslation('library');
    const {colors} = useTheme();
    const {Icon, color, hasText} = BADGES[status];

    return (
        <View role="img" aria-label={t(`status.${status}`)} style={styles.badge}>
            <Icon color={colors[color]} size={15} />
            {hasText && (
                <Text variant="footnote" color={color}>
                    {t(`status.${status}`)}
                </Text>
            )}
        </View>
    );
}

const styles = StyleSheet.create({
    badge: {flexDirection: 'row', alignItems: 'center', gap: 4},
});
