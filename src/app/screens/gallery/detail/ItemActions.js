import {useNavigation} from '@react-navigation/native';
import {useMutation} from '@tanstack/react-query';
import {Check, Code, CopyPlus, Play} from 'lucide-react-native';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {ApiError} from 'infra/api/ApiError';
import {Button, ButtonRow} from 'app/components';
import {useProgramActions} from 'app/hooks/useProgramActions';
import {useProgramCopier} from 'app/hooks/useProgramCopier';
import {describeApiError} from 'app/i18n/describeApiError';
import {useToast} from 'app/providers/ToastProvider';

/**
 * Play, View Source and Save Copy, which then opens that copy.
 * @param {{itemId: string, disabled: boolean}} props
 */
export function ItemActions({itemId, disabled}) {
    const {t} = useTranslation('gallery');
    const navigation = useNavigation();
    const {showToast} = useToast();
    const {openProgram} = useProgramActions();
    const copyProgram = useProgramCopier();
    const programRef = {source: 'gallery', id: itemId};
    const copying = useMutation({
        mutationFn: () => copyProgram(programRef),
        onSuccess: (copy) => showToast(t('copySaved'), {action: {label: t('openCopy'), onPress: () => openProgram(copy)}}),
        onError: (error) => showToast(error instanceof ApiError ? describeApiError(error, t) : t('common:saveFailed'), {tone: 'error'}),
    });
    const secondaryProps = {variant: 'secondary', disabled};

    return (
        <View style={styles.actions}>
            <Button icon={Play} label={t('play')} disabled={disabled} onPress={() => navigation.navigate('Console', {programRef})} />
            <ButtonRow>
                <Button {...secondaryProps} icon={Code} label={t('viewSource')} onPress={() => navigation.navigate('Editor', {programRef})} />
                {copying.data?.originId === itemId ? (
                    <Button {...secondaryProps} icon={Check} label={t('openSavedCopy')} onPress={() => openProgram(copying.data)} />
                ) : (
                    <Button {...secondaryProps} icon={CopyPlus} label={t('saveCopy')} isBusy={copying.isPending} onPress={() => copying.mutate()} />
                )}
            </ButtonRow>
        </View>
    );
}

const styles = StyleSheet.create({
    actions: {gap: 8},
});
