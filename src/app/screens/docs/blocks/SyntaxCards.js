import {useTranslation} from 'react-i18next';
import {StyleSheet, Text as NativeText, View} from 'react-native';
import {ListCard, Text} from 'app/components';
import {useTheme} from 'app/theme';

// The capturing group makes `split` return the keywords at the odd indices.
const KEYWORD = /(\b[A-Z][A-Z.]+\$?)/;

function Signature({kind, text}) {
    const {syntax} = useTheme();
    const keywordStyle = {color: kind === 'function' ? syntax.function : syntax.keyword};

    return (
        <Text variant="code" style={styles.row}>
            {text.split(KEYWORD).map((part, index) => (
                <NativeText key={index} style={index % 2 === 1 && keywordStyle}>
                    {part}
                </NativeText>
            ))}
        </Text>
    );
}

function ParameterRow({names, description, range}) {
    const {t} = useTranslation('docs');

    return (
        <View accessible style={styles.row}>
            <View style={styles.nameRow}>
                <Text variant="codeBold" style={styles.names}>
                    {names.join(', ')}
                </Text>
                {range && <Text variant="smallLabel">{t(range.max - range.min === 1 ? 'syntax.pair' : 'syntax.range', range)}</Text>}
            </View>
            <Text variant="caption" color="textSecondary">
                {description}
            </Text>
        </View>
    );
}

/**
 * How a command is written, and what its parameters mean.
 * @param {{block: import('core/docs/docsModel').Syntax}} props
 */
export function SyntaxCards({block: {signatures, parameters, isForbiddenInHandler}}) {
    const {t} = useTranslation('docs');
    const hasOptionalParts = signatures.some(({text}) => text.includes('['));
    const notes = [hasOptionalParts && t('syntax.optional'), isForbiddenInHandler && t('syntax.forbiddenInHandler')].filter(Boolean);

    return (
        <>
            <ListCard>
                {signatures.map((signature, index) => (
                    <Signature key={index} {...signature} />
                ))}
            </ListCard>
            {parameters.length > 0 && (
                <ListCard>
                    {parameters.map((parameter) => (
                        <ParameterRow key={parameter.names[0]} {...parameter} />
                    ))}
                </ListCard>
            )}
            {notes.length > 0 && (
                <Text variant="footnote" color="textSecondary">
                    {notes.join(' ')}
                </Text>
            )}
        </>
    );
}

const styles = StyleSheet.create({
    row: {paddingHorizontal: 14, paddingVertical: 10},
    nameRow: {flexDirection: 'row', alignItems: 'center', gap: 12},
    names: {flex: 1},
});
