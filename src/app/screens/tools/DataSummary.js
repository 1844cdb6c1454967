import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {Card, SectionLabel, Text, Touchable} from 'app/components';
import {useProgramSummary} from 'app/hooks/useProgramSummaries';
import {describeDiskUsage, DiskUsageBar} from 'app/screens/data/DiskUsageBar';
import {useStoredProgram} from 'app/screens/data/useStoredProgram';

/**
 * How full a program's disk is, as a link to the data screen.
 * @param {{programId: string, onPress: () => void}} props
 */
export function DataSummary({programId, onPress}) {
    const {t} = useTranslation('tools');
    const summary = useProgramSummary(programId);
    const dataDisk = useStoredProgram(programId).value?.dataDisk;

    return (
        <>
            <SectionLabel>{t('picker.dataIn', {name: summary?.name})}</SectionLabel>
            <Touchable onPress={onPress}>
                <Card style={styles.card}>
                    <DiskUsageBar dataDisk={dataDisk ?? []} />
                    <View style={styles.row}>
                        <Text variant="caption" color="textSecondary" style={styles.usage}>
                            {dataDisk && t('picker.usage', {count: dataDisk.length, usage: describeDiskUsage(dataDisk, t)})}
                        </Text>
                        <Text variant="smallLabel" color="accent">
                            {t('picker.manage')}
                        </Text>
                    </View>
                </Card>
            </Touchable>
        </>
    );
}

const styles = StyleSheet.create({
    card: {gap: 10, padding: 14},
    row: {flexDirection: 'row', gap: 12},
    usage: {flex: 1},
});
