import {Search, X} from 'lucide-react-native';
import {useTranslation} from 'react-i18next';
import {useTheme} from 'app/theme';
import {IconButton} from './IconButton';
import {TextField} from './TextField';

/**
 * A search input with a button that clears it. Other props go to `TextField`.
 * @param {{value: string, onChangeText: (text: string) => void, placeholder: string}} props `placeholder` is also the accessibility label.
 */
export function SearchField({value, onChangeText, placeholder, ...fieldProps}) {
    const {t} = useTranslation();
    const {colors} = useTheme();

    return (
        <TextField
            role="searchbox"
            aria-label={placeholder}
            autoCapitalize="none"
            autoCorrect={false}
            enterKeyHint="search"
            placeholder={placeholder}
            value={value}
            onChangeText={onChangeText}
            leading={<Search color={colors.textSecondary} size={20} />}
            trailing={value !== '' && <IconButton icon={X} size={18} color="textSecondary" label={t('clearSearch')} onPress={() => onChangeText('')} />}
            {...fieldProps}
        />
    );
}
