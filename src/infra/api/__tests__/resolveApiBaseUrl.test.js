import {resolveApiBaseUrl} from '../resolveApiBaseUrl';

it.each([
    ['http://192.168.1.20:8081/index.bundle?platform=ios', 'http://192.168.1.20:8000'],
    ['http://[::1]:8081/index.bundle', 'http://[::1]:8000'],
    ['file:///main.jsbundle', 'http://localhost:8000'],
    [null, 'http://localhost:8000'],
])('points a debug build loaded from %s at %s', (scriptUrl, expectedUrl) => {
    expect(resolveApiBaseUrl({isDebugBuild: true, configuredUrl: undefined, scriptUrl})).toBe(expectedUrl);
});

it.each([true, false])('uses a configured HTTPS address when isDebugBuild is %s', (isDebugBuild) => {
    expect(resolveApiBaseUrl({isDebugBuild, configuredUrl: 'https://api.dotcade.test', scriptUrl: null})).toBe('https://api.dotcade.test');
});

it.each([undefined, '', 'http://api.dotcade.test', 'https://'])('rejects %p in a release build', (configuredUrl) => {
    expect(() => resolveApiBaseUrl({isDebugBuild: false, configuredUrl, scriptUrl: null})).toThrow('DOTCADE_API_URL');
});
