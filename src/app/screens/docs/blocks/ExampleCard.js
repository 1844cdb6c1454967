import {Play} from 'lucide-react-native';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {selectExampleEntries} from 'core/docs/docsModel';
import {Button, CodeBlock, ListCard, Tag, Text} from 'app/components';
import {loadBuiltInProgram} from 'app/content/builtInPrograms';
import {useProgramActions} from 'app/hooks/useProgramActions';
import {Figure} from './Figure';

/**
 * A runnable example with its result. "Try it" adds it to the Library under the title of `page` and opens it.
 * @param {{block: import('core/docs/docsModel').Example, page: import('core/docs/docsModel').Page}} props
 */
export function ExampleCard({block: {sourceCode, kind, data, picture, outputLines}, page}) {
    const {t} = useTranslation('docs');
    const {createProgram} = useProgramActions();

    function openAsProgram() {
        createProgram(kind, {name: page.title, sourceCode: `${sourceCode}\n`, dataDisk: selectExampleEntries(data, loadBuiltInProgram)});
    }

    return (
        <ListCard>
            <CodeBlock code={sourceCode} />
            {picture && <Figure picture={picture} isCompact={page.kind === 'command'} />}
            {outputLines && !picture && (
                <View style={styles.output}>
                    <Text variant="code" style={styles.outputText}>
                        {outputLines.join('\n')}
                    </Text>
                    <Tag>{t('example.output')}</Tag>
                </View>
            )}
            <View style={styles.footer}>
                <Text variant="caption" color="textSecondary" style={styles.hint}>
                    {t(data ? 'example.hintWithData' : 'example.hint')}
                </Text>
                <Button size="small" icon={Play} label={t('example.try')} onPress={openAsProgram} />
            </View>
        </ListCard>
    );
}

const styles = StyleSheet.create({
    output: {flexDirection: 'row', alignItems: 'flex-start', gap: 8, paddingHorizontal: 14, paddingVertical: 12},
    outputText: {flex: 1, lineHeight: 18},
    footer: {flexDirection: 'row', alignItems: 'center', gap: 12, paddingHorizontal: 14, paddingVertical: 12},
    hint: {flex: 1},
});
