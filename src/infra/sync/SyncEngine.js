import {Mutex} from 'async-mutex';
import {Observable} from 'core/Observable';
import {getRetryDelay} from 'core/sync/retryDelay';
import {AccountSwitch} from './AccountSwitch';
import {AccountSync} from './AccountSync';

/**
 * @typedef {object} SyncDependencies
 * @property {import('axios').AxiosInstance} apiClient
 * @property {string} deviceId
 * @property {import('core/ports/fileSystem').FileSystem} fileSystem
 * @property {import('core/ports/network').Network} network
 * @property {import('infra/storage/ProgramStore').ProgramStore} programStore
 * @property {import('infra/api/Session').Session} session
 * @property {import('infra/storage/SettingsStore').SettingsStore} settingsStore
 * @property {() => number} [getNow] Returns the time in milliseconds.
 * @property {Pick<typeof globalThis, 'setTimeout' | 'clearTimeout'>} [timers]
 */

/**
 * @typedef {object} SyncStatus
 * @property {'signedOut' | 'off' | 'expired' | 'awaitingConsent' | 'offline' | 'syncing' | 'failed' | 'idle'} state
 * @property {string | null} lastSyncedAt ISO 8601.
 * @property {string | null} errorKind In the state 'failed': an `ApiErrorKind`, or 'storage'.
 * @property {{name: string, code: string}[]} refusedPrograms With the server's error code.
 */

/** Time from a save to its upload. Saves within it share one upload. */
export const UPLOAD_DELAY_MS = 2000;

/** Decides when to sync and for which account, and reports the status. */
export class SyncEngine extends Observable {
    #dependencies;
    #timers;
    #accountSwitch;
    #accountSync = null;
    #mutex = new Mutex();
    #queuedPass = null;
    #failureCount = 0;
    #uploadTimer = null;
    #retryTimer = null;
    #unsubscribeFunctions = [];
    #status = {state: 'signedOut', lastSyncedAt: null, errorKind: null, refusedPrograms: []};

    /** @param {SyncDependencies} dependencies */
    constructor({getNow = () => Date.now(), timers = globalThis, ...dependencies}) {
        super();
        this.#dependencies = {...dependencies, getNow};
        this.#timers = timers;
        this.#accountSwitch = new AccountSwitch(dependencies);
    }

