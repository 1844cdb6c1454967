import {Plus} from 'lucide-react-native';
import {useTranslation} from 'react-i18next';
import {ListCard, ListRow, Sheet} from 'app/components';
import {useProgramActions} from 'app/hooks/useProgramActions';
import {useSheetState} from 'app/hooks/useSheetState';
import {useToast} from 'app/providers/ToastProvider';
import {IconTile} from '../entries/EntryTile';
import {LibraryProgramList} from '../LibraryProgramList';
import {MergeSheet} from './MergeSheet';
import {useProgramReader} from './useProgramReader';

/**
 * Asks for a program, which may be a new one, and adds `source` to it. Keep it mounted: its second sheet opens after `onClose`.
 * @param {{source: import('./mergeSource').MergeSource, visible: boolean, onClose: () => void}} props
 */
export function AddToProgramFlow({source, visible, onClose}) {
    const {t} = useTranslation('tools');
    const {showToast} = useToast();
    const {getUnusedName, openProgram} = useProgramActions();
    const readProgram = useProgramReader();
    const mergeSheet = useSheetState();

    function selectTarget(target) {
        onClose();
        mergeSheet.open(target);
    }

    function selectNewProgram() {
        selectTarget({name: getUnusedName(t('library:defaultName.game')), kind: 'game', sourceCode: '', dataDisk: []});
    }

    function offerToOpen(program) {
        showToast(t('merge.done', {name: program.name}), {action: {label: t('merge.open'), onPress: () => openProgram(program)}});
    }

    return (
        <>
            <Sheet title={t('add.targetTitle')} message={t('add.targetMessage')} visible={visible} onClose={onClose}>
                <ListCard>
                    <ListRow
                        titleVariant="label"
                        title={t('add.newProgram')}
                        subtitle={t('add.newProgramHint')}
                        leading={<IconTile icon={Plus} />}
                        onPress={selectNewProgram}
                    />
                </ListCard>
                <LibraryProgramList
                    label={t('add.library')}
                    isEligible={({id}) => id !== source.id}
                    onSelect={(programRef) => readProgram(programRef, selectTarget)}
                />
            </Sheet>
            {mergeSheet.value && (
                <MergeSheet source={source} target={mergeSheet.value} visible={mergeSheet.visible} onClose={mergeSheet.close} onAdded={offerToOpen} />
            )}
        </>
    );
}
