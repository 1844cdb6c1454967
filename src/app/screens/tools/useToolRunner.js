import {useNavigation} from '@react-navigation/native';

/**
 * @param {string} programId
 * @returns {(toolRef: import('core/program/programRef').ProgramRef) => void} Runs a tool with that program's disk attached.
 */
export function useToolRunner(programId) {
    const navigation = useNavigation();

    return (toolRef) => navigation.navigate('Console', {programRef: toolRef, diskRef: {source: 'library', id: programId}});
}
