import axios from 'axios';
import {ApiError} from './ApiError';

const REQUEST_TIMEOUT_MS = 15000;

/**
 * @param {string} token
 * @returns {string} The value of the Authorization header.
 */
export function formatBearerToken(token) {
    return `Bearer ${token}`;
}

/**
 * Creates the app's only HTTP client. A failed request rejects with an `ApiError`.
 * @param {object} options
 * @param {string} options.baseUrl Every request goes here, even one with an absolute URL, so the token never reaches another host.
 * @param {import('axios').AxiosAdapter} [options.httpAdapter] The transport; XMLHttpRequest by default.
 * @param {() => string | null} options.getToken
 * @param {() => void} options.onTokenRejected Called when the server answers 401 to the token that is still current.
 * @returns {import('axios').AxiosInstance}
 */
export function createApiClient({baseUrl, httpAdapter, getToken, onTokenRejected}) {
    const client = axios.create({
        baseURL: baseUrl,
        allowAbsoluteUrls: false,
        adapter: httpAdapter,
        timeout: REQUEST_TIMEOUT_MS,
        transitional: {clarifyTimeoutError: true},
    });

    client.interceptors.request.use((config) => {
        const token = getToken();
        if (token !== null && !config.headers.has('Authorization')) {
            config.headers.set('Authorization', formatBearerToken(token));
        }
        return config;
    });

    client.interceptors.response.use(null, (error) => {
        const isTokenRejected = error.response?.status === 401 && error.response.data?.code !== 'invalid_credentials';
        if (isTokenRejected && error.config.headers.get('Authorization') === formatBearerToken(getToken())) {
            onTokenRejected();
        }
        throw axios.isAxiosError(error) ? new ApiError(error) : error;
    });

    return client;
}
