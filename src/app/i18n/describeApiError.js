/**
 * @param {Error | import('infra/api/ApiError').ApiError} error
 * @param {import('i18next').TFunction} t Of any namespace.
 * @returns {string} Why a request failed and what to do next, for a failure that no field of a form explains.
 */
export function describeApiError({kind, retryAfterSeconds}, t) {
    const minuteCount = Math.ceil((retryAfterSeconds ?? 60) / 60);
    return t([`account:apiError.${kind}`, 'account:apiError.unknown'], {count: minuteCount});
}
