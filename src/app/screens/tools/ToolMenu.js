import {useNavigation} from '@react-navigation/native';
import {Code, CopyPlus} from 'lucide-react-native';
import {useTranslation} from 'react-i18next';
import {ActionSheet} from 'app/components';
import {loadBuiltInProgram} from 'app/content/builtInPrograms';
import {useProgramActions} from 'app/hooks/useProgramActions';
import {useStorageAction} from 'app/hooks/useStorageAction';
import {useServices} from 'app/providers/ServicesProvider';

/**
 * The ways to a tool's source. Other props go to `ActionSheet`.
 * @param {{name: string, toolRef: import('core/program/programRef').ProgramRef}} props
 */
export function ToolMenu({name, toolRef, ...sheetProps}) {
    const {t} = useTranslation('tools');
    const navigation = useNavigation();
    const {programStore} = useServices();
    const {getUnusedName} = useProgramActions();
    const runStorageAction = useStorageAction();

    // `navigate` would reuse the Editor that the picker was opened from.
    const openEditor = (programRef) => navigation.push('Editor', {programRef});

    async function editCopy() {
        const copy = await programStore.createProgram({...loadBuiltInProgram(toolRef.id), name: getUnusedName(t('picker.copyName', {name}))});
        openEditor({source: 'library', id: copy.id});
    }

    const builtInActions = [
        {icon: CopyPlus, label: t('picker.editCopy'), description: t('picker.editCopyHint'), onPress: () => runStorageAction(editCopy)},
        {icon: Code, label: t('picker.viewSource'), onPress: () => openEditor(toolRef)},
    ];
    const libraryActions = [{icon: Code, label: t('picker.edit'), onPress: () => openEditor(toolRef)}];

    return <ActionSheet title={name} actions={toolRef.source === 'builtIn' ? builtInActions : libraryActions} {...sheetProps} />;
}
