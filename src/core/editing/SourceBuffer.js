import {Mutex} from 'async-mutex';
import {Observable} from 'core/Observable';
import {applyTextChanges} from './textChanges';

/** Time from the last edit to its save. */
export const AUTOSAVE_DELAY_MS = 1000;

/** Time from a failed save to the next attempt. */
export const RETRY_DELAY_MS = 5000;

/** @typedef {'saved' | 'pending' | 'failed'} SaveStatus Stays 'failed' until a save succeeds. */

/**
 * The app's copy of the text in the editor. It saves edits, retries a failed save, and adopts changes that were stored from elsewhere.
 * Subscribers are notified when the save status or the text version may have changed.
 */
export class SourceBuffer extends Observable {
    #text;
    #storedText;
    #storage;
    #saveStatus = 'saved';
    #textVersion = 0;
    #storageMutex = new Mutex();
    #saveTimeout = null;

    /**
     * @param {string} text The stored source.
     * @param {{readText: () => Promise<string>, writeText: (text: string) => Promise<unknown>}} storage
     */
    constructor(text, storage) {
        super();
        this.#text = text;
        this.#storedText = text;
        this.#storage = storage;
    }

    /** @returns {string} */
    getText = () => this.#text;

    /** @returns {{text: string, textVersion: number}} `textVersion` rises each time that the stored source replaces the text. */
    getVersionedText = () => ({text: this.#text, textVersion: this.#textVersion});

    /** @returns {SaveStatus} */
    getSaveStatus = () => this.#saveStatus;

    /**
     * @param {import('./textChanges').TextChange[]} changes
     * @param {number} textVersion The version that the changes were made to. Changes to a replaced text are dropped.
     */
    applyChanges(changes, textVersion) {
        if (textVersion !== this.#textVersion) {
            return;
        }
        this.#text = applyTextChanges(this.#text, changes);
        if (this.#saveStatus === 'saved') {
            this.#setSaveStatus('pending');
        }
        this.#scheduleSave(AUTOSAVE_DELAY_MS);
    }

    /** @returns {Promise<boolean>} Whether the text is stored. Never rejects: a failure schedules a retry. */
    saveNow = () => this.#storageMutex.runExclusive(() => this.#writeText());

    /** Reverts to the stored text, which also ends the retries of a failed save. */
    discardEdits() {
        clearTimeout(this.#saveTimeout);
        this.#replaceText(this.#storedText);
    }

    /**
     * Adopts the stored source, unless the buffer has unsaved edits, which take precedence.
     * @returns {Promise<void>} Rejects if `readText` does.
     */
    reloadText() {
        return this.#storageMutex.runExclusive(async () => {
            const storedText = await this.#storage.readText();
            const hasEdits = this.#text !== this.#storedText;
            this.#storedText = storedText;
            if (!hasEdits && storedText !== this.#text) {
                this.#replaceText(storedText);
            }
        });
    }

    async #writeText() {
        clearTimeout(this.#saveTimeout);
        const text = this.#text;
        try {
            if (text !== this.#storedText) {
                await this.#storage.writeText(text);
            }
        } catch {
            this.#setSaveStatus('failed');
            this.#scheduleSave(RETRY_DELAY_MS);
            return false;
        }
        this.#storedText = text;
        this.#setSaveStatus(this.#text === text ? 'saved' : 'pending');
        return true;
    }

    #replaceText(text) {
        this.#text = text;
        this.#textVersion++;
        this.#setSaveStatus('saved');
    }

    #scheduleSave(delayMs) {
        clearTimeout(this.#saveTimeout);
        this.#saveTimeout = setTimeout(this.saveNow, delayMs);
    }

    #setSaveStatus(saveStatus) {
        this.#saveStatus = saveStatus;
        this.notifyListeners();
    }
}
