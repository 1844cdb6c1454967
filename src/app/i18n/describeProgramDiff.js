/**
 * @param {import('core/program/programDiff').ProgramDiff} diff
 * @param {import('i18next').TFunction} t
 * @returns {string[]} What differs, for example ["3 lines", "the palettes"].
 */
export function listDiffParts(diff, t) {
    const entryTypes = [...new Set(diff.entries.map(({type}) => type))];
    return [
        diff.changedLineCount > 0 && t('common:diff.lines', {count: diff.changedLineCount}),
        ...entryTypes.map((type) => t(`common:diff.entry.${type}`)),
        diff.isNameChanged && t('common:diff.name'),
        diff.isKindChanged && t('common:diff.kind'),
        diff.isThumbnailChanged && t('common:diff.thumbnail'),
    ].filter(Boolean);
}

/**
 * Hermes has no `Intl.ListFormat`.
 * @param {string[]} parts At least one.
 * @param {import('i18next').TFunction} t
 * @returns {string} For example "a, b and c".
 */
export function joinParts(parts, t) {
    return parts.length === 1 ? parts[0] : t('common:list', {start: parts.slice(0, -1).join(', '), end: parts.at(-1)});
}
