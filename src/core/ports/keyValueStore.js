/**
 * Persistent strings, for caches and small state. Each write is atomic.
 * @typedef {object} KeyValueStore
 * @property {(key: string) => Promise<string | null>} getItem
 * @property {(prefix: string) => Promise<Record<string, string>>} getItemsByPrefix Every item whose key starts with `prefix`, by its full key.
 * @property {(key: string, value: string) => Promise<void>} setItem
 * @property {(key: string) => Promise<void>} removeItem
 */

export {};
