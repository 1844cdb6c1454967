import {memo} from 'react';
import {useTranslation} from 'react-i18next';
import {FlatList, ScrollView, StyleSheet} from 'react-native';
import {MAX_LOG_ENTRY_COUNT} from 'core/debugger/TraceLog';
import {Button, Card, CodeText, Text, Touchable} from 'app/components';
import {CardBar} from './CardBar';

function LogEntryRow({entry: {text, frame, line}, onShowLine}) {
    const {t} = useTranslation('debugger');

    return (
        <Touchable style={styles.entry} onPress={() => onShowLine(line)}>
            <Text variant="code" style={styles.fill}>
                {text}
            </Text>
            <Text variant="footnote" color="textSecondary" style={styles.origin}>
                {t('log.origin', {frame, line})}
            </Text>
        </Touchable>
    );
}

const LogEntry = memo(LogEntryRow);

/**
 * The output of TRACE, which stays scrolled to the newest entry. Each entry leads to its line.
 * @param {{entries: import('core/debugger/TraceLog').LogEntry[], onShowLine: (line: number) => void, onClear: () => void}} props
 */
export function LogTab({entries, onShowLine, onClear}) {
    const {t} = useTranslation('debugger');

    if (entries.length === 0) {
        return (
            <Card style={styles.fill}>
                <ScrollView contentContainerStyle={styles.empty}>
                    <Text variant="heading">{t('log.emptyTitle')}</Text>
                    <Text variant="caption" color="textSecondary" align="center">
                        {t('log.emptyMessage')}
                    </Text>
                    <CodeText>{t('log.example')}</CodeText>
                </ScrollView>
            </Card>
        );
    }
    return (
        <Card style={styles.fill}>
            <CardBar>
                <Text variant="smallLabel">{t(entries.length === MAX_LOG_ENTRY_COUNT ? 'log.fullCount' : 'log.count', {count: entries.length})}</Text>
                <Button size="small" variant="link" label={t('log.clear')} onPress={onClear} />
            </CardBar>
            <FlatList
                inverted
                data={[...entries].reverse()}
                windowSize={3}
                contentContainerStyle={styles.entries}
                renderItem={({item}) => <LogEntry entry={item} onShowLine={onShowLine} />}
            />
        </Card>
    );
}

const styles = StyleSheet.create({
    fill: {flex: 1},
    empty: {flexGrow: 1, alignItems: 'center', justifyContent: 'center', gap: 8, padding: 16},
    entries: {flexGrow: 1, justifyContent: 'flex-end', paddingVertical: 4},
    entry: {flexDirection: 'row', alignItems: 'baseline', gap: 12, paddingHorizontal: 14, paddingVertical: 6},
    origin: {fontVariant: ['tabular-nums']},
});
