import {Mutex} from 'async-mutex';
import {Observable} from 'core/Observable';
import {parseSettings} from 'core/settings/settings';
import {readDoubleBufferedFile, writeDoubleBufferedFile} from './doubleBufferedFile';

/** @typedef {import('core/settings/settings').Settings} Settings */

/** The user's settings on this device. */
export class SettingsStore extends Observable {
    #fileSystem;
    #directory;
    #mutex = new Mutex();
    #settings = parseSettings({});
    #storedSettings = null;

    /** @param {{fileSystem: import('core/ports/fileSystem').FileSystem}} dependencies */
    constructor({fileSystem}) {
        super();
        this.#fileSystem = fileSystem;
        this.#directory = `${fileSystem.documentsDirectory}/settings`;
    }

    /** Reads the stored settings. Call it once, before any other method. */
    async initialize() {
        this.#settings = parseSettings((await readDoubleBufferedFile(this.#fileSystem, this.#directory)) ?? {});
    }

    /** @returns {Settings} The same object until a setting changes. */
    getSettings = () => this.#settings;

    /**
     * Applies `patch` at once and then stores it. A burst of updates, as from a slider, is coalesced.
     * @param {Partial<Settings>} patch
     * @returns {Promise<void>} Rejects if the write fails; the change then lasts until the app closes or a later write stores it.
     */
    updateSettings = (patch) => {
        this.#settings = {...this.#settings, ...patch};
        this.notifyListeners();
        return this.#mutex.runExclusive(async () => {
            const settings = this.#settings;
            if (settings !== this.#storedSettings) {
                await writeDoubleBufferedFile(this.#fileSystem, this.#directory, settings);
                this.#storedSettings = settings;
            }
        });
    };
}
