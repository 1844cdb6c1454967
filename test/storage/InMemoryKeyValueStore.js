/** The `KeyValueStore` port on a Map. */
export class InMemoryKeyValueStore {
    items = new Map();

    async getItem(key) {
        return this.items.get(key) ?? null;
    }

    async getItemsByPrefix(prefix) {
        return Object.fromEntries([...this.items].filter(([key]) => key.startsWith(prefix)));
    }

    async setItem(key, value) {
        this.items.set(key, value);
    }

    async removeItem(key) {
        this.items.delete(key);
    }
}
