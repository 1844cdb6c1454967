import {summarizeEntry} from 'core/assets/entrySummary';
import {formatSize} from 'app/i18n/format';

function describeSound({songCount, effectCount}, t) {
    const parts = [songCount > 0 && t('entry.content.songs', {count: songCount}), effectCount > 0 && t('entry.content.effects', {count: effectCount})];
    return parts.filter(Boolean).join(', ') || t('entry.content.silent');
}

/**
 * @param {import('core/program/dataDisk').RomEntry} entry
 * @param {import('i18next').TFunction} t For the `tools` namespace.
 * @returns {{title: string, content: string, details: string, isPlayable: boolean}} For example "Level 1 map" and "64 × 16 cells".
 *     `details` is `content` and a second line with the index and the size.
 */
export function describeEntry(entry, t) {
    const summary = summarizeEntry(entry);
    const {type, name} = summary;
    const content = type === 'sound' ? describeSound(summary, t) : t(`entry.content.${type}`, summary);
    return {
        title: t(`entry.title.${type}`, {context: name && 'named', name: name.slice(0, 1) + name.slice(1).toLowerCase()}),
        content,
        details: t('entry.details', {content, index: entry.index, size: formatSize(entry.bytes.length)}),
        isPlayable: summary.songCount > 0 || summary.effectCount > 0,
    };
}
