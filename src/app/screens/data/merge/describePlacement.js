import {groupIntoRanges} from 'core/arrays';
import {isMainEntry} from 'core/assets/assetEntries';
import {listUsageStatements} from 'core/assets/merge/creditComment';
import {EntryIndex} from 'core/machine/Rom';
import {describeEntry} from '../entries/describeEntry';

/** @typedef {import('core/assets/merge/planMerge').Placement} Placement */

function formatRange({first, last}, t) {
    return first === last ? String(first) : t('merge.range', {first, last});
}

/** Characters move as one block, so its ends say enough. Palettes may scatter. */
function formatIndices(entry, indices, t) {
    const ranges = entry.index === EntryIndex.CHARACTERS ? [{first: indices[0], last: indices.at(-1)}] : groupIntoRanges(indices);
    return ranges.map((range) => formatRange(range, t)).join(', ');
}

/**
 * @param {Placement | undefined} placement Undefined for an entry that is not selected.
 * @param {import('i18next').TFunction} t For the `tools` namespace.
 * @returns {string} For example "Become 48 to 67" or "Becomes entry 4".
 */
export function describePlacement(placement, t) {
    if (!placement || placement.newEntryIndex === null) {
        return t(placement ? 'merge.noFreeEntry' : 'merge.skipped');
    }
    const {entry, newEntryIndex, newIndices, approximatedIndices = []} = placement;
    if (!newIndices) {
        return t('merge.entry', {context: isMainEntry(entry) ? 'separate' : undefined, index: newEntryIndex});
    }
    const exactIndices = [...newIndices].filter(([index]) => !approximatedIndices.includes(index)).map(([, newIndex]) => newIndex);
    const text = t('merge.indices', {count: exactIndices.length, indices: formatIndices(entry, exactIndices, t)});
    return approximatedIndices.length > 0 ? t('merge.approximated', {placement: text, count: approximatedIndices.length}) : text;
}

function describeForComment(placement, t) {
    const {entry, newEntryIndex, newIndices} = placement;
    const destination = newIndices ? formatIndices(entry, [...newIndices.values()], t) : t('merge.creditEntry', {index: newEntryIndex});
    const movedPalettes = entry.index === EntryIndex.PALETTES ? [...(newIndices ?? [])].filter(([from, to]) => from !== to) : [];
    const details = [...movedPalettes.map(([from, to]) => t('merge.creditMove', {from, to})), ...listUsageStatements(placement)];
    return [t('merge.creditItem', {title: describeEntry(entry, t).title, placement: destination}), ...details.map((line) => `  ${line}`)];
}

/**
 * @param {{name: string, handle?: string | null}} source
 * @param {Placement[]} placements
 * @param {import('i18next').TFunction} t For the `tools` namespace.
 * @returns {string[]} The lines of the comment that credits `source` and says where its data went and how to use it.
 */
export function buildCreditLines({name, handle}, placements, t) {
    return [t('merge.credit', {context: handle ? 'author' : undefined, name, handle}), ...placements.flatMap((placement) => describeForComment(placement, t))];
}
