import {useNavigation} from '@react-navigation/native';
import {ChevronLeft, X} from 'lucide-react-native';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {IconButton} from './IconButton';
import {Text} from './Text';

/**
 * The top row of a screen.
 * @param {object} props
 * @param {string} [props.title]
 * @param {import('react').ReactNode} [props.subtitle] A string, or an element that is shown as it is.
 * @param {'back' | 'close'} [props.leading] The look of the button that leaves the screen.
 * @param {() => void} [props.onLeave] Defaults to going back.
 * @param {import('react').ReactNode} [props.children] Actions at the right.
 */
export function Header({title, subtitle, leading = 'back', onLeave, style, children}) {
    const {t} = useTranslation();
    const navigation = useNavigation();

    return (
        <View style={[styles.header, style]}>
            <IconButton icon={leading === 'back' ? ChevronLeft : X} label={t(leading)} size={24} onPress={onLeave ?? (() => navigation.goBack())} />
            <View style={styles.titles}>
                {Boolean(title) && (
                    <Text role="heading" variant="heading" numberOfLines={1}>
                        {title}
                    </Text>
                )}
                {typeof subtitle === 'string' ? (
                    <Text variant="footnote" color="textSecondary" numberOfLines={1}>
                        {subtitle}
                    </Text>
                ) : (
                    subtitle
                )}
            </View>
            {children}
        </View>
    );
}

const styles = StyleSheet.create({
    header: {flexDirection: 'row', alignItems: 'center', minHeight: 56, paddingHorizontal: 8},
    titles: {flex: 1, marginRight: 4},
});
