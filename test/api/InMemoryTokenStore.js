/** The `TokenStore` port in a field. */
export class InMemoryTokenStore {
    storedToken = null;

    async loadToken() {
        return this.storedToken;
    }

    async saveToken(storedToken) {
        this.storedToken = storedToken;
    }

    async clearToken() {
        this.storedToken = null;
    }
}
