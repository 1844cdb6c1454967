import {useNavigation} from '@react-navigation/native';
import {CircleAlert} from 'lucide-react-native';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {Banner, Button, Card, ListRow, Thumbnail} from 'app/components';
import {describeBasicError} from 'app/i18n/describeBasicError';
import {formatSize} from 'app/i18n/format';
import {describeSizeLimit} from './describeUploadError';

function describeProblem({code, compileError}, t) {
    if (compileError) {
        return t('publish.problem.compileError', {line: compileError.line, cause: describeBasicError(compileError, t).title});
    }
    return code === 'tooLarge' ? describeSizeLimit(t) : t(`publish.problem.${code}`);
}

function ProblemBanner({programId, problem}) {
    const {t} = useTranslation('gallery');
    const navigation = useNavigation();
    const openErrorLine = () => navigation.popTo('Editor', {programRef: {source: 'library', id: programId}, line: problem.compileError.line});
    const action = problem.compileError && {label: t('publish.goToLine'), onPress: openErrorLine};

    return <Banner tone="error" icon={CircleAlert} message={describeProblem(problem, t)} action={action} />;
}

/**
 * The program to publish, with the picture that the gallery will show and any reason why it cannot be published.
 * @param {object} props
 * @param {import('infra/storage/ProgramSummaries').ProgramSummary} props.summary
 * @param {import('./usePublication').Publication} props.publication
 * @param {boolean} props.disabled
 * @param {() => void} props.onChange
 */
export function ChosenProgram({summary, publication: {screenshotUri, problem}, disabled, onChange}) {
    const {t} = useTranslation('gallery');

    return (
        <Card>
            <ListRow
                leading={<Thumbnail uri={screenshotUri ?? summary.thumbnailUri} kind={summary.kind} style={styles.thumbnail} />}
                title={summary.name}
                titleVariant="label"
                subtitle={t('publish.sizes', {sourceSize: formatSize(summary.sourceSize), diskSize: formatSize(summary.diskSize)})}
                trailing={<Button variant="link" size="small" label={t('publish.change')} disabled={disabled} onPress={onChange} />}
            />
            {problem && <ProblemBanner programId={summary.id} problem={problem} />}
        </Card>
    );
}

const styles = StyleSheet.create({
    thumbnail: {width: 70, marginVertical: 2},
});
