const MAX_QUOTED_LENGTH = 80;

function formatParameter(value, t) {
    if (Array.isArray(value)) {
        return value.map((text) => t('basicErrors:quoted', {text})).join(t('basicErrors:alternativeSeparator'));
    }
    return typeof value === 'string' && value.length > MAX_QUOTED_LENGTH ? `${value.slice(0, MAX_QUOTED_LENGTH)}…` : value;
}

/**
 * The parameters `context` and `count` select a variant of a message, as they always do in i18next.
 * @param {Pick<import('core/basic/BasicError').BasicError, 'code' | 'parameters' | 'suggestion'>} error
 * @param {import('i18next').TFunction} t Of any namespace.
 * @returns {{title: string, hint: string}} What happened, without a line number or a full stop, and what to do next.
 */
export function describeBasicError({code, parameters = {}, suggestion}, t) {
    const values = Object.fromEntries(Object.entries(parameters).map(([name, value]) => [name, formatParameter(value, t)]));
    return {
        title: t(`basicErrors:${code}.title`, values),
        hint: suggestion ? t('basicErrors:didYouMean', {suggestion: formatParameter(suggestion, t)}) : t(`basicErrors:${code}.hint`, values),
    };
}
