import {useEffect, useRef} from 'react';
import {useTranslation} from 'react-i18next';
import {ScrollView, StyleSheet} from 'react-native';
import {PageRequest} from 'editor/protocol';
import {Chip, Text} from 'app/components';
import {TOUCH_TARGET} from 'app/theme';
import {useCursorContext} from '../page/useCursorContext';

// The best completion has the look of a selected chip, but is no radio button.
const BUTTON_ROLE = {role: 'button', 'aria-checked': undefined};

function ParameterHint({hint: {signature, activeRange}, style}) {
    const {from, to} = activeRange ?? {from: 0, to: 0};

    return (
        <Text variant="code" color="textSecondary" numberOfLines={2} style={[styles.hintText, style]}>
            {signature.slice(0, from)}
            <Text variant="codeBold" color="accent" testID="active-parameter" style={styles.hintText}>
                {signature.slice(from, to)}
            </Text>
            {signature.slice(to)}
        </Text>
    );
}

/**
 * The completions for the word at the cursor, and the parameters of the command that it is in.
 * @param {{page: import('../page/PageConnection').PageConnection}} props
 */
export function SuggestionRow({page}) {
    const {t} = useTranslation('editor');
    const completions = useCursorContext(page, 'completions');
    const hint = useCursorContext(page, 'hint');
    const scrollViewRef = useRef(null);

    useEffect(() => {
        scrollViewRef.current?.scrollTo({x: 0, animated: false});
    }, [completions]);

    function applyCompletion({insertText, replaceLength}) {
        page.sendRequest(PageRequest.INSERT_TEXT, {text: insertText, replaceLength});
        page.focusCode();
    }

    if (hint && completions.length === 0) {
        return <ParameterHint hint={hint} style={styles.wrappingHint} />;
    }
    return (
        <ScrollView
            horizontal
            ref={scrollViewRef}
            role="toolbar"
            aria-label={t('suggestions')}
            keyboardShouldPersistTaps="always"
            showsHorizontalScrollIndicator={false}
            contentContainerStyle={styles.chips}>
            {completions.map((completion, index) => (
                <Chip
                    isCode
                    key={completion.label}
                    isSelected={index === 0}
                    {...BUTTON_ROLE}
                    label={completion.label}
                    onPress={() => applyCompletion(completion)}
                />
            ))}
            {hint && <ParameterHint hint={hint} style={styles.trailingHint} />}
        </ScrollView>
    );
}

const styles = StyleSheet.create({
    chips: {alignItems: 'center', gap: 6, minHeight: TOUCH_TARGET, paddingHorizontal: 6},
    hintText: {fontSize: 12, lineHeight: 17},
    wrappingHint: {flex: 1, paddingLeft: 12},
    trailingHint: {paddingHorizontal: 6},
});
