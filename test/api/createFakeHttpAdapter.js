import {AxiosError} from 'axios';

/** @typedef {{method: string, path: string, params: object, body: *, token: string | undefined}} FakeRequest */
/** @typedef {{status?: number, data?: *, headers?: object}} FakeResponse */

/**
 * @param {number} status
 * @param {string} code The server's error code.
 * @param {object} [details] More properties of the body.
 * @returns {FakeResponse}
 */
export function buildErrorResponse(status, code, details) {
    return {status, data: {code, message: code, fields: [], ...details}};
}

/** @returns {AxiosError} What a transport throws when no response arrives. */
export function createNetworkError() {
    return new AxiosError('Network Error', AxiosError.ERR_NETWORK);
}

/**
 * @param {(request: FakeRequest) => FakeResponse | Promise<FakeResponse>} handleRequest
 * @returns {import('axios').AxiosAdapter} A transport that passes bodies through JSON, as a real one does.
 */
export function createFakeHttpAdapter(handleRequest) {
    return async (config) => {
        const {
            status = 200,
            data,
            headers = {},
        } = await handleRequest({
            method: config.method.toUpperCase(),
            path: config.url,
            params: config.params ?? {},
            body: typeof config.data === 'string' ? JSON.parse(config.data) : config.data,
            token: config.headers.get('Authorization')?.replace('Bearer ', ''),
        });
        const response = {status, data: JSON.stringify(data), headers, config};
        if (!config.validateStatus(status)) {
            throw new AxiosError(`Request failed with status code ${status}`, AxiosError.ERR_BAD_RESPONSE, config, null, response);
        }
        return response;
    };
}
