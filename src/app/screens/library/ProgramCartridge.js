import {Ellipsis, Play} from 'lucide-react-native';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {Cartridge, IconButton, Touchable} from 'app/components';
import {useProgramActions} from 'app/hooks/useProgramActions';
import {formatRelativeDate} from 'app/i18n/format';
import {useSyncPrompts} from 'app/screens/sync/SyncPrompts';
import {createStyleHook, RADIUS, THUMBNAIL_ASPECT_RATIO, TOUCH_TARGET, useTheme} from 'app/theme';
import {StatusBadge} from './StatusBadge';

/**
 * One program of the Library. A tap opens it; it also has a play button and a menu button.
 * @param {{summary: object, onOpenMenu: (summary: object) => void}} props
 */
export function ProgramCartridge({summary, onOpenMenu}) {
    const {t} = useTranslation('library');
    const styles = useStyles();
    const {colors} = useTheme();
    const {openProgram, playProgram} = useProgramActions();
    const {openConflict} = useSyncPrompts();
    const {name, isDamaged} = summary;
    const openMenu = () => onOpenMenu(summary);
    const openContent = summary.syncState === 'conflict' ? openConflict : openProgram;

    return (
        <Cartridge
            testID="program-card"
            title={name}
            caption={isDamaged ? '' : formatRelativeDate(summary.modifiedAt)}
            badge={<StatusBadge status={isDamaged ? 'damaged' : summary.syncState} />}
            thumbnailUri={summary.thumbnailUri}
            kind={summary.kind}
            onPress={isDamaged ? openMenu : () => openContent(summary)}
            onLongPress={openMenu}>
            {!isDamaged && (
                <View style={styles.thumbnailOverlay}>
                    <Touchable aria-label={t('playProgram', {name})} style={styles.playTarget} onPress={() => playProgram(summary)}>
                        <View style={styles.playButton}>
                            <Play color={colors.knob} fill={colors.knob} size={13} />
                        </View>
                    </Touchable>
                </View>
            )}
            <IconButton icon={Ellipsis} size={20} color="textSecondary" label={t('programMenu', {name})} style={styles.menuButton} onPress={openMenu} />
        </Cartridge>
    );
}

const useStyles = createStyleHook(({colors, device}) => ({
    thumbnailOverlay: {
        position: 'absolute',
        top: 20,
        left: 6,
        right: 6,
        aspectRatio: THUMBNAIL_ASPECT_RATIO,
        alignItems: 'flex-end',
        justifyContent: 'flex-end',
        pointerEvents: 'box-none',
    },
    playTarget: {width: TOUCH_TARGET, height: TOUCH_TARGET, padding: 7},
    playButton: {
        flex: 1,
        alignItems: 'center',
        justifyContent: 'center',
        borderRadius: RADIUS.pill,
        borderWidth: 1,
        borderColor: `${colors.knob}40`,
        backgroundColor: `${device.bezel}C0`,
    },
    menuButton: {position: 'absolute', top: 0, right: 4, justifyContent: 'flex-start'},
}));
