import {ChevronDown, ChevronUp, X} from 'lucide-react-native';
import {useEffect, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {replaceSmartPunctuation} from 'core/editing/textChanges';
import {PageEvent, PageRequest} from 'editor/protocol';
import {Button, IconButton, Text, TextField} from 'app/components';
import {TYPOGRAPHY} from 'app/theme';
import {usePageEvent} from '../page/usePageEvent';
import {KeyboardBar} from './KeyboardBar';

function CodeField({label, onChangeText, ...fieldProps}) {
    return (
        <TextField
            aria-label={label}
            placeholder={label}
            autoCapitalize="characters"
            autoCorrect={false}
            spellCheck={false}
            submitBehavior="submit"
            disableFullscreenUI
            style={styles.field}
            inputStyle={styles.input}
            onChangeText={(text) => onChangeText(replaceSmartPunctuation(text))}
            {...fieldProps}
        />
    );
}

function MatchCount({matches: {matchCount, matchNumber, isCountCapped}}) {
    const {t} = useTranslation('editor');
    const total = isCountCapped ? t('find.cappedTotal', {matchCount}) : matchCount;

    return (
        <Text aria-live="polite" variant="footnote" color={matchCount === 0 ? 'error' : 'textSecondary'} style={styles.matchCount}>
            {matchNumber > 0 ? t('find.position', {matchNumber, total}) : t('find.total', {count: matchCount, total})}
        </Text>
    );
}

/**
 * Find and replace. The search lasts while the bar is mounted.
 * @param {object} props
 * @param {import('../page/PageConnection').PageConnection} props.page
 * @param {string} props.query
 * @param {boolean} props.canReplace
 * @param {(query: string) => void} props.onChangeQuery
 * @param {() => void} props.onClose
 */
export function FindBar({page, query, canReplace, onChangeQuery, onClose}) {
    const {t} = useTranslation('editor');
    const [replacement, setReplacement] = useState('');
    const [matches, setMatches] = useState(null);
    const hasResult = query !== '' && matches !== null;
    const disabled = !hasResult || matches.matchCount === 0;

    usePageEvent(page, PageEvent.MATCHES_CHANGED, setMatches);
    useEffect(() => page.sendRequest(PageRequest.SET_SEARCH, {query, replacement}), [page, query, replacement]);
    useEffect(() => () => page.sendRequest(PageRequest.SET_SEARCH, {query: '', replacement: ''}), [page]);

    function closeOnEscape({nativeEvent}) {
        if (nativeEvent.key === 'Escape') {
            onClose();
            page.focusCode();
        }
    }

    const findRow = (
        <View style={styles.row}>
            <CodeField
                autoFocus
                selectTextOnFocus
                label={t('find.title')}
                enterKeyHint="search"
                value={query}
                trailing={hasResult && <MatchCount matches={matches} />}
                onChangeText={onChangeQuery}
                onKeyPress={closeOnEscape}
                onSubmitEditing={() => !disabled && page.runCommand('findNext')}
            />
            <IconButton icon={ChevronUp} label={t('find.previous')} disabled={disabled} onPress={() => page.runCommand('findPrevious')} />
            <IconButton icon={ChevronDown} label={t('find.next')} disabled={disabled} onPress={() => page.runCommand('findNext')} />
            <IconButton icon={X} color="textSecondary" label={t('find.close')} onPress={onClose} />
        </View>
    );
    const replaceRow = (
        <View style={[styles.row, styles.replaceRow]}>
            <CodeField
                label={t('find.replacement')}
                value={replacement}
                onChangeText={setReplacement}
                onKeyPress={closeOnEscape}
                onSubmitEditing={() => !disabled && page.runCommand('replaceNext')}
            />
            <Button size="small" variant="secondary" label={t('find.replace')} disabled={disabled} onPress={() => page.runCommand('replaceNext')} />
            <Button
                size="small"
                variant="secondary"
                label={t('find.all')}
                aria-label={t('find.replaceAll')}
                disabled={disabled}
                onPress={() => page.runCommand('replaceAll')}
            />
        </View>
    );

    return <KeyboardBar firstRow={findRow} secondRow={canReplace && replaceRow} />;
}

const styles = StyleSheet.create({
    row: {flex: 1, flexDirection: 'row', alignItems: 'center', paddingVertical: 3, paddingLeft: 8, paddingRight: 4},
    replaceRow: {gap: 6, paddingRight: 8},
    field: {flex: 1},
    input: {fontFamily: TYPOGRAPHY.code.fontFamily, fontSize: 14, paddingRight: 0},
    matchCount: {paddingRight: 12},
});