    /** Syncs now if it can, and from then on after each save, sign-in and reconnection. */
    start() {
        const {session, settingsStore, network, programStore} = this.#dependencies;
        this.#unsubscribeFunctions = [
            session.subscribe(() => this.#selectAccount()),
            settingsStore.subscribe(() => this.#selectAccount()),
            network.subscribe(() => this.syncNow()),
            programStore.subscribe(() => this.#scheduleUpload()),
        ];
        this.#selectAccount();
    }

    /** Cancels the timers and the request in flight. */
    stop() {
        this.#unsubscribeFunctions.forEach((unsubscribe) => unsubscribe());
        this.#closeAccount();
    }

    /** @returns {SyncStatus} The same object until it changes. */
    getStatus = () => this.#status;

    /**
     * Runs a pass after the current one, and retries refused programs. It does nothing while sync is off.
     * @returns {Promise<void>} Resolves when the pass has ended. A failure is reported through the status.
     */
    syncNow = () => {
        this.#accountSync?.clearRefusals();
        return this.#queuePass();
    };

    /** @returns {import('infra/storage/ProgramSummaries').ProgramSummary[]} The programs from another account than the one that is syncing. */
    listForeignPrograms() {
        return this.#accountSync ? this.#accountSwitch.listForeignPrograms(this.#accountSync.accountId) : [];
    }

    /** @param {boolean} includesPrograms The user's answer to whether the foreign programs sync to the signed-in account. */
    async confirmAccount(includesPrograms) {
        const {accountId} = this.#accountSync;
        await this.#mutex.runExclusive(() => this.#accountSwitch.completeSwitch(accountId, includesPrograms));
        this.#queuePass();
    }

    /** @returns {Promise<import('./ChangeMerger').Conflict | null>} It needs no connection. */
    async loadConflict(id) {
        return this.#accountSync?.merger.loadConflict(id) ?? null;
    }

    /**
     * @param {import('./ChangeMerger').Conflict} conflict The result of `loadConflict` that the user saw.
     * @param {string} choice A `ConflictChoice`.
     * @returns {Promise<boolean>} False, with the conflict unresolved, if a version has changed since it was loaded.
     */
    async resolveConflict(conflict, choice) {
        return this.#accountSync?.merger.resolveConflict(conflict, choice) ?? false;
    }

    #selectAccount() {
        const {session, settingsStore, programStore} = this.#dependencies;
        const {syncEnabled} = settingsStore.getSettings();
        const user = session.getUser();
        const knownUser = user ?? session.getExpiredUser();
        // While sign-in is expired, the cards still show what is waiting to upload.
        programStore.setSyncAccountId(syncEnabled && knownUser ? knownUser.id : null);
        if (!syncEnabled || user === null) {
            const signedOutState = knownUser ? 'expired' : 'signedOut';
            this.#closeAccount();
            this.#setStatus(syncEnabled ? signedOutState : 'off');
        } else if (user.id !== this.#accountSync?.accountId) {
            this.#closeAccount();
            this.#accountSync = new AccountSync(user.id, this.#dependencies);
            this.#setStatus('syncing');
            this.#queuePass();
        }
    }

    #closeAccount() {
        this.#timers.clearTimeout(this.#uploadTimer);
        this.#timers.clearTimeout(this.#retryTimer);
        this.#accountSync?.cancelRequests();
        this.#accountSync = null;
        this.#uploadTimer = null;
        this.#failureCount = 0;
    }

    #setStatus(state, errorKind = null) {
        const lastSyncedAt = this.#accountSync?.getLastSyncedAt() ?? null;
        this.#status = {state, lastSyncedAt, errorKind, refusedPrograms: this.#accountSync?.getRefusedPrograms() ?? []};
        this.notifyListeners();
    }

    #scheduleUpload() {
        if (this.#accountSync !== null && this.#uploadTimer === null) {
            this.#uploadTimer = this.#timers.setTimeout(() => {
                this.#uploadTimer = null;
                if (this.#accountSync.hasLocalWork()) {
                    this.#queuePass();
                }
            }, UPLOAD_DELAY_MS);
        }
    }

    #queuePass() {
        this.#queuedPass ??= this.#mutex.runExclusive(async () => {
            this.#queuedPass = null;
            if (this.#accountSync !== null) {
                await this.#runAndReportPass(this.#accountSync);
            }
        });
        return this.#queuedPass;
    }

    async #runAndReportPass(accountSync) {
        this.#timers.clearTimeout(this.#retryTimer);
        const {state, error} = await this.#runPass(accountSync).catch((passError) => ({state: 'failed', error: passError}));
        if (accountSync !== this.#accountSync) {
            return;
        }
        this.#failureCount = error ? this.#failureCount + 1 : 0;
        if (error) {
            const delayMs = getRetryDelay({failureCount: this.#failureCount, retryAfterSeconds: error.retryAfterSeconds}, Math.random());
            this.#retryTimer = this.#timers.setTimeout(() => this.#queuePass(), delayMs);
        }
        this.#setStatus(state, error ? (error.kind ?? 'storage') : null);
    }

    async #runPass(accountSync) {
        await accountSync.loadState();
        if (!(await this.#accountSwitch.beginSwitch(accountSync.accountId))) {
            return {state: 'awaitingConsent'};
        }
        if (!this.#dependencies.network.isOnline()) {
            return {state: 'offline'};
        }
        if (accountSync === this.#accountSync) {
            this.#setStatus('syncing');
            await accountSync.runPass();
        }
        return {state: 'idle'};
    }
}
