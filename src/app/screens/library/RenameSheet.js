import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {MAX_NAME_LENGTH} from 'core/program/limits';
import {normalizeProgramName} from 'core/program/programName';
import {ConfirmButtons, Sheet, TextField} from 'app/components';
import {useProgramSummary} from 'app/hooks/useProgramSummaries';
import {useServices} from 'app/providers/ServicesProvider';

function RenameForm({programId, onClose}) {
    const {t} = useTranslation('library');
    const {programStore} = useServices();
    const [name, setName] = useState(useProgramSummary(programId)?.name ?? '');
    const [error, setError] = useState(null);

    function editName(text) {
        setName(text);
        setError(null);
    }

    function submitName() {
        if (normalizeProgramName(name) === '') {
            setError(t('rename.blank'));
        } else {
            programStore.updateProgram(programId, {name}).then(onClose, () => setError(t('common:saveFailed')));
        }
    }

    return (
        <>
            <TextField
                autoFocus
                selectTextOnFocus
                label={t('rename.label')}
                detail={`${name.length}/${MAX_NAME_LENGTH}`}
                maxLength={MAX_NAME_LENGTH}
                autoCapitalize="words"
                enterKeyHint="done"
                value={name}
                error={error}
                onChangeText={editName}
                onSubmitEditing={submitName}
            />
            <ConfirmButtons label={t('common:save')} onPress={submitName} onCancel={onClose} />
        </>
    );
}

/**
 * Renames a program of the Library.
 * @param {{programId: string, visible: boolean, onClose: () => void}} props
 */
export function RenameSheet({programId, visible, onClose}) {
    const {t} = useTranslation('library');

    return (
        <Sheet title={t('menu.rename')} visible={visible} onClose={onClose}>
            <RenameForm programId={programId} onClose={onClose} />
        </Sheet>
    );
}
