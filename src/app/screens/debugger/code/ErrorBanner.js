import {CircleAlert} from 'lucide-react-native';
import {useTranslation} from 'react-i18next';
import {Banner} from 'app/components';
import {describeBasicError} from 'app/i18n/describeBasicError';

/**
 * The run-time error that stopped the program, with a way to its line in the Editor.
 * @param {{error: import('core/basic/BasicError').BasicError, hasHint: boolean, onEditLine: () => void}} props
 */
export function ErrorBanner({error, hasHint, onEditLine, style}) {
    const {t} = useTranslation('debugger');
    const {title, hint} = describeBasicError(error, t);
    const texts = hasHint ? {title: t('code.errorTitle', {title}), message: hint} : {message: title};

    return <Banner tone="error" icon={CircleAlert} action={{label: t('code.edit'), onPress: onEditLine}} style={style} {...texts} />;
}
