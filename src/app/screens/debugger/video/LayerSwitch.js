import {useTranslation} from 'react-i18next';
import {Switch, Text} from 'app/components';

/**
 * Hides a layer from the console's screen.
 * @param {{name: string, isShown: boolean, onToggle: () => void}} props
 */
export function LayerSwitch({name, isShown, onToggle}) {
    const {t} = useTranslation('debugger');

    return (
        <>
            <Text variant="smallLabel">{t('video.show')}</Text>
            <Switch label={t('video.showLayer', {name})} value={isShown} onChange={onToggle} />
        </>
    );
}
