import {useNavigation} from '@react-navigation/native';
import {BookOpen, Palette, Play, Share} from 'lucide-react-native';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {BottomBar, Button, Text, Touchable} from 'app/components';
import {useProgramCopier} from 'app/hooks/useProgramCopier';
import {useStorageAction} from 'app/hooks/useStorageAction';
import {useToast} from 'app/providers/ToastProvider';
import {useTheme} from 'app/theme';
import {useCursorContext} from '../page/useCursorContext';

function ToolbarButton({icon: Icon, label, onPress}) {
    const {colors} = useTheme();

    return (
        <Touchable style={styles.toolbarButton} onPress={onPress}>
            <Icon color={colors.textPrimary} size={22} />
            <Text variant="footnote" numberOfLines={1} style={styles.toolbarLabel}>
                {label}
            </Text>
        </Touchable>
    );
}

function SaveCopyButton({programRef}) {
    const {t} = useTranslation('editor');
    const navigation = useNavigation();
    const copyProgram = useProgramCopier();
    const runStorageAction = useStorageAction();
    const {showToast} = useToast();
    const [isBusy, setIsBusy] = useState(false);

    async function openCopy() {
        const copy = await copyProgram(programRef);
        showToast(t('copySaved', {name: copy.name}));
        navigation.replace('Editor', {programRef: {source: 'library', id: copy.id}});
    }

    async function saveCopy() {
        setIsBusy(true);
        await runStorageAction(openCopy);
        setIsBusy(false);
    }

    return <Button variant="secondary" label={t('saveCopy')} isBusy={isBusy} style={styles.saveCopyButton} onPress={saveCopy} />;
}

/**
 * The bar under the code while the keyboard is closed. A read-only program has "Save a copy" in place of Tools and Share.
 * @param {object} props
 * @param {import('../page/PageConnection').PageConnection} props.page
 * @param {import('../hooks/useOpenProgram').OpenProgram} props.openProgram
 * @param {() => void} props.onRun
 * @param {() => void} props.onShare
 * @param {() => void} props.onOpenTools
 */
export function EditorToolbar({page, openProgram: {programRef, isReadOnly}, onRun, onShare, onOpenTools}) {
    const {t} = useTranslation('editor');
    const navigation = useNavigation();
    const command = useCursorContext(page, 'command');

    return (
        <BottomBar style={styles.row}>
            {!isReadOnly && <ToolbarButton icon={Palette} label={t('tools')} onPress={onOpenTools} />}
            <ToolbarButton icon={BookOpen} label={t('docs')} onPress={() => navigation.navigate('Docs', command ? {command} : {})} />
            {isReadOnly ? <SaveCopyButton programRef={programRef} /> : <ToolbarButton icon={Share} label={t('share')} onPress={onShare} />}
            <Button icon={Play} label={t('run')} style={styles.runButton} onPress={() => onRun()} />
        </BottomBar>
    );
}

const styles = StyleSheet.create({
    row: {flexDirection: 'row', alignItems: 'center', gap: 8},
    toolbarButton: {flex: 1, minWidth: 44, minHeight: 48, alignItems: 'center', justifyContent: 'center', gap: 3},
    toolbarLabel: {fontWeight: '500'},
    saveCopyButton: {flexShrink: 1},
    runButton: {flex: 1.5, minWidth: 92},
});
