import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {ConfirmButtons, Sheet, TextField} from 'app/components';

function LineForm({getText, onSelect, onClose}) {
    const {t} = useTranslation('editor');
    const [lineCount] = useState(() => getText().split('\n').length);
    const [input, setInput] = useState('');
    const [error, setError] = useState(null);

    function editInput(text) {
        setInput(text);
        setError(null);
    }

    function submitLine() {
        const line = Number(input);
        if (Number.isInteger(line) && line >= 1 && line <= lineCount) {
            onSelect({line});
            onClose();
        } else {
            setError(t('goToLine.invalid', {count: lineCount}));
        }
    }

    return (
        <>
            <TextField
                autoFocus
                label={t('goToLine.label')}
                detail={t('goToLine.lineCount', {count: lineCount})}
                inputMode="numeric"
                enterKeyHint="go"
                value={input}
                error={error}
                onChangeText={editInput}
                onSubmitEditing={submitLine}
            />
            <ConfirmButtons label={t('goToLine.confirm')} onPress={submitLine} onCancel={onClose} />
        </>
    );
}

/**
 * Asks for a line number.
 * @param {{visible: boolean, getText: () => string, onSelect: (position: {line: number}) => void, onClose: () => void}} props
 */
export function GoToLineSheet({visible, ...formProps}) {
    const {t} = useTranslation('editor');

    return (
        <Sheet title={t('goToLine.title')} visible={visible} onClose={formProps.onClose}>
            <LineForm {...formProps} />
        </Sheet>
    );
}
