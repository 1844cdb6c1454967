import {useNavigation} from '@react-navigation/native';
import {Gamepad2} from 'lucide-react-native';
import {useTranslation} from 'react-i18next';
import {Button, ScrollContent, Sheet, StateView} from 'app/components';
import {useProgramSummaries} from 'app/hooks/useProgramSummaries';
import {LibraryProgramList} from 'app/screens/data/LibraryProgramList';

const isPublishable = ({isDamaged}) => !isDamaged;

/**
 * The Library's programs, as the first step of Publish.
 * @param {{onPick: (programId: string) => void}} props
 */
export function ProgramPicker({onPick}) {
    const {t} = useTranslation('gallery');
    const navigation = useNavigation();
    const hasPrograms = useProgramSummaries().some(isPublishable);

    return (
        <ScrollContent>
            {hasPrograms ? (
                <LibraryProgramList label={t('publish.choose')} isEligible={isPublishable} onSelect={({id}) => onPick(id)} />
            ) : (
                <StateView icon={Gamepad2} title={t('publish.emptyTitle')} message={t('publish.emptyMessage')}>
                    <Button label={t('publish.openLibrary')} onPress={() => navigation.popTo('Library')} />
                </StateView>
            )}
        </ScrollContent>
    );
}

/**
 * The Library's programs in a sheet, to change the choice.
 * @param {{visible: boolean, onPick: (programId: string) => void, onClose: () => void}} props
 */
export function ProgramPickerSheet({visible, onPick, onClose}) {
    const {t} = useTranslation('gallery');

    function pickProgram({id}) {
        onPick(id);
        onClose();
    }

    return (
        <Sheet title={t('publish.choose')} visible={visible} onClose={onClose}>
            <LibraryProgramList label={t('tools:add.library')} isEligible={isPublishable} onSelect={pickProgram} />
        </Sheet>
    );
}
