import {PageEvent, PageRequest} from 'editor/protocol';

/** The app's end of the message channel to the editor page. Requests wait in a queue until the page is ready. */
export class PageConnection {
    #view = null;
    #queuedMessages = [];
    #subscriptions = new Set();
    #latestPayloads = new Map();

    /** @param {import('core/ports/htmlView').HtmlViewHandle | null} view */
    attachView = (view) => {
        this.#view = view;
    };

    /** @param {string} data A message from the page. */
    receiveMessage = (data) => {
        const {type, ...payload} = JSON.parse(data);
        this.#latestPayloads.set(type, payload);
        // The listeners of READY load the text, so they run before the queued requests, which need it.
        [...this.#subscriptions].filter((subscription) => subscription.type === type).forEach(({listener}) => listener(payload));
        if (type === PageEvent.READY) {
            this.#queuedMessages.splice(0).forEach((message) => this.#view.postMessage(message));
        }
    };

    /**
     * @param {PageEvent} type
     * @param {(payload: object) => void} listener
     * @returns {() => void} Unsubscribes.
     */
    subscribe(type, listener) {
        const subscription = {type, listener};
        this.#subscriptions.add(subscription);
        return () => this.#subscriptions.delete(subscription);
    }

    /**
     * @param {PageEvent} type
     * @returns {object | undefined} The payload of the latest event of that type.
     */
    getLatestPayload(type) {
        return this.#latestPayloads.get(type);
    }

    /**
     * @param {PageRequest} type
     * @param {object} [payload]
     */
    sendRequest(type, payload) {
        const message = JSON.stringify({type, ...payload});
        if (this.#latestPayloads.has(PageEvent.READY)) {
            this.#view?.postMessage(message);
        } else {
            this.#queuedMessages.push(message);
        }
    }

    /** @param {string} name A key of `EDITOR_COMMANDS`. */
    runCommand(name) {
        this.sendRequest(PageRequest.RUN_COMMAND, {name});
    }

    /** Gives the code the focus, which opens the keyboard. */
    focusCode() {
        this.#view?.requestFocus();
        this.runCommand('focus');
    }
}
