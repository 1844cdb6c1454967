import {useNavigation} from '@react-navigation/native';
import {Gamepad2} from 'lucide-react-native';
import {useTranslation} from 'react-i18next';
import {FlatList, StyleSheet} from 'react-native';
import {Button, Card, ListRow, ScrollContent, SectionLabel, Sheet, StateView, Thumbnail} from 'app/components';
import {useProgramSummaries} from 'app/hooks/useProgramSummaries';
import {formatRelativeDate} from 'app/i18n/format';

function ProgramRow({summary, onPick}) {
    const {t} = useTranslation('gallery');
    const details = {kind: t(`common:kind.${summary.kind}`), date: formatRelativeDate(summary.modifiedAt)};

    return (
        <Card>
            <ListRow
                leading={<Thumbnail uri={summary.thumbnailUri} kind={summary.kind} style={styles.thumbnail} />}
                title={summary.name}
                titleVariant="label"
                subtitle={t(summary.publishedItemId ? 'publish.publishedDetails' : 'publish.programDetails', details)}
                onPress={() => onPick(summary.id)}
            />
        </Card>
    );
}

function useProgramListProps(onPick) {
    return {
        data: useProgramSummaries().filter(({isDamaged}) => !isDamaged),
        renderItem: ({item}) => <ProgramRow summary={item} onPick={onPick} />,
    };
}

/**
 * The Library's programs, as the first step of Publish.
 * @param {{onPick: (programId: string) => void}} props
 */
export function ProgramPicker({onPick}) {
    const {t} = useTranslation('gallery');
    const navigation = useNavigation();
    const listProps = useProgramListProps(onPick);

    if (listProps.data.length > 0) {
        return <ScrollContent as={FlatList} ListHeaderComponent={<SectionLabel>{t('publish.choose')}</SectionLabel>} {...listProps} />;
    }
    return (
        <ScrollContent>
            <StateView icon={Gamepad2} title={t('publish.emptyTitle')} message={t('publish.emptyMessage')}>
                <Button label={t('publish.openLibrary')} onPress={() => navigation.popTo('Library')} />
            </StateView>
        </ScrollContent>
    );
}

/**
 * The Library's programs in a sheet, to change the choice.
 * @param {{visible: boolean, onPick: (programId: string) => void, onClose: () => void}} props
 */
export function ProgramPickerSheet({visible, onPick, onClose}) {
    const {t} = useTranslation('gallery');
    const listProps = useProgramListProps((programId) => {
        onPick(programId);
        onClose();
    });

    return (
        <Sheet title={t('publish.choose')} isScrollable={false} visible={visible} onClose={onClose}>
            <FlatList contentContainerStyle={styles.rows} {...listProps} />
        </Sheet>
    );
}

const styles = StyleSheet.create({
    thumbnail: {width: 60},
    rows: {gap: 8},
});
