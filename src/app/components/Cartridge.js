import {View} from 'react-native';
import Svg, {Line} from 'react-native-svg';
import {createStyleHook, RADIUS, useTheme} from 'app/theme';
import {Text} from './Text';
import {Thumbnail} from './Thumbnail';
import {Touchable} from './Touchable';

/**
 * The outline of a cartridge, with its ridges, around any content.
 * @param {import('react-native').ViewProps} props
 */
export function CartridgeShell({style, children, ...viewProps}) {
    const styles = useStyles();
    const {colors} = useTheme();

    return (
        <View style={[styles.shell, style]} {...viewProps}>
            <Svg aria-hidden width={38} height={8} style={styles.ridges}>
                <Line x1={0} y1={4} x2={38} y2={4} stroke={colors.outline} strokeWidth={8} strokeDasharray="3 4" />
            </Svg>
            {children}
        </View>
    );
}

/**
 * A program as a cartridge: its picture, its name and one line of details.
 * @param {object} props
 * @param {string} props.title
 * @param {string} [props.caption]
 * @param {import('react').ReactNode} [props.badge] Shown at the right of the caption.
 * @param {string | null} [props.thumbnailUri]
 * @param {boolean} [props.isThumbnailLoading]
 * @param {'game' | 'tool' | 'asset'} [props.kind]
 * @param {import('react').ReactNode} [props.children] Absolutely positioned controls, outside the pressable area. Other props go to `Touchable`.
 */
export function Cartridge({title, caption, badge, thumbnailUri, isThumbnailLoading, kind, style, titleStyle, children, ...touchableProps}) {
    const styles = useStyles();

    return (
        <CartridgeShell style={style}>
            <Touchable {...touchableProps}>
                <Thumbnail uri={thumbnailUri} isLoading={isThumbnailLoading} kind={kind} />
                <View style={styles.details}>
                    <Text variant="label" numberOfLines={1} style={titleStyle}>
                        {title}
                    </Text>
                    <View style={styles.captionRow}>
                        <Text variant="footnote" color="textSecondary" numberOfLines={1} style={styles.caption}>
                            {caption}
                        </Text>
                        {badge}
                    </View>
                </View>
            </Touchable>
            {children}
        </CartridgeShell>
    );
}

const useStyles = createStyleHook(({colors}) => ({
    shell: {
        padding: 6,
        borderWidth: 1,
        borderColor: colors.outline,
        borderRadius: RADIUS.control,
        borderTopRightRadius: RADIUS.sheet,
        backgroundColor: colors.panel,
    },
    ridges: {marginLeft: 4, marginBottom: 6},
    details: {gap: 2, paddingHorizontal: 4, paddingTop: 8, paddingBottom: 4},
    captionRow: {flexDirection: 'row', alignItems: 'center', gap: 6},
    caption: {flex: 1},
}));
