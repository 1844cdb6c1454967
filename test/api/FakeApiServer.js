import {v4 as createUuid} from 'uuid';
import {FakeSyncAccount} from 'test/sync/FakeSyncAccount';
import {buildErrorResponse} from './createFakeHttpAdapter';

/** How long a token from the fake server is valid. */
export const TOKEN_LIFETIME_SECONDS = 90 * 24 * 60 * 60;

/** The server's account and sync routes, in process, for Jest. A test adds or overrides a route with `addRoute`. */
export class FakeApiServer {
    /** @type {import('./createFakeHttpAdapter').FakeRequest[]} */
    requests = [];
    accountsByHandle = new Map();
    accountsByToken = new Map();

    #routes = [];

    constructor() {
        this.addRoute('POST', /^\/auth\/register$/, ({body}) => this.#registerAccount(body));
        this.addRoute('POST', /^\/auth\/login$/, ({body}) => this.#logIn(body));
        this.#addAccountRoute('POST', /^\/auth\/logout$/, ({token}) => this.#revokeToken(token));
        this.#addAccountRoute('PUT', /^\/me\/password$/, ({account, body}) => this.#changePassword(account, body));
        this.#addAccountRoute('DELETE', /^\/me$/, ({account, body, token}) => this.#deleteAccount(account, body, token));
        this.#addAccountRoute('GET', /^\/sync$/, ({account, params}) => account.sync.listChanges(params.since));
        this.#addAccountRoute('PUT', /^\/programs\/(.+)$/, ({account, body}, id) => account.sync.putProgram(id, body));
        this.#addAccountRoute('DELETE', /^\/programs\/(.+)$/, ({account, params}, id) => account.sync.deleteProgram(id, params.baseRevision));
    }

    /**
     * @param {string} method
     * @param {RegExp} pathPattern
     * @param {Function} handler Takes the request with its `account`, then the pattern's groups. If it returns nothing, an earlier route answers.
     * @returns {() => void} Removes the route.
     */
    addRoute(method, pathPattern, handler) {
        const route = {method, pathPattern, handler};
        this.#routes = [route, ...this.#routes];
        return () => {
            this.#routes = this.#routes.filter((candidate) => candidate !== route);
        };
    }

    /** @param {import('./createFakeHttpAdapter').FakeRequest} request */
    async handleRequest(request) {
        this.requests.push(request);
        for (const {method, pathPattern, handler} of this.#routes) {
            const match = method === request.method && pathPattern.exec(request.path);
            const response = match && (await handler({...request, account: this.accountsByToken.get(request.token)}, ...match.slice(1)));
            if (response) {
                return response;
            }
        }
        return buildErrorResponse(404, 'not_found');
    }

    #addAccountRoute(method, pathPattern, handler) {
        this.addRoute(method, pathPattern, (request, ...groups) => (request.account ? handler(request, ...groups) : buildErrorResponse(401, 'unauthorized')));
    }

    #registerAccount({handle, password}) {
        if (this.accountsByHandle.has(handle)) {
            return buildErrorResponse(409, 'handle_taken');
        }
        this.accountsByHandle.set(handle, {userId: createUuid(), handle, password, sync: new FakeSyncAccount()});
        return {...this.#logIn({handle, password}), status: 201};
    }

    #logIn({handle, password}) {
        const account = this.accountsByHandle.get(handle);
        if (account?.password !== password) {
            return buildErrorResponse(401, 'invalid_credentials');
        }
        const claims = {sub: account.userId, exp: Math.floor(Date.now() / 1000) + TOKEN_LIFETIME_SECONDS, jti: createUuid()};
        const token = `header.${Buffer.from(JSON.stringify(claims)).toString('base64url')}.signature`;
        this.accountsByToken.set(token, account);
        return {data: {token, profile: {userId: account.userId, handle}}};
    }

    #revokeToken(token) {
        this.accountsByToken.delete(token);
        return {status: 204};
    }

    #changePassword(account, {currentPassword, newPassword}) {
        if (currentPassword !== account.password) {
            return buildErrorResponse(403, 'wrong_password');
        }
        account.password = newPassword;
        return {status: 204};
    }

    #deleteAccount(account, {password}, token) {
        if (password !== account.password) {
            return buildErrorResponse(403, 'wrong_password');
        }
        this.accountsByHandle.delete(account.handle);
        return this.#revokeToken(token);
    }
}
