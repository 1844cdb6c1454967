import axios from 'axios';
import {encodeArchive} from 'core/program/archive';
import {buildCredentials} from 'test/api/buildCredentials';
import {readExample} from './library';

/** A small program to publish or to import. */
export const GREETER = {name: 'Greeter', kind: 'game', sourceCode: 'PRINT "HELLO"', dataDisk: []};

/** An account that acts through the server's API, as another user's app would. */
export class ApiAccount {
    /**
     * @param {string} serverUrl
     * @param {{handle?: string}} [overrides] The credentials are random by default.
     * @returns {Promise<ApiAccount>}
     */
    static register(serverUrl, overrides) {
        return ApiAccount.#requestToken(serverUrl, '/auth/register', {...buildCredentials(), ...overrides});
    }

    /**
     * @param {string} serverUrl
     * @param {{handle: string, password: string}} credentials
     * @returns {Promise<ApiAccount>}
     */
    static signIn(serverUrl, credentials) {
        return ApiAccount.#requestToken(serverUrl, '/auth/login', credentials);
    }

    static async #requestToken(serverUrl, path, credentials) {
        const client = axios.create({baseURL: serverUrl, proxy: false});
        const {token} = (await client.post(path, credentials)).data;
        client.defaults.headers.Authorization = `Bearer ${token}`;
        return new ApiAccount(client, credentials, token);
    }

    constructor(client, credentials, token) {
        this.client = client;
        this.credentials = credentials;
        this.handle = credentials.handle;
        this.token = token;
    }

    /** Publishes `GREETER` with `fields` changed, and resolves to the item's summary. */
    async publishItem(fields) {
        const program = {...GREETER, thumbnail: readExample('the-lighthouse').thumbnail, ...fields};
        const {name, title = name, description = '', kind} = program;
        const form = axios.toFormData({title, description, kind, archive: new Blob([encodeArchive(program)])}, new FormData());
        return (await this.client.post('/items', form)).data;
    }

    async getItem(itemId) {
        return (await this.client.get(`/items/${itemId}`)).data;
    }

    async listOwnItems() {
        return (await this.client.get('/me/items')).data.items;
    }

    deleteItem(itemId) {
        return this.client.delete(`/items/${itemId}`);
    }

    likeItem(itemId) {
        return this.client.post(`/items/${itemId}/like`);
    }

    reportItem(itemId) {
        return this.client.post(`/items/${itemId}/report`, {reason: 'spam'});
    }

    addComment(itemId, body) {
        return this.client.post(`/items/${itemId}/comments`, {body});
    }

    /** Removes the account with its items, likes and comments. It does nothing if a test has revoked the token. */
    deleteAccount() {
        return this.client.delete('/me', {data: this.credentials, validateStatus: (status) => [204, 401].includes(status)});
    }
}
