import {ChevronLeft} from 'lucide-react-native';
import {Fragment} from 'react';
import {useTranslation} from 'react-i18next';
import {ScrollView, StyleSheet} from 'react-native';
import {Text, Touchable} from 'app/components';
import {useTheme} from 'app/theme';
import {CardBar} from '../CardBar';

/**
 * The calls in progress, innermost first, each leading to its line. While the program runs, it explains breakpoints.
 * @param {{state: import('core/debugger/debugState').DebugState, onShowLine: (line: number) => void}} props
 */
export function CallStackBar({state: {stopReason, position, callStack}, onShowLine}) {
    const {t} = useTranslation('debugger');
    const {colors, syntax} = useTheme();

    if (stopReason === null || stopReason === 'ended') {
        return (
            <CardBar>
                <Text variant="caption" color="textSecondary" numberOfLines={1}>
                    {t('code.breakpointHint')}
                </Text>
            </CardBar>
        );
    }
    return (
        <CardBar style={styles.bar}>
            <ScrollView horizontal role="group" aria-label={t('code.callStack')} showsHorizontalScrollIndicator={false} contentContainerStyle={styles.content}>
                {callStack.map(({kind, name, line}, index) => (
                    <Fragment key={index}>
                        {index > 0 && <ChevronLeft color={colors.textSecondary} size={14} />}
                        <Touchable style={styles.call} onPress={() => onShowLine(line)}>
                            <Text variant={name ? 'codeBold' : 'smallLabel'} style={name && {color: syntax.label}}>
                                {name ?? t('code.mainProgram')}
                            </Text>
                            <Text variant="footnote" color="textSecondary">
                                {t('code.callLine', {line, scanline: position.scanline, context: kind === 'handler' ? position.phase : undefined})}
                            </Text>
                        </Touchable>
                    </Fragment>
                ))}
            </ScrollView>
        </CardBar>
    );
}

const styles = StyleSheet.create({
    bar: {paddingHorizontal: 0},
    content: {alignItems: 'center', gap: 6, paddingHorizontal: 14},
    call: {flexDirection: 'row', alignItems: 'center', gap: 6, minHeight: 39},
});
