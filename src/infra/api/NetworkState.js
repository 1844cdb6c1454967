import {Observable} from 'core/Observable';

/** The `Network` port, for a platform that reports its connectivity through events. */
export class NetworkState extends Observable {
    #isOnline = true;

    /** @returns {boolean} */
    isOnline = () => this.#isOnline;

    /** @param {boolean} isOnline */
    setOnline(isOnline) {
        if (isOnline !== this.#isOnline) {
            this.#isOnline = isOnline;
            this.notifyListeners();
        }
    }
}
