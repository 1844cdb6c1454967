import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {buildDiskPatch} from 'core/assets/packThumbnail';
import {ProgramFileError} from 'core/program/ProgramFileError';
import {useServices} from 'app/providers/ServicesProvider';
import {useToast} from 'app/providers/ToastProvider';

/**
 * Stores a change to a program's disk as a tool's save would, so Version history keeps the state before it.
 * @callback UpdateDisk
 * @param {object} program Without an `id`, the fields of a program to create.
 * @param {(program: object) => {dataDisk: object[], sourceCode?: string}} getChange Receives the program as it is stored now.
 * @returns {Promise<object | null>} The saved program, or null after a failure, which a toast reports.
 */

/** @returns {{updateDisk: UpdateDisk, isUpdating: boolean}} */
export function useDiskUpdater() {
    const {t} = useTranslation('tools');
    const {programStore} = useServices();
    const {showToast} = useToast();
    const [isUpdating, setIsUpdating] = useState(false);

    async function updateDisk(program, getChange) {
        function buildPatch(currentProgram) {
            const change = getChange(currentProgram);
            return {...change, ...buildDiskPatch(currentProgram, change.dataDisk)};
        }

        setIsUpdating(true);
        try {
            return program.id
                ? await programStore.updateProgram(program.id, buildPatch, {reason: 'tool'})
                : await programStore.createProgram({...program, ...buildPatch(program)});
        } catch (error) {
            showToast(t(error instanceof ProgramFileError ? 'data.full' : 'common:saveFailed'), {tone: 'error'});
            return null;
        } finally {
            setIsUpdating(false);
        }
    }

    return {updateDisk, isUpdating};
}
