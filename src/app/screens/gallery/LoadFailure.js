import {CloudAlert, RotateCw, WifiOff} from 'lucide-react-native';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {Banner, Button, StateView, Text} from 'app/components';
import {useIsOnline} from 'app/hooks/useIsOnline';
import {describeApiError} from 'app/i18n/describeApiError';
import {useIsOffline} from './useIsOffline';

/** @typedef {import('@tanstack/react-query').UseQueryResult} QueryResult */

/**
 * Fills a screen whose content failed to load and is not cached.
 * @param {{query: QueryResult}} props
 */
export function LoadFailureView({query}) {
    const {t} = useTranslation('gallery');
    const stateProps = useIsOnline()
        ? {icon: CloudAlert, title: t('loadFailure.title'), message: describeApiError(query.error, t)}
        : {icon: WifiOff, title: t('loadFailure.offlineTitle'), message: t('loadFailure.offlineMessage')};

    return (
        <StateView tone="warning" {...stateProps}>
            <Button icon={RotateCw} label={t('common:retry')} onPress={() => query.refetch()} />
        </StateView>
    );
}

/**
 * Ends a list whose next part failed to load.
 * @param {{message: string, onRetry: () => void}} props
 */
export function LoadFailureRow({message, onRetry}) {
    const {t} = useTranslation('gallery');

    return (
        <View style={styles.row}>
            <Text variant="caption" color="textSecondary" style={styles.message}>
                {message}
            </Text>
            <Button variant="secondary" size="small" label={t('common:retry')} onPress={() => onRetry()} />
        </View>
    );
}

/**
 * Says that the content is from the cache, because the app is offline or `query` failed. Otherwise it renders nothing.
 * @param {{query: QueryResult, offlineMessage: string, onRetry: () => void}} props
 */
export function StaleContentBanner({query, offlineMessage, onRetry}) {
    const {t} = useTranslation('gallery');
    const isOffline = useIsOffline(query);
    const action = useIsOnline() ? {label: t('common:retry'), onPress: onRetry} : undefined;

    if (isOffline) {
        return <Banner icon={WifiOff} title={t('offline.title')} message={offlineMessage} action={action} style={styles.banner} />;
    }
    return query.isError && <Banner icon={CloudAlert} message={describeApiError(query.error, t)} action={action} style={styles.banner} />;
}

const styles = StyleSheet.create({
    row: {flexDirection: 'row', alignItems: 'center', gap: 12, paddingVertical: 4},
    message: {flex: 1},
    banner: {marginBottom: 8},
});
