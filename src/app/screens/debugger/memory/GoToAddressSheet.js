import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {parseAddress} from 'core/debugger/memoryMap';
import {ConfirmButtons, Sheet, TextField} from 'app/components';

function AddressForm({onSelect, onClose}) {
    const {t} = useTranslation('debugger');
    const [text, setText] = useState('');
    const [rejectedText, setRejectedText] = useState(null);

    function submitAddress() {
        const address = parseAddress(text);
        if (address === null) {
            setRejectedText(text);
        } else {
            onSelect(address);
            onClose();
        }
    }

    return (
        <>
            <TextField
                autoFocus
                autoCapitalize="characters"
                autoCorrect={false}
                enterKeyHint="go"
                label={t('memory.goTo.label')}
                hint={t('memory.goTo.hint')}
                error={text === rejectedText ? t('memory.goTo.invalid') : null}
                value={text}
                onChangeText={setText}
                onSubmitEditing={submitAddress}
            />
            <ConfirmButtons label={t('memory.goTo.confirm')} onPress={submitAddress} onCancel={onClose} />
        </>
    );
}

/**
 * Asks for an address.
 * @param {{visible: boolean, onSelect: (address: number) => void, onClose: () => void}} props
 */
export function GoToAddressSheet({visible, onSelect, onClose}) {
    const {t} = useTranslation('debugger');

    return (
        <Sheet title={t('memory.goTo.title')} visible={visible} onClose={onClose}>
            <AddressForm onSelect={onSelect} onClose={onClose} />
        </Sheet>
    );
}
