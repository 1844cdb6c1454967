import {useNavigation} from '@react-navigation/native';
import {useRef} from 'react';
import {useTranslation} from 'react-i18next';
import {findUnusedName} from 'core/library/findUnusedName';
import {useServices} from 'app/providers/ServicesProvider';
import {useStorageAction} from './useStorageAction';

/**
 * The Library's actions on programs. Each takes a `ProgramSummary`, except `createProgram`, which takes a kind and optional `ProgramFields`.
 * @returns {{getUnusedName: (baseName: string) => string, createProgram: Function, openProgram: Function, playProgram: Function, duplicateProgram: Function}}
 */
export function useProgramActions() {
    const {t} = useTranslation('library');
    const navigation = useNavigation();
    const {programStore} = useServices();
    const runStorageAction = useStorageAction();
    const isCreatingRef = useRef(false);

    function getUnusedName(baseName) {
        return findUnusedName(baseName, programStore.getSummaries());
    }

    function openProgram({id, kind}) {
        if (kind === 'asset') {
            navigation.navigate('ProgramData', {programId: id});
        } else {
            navigation.navigate('Editor', {programRef: {source: 'library', id}});
        }
    }

    function playProgram({id}) {
        navigation.navigate('Console', {programRef: {source: 'library', id}});
    }

    async function createProgram(kind, {name = t(`defaultName.${kind}`), ...content} = {}) {
        // A double tap must not create two programs, whether the second tap arrives during the write or the transition.
        if (!isCreatingRef.current && navigation.isFocused()) {
            isCreatingRef.current = true;
            await runStorageAction(async () => openProgram(await programStore.createProgram({...content, name: getUnusedName(name), kind})));
            isCreatingRef.current = false;
        }
    }

    function duplicateProgram({id, name}) {
        return runStorageAction(() => programStore.duplicateProgram(id, getUnusedName(name)));
    }

    return {getUnusedName, createProgram, openProgram, playProgram, duplicateProgram};
}
