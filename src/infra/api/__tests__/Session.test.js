import {buildCredentials} from 'test/api/buildCredentials';
import {createFakeApiAdapters} from 'test/api/createFakeApiAdapters';
import {buildErrorResponse} from 'test/api/createFakeHttpAdapter';
import {TOKEN_LIFETIME_SECONDS} from 'test/api/FakeApiServer';
import {createFakeStorageAdapters} from 'test/storage/createFakeStorageAdapters';
import {Session} from '../Session';

const CREDENTIALS = buildCredentials();

let adapters;
let session;
let user;

async function restartSession() {
    session = new Session(adapters);
    await session.initialize();
}

beforeEach(async () => {
    jest.useFakeTimers();
    adapters = {...createFakeStorageAdapters(), ...createFakeApiAdapters()};
    await restartSession();
    user = await session.register(CREDENTIALS);
});

it('stays signed in through an offline restart', async () => {
    adapters.network.setOnline(false);

    await restartSession();

    expect(session.getUser()).toEqual({id: adapters.apiServer.accountsByHandle.get(CREDENTIALS.handle).userId, handle: CREDENTIALS.handle});
});

it('starts signed out if the stored token is malformed', async () => {
    adapters.tokenStore.storedToken.token = 'malformed';

    await restartSession();

    expect(session.getUser()).toBeNull();
});

it('revokes the token when signing out', async () => {
    await session.signOut();
    await jest.advanceTimersByTimeAsync(0);

    expect(adapters.apiServer.accountsByToken.size).toBe(0);
});

it('signs out offline, without counting it as an expiry', async () => {
    adapters.network.setOnline(false);

    await session.signOut();
    await restartSession();

    expect([session.getUser(), session.getExpiredUser()]).toEqual([null, null]);
});

it('sends no expired token', async () => {
    jest.advanceTimersByTime(TOKEN_LIFETIME_SECONDS * 1000);

    await Promise.allSettled([session.apiClient.get('/items')]);

    expect(adapters.apiServer.requests.at(-1).token).toBeUndefined();
});

it.each([
    ['its expiry', () => jest.advanceTimersByTime(TOKEN_LIFETIME_SECONDS * 1000)],
    ['a 401', () => adapters.apiServer.accountsByToken.clear()],
])('drops the token after %s, and remembers whose it was', async (_, invalidateToken) => {
    invalidateToken();
    await Promise.allSettled([session.apiClient.get('/sync')]);
    await jest.advanceTimersByTimeAsync(0);

    await restartSession();

    expect([session.getUser(), session.getExpiredUser(), adapters.tokenStore.storedToken]).toEqual([null, user, null]);
});

it('ignores a late 401 for an earlier token', async () => {
    adapters.apiServer.addRoute('GET', /items/, async () => {
        await session.signIn(CREDENTIALS);
        return buildErrorResponse(401, 'unauthorized');
    });

    await Promise.allSettled([session.apiClient.get('/items')]);

    expect(session.getUser()).toEqual(user);
});

it.each([
    ['signIn', {handle: CREDENTIALS.handle, password: 'wrong'}, 'invalid_credentials'],
    ['register', CREDENTIALS, 'handle_taken'],
    ['changePassword', {currentPassword: 'wrong', newPassword: 'new password'}, 'wrong_password'],
    ['deleteAccount', {password: 'wrong'}, 'wrong_password'],
])('changes nothing when %s is refused', async (methodName, argument, code) => {
    await expect(session[methodName](argument)).rejects.toMatchObject({code});

    expect(session.getUser()).toBe(user);
});

it('changes the password', async () => {
    await session.changePassword({currentPassword: CREDENTIALS.password, newPassword: 'new password'});

    expect(await session.signIn({...CREDENTIALS, password: 'new password'})).toEqual(user);
});

it('signs out after deleting the account', async () => {
    await session.deleteAccount(CREDENTIALS);

    expect([session.getUser(), adapters.apiServer.accountsByHandle.size]).toEqual([null, 0]);
});
