import {ImagePlus} from 'lucide-react-native';
import {useRef} from 'react';
import {useTranslation} from 'react-i18next';
import {ListCard, ListRow, SectionLabel, Sheet} from 'app/components';
import {listBuiltInPrograms} from 'app/content/builtInPrograms';
import {useSheetState} from 'app/hooks/useSheetState';
import {useToast} from 'app/providers/ToastProvider';
import {IconTile} from '../entries/EntryTile';
import {LibraryProgramList} from '../LibraryProgramList';
import {PictureErrorSheet} from '../picture/PictureErrorSheet';
import {readPictureSource} from '../picture/readPictureSource';
import {usePicturePicker} from '../picture/usePicturePicker';
import {ProgramRow} from '../ProgramRow';
import {MergeSheet} from './MergeSheet';
import {buildMergeSource} from './mergeSource';
import {useProgramReader} from './useProgramReader';

function BuiltInSources({onSelect}) {
    const {t} = useTranslation('tools');
    const examples = listBuiltInPrograms('examples');
    const isPack = ({kind}) => kind === 'asset';

    return (
        <>
            <SectionLabel>{t('add.builtIn')}</SectionLabel>
            <ListCard>
                {[...examples.filter(isPack), ...examples.filter((example) => !isPack(example))].map((example) => (
                    <ProgramRow key={example.id} summary={example} subtitle={example.summary} onPress={() => onSelect({source: 'builtIn', id: example.id})} />
                ))}
            </ListCard>
        </>
    );
}

/**
 * Asks for a picture, a pack or another program, and adds its data to `program`. Keep it mounted: its other sheets open after `onClose`.
 * @param {{program: import('core/program/program').Program, visible: boolean, onClose: () => void}} props
 */
export function AddDataFlow({program, visible, onClose}) {
    const {t} = useTranslation('tools');
    const {showToast} = useToast();
    const readProgram = useProgramReader();
    const mergeSheet = useSheetState();
    const {pickPicture, errorSheet} = usePicturePicker();
    const isPictureChosenRef = useRef(false);

    // The sheet keeps this `program`, so its numbers do not change while it slides out after the merge.
    const openMergeSheet = (source) => mergeSheet.open({source, target: program});

    function selectProgram(programRef) {
        onClose();
        readProgram(programRef, (sourceProgram) => openMergeSheet(buildMergeSource(sourceProgram)));
    }

    function selectPicture() {
        isPictureChosenRef.current = true;
        onClose();
    }

    function pickChosenPicture() {
        if (isPictureChosenRef.current) {
            isPictureChosenRef.current = false;
            pickPicture((file) => openMergeSheet(readPictureSource(file, program, t)));
        }
    }

    return (
        <>
            <Sheet title={t('add.sourceTitle')} visible={visible} onClose={onClose} onClosed={pickChosenPicture}>
                <ListCard>
                    <ListRow
                        titleVariant="label"
                        title={t('add.picture')}
                        subtitle={t('add.pictureHint')}
                        leading={<IconTile icon={ImagePlus} />}
                        onPress={selectPicture}
                    />
                </ListCard>
                <LibraryProgramList label={t('add.library')} isEligible={({id, diskSize}) => id !== program.id && diskSize > 0} onSelect={selectProgram} />
                <BuiltInSources onSelect={selectProgram} />
            </Sheet>
            {mergeSheet.value && (
                <MergeSheet
                    {...mergeSheet.value}
                    visible={mergeSheet.visible}
                    onClose={mergeSheet.close}
                    onAdded={({name}) => showToast(t('merge.done', {name}))}
                />
            )}
            <PictureErrorSheet state={errorSheet} />
        </>
    );
}
