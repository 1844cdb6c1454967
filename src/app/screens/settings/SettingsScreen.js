import {Info, Keyboard, SunMoon, Type, Vibrate, Volume2} from 'lucide-react-native';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {CodeText, Header, ListCard, ListRow, Screen, ScrollContent, SectionLabel, SegmentedControl, Slider, Switch} from 'app/components';
import {useStorageAction} from 'app/hooks/useStorageAction';
import {useSettings} from 'app/providers/SettingsProvider';
import {AccountSettingsRow} from 'app/screens/account/AccountSettingsRow';
import {BlockedAuthorsRow} from 'app/screens/gallery/blocking/BlockedAuthorsRow';
import {SyncSettingsRow} from 'app/screens/sync/SyncSettingsRow';
import {summarizePlayerKeys} from './describeKeys';
import {FontSizeStepper} from './FontSizeStepper';

const THEME_PREFERENCES = ['auto', 'light', 'dark'];
const CODE_LINE_SPACING = 1.5;

/** The account, and the preferences of the editor and the console. */
export function SettingsScreen({navigation}) {
    const {t} = useTranslation('settings');
    const {settings, updateSettings} = useSettings();
    const runStorageAction = useStorageAction();
    const getControlProps = (name) => ({label: t(name), value: settings[name], onChange: (value) => runStorageAction(() => updateSettings({[name]: value}))});
    const themeOptions = THEME_PREFERENCES.map((value) => ({value, label: t(`themes.${value}`)}));

    return (
        <Screen>
            <Header title={t('title')} />
            <ScrollContent>
                <SectionLabel>{t('account')}</SectionLabel>
                <ListCard>
                    <AccountSettingsRow />
                    <SyncSettingsRow />
                </ListCard>
                <SectionLabel>{t('editor')}</SectionLabel>
                <ListCard>
                    <ListRow icon={Type} title={t('fontSize')} trailing={<FontSizeStepper {...getControlProps('fontSize')} />} />
                    <CodeText numberOfLines={1} style={[styles.preview, {fontSize: settings.fontSize, lineHeight: settings.fontSize * CODE_LINE_SPACING}]}>
                        {t('fontPreview')}
                    </CodeText>
                    <ListRow
                        icon={SunMoon}
                        title={t('theme')}
                        trailing={<SegmentedControl options={themeOptions} style={styles.themes} {...getControlProps('theme')} />}
                    />
                </ListCard>
                <SectionLabel>{t('console')}</SectionLabel>
                <ListCard>
                    <ListRow icon={Volume2} title={t('volume')} trailing={<Slider {...getControlProps('volume')} />} />
                    <ListRow icon={Vibrate} title={t('isVibrationEnabled')} trailing={<Switch {...getControlProps('isVibrationEnabled')} />} />
                    <ListRow
                        icon={Keyboard}
                        title={t('keys.title')}
                        value={summarizePlayerKeys(settings.keyMap.player1, t)}
                        onPress={() => navigation.navigate('KeyMapping')}
                    />
                </ListCard>
                <ListCard>
                    <BlockedAuthorsRow />
                    <ListRow icon={Info} title={t('about.title')} onPress={() => navigation.navigate('About')} />
                </ListCard>
            </ScrollContent>
        </Screen>
    );
}

const styles = StyleSheet.create({
    preview: {padding: 14},
    themes: {minWidth: 156},
});
