import {MAX_DISK_BYTES, MAX_SOURCE_BYTES} from 'core/program/limits';
import {ApiErrorKind} from 'infra/api/ApiError';
import {describeApiError} from 'app/i18n/describeApiError';
import {formatSize} from 'app/i18n/format';

const TEXT_FIELDS = ['title', 'description'];

/**
 * @param {Error | import('infra/api/ApiError').ApiError} error
 * @returns {string[]} The text fields of the Publish form that the server refused.
 */
export function listRejectedFields({fieldErrors = {}}) {
    return TEXT_FIELDS.filter((name) => name in fieldErrors);
}

/**
 * @param {import('i18next').TFunction} t Of any namespace.
 * @returns {string} Says that a program is too large, with the limits.
 */
export function describeSizeLimit(t) {
    return t('gallery:publish.problem.tooLarge', {sourceSize: formatSize(MAX_SOURCE_BYTES), diskSize: formatSize(MAX_DISK_BYTES)});
}

/**
 * @param {Error | import('infra/api/ApiError').ApiError} error
 * @param {number} progress The fraction of the request that was sent.
 * @param {import('i18next').TFunction} t Of any namespace.
 * @returns {string | null} Null if a field or Sign in shows the failure, or if the user cancelled in time.
 */
export function describeUploadError(error, progress, t) {
    switch (error.kind) {
        case ApiErrorKind.UNAUTHORIZED:
            return null;
        case ApiErrorKind.CANCELED:
            return progress < 1 ? null : t('gallery:publish.cancelledLate');
        case ApiErrorKind.INVALID:
            return listRejectedFields(error).length > 0 ? null : t('gallery:publish.problem.rejected');
        case ApiErrorKind.TOO_LARGE:
            return describeSizeLimit(t);
        default:
            return describeApiError(error, t);
    }
}
