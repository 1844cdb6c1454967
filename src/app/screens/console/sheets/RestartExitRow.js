import {LogOut, RotateCcw} from 'lucide-react-native';
import {useTranslation} from 'react-i18next';
import {Button, ButtonRow} from 'app/components';

/**
 * The two ways to end a run.
 * @param {{onRestart?: () => void, onExit: () => void}} props Without `onRestart`, only Exit is shown.
 */
export function RestartExitRow({onRestart, onExit}) {
    const {t} = useTranslation('console');

    return (
        <ButtonRow>
            {onRestart && <Button variant="secondary" icon={RotateCcw} label={t('restart')} onPress={onRestart} />}
            <Button variant="secondary" icon={LogOut} label={t('exit')} onPress={onExit} />
        </ButtonRow>
    );
}
