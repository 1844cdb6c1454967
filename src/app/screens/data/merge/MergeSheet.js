import {useMemo, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {appendComment} from 'core/assets/merge/creditComment';
import {planMerge} from 'core/assets/merge/planMerge';
import {ProgramFileError, ProgramFileErrorCode} from 'core/program/ProgramFileError';
import {Button, FieldError, ListCard, Sheet, Text} from 'app/components';
import {formatSize} from 'app/i18n/format';
import {useDiskUpdater} from '../useDiskUpdater';
import {buildCreditLines} from './describePlacement';
import {PlacementRow} from './PlacementRow';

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
    const [skippedIndices, setSkippedIndices] = useState([]);
    const entryIndices = useMemo(() => source.dataDisk.map(({index}) => index).filter((index) => !skippedIndices.includes(index)), [skippedIndices, source]);
    const plan = useMemo(() => planMerge(target, source, entryIndices), [entryIndices, source, target]);
    const problem = describeProblem(plan, t);
    const title = t('merge.title', {name: target.name});

    // A download may have changed the program since `plan` was made.
    function buildChange(program) {
        const {dataDisk, placements, canApply} = planMerge(program, source, entryIndices);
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

    function selectEntry({index}, isSelected) {
        setSkippedIndices(isSelected ? skippedIndices.filter((skippedIndex) => skippedIndex !== index) : [...skippedIndices, index]);
    }

    const footer = (
        <>
            {problem && <FieldError>{problem}</FieldError>}
            <Button label={title} disabled={!plan.canApply} isBusy={isUpdating} onPress={visible ? addEntries : undefined} />
        </>
    );

    return (
        <Sheet
            title={title}
            message={t('merge.message', {name: target.name})}
            visible={visible}
            footer={footer}
            onClose={onClose}
            onClosed={() => setSkippedIndices([])}>
            <ListCard>
                {source.dataDisk.map((entry) => (
                    <PlacementRow
                        key={entry.index}
                        dataDisk={source.dataDisk}
                        entry={entry}
                        placement={plan.placements.find((placement) => placement.entry === entry)}
                        onChange={(isSelected) => selectEntry(entry, isSelected)}
                    />
                ))}
            </ListCard>
            {Boolean(source.note) && (
                <Text variant="caption" color="textSecondary">
                    {source.note}
                </Text>
            )}
        </Sheet>
    );
}
