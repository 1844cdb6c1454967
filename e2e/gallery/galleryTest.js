import {signIn} from '../support/account';
import {ApiAccount} from '../support/ApiAccount';
import {createServerTest} from '../support/createServerTest';
import {startFakeServer} from '../support/servers';

const SERVER_OPTIONS = {isSeeded: true, environment: {REPORTS_TO_HIDE: 1, REPORTER_MIN_AGE_DAYS: 0}};

/**
 * `test` against a seeded in-memory server that the tests of a worker share. One report hides an item there.
 * - `server` accepts faults, which end with the test.
 * - `createAccount(overrides?)` resolves to an `ApiAccount`, which is deleted with all its content when the test ends.
 * - `author` is such an account, and `item` is `GREETER` as published by it.
 * - `user` is another account. Using this fixture signs `page` in to it.
 */
export const test = createServerTest(() => startFakeServer(SERVER_OPTIONS)).extend({
    async createAccount({server}, provide) {
        const accounts = [];
        await provide(async (overrides) => {
            const account = await ApiAccount.register(server.url, overrides);
            accounts.push(account);
            return account;
        });
        await Promise.all(accounts.map((account) => account.deleteAccount()));
    },

    author: async ({createAccount}, provide) => provide(await createAccount()),

    item: async ({author}, provide) => provide(await author.publishItem()),

    async user({page, createAccount}, provide) {
        const account = await createAccount();
        await signIn(page, account.credentials);
        await provide(account);
    },
});

export {expect} from '../support/test';
