import {Ellipsis} from 'lucide-react-native';
import {StyleSheet} from 'react-native';
import {IconButton} from 'app/components';

/**
 * The `trailing` of a `ListRow` that opens the row's menu.
 * @param {{label: string, onPress: () => void}} props
 */
export function RowMenuButton({label, onPress}) {
    return <IconButton icon={Ellipsis} color="textSecondary" size={20} label={label} style={styles.button} onPress={onPress} />;
}

const styles = StyleSheet.create({
    button: {marginRight: -10},
});
