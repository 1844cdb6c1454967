import {Camera, Eraser, Film, Image, Volume2, VolumeX} from 'lucide-react-native';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {RECORDING_SECONDS} from 'core/playback/GifRecorder';
import {ListCard, ListRow, ProgressBar, Slider} from 'app/components';
import {useStorageAction} from 'app/hooks/useStorageAction';
import {useSettings} from 'app/providers/SettingsProvider';
import {useToast} from 'app/providers/ToastProvider';

/**
 * The pause menu's list: volume, pictures and save data.
 * @param {{session: import('core/playback/RunSession').RunSession, sharing: import('../session/useRunSharing').RunSharing, onReset?: () => void}} props
 */
export function PauseOptions({session, sharing, onReset}) {
    const {t} = useTranslation('console');
    const {settings, updateSettings} = useSettings();
    const {showToast} = useToast();
    const runStorageAction = useStorageAction();
    const {storage} = session;

    const changeVolume = (volume) => runStorageAction(() => updateSettings({volume}));
    const chooseThumbnail = () =>
        runStorageAction(async () => {
            await storage.thumbnail.chooseFrame(session.getFrame());
            showToast(t('menu.thumbnailSet'));
        });

    return (
        <ListCard>
            <ListRow
                icon={settings.volume === 0 ? VolumeX : Volume2}
                title={t('menu.volume')}
                trailing={<Slider label={t('menu.volume')} value={settings.volume} onChange={changeVolume} />}
            />
            {storage.thumbnail && <ListRow icon={Image} title={t('menu.setThumbnail')} hasChevron={false} onPress={chooseThumbnail} />}
            <ListRow icon={Camera} title={t('shareScreenshot')} hasChevron={false} onPress={() => sharing.shareScreenshot()} />
            {sharing.gifProgress === null ? (
                <ListRow icon={Film} title={t('menu.shareGif', {seconds: RECORDING_SECONDS})} hasChevron={false} onPress={sharing.shareGif} />
            ) : (
                <ListRow
                    icon={Film}
                    title={t('menu.encodingGif')}
                    trailing={<ProgressBar label={t('menu.encodingGif')} progress={sharing.gifProgress} style={styles.progress} />}
                />
            )}
            {onReset && <ListRow isDestructive icon={Eraser} title={t('menu.reset')} hasChevron={false} onPress={onReset} />}
        </ListCard>
    );
}

const styles = StyleSheet.create({
    progress: {width: 120},
});
