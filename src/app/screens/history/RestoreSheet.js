import {useMemo} from 'react';
import {useTranslation} from 'react-i18next';
import {comparePrograms} from 'core/program/programDiff';
import {ConfirmSheet, DiffCard} from 'app/components';
import {useStorageAction} from 'app/hooks/useStorageAction';
import {joinParts, listDiffParts} from 'app/i18n/describeProgramDiff';
import {formatDateTime} from 'app/i18n/format';
import {useServices} from 'app/providers/ServicesProvider';
import {useToast} from 'app/providers/ToastProvider';

const DIFF_SIDES = {removed: {label: '-', color: 'errorSurface'}, added: {label: '+', color: 'successSurface'}};

/**
 * Shows what restoring `version` would change, and restores it.
 * @param {{version: object, currentProgram: object, visible: boolean, onClose: () => void, onRestored: () => void}} props
 */
export function RestoreSheet({version, currentProgram, visible, onClose, onRestored}) {
    const {t} = useTranslation('library');
    const {programStore} = useServices();
    const {showToast} = useToast();
    const runStorageAction = useStorageAction();
    const diff = useMemo(() => comparePrograms(currentProgram, version.program), [currentProgram, version]);
    const diffParts = listDiffParts(diff, t);
    const diffSummary = diffParts.length > 0 ? t('history.restoreChanges', {parts: joinParts(diffParts, t)}) : t('history.sameAsCurrent');

    async function restoreVersion() {
        await programStore.restoreVersion(currentProgram.id, version.generation);
        showToast(t('history.restored'));
        onClose();
        onRestored();
    }

    return (
        <ConfirmSheet
            visible={visible}
            title={formatDateTime(version.savedAt)}
            message={t('history.restoreMessage')}
            confirmLabel={t('history.restore')}
            onConfirm={() => runStorageAction(restoreVersion)}
            onClose={onClose}>
            <DiffCard summary={diffSummary} lines={diff.lines} sides={DIFF_SIDES} />
        </ConfirmSheet>
    );
}
