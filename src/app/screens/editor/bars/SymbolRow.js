import {ArrowLeft, ArrowRight, ListIndentDecrease, ListIndentIncrease, MessageSquareCode} from 'lucide-react-native';
import {memo} from 'react';
import {useTranslation} from 'react-i18next';
import {ScrollView} from 'react-native';
import {Text, Touchable} from 'app/components';
import {createStyleHook, TOUCH_TARGET, useTheme} from 'app/theme';
import {PageRequest} from 'editor/protocol';

const SYMBOLS = [...':"()=<>$#', ...",+-*/;.'_%\\^"];
const COMMAND_ICONS = {
    cursorCharLeft: ArrowLeft,
    cursorCharRight: ArrowRight,
    indentMore: ListIndentIncrease,
    indentLess: ListIndentDecrease,
    toggleComment: MessageSquareCode,
};
const KEY_SIZE = 38;
const KEY_HIT_SLOP = (TOUCH_TARGET - KEY_SIZE) / 2;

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
                <Touchable key={text} hitSlop={KEY_HIT_SLOP} style={styles.key} onPress={() => sendKey(PageRequest.INSERT_TEXT, {text})}>
                    <Text variant="codeBold" style={styles.symbol}>
                        {text}
                    </Text>
                </Touchable>
            ))}
            {Object.entries(COMMAND_ICONS).map(([name, Icon]) => (
                <Touchable
                    key={name}
                    aria-label={t(`command.${name}`)}
                    hitSlop={KEY_HIT_SLOP}
                    style={styles.key}
                    onPress={() => sendKey(PageRequest.RUN_COMMAND, {name})}>
                    <Icon color={colors.textPrimary} size={18} />
                </Touchable>
            ))}
        </ScrollView>
    );
}

/** The scrolling row of keys that a phone keyboard lacks or hides: BASIC's symbols, then cursor and line commands. Takes the prop `page`. */
export const SymbolRow = memo(SymbolKeys);

const useStyles = createStyleHook(({colors}) => ({
    keys: {gap: 4, paddingHorizontal: 6, paddingVertical: KEY_HIT_SLOP},
    key: {width: KEY_SIZE, height: KEY_SIZE, alignItems: 'center', justifyContent: 'center', borderRadius: 8, backgroundColor: colors.control},
    symbol: {fontSize: 17},
}));
