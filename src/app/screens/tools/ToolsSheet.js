import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {ListCard, SectionLabel, Sheet, Text} from 'app/components';
import {listBuiltInPrograms} from 'app/content/builtInPrograms';
import {useProgramSummaries} from 'app/hooks/useProgramSummaries';
import {useSheetState} from 'app/hooks/useSheetState';
import {formatRelativeDate} from 'app/i18n/format';
import {ProgramRow} from 'app/screens/data/ProgramRow';
import {RowMenuButton} from 'app/screens/data/RowMenuButton';
import {DataSummary} from './DataSummary';
import {ToolMenu} from './ToolMenu';
import {useToolRunner} from './useToolRunner';

/**
 * The Tools picker: the built-in tools and the Library's programs of kind tool. The chosen one runs with the disk of `programId` attached.
 * @param {{programId: string, hasDataSummary?: boolean, visible: boolean, onClose: () => void}} props
 */
export function ToolsSheet({programId, hasDataSummary = true, visible, onClose}) {
    const {t} = useTranslation('tools');
    const navigation = useNavigation();
    const runTool = useToolRunner(programId);
    const menu = useSheetState();
    const userTools = useProgramSummaries().filter(({kind, isDamaged}) => kind === 'tool' && !isDamaged);

    function closeAndRun(action) {
        onClose();
        action();
    }

    function renderTool(tool, source, subtitle) {
        const {id, name} = tool;
        const toolRef = {source, id};
        const openMenu = () => closeAndRun(() => menu.open({name, toolRef}));
        // A tool can edit its own data, but its source must not be open in two Editors.
        const menuButton = id !== programId && <RowMenuButton label={t('library:programMenu', {name})} onPress={openMenu} />;
        return <ProgramRow key={id} summary={tool} subtitle={subtitle} trailing={menuButton} onPress={() => closeAndRun(() => runTool(toolRef))} />;
    }

    return (
        <>
            <Sheet title={t('picker.title')} visible={visible} onClose={onClose}>
                <ListCard>{listBuiltInPrograms('tools').map((tool) => renderTool(tool, 'builtIn', tool.summary))}</ListCard>
                <SectionLabel>{t('picker.yourTools')}</SectionLabel>
                {userTools.length > 0 ? (
                    <ListCard>{userTools.map((tool) => renderTool(tool, 'library', t('picker.edited', {date: formatRelativeDate(tool.modifiedAt)})))}</ListCard>
                ) : (
                    <Text variant="caption" color="textSecondary">
                        {t('picker.noTools')}
                    </Text>
                )}
                {hasDataSummary && <DataSummary programId={programId} onPress={() => closeAndRun(() => navigation.navigate('ProgramData', {programId}))} />}
            </Sheet>
            {menu.value && <ToolMenu {...menu.value} visible={menu.visible} onClose={menu.close} />}
        </>
    );
}
