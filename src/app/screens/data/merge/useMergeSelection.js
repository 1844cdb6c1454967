import {useMemo, useState} from 'react';
import {omitBands} from 'core/assets/merge/sheetBands';

/**
 * A list of check boxes that start ticked.
 * @typedef {object} Selection
 * @property {number[]} omittedIndices
 * @property {(index: number, isSelected: boolean) => void} setSelected
 * @property {() => void} selectAll
 */

function useSelection() {
    const [omittedIndices, setOmittedIndices] = useState([]);

    return {
        omittedIndices,
        setSelected: (index, isSelected) => setOmittedIndices(isSelected ? omittedIndices.filter((other) => other !== index) : [...omittedIndices, index]),
        selectAll: () => setOmittedIndices([]),
    };
}

/**
 * Which entries of `source`, and which bands of its characters, the user wants.
 * @param {import('./mergeSource').MergeSource} source
 * @returns {{chosenSource: object, entryIndices: number[], entrySelection: Selection, bandSelection: Selection, selectAll: () => void}}
 *     `chosenSource` and `entryIndices` are the arguments for `planMerge`.
 */
export function useMergeSelection({name, dataDisk}) {
    const entrySelection = useSelection();
    const bandSelection = useSelection();
    const omittedEntries = entrySelection.omittedIndices;
    const omittedBands = bandSelection.omittedIndices;
    const chosenSource = useMemo(() => ({name, dataDisk: omitBands(dataDisk, omittedBands)}), [dataDisk, name, omittedBands]);
    const entryIndices = useMemo(() => dataDisk.map(({index}) => index).filter((index) => !omittedEntries.includes(index)), [dataDisk, omittedEntries]);

    function selectAll() {
        entrySelection.selectAll();
        bandSelection.selectAll();
    }

    return {chosenSource, entryIndices, entrySelection, bandSelection, selectAll};
}
