import {useNavigation} from '@react-navigation/native';
import {CloudAlert, CloudOff} from 'lucide-react-native';
import {useTranslation} from 'react-i18next';
import {Banner} from 'app/components';
import {useServices} from 'app/providers/ServicesProvider';
import {describeRefusal} from './describeSyncStatus';
import {useSyncPrompts} from './SyncPrompts';
import {useSyncStatus} from './useSyncStatus';

/**
 * Says in the Library that sync needs the user; otherwise it renders nothing. It must be inside `SyncPrompts`.
 * @param {{style?: object}} props
 */
export function SyncBanner({style}) {
    const {t} = useTranslation('sync');
    const navigation = useNavigation();
    const {syncEngine} = useServices();
    const {openAccountSwitch} = useSyncPrompts();
    const {state, refusedPrograms} = useSyncStatus();

    const resumeAction = {
        expired: {label: t('paused.signIn'), onPress: () => navigation.navigate('SignIn')},
        awaitingConsent: {label: t('paused.choose'), onPress: openAccountSwitch},
    }[state];

    if (resumeAction) {
        return <Banner icon={CloudOff} title={t('paused.title')} message={t(`paused.${state}`)} action={resumeAction} style={style} />;
    }
    if (refusedPrograms.length > 0) {
        const retryAction = {label: t('common:retry'), onPress: syncEngine.syncNow};
        return <Banner tone="error" icon={CloudAlert} action={retryAction} style={style} {...describeRefusal(refusedPrograms, t)} />;
    }
    return null;
}
