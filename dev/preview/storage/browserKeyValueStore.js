/** @type {import('core/ports/keyValueStore').KeyValueStore} */
export const browserKeyValueStore = {
    getItem: async (key) => localStorage.getItem(key),
    getItemsByPrefix: async (prefix) => Object.fromEntries(Object.entries(localStorage).filter(([key]) => key.startsWith(prefix))),
    setItem: async (key, value) => localStorage.setItem(key, value),
    removeItem: async (key) => localStorage.removeItem(key),
};
