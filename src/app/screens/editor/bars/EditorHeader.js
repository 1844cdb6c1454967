import {useNavigation} from '@react-navigation/native';
import {Ellipsis, ListTree, Play, Redo2, Search, Undo2} from 'lucide-react-native';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {Button, Header, IconButton, Text, Touchable} from 'app/components';
import {useProgramSummary} from 'app/hooks/useProgramSummaries';
import {createStyleHook, TOUCH_TARGET} from 'app/theme';
import {useIsWideWindow} from '../hooks/useIsWideWindow';
import {useCursorContext} from '../page/useCursorContext';

function Subtitle({origin, status}) {
    const {t} = useTranslation('editor');
    const navigation = useNavigation();
    const styles = useStyles();

    return (
        <View style={styles.subtitle}>
            {origin && (
                <>
                    <Touchable
                        role="link"

                        style={styles.origin}
                        onPress={() => navigation.navigate('GalleryItem', {itemId: origin.id})}>
                        <Text variant="footnote" color="textSecondary" numberOfLines={1} style={styles.originText}>
                            {t('basedOn', {title: origin.title})}
                        </Text>
                    </Touchable>
                    <View style={styles.separator} />
                </>
            )}
            <Text variant="footnote" color={status === 'failed' ? 'warning' : 'textSecondary'} style={styles.status}>
                {t(`status.${status}`)}
            </Text>
        </View>
    );
}

function HistoryButtons({page, isTyping}) {
    const {t} = useTranslation('editor');
    const canUndo = useCursorContext(page, 'canUndo');
    const canRedo = useCursorContext(page, 'canRedo');

    function runCommand(name) {
        page.runCommand(name);
        if (isTyping) {
            page.focusCode();
        }
    }

    return (
        <>
            <IconButton icon={Undo2} label={t('undo')} disabled={!canUndo} onPress={() => runCommand('undo')} />
            <IconButton icon={Redo2} label={t('redo')} disabled={!canRedo} onPress={() => runCommand('redo')} />
        </>
    );
}

/**
 * The program's name, origin and save status. A narrow window shows either the editing or the browsing buttons.
 * @param {object} props
 * @param {import('../page/PageConnection').PageConnection} props.page
 * @param {import('../hooks/useOpenProgram').OpenProgram} props.openProgram
 * @param {import('../hooks/useEditorMode').EditorMode} props.mode
 * @param {import('core/editing/SourceBuffer').SaveStatus} props.saveStatus
 * @param {() => void} props.onRun
 * @param {() => void} props.onFind
 * @param {(sheetName: string) => void} props.onOpenSheet
 */
export function EditorHeader({page, openProgram: {programRef, name, isReadOnly}, mode, saveStatus, onRun, onFind, onOpenSheet}) {
    const {t} = useTranslation('editor');
    const styles = useStyles();
    const summary = useProgramSummary(programRef.id);
    const isWide = useIsWideWindow();
    const isBrowsing = mode === 'browsing';
    const hasBrowsingControls = isWide || isBrowsing;
    const origin = hasBrowsingControls && summary?.originId ? {id: summary.originId, title: summary.originTitle} : null;

    return (
        <Header title={summary?.name ?? name} subtitle={<Subtitle origin={origin} status={isReadOnly ? 'readOnly' : saveStatus} />} style={styles.header}>
            {!isReadOnly && (isWide || !isBrowsing) && <HistoryButtons page={page} isTyping={mode === 'typing'} />}
            {hasBrowsingControls && (
                <>
                    <IconButton icon={ListTree} label={t('outline.title')} onPress={() => onOpenSheet('outline')} />
                    <IconButton icon={Search} label={t('find.title')} onPress={onFind} />
                    <IconButton icon={Ellipsis} label={t('menu.title')} onPress={() => onOpenSheet('menu')} />
                </>
            )}
            {!isBrowsing && <Button size="small" icon={Play} label={t('run')} style={styles.runButton} onPress={() => onRun()} />}
        </Header>
    );
}

const useStyles = createStyleHook(({colors}) => ({
    header: {borderBottomWidth: 1, borderBottomColor: colors.outline},
    subtitle: {flexDirection: 'row', alignItems: 'center', gap: 5},
    // The padding extends the touch target over the title, and the margins cancel it in the layout.
    origin: {flexShrink: 1, minWidth: TOUCH_TARGET, paddingTop: 22, marginTop: -22, paddingBottom: 6, marginBottom: -6},
    originText: {textDecorationLine: 'underline'},
    separator: {width: 2, height: 2, borderRadius: 1, backgroundColor: colors.textSecondary},
    status: {flexShrink: 0},
    runButton: {marginLeft: 4, marginRight: 8},
}));
