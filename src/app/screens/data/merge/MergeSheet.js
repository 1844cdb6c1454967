import {Rows3} from 'lucide-react-native';
import {useMemo} from 'react';
import {useTranslation} from 'react-i18next';
import {appendComment} from 'core/assets/merge/creditComment';
import {planMerge} from 'core/assets/merge/planMerge';
import {listDrawnBands} from 'core/assets/merge/sheetBands';
import {EntryIndex} from 'core/machine/Rom';
import {ProgramFileError, ProgramFileErrorCode} from 'core/program/ProgramFileError';
import {Button, FieldError, ListCard, ListRow, Sheet, Text} from 'app/components';
import {useSheetState} from 'app/hooks/useSheetState';
import {formatSize} from 'app/i18n/format';
import {useDiskUpdater} from '../useDiskUpdater';
import {BandsSheet} from './BandsSheet';
import {buildCreditLines} from './describePlacement';
import {PlacementRow} from './PlacementRow';
import {useMergeSelection} from './useMergeSelection';

function describeProblem({placements, excessBytes}, t) {
    if (placements.some(({newEntryIndex}) => newEntryIndex === null)) {
        return t('merge.tooManyEntries');
    }
    return excessBytes > 0 ? t('merge.tooLarge', {size: formatSize(excessBytes)}) : null;
}

/**
 * Shows where each entry of `source` would go in `target`, and adds the selected ones.
 * @param {object} props
 * @param {import('./mergeSource').MergeSource} props.source
 * @param {{id?: string, name: string, kind: string, sourceCode: string, dataDisk: object[]}} props.target Without an `id`, it is created.
 * @param {boolean} props.visible
 * @param {() => void} props.onClose
 * @param {(program: object) => void} props.onAdded
 */
export function MergeSheet({source, target, visible, onClose, onAdded}) {
    const {t} = useTranslation('tools');
    const {updateDisk, isUpdating} = useDiskUpdater();
    const bandsSheet = useSheetState();
    const {chosenSource, entryIndices, entrySelection, bandSelection, selectAll} = useMergeSelection(source);
    const plan = useMemo(() => planMerge(target, chosenSource, entryIndices), [chosenSource, entryIndices, target]);
    const problem = describeProblem(plan, t);
    const title = t('merge.title', {name: target.name});
    const canChooseBands = entryIndices.includes(EntryIndex.CHARACTERS) && listDrawnBands(source.dataDisk).length > 1;

    // A download may have changed the program since `plan` was made.
    function buildChange(program) {
        const {dataDisk, placements, canApply} = planMerge(program, chosenSource, entryIndices);
        if (!canApply) {
            throw new ProgramFileError(ProgramFileErrorCode.DISK_TOO_LARGE);
        }
        return {dataDisk, sourceCode: appendComment(program.sourceCode, buildCreditLines(source, placements, t))};
    }

    async function addEntries() {
        const program = await updateDisk(target, buildChange);
        if (program) {
            onClose();
            onAdded(program);
        }
    }

    const footer = (
        <>
            {problem && <FieldError>{problem}</FieldError>}
            <Button label={title} disabled={!plan.canApply} isBusy={isUpdating} onPress={visible ? addEntries : undefined} />
        </>
    );

    return (
        <>
            <Sheet title={title} message={t('merge.message', {name: target.name})} visible={visible} footer={footer} onClose={onClose} onClosed={selectAll}>
                <ListCard>
                    {chosenSource.dataDisk.map((entry) => (
                        <PlacementRow
                            key={entry.index}
                            dataDisk={chosenSource.dataDisk}
                            entry={entry}
                            placement={plan.placements.find((placement) => placement.entry === entry)}
                            onChange={(isSelected) => entrySelection.setSelected(entry.index, isSelected)}
                        />
                    ))}
                    {canChooseBands && <ListRow icon={Rows3} title={t('merge.chooseSome')} onPress={() => bandsSheet.open()} />}
                </ListCard>
                {Boolean(source.note) && (
                    <Text variant="caption" color="textSecondary">
                        {source.note}
                    </Text>
                )}
            </Sheet>
            <BandsSheet dataDisk={source.dataDisk} selection={bandSelection} visible={bandsSheet.visible} onClose={bandsSheet.close} />
        </>
    );
}
