import {Mutex} from 'async-mutex';
import {jwtDecode} from 'jwt-decode';
import {Observable} from 'core/Observable';
import {createApiClient, formatBearerToken} from './createApiClient';

/** @typedef {import('./schema').components['schemas']} Schemas */
/** @typedef {{id: string, handle: string}} User */

const EXPIRED_USER_KEY = 'expiredUser.v1';

/** Who is signed in. A refused call rejects with an `ApiError` and changes nothing. No call touches the user's programs. */
export class Session extends Observable {
    /** @type {import('axios').AxiosInstance} Sends this session's token with each request. */
    apiClient;

    #tokenStore;
    #keyValueStore;
    #storageMutex = new Mutex();
    #credentials = null;
    #expiredUser = null;

    /**
     * @param {object} adapters
     * @param {string} adapters.apiBaseUrl
     * @param {import('axios').AxiosAdapter} [adapters.httpAdapter]
     * @param {import('core/ports/tokenStore').TokenStore} adapters.tokenStore
     * @param {import('core/ports/keyValueStore').KeyValueStore} adapters.keyValueStore
     */
    constructor({apiBaseUrl, httpAdapter, tokenStore, keyValueStore}) {
        super();
        this.#tokenStore = tokenStore;
        this.#keyValueStore = keyValueStore;
        this.apiClient = createApiClient({baseUrl: apiBaseUrl, httpAdapter, getToken: () => this.#getValidToken(), onTokenRejected: () => this.#expire()});
    }

    /** Restores the stored session without a request. If it cannot be read, the app starts signed out. */
    async initialize() {
        await Promise.allSettled([this.#restoreCredentials(), this.#restoreExpiredUser()]);
        this.checkExpiry();
    }

    /** @returns {User | null} The same object until the user changes. */
    getUser = () => this.#credentials?.user ?? null;

    /** @returns {User | null} The user whose sign-in expired, until someone signs in or `signOut` is called. */
    getExpiredUser = () => (this.#credentials ? null : this.#expiredUser);

    /** Signs out if the token has expired. Each request does this too. */
    checkExpiry() {
        if (this.#credentials !== null && this.#credentials.expiresAtMs <= Date.now()) {
            this.#expire();
        }
    }

    /**
     * @param {Schemas['Registration']} registration
     * @returns {Promise<User>}
     */
    register({handle, password}) {
        return this.#requestToken('/auth/register', {handle, password});
    }

    /**
     * @param {Schemas['Credentials']} credentials
     * @returns {Promise<User>}
     */
    signIn({handle, password}) {
        return this.#requestToken('/auth/login', {handle, password});
    }

    /** Signs out at once, also offline. The server revokes the token if it can be reached. */
    async signOut() {
        if (this.#credentials !== null) {
            this.apiClient.post('/auth/logout', undefined, {headers: {Authorization: formatBearerToken(this.#credentials.token)}}).catch(() => {});
        }
        await this.#clearCredentials(null);
    }

    /** @param {Schemas['PasswordChange']} passwords The server signs out the user's other devices. */
    async changePassword({currentPassword, newPassword}) {
        await this.apiClient.put('/me/password', {currentPassword, newPassword});
    }

    /** @param {Schemas['AccountDeletion']} confirmation */
    async deleteAccount({password}) {
        await this.apiClient.delete('/me', {data: {password}});
        await this.#clearCredentials(null);
    }

    async #restoreCredentials() {
        const storedToken = await this.#tokenStore.loadToken();
        if (storedToken !== null) {
            this.#setCredentials(storedToken);
        }
    }

    async #restoreExpiredUser() {
        this.#expiredUser = JSON.parse(await this.#keyValueStore.getItem(EXPIRED_USER_KEY));
    }

    #setCredentials({handle, token}) {
        const {sub, exp} = jwtDecode(token);
        this.#credentials = {token, expiresAtMs: exp * 1000, user: {id: sub, handle}};
    }

    async #requestToken(path, body) {
        /** @type {{data: Schemas['Session']}} */
        const {data} = await this.apiClient.post(path, body);
        const storedToken = {handle: data.profile.handle, token: data.token};
        await this.#storageMutex.runExclusive(() => this.#tokenStore.saveToken(storedToken));
        this.#setCredentials(storedToken);
        this.notifyListeners();
        return this.getUser();
    }

    #getValidToken() {
        this.checkExpiry();
        return this.#credentials?.token ?? null;
    }

    #expire() {
        // If the stores fail, the stale token is found to be invalid again at the next start.
        this.#clearCredentials(this.getUser()).catch(() => {});
    }

    #clearCredentials(expiredUser) {
        this.#credentials = null;
        this.#expiredUser = expiredUser;
        this.notifyListeners();
        return this.#storageMutex.runExclusive(async () => {
            await this.#tokenStore.clearToken();
            await this.#keyValueStore.setItem(EXPIRED_USER_KEY, JSON.stringify(expiredUser));
        });
    }
}
