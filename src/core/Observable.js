/** Base class of a store that React reads with `useSyncExternalStore`. */
export class Observable {
    #listeners = new Set();

    /**
     * @param {() => void} listener Called after each change.
     * @returns {() => void} Unsubscribes.
     */
    subscribe = (listener) => {
        this.#listeners.add(listener);
        return () => {
            this.#listeners.delete(listener);
        };
    };

    /** @protected */
    notifyListeners() {
        [...this.#listeners].forEach((listener) => listener());
    }
}
