import {once} from 'node:events';
import http from 'node:http';
import {createApiClient} from '../createApiClient';

// The Node build has a transport that runs without XMLHttpRequest.
jest.mock('axios', () => jest.requireActual('axios/dist/node/axios.cjs'));

let server;
let client;

function respondWith(status, body, headers) {
    server.on('request', (_, response) => response.writeHead(status, headers).end(typeof body === 'string' ? body : JSON.stringify(body)));
}

beforeEach(async () => {
    server = http.createServer().listen(0, '127.0.0.1');
    await once(server, 'listening');
    client = createApiClient({baseUrl: `http://127.0.0.1:${server.address().port}`, getToken: () => 'token', onTokenRejected() {}});
    client.defaults.proxy = false;
});

afterEach(() => server.close().closeAllConnections());

it('sends the bearer token', async () => {
    respondWith(200, {});

    const [[request]] = await Promise.all([once(server, 'request'), client.get('/me')]);

    expect(request.headers.authorization).toBe('Bearer token');
});

it('keeps an absolute URL on its own server', () => {
    expect(client.getUri({url: 'https://other.test/me'})).toMatch(/^http:\/\/127\.0\.0\.1:/);
});

it('has a timeout of 15 seconds', () => {
    expect(client.defaults.timeout).toBe(15000);
});

it.each([
    [401, 'unauthorized'],
    [403, 'forbidden'],
    [404, 'notFound'],
    [409, 'conflict'],
    [413, 'tooLarge'],
    [502, 'server'],
])('reports an HTML page with status %i as %s', async (status, kind) => {
    respondWith(status, '<html></html>');

    await expect(client.get('/me')).rejects.toMatchObject({name: 'ApiError', kind, code: null});
});

it('reports the invalid fields of a 422', async () => {
    respondWith(422, {code: 'validation_failed', message: '', fields: [{field: 'title', code: 'string_too_long', message: ''}]});

    await expect(client.post('/items')).rejects.toMatchObject({kind: 'invalid', fieldErrors: {title: 'string_too_long'}});
});

it('reports the delay of a 429', async () => {
    respondWith(429, {code: 'rate_limited', message: '', fields: []}, {'Retry-After': '30'});

    await expect(client.post('/items')).rejects.toMatchObject({kind: 'rateLimited', retryAfterSeconds: 30});
});

it('reports a dropped connection as unreachable', async () => {
    server.on('request', (request) => request.socket.destroy());

    await expect(client.get('/me')).rejects.toMatchObject({kind: 'unreachable'});
});

it('reports a late response as a timeout', async () => {
    await expect(client.get('/me', {timeout: 20})).rejects.toMatchObject({kind: 'timeout'});
});

it('reports an aborted request as canceled', async () => {
    const controller = new AbortController();
    server.on('request', () => controller.abort());

    await expect(client.get('/me', {signal: controller.signal})).rejects.toMatchObject({kind: 'canceled'});
});
