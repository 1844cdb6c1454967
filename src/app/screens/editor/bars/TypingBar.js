import {KeyboardOff} from 'lucide-react-native';
import {useTranslation} from 'react-i18next';
import {IconButton} from 'app/components';
import {KeyboardBar} from './KeyboardBar';
import {SuggestionRow} from './SuggestionRow';
import {SymbolRow} from './SymbolRow';

/**
 * The bar above the keyboard while the code has the focus.
 * @param {{page: import('../page/PageConnection').PageConnection, onHideKeyboard: () => void}} props
 */
export function TypingBar({page, onHideKeyboard}) {
    const {t} = useTranslation('editor');
    const firstRow = (
        <>
            <SuggestionRow page={page} />
            <IconButton icon={KeyboardOff} color="textSecondary" size={20} label={t('hideKeyboard')} onPress={onHideKeyboard} />
        </>
    );

    return <KeyboardBar firstRow={firstRow} secondRow={<SymbolRow page={page} />} />;
}
