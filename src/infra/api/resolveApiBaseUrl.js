const DEVELOPMENT_PORT = 8000;

/**
 * @param {object} build
 * @param {boolean} build.isDebugBuild
 * @param {string | undefined} build.configuredUrl The value of DOTCADE_API_URL when the bundle was made.
 * @param {string | null} build.scriptUrl Where the bundle was loaded from. In a debug build, its host is the development machine.
 * @returns {string}
 * @throws {Error} If a release build has no HTTPS address.
 */
export function resolveApiBaseUrl({isDebugBuild, configuredUrl, scriptUrl}) {
    if (isDebugBuild) {
        const host = /^https?:\/\/(\[[^\]]+\]|[^:/]+)/.exec(scriptUrl)?.[1] ?? 'localhost';
        return configuredUrl || `http://${host}:${DEVELOPMENT_PORT}`;
    }
    if (!/^https:\/\/[^/\s]/.test(configuredUrl)) {
        throw new Error(`A release build requires DOTCADE_API_URL to be an https:// URL, got ${configuredUrl}`);
    }
    return configuredUrl;
}
