import {ArrowDown, ArrowLeft, ArrowRight, ArrowUp, Circle, CircleDot, RotateCcw, TriangleAlert} from 'lucide-react-native';
import {Fragment, useEffect, useEffectEvent, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {DEFAULT_KEY_MAP} from 'core/input/keyMap';
import {bindKey, findConflictingButton} from 'core/settings/keyBindings';
import {Button, ConfirmSheet, Header, ListCard, ListRow, Screen, ScrollContent, SectionLabel, Text} from 'app/components';
import {useSheetState} from 'app/hooks/useSheetState';
import {useStorageAction} from 'app/hooks/useStorageAction';
import {useServices} from 'app/providers/ServicesProvider';
import {useSettings} from 'app/providers/SettingsProvider';
import {useTheme} from 'app/theme';
import {describeKey} from './describeKeys';

const BUTTON_ICONS = {up: ArrowUp, down: ArrowDown, left: ArrowLeft, right: ArrowRight, a: CircleDot, b: Circle};

function isKeyboardCode(code) {
    return code !== 'Unidentified' && !code.startsWith('Controller');
}

function describeButton({player, button}, t) {
    return `${t(`keys.${player}`)} ${t(`keys.buttons.${button}`)}`;
}

function KeyRow({playerButton, code, isListening, onPress}) {
    const {t} = useTranslation('settings');
    const label = isListening ? t('keys.listening') : describeKey(code, t);
    const keyButton = (
        <Button
            size="small"
            variant={isListening ? 'primary' : 'secondary'}
            label={label}
            aria-label={`${describeButton(playerButton, t)}: ${label}`}
            onPress={onPress}
        />
    );

    return <ListRow icon={BUTTON_ICONS[playerButton.button]} title={t(`keys.buttons.${playerButton.button}`)} trailing={keyButton} />;
}

/** Binds the keys of a physical keyboard to the buttons of both gamepads. */
export function KeyMappingScreen() {
    const {t} = useTranslation('settings');
    const {colors} = useTheme();
    const {hardwareInput} = useServices();
    const {settings, updateSettings} = useSettings();
    const runStorageAction = useStorageAction();
    const [target, setTarget] = useState(null);
    const conflictSheet = useSheetState();
    const {keyMap} = settings;

    function saveKeyMap(nextKeyMap) {
        conflictSheet.close();
        runStorageAction(() => updateSettings({keyMap: nextKeyMap}));
    }

    const handleKeyDown = useEffectEvent((code) => {
        const conflictingButton = findConflictingButton(keyMap, target, code);
        const nextKeyMap = bindKey(keyMap, target, code);
        setTarget(null);
        if (conflictingButton) {
            const texts = {
                key: describeKey(code, t),
                button: describeButton(conflictingButton, t),
                otherKey: describeKey(keyMap[target.player][target.button], t),
            };
            conflictSheet.open({nextKeyMap, texts});
        } else {
            saveKeyMap(nextKeyMap);
        }
    });

    useEffect(() => {
        if (target) {
            return hardwareInput.subscribe(({type, code}) => type === 'down' && isKeyboardCode(code) && handleKeyDown(code));
        }
    }, [hardwareInput, target]);

    return (
        <Screen>
            <Header title={t('keys.title')} />
            <ScrollContent>
                <Text color="textSecondary">{t('keys.instructions')}</Text>
                {Object.entries(keyMap).map(([player, keys]) => (
                    <Fragment key={player}>
                        <SectionLabel>{t(`keys.${player}`)}</SectionLabel>
                        <ListCard>
                            {Object.entries(keys).map(([button, code]) => {
                                const isListening = target?.player === player && target.button === button;
                                const toggleListening = () => setTarget(isListening ? null : {player, button});
                                return <KeyRow key={button} playerButton={{player, button}} code={code} isListening={isListening} onPress={toggleListening} />;
                            })}
                        </ListCard>
                    </Fragment>
                ))}
                <Button variant="secondary" icon={RotateCcw} label={t('keys.reset')} onPress={() => saveKeyMap(DEFAULT_KEY_MAP)} />
            </ScrollContent>
            {conflictSheet.value && (
                <ConfirmSheet
                    visible={conflictSheet.visible}
                    icon={<TriangleAlert color={colors.warning} size={24} />}
                    title={t('keys.conflictTitle', conflictSheet.value.texts)}
                    message={t('keys.conflictMessage', conflictSheet.value.texts)}
                    confirmLabel={t('keys.swap')}
                    onConfirm={() => saveKeyMap(conflictSheet.value.nextKeyMap)}
                    onClose={conflictSheet.close}
                />
            )}
        </Screen>
    );
}
