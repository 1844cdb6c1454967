import {Lightbulb} from 'lucide-react-native';
import {StyleSheet, View} from 'react-native';
import {Card, Text} from 'app/components';
import {useTheme} from 'app/theme';
import {RichText} from './RichText';

/** @param {import('./Block').BlockProps} props */
export function Heading({block}) {
    return (
        <Text role="heading" variant="heading" style={styles.heading}>
            {block.text}
        </Text>
    );
}

/** @param {import('./Block').BlockProps} props */
export function Paragraph({block}) {
    return <RichText spans={block.spans} />;
}

/** @param {import('./Block').BlockProps} props */
export function List({block}) {
    return (
        <View role="list" style={styles.list}>
            {block.items.map((spans, index) => (
                <View key={index} role="listitem" style={styles.item}>
                    <RichText
                        spans={[{text: block.isOrdered ? `${index + 1}.` : '•', isBold: true}]}
                        color="textSecondary"
                        align="center"
                        style={styles.marker}
                    />
                    <RichText spans={spans} style={styles.fill} />
                </View>
            ))}
        </View>
    );
}

/** @param {import('./Block').BlockProps} props */
export function Tip({block}) {
    const {colors} = useTheme();

    return (
        <Card role="note" style={styles.tip}>
            <Lightbulb color={colors.warning} size={20} style={styles.tipIcon} />
            <RichText spans={block.spans} style={styles.fill} />
        </Card>
    );
}

const styles = StyleSheet.create({
    heading: {paddingTop: 14, marginBottom: -4},
    list: {gap: 6},
    item: {flexDirection: 'row', gap: 6},
    marker: {minWidth: 18},
    fill: {flex: 1},
    tip: {flexDirection: 'row', gap: 10, padding: 14},
    tipIcon: {marginTop: 2},
});
