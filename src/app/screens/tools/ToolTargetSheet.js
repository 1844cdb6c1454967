import {Play} from 'lucide-react-native';
import {useTranslation} from 'react-i18next';
import {Button, Sheet, Text} from 'app/components';
import {LibraryProgramList} from 'app/screens/data/LibraryProgramList';

/**
 * Asks which disk to attach when a tool is run from its own source.
 * @param {object} props
 * @param {string} props.toolId
 * @param {(diskRef?: import('core/program/programRef').ProgramRef) => void} props.onSelect Gets no `diskRef` for the scratch disk.
 * @param {boolean} props.visible
 * @param {() => void} props.onClose
 */
export function ToolTargetSheet({toolId, onSelect, visible, onClose}) {
    const {t} = useTranslation('tools');

    function selectDisk(diskRef) {
        onClose();
        onSelect(diskRef);
    }

    return (
        <Sheet title={t('target.title')} message={t('target.message')} visible={visible} onClose={onClose}>
            <Button icon={Play} label={t('target.scratch')} onPress={() => selectDisk()} />
            <Text variant="caption" color="textSecondary">
                {t('target.scratchHint')}
            </Text>
            <LibraryProgramList label={t('target.programs')} isEligible={({id}) => id !== toolId} onSelect={selectDisk} />
        </Sheet>
    );
}
