import {ArrowLeft, ArrowRight, ListIndentDecrease, ListIndentIncrease, MessageSquareCode} from 'lucide-react-native';
import {memo} from 'react';
import {useTranslation} from 'react-i18next';
import {ScrollView, View} from 'react-native';
import {PageRequest} from 'editor/protocol';
import {Text, Touchable} from 'app/components';
import {createStyleHook, TOUCH_TARGET, useTheme} from 'app/theme';

const SYMBOLS = [...':"()=<>$#', ...",+-*/;.'_%\\^"];
const COMMAND_ICONS = {
    cursorCharLeft: ArrowLeft,
    cursorCharRight: ArrowRight,
    indentMore: ListIndentIncrease,
    indentLess: ListIndentDecrease,
    toggleComment: MessageSquareCode,
};

function SymbolKey({children, ...touchableProps}) {
    const styles = useStyles();

    return (
        <Touchable style={styles.key} {...touchableProps}>
            <View style={styles.keyCap}>{children}</View>
        </Touchable>
    );
}

function SymbolKeys({page}) {
    const {t} = useTranslation('editor');
    const {colors} = useTheme();
    const styles = useStyles();

    function sendKey(type, payload) {
        page.sendRequest(type, payload);
        page.focusCode();
    }

    return (
        <ScrollView
            horizontal
            role="toolbar"
            aria-label={t('symbols')}
            keyboardShouldPersistTaps="always"
            showsHorizontalScrollIndicator={false}
            contentContainerStyle={styles.keys}>
            {SYMBOLS.map((text) => (
                <SymbolKey key={text} onPress={() => sendKey(PageRequest.INSERT_TEXT, {text})}>
                    <Text variant="codeBold" style={styles.symbol}>
                        {text}
                    </Text>
                </SymbolKey>
            ))}
            {Object.entries(COMMAND_ICONS).map(([name, Icon]) => (
                <SymbolKey
                    key={name}
                    aria-label={t(`command.${name}`)}

                    onPress={() => sendKey(PageRequest.RUN_COMMAND, {name})}>
                    <Icon color={colors.textPrimary} size={18} />
                </SymbolKey>
            ))}
        </ScrollView>
    );
}

/** The scrolling row of keys that a phone keyboard lacks or hides: BASIC's symbols, then cursor and line commands. Takes the prop `page`. */
export const SymbolRow = memo(SymbolKeys);

const useStyles = createStyleHook(({colors}) => ({
    keys: {paddingHorizontal: 2},
    key: {width: TOUCH_TARGET, height: TOUCH_TARGET, padding: 2},
    keyCap: {flex: 1, alignItems: 'center', justifyContent: 'center', borderRadius: 8, backgroundColor: colors.control},
    symbol: {fontSize: 17},
}));
