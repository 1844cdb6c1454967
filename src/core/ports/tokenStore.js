/** @typedef {{handle: string, token: string}} StoredToken */

/**
 * Secure storage for the bearer token of the signed-in user.
 * @typedef {object} TokenStore
 * @property {() => Promise<StoredToken | null>} loadToken
 * @property {(storedToken: StoredToken) => Promise<void>} saveToken
 * @property {() => Promise<void>} clearToken
 */

export {};
