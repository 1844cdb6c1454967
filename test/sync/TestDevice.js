import {createStores} from 'infra/storage/createStores';
import {createCloudServices} from 'infra/sync/createCloudServices';
import {createNetworkError} from 'test/api/createFakeHttpAdapter';
import {createFakeStorageAdapters} from 'test/storage/createFakeStorageAdapters';
import {createInterruptibleStorage} from 'test/storage/createInterruptibleStorage';

/** The app's real stores, session and sync engine on in-memory storage, with faults that a test can switch on. */
export class TestDevice {
    /** @type {(sendRequest: () => Promise<object>, config: object) => Promise<object>} Wraps each request. */
    interceptRequest = (sendRequest) => sendRequest();
    storage = createInterruptibleStorage(createFakeStorageAdapters());
    clockOffsetMs = 0;

    #adapters;

    /** @param {{apiBaseUrl: string, httpAdapter: Function, tokenStore: object, network: object}} apiAdapters */
    constructor(apiAdapters) {
        this.network = apiAdapters.network;
        this.#adapters = {
            ...apiAdapters,
            ...this.storage.adapters,
            httpAdapter: (config) => this.interceptRequest(() => apiAdapters.httpAdapter(config), config),
            getNow: () => Date.now() + this.clockOffsetMs,
        };
    }

    /** Starts the app, or restarts it with only what it had stored, and waits for the first pass. */
    async launchApp() {
        this.syncEngine?.stop();
        // A stopped engine's pass must end before another instance opens the same files.
        await this.syncEngine?.syncNow();
        this.storage.resume();
        const stores = await createStores(this.#adapters);
        Object.assign(this, stores, await createCloudServices({...this.#adapters, ...stores}));
        await this.syncEngine.syncNow();
    }

    /** Runs a pass in which `interceptRequest` wraps each request. */
    async syncWith(interceptRequest) {
        const previousInterceptor = this.interceptRequest;
        this.interceptRequest = interceptRequest;
        await this.syncEngine.syncNow();
        this.interceptRequest = previousInterceptor;
    }

    /** Runs a pass in which the server receives every request and the device no response. */
    syncWithDroppedResponses() {
        return this.syncWith(dropResponse);
    }

    /** Saves a patch and runs a pass. */
    async saveAndSync(id, patch) {
        await this.programStore.updateProgram(id, patch);
        await this.syncEngine.syncNow();
    }

    /** Deletes a program and runs a pass. */
    async deleteAndSync(id) {
        await this.programStore.deleteProgram(id);
        await this.syncEngine.syncNow();
    }

    /** @returns {string | undefined} */
    getSyncState(id) {
        return this.programStore.getSummaries().find((summary) => summary.id === id)?.syncState;
    }

    /** @returns {Promise<object[]>} The library's programs, ordered by id. */
    loadPrograms() {
        const ids = this.programStore.getSummaries().map(({id}) => id);
        return Promise.all(ids.sort().map((id) => this.programStore.loadProgram(id)));
    }
}

/**
 * A request interceptor that delivers the request and loses its response.
 * @param {() => Promise<object>} sendRequest
 */
export async function dropResponse(sendRequest) {
    await Promise.allSettled([sendRequest()]);
    throw createNetworkError();
}
