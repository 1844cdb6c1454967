import {useNavigation} from '@react-navigation/native';
import {Code, CopyPlus, Play} from 'lucide-react-native';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {Button, ButtonRow, Sheet, Tag, Text, Thumbnail} from 'app/components';
import {useProgramActions} from 'app/hooks/useProgramActions';
import {useProgramCopier} from 'app/hooks/useProgramCopier';
import {useStorageAction} from 'app/hooks/useStorageAction';

/**
 * Introduces a built-in example. Only "Try it" adds it to the Library.
 * @param {{example: import('app/content/builtInPrograms').BuiltInProgramSummary, visible: boolean, onClose: () => void}} props
 */
export function ExampleSheet({example, visible, onClose}) {
    const {t} = useTranslation('library');
    const navigation = useNavigation();
    const copyProgram = useProgramCopier();
    const runStorageAction = useStorageAction();
    const {openProgram} = useProgramActions();
    const programRef = {source: 'builtIn', id: example.id};

    function openScreen(routeName) {
        onClose();
        navigation.navigate(routeName, {programRef});
    }

    function openCopy() {
        onClose();
        runStorageAction(async () => openProgram(await copyProgram(programRef)));
    }

    const footer = (
        <>
            <Button icon={Play} label={t('menu.play')} onPress={() => openScreen('Console')} />
            <ButtonRow>
                {example.kind !== 'asset' && <Button variant="secondary" icon={Code} label={t('examples.viewSource')} onPress={() => openScreen('Editor')} />}
                <Button variant="secondary" icon={CopyPlus} label={t('examples.copy')} onPress={openCopy} />
            </ButtonRow>
        </>
    );

    return (
        <Sheet title={example.name} visible={visible} footer={footer} onClose={onClose}>
            <View style={styles.summary}>
                <Thumbnail uri={example.thumbnailUri} style={styles.thumbnail} />
                <View style={styles.texts}>
                    <Tag>{example.summary}</Tag>
                    <Text variant="caption">{example.description}</Text>
                </View>
            </View>
            <Text variant="caption" color="textSecondary">
                {t('examples.hint')}
            </Text>
        </Sheet>
    );
}

const styles = StyleSheet.create({
    summary: {flexDirection: 'row', alignItems: 'flex-start', gap: 12},
    thumbnail: {width: 160, maxWidth: '46%'},
    texts: {flex: 1, alignItems: 'flex-start', gap: 8},
});
