import {AxiosError} from 'axios';

/** @typedef {import('./schema').components['schemas']['ErrorBody']} ErrorBody */

/** The classes of failure that callers tell apart. */
export const ApiErrorKind = Object.freeze({
    UNREACHABLE: 'unreachable',
    TIMEOUT: 'timeout',
    CANCELED: 'canceled',
    UNAUTHORIZED: 'unauthorized',
    FORBIDDEN: 'forbidden',
    NOT_FOUND: 'notFound',
    CONFLICT: 'conflict',
    TOO_LARGE: 'tooLarge',
    INVALID: 'invalid',
    RATE_LIMITED: 'rateLimited',
    SERVER: 'server',
});

const KIND_BY_STATUS = {
    401: ApiErrorKind.UNAUTHORIZED,
    403: ApiErrorKind.FORBIDDEN,
    404: ApiErrorKind.NOT_FOUND,
    409: ApiErrorKind.CONFLICT,
    413: ApiErrorKind.TOO_LARGE,
    422: ApiErrorKind.INVALID,
    429: ApiErrorKind.RATE_LIMITED,
};

const KIND_BY_AXIOS_CODE = {
    [AxiosError.ETIMEDOUT]: ApiErrorKind.TIMEOUT,
    [AxiosError.ERR_CANCELED]: ApiErrorKind.CANCELED,
};

function getErrorKind({response, code}) {
    return response ? (KIND_BY_STATUS[response.status] ?? ApiErrorKind.SERVER) : (KIND_BY_AXIOS_CODE[code] ?? ApiErrorKind.UNREACHABLE);
}

/** A failed request. It holds neither the request's body nor its token, so it is safe to log. */
export class ApiError extends Error {
    /** @param {AxiosError<ErrorBody>} axiosError */
    constructor(axiosError) {
        const {response} = axiosError;
        super(response?.data?.message ?? axiosError.message);
        this.name = 'ApiError';
        /** @type {string} An `ApiErrorKind`. */
        this.kind = getErrorKind(axiosError);
        /** @type {ErrorBody | null} */
        this.body = response?.data ?? null;
        /** @type {ErrorBody['code'] | null} The server's reason, such as 'handle_taken'. */
        this.code = this.body?.code ?? null;
        /** @type {Record<string, string>} For kind 'invalid', the error code of each field, such as `{title: 'string_too_long'}`. */
        this.fieldErrors = Object.fromEntries((this.body?.fields ?? []).map(({field, code}) => [field, code]));
        /** @type {number | null} */
        this.retryAfterSeconds = Number(response?.headers['retry-after']) || null;
    }
}
