import fc from 'fast-check';
import {getEntry, setEntry} from 'core/program/dataDisk';
import {pickProgramFields} from 'core/program/program';
import {ConflictChoice} from 'core/sync/conflictChoice';
import {buildEntry, buildThumbnail} from 'test/storage/programBuilders';
import {dropResponse} from './TestDevice';

const DEVICE_COUNT = 3;
const MAX_SETTLING_ROUNDS = 12;
const HOUR_MS = 60 * 60 * 1000;
const THUMBNAILS = [0, 1, 2].map(buildThumbnail);
const CHOICES = Object.values(ConflictChoice);

const EDIT_WEIGHTS = {create: 1, editSource: 6, editDisk: 2, rename: 2, delete: 2, restore: 2, toggleEditor: 3, editDuringRequest: 2};
const OTHER_WEIGHTS = {run: 3, sync: 10, dropResponses: 4, toggleNetwork: 2, restart: 1, crash: 3, skewClock: 1, purge: 1, resolve: 5, crashInResolve: 1};

/** A random history. With `hasOneAuthor`, only the first device edits, and the others only run programs and sync. */
export const historyArbitrary = fc.record({
    hasOneAuthor: fc.nat(4).map((value) => value === 4),
    steps: fc.array(
        fc.record({
            action: fc.constantFrom(...Object.entries({...EDIT_WEIGHTS, ...OTHER_WEIGHTS}).flatMap(([action, weight]) => Array(weight).fill(action))),
            deviceIndex: fc.nat(DEVICE_COUNT - 1),
            operand: fc.nat(209),
        }),
        {maxLength: 90, size: 'max'},
    ),
});

function listMarkers({name, sourceCode, dataDisk}) {
    return `${name} ${sourceCode} ${getEntry(dataDisk, 4)?.comment}`.match(/EDIT\d+/g) ?? [];
}

/**
 * Runs a history on three devices of one account. Each edit writes a unique marker, and a marker is exempt only when a user
 * overwrites, deletes or discards a version that shows it. In the end, every other marker must be in the library.
 */
export class SyncModel {
    resolvedConflictCount = 0;

    #devices;
    #markerCount = 0;
    #requiredMarkers = new Set();
    #programIds = [];
    #authorsById = new Map();
    #openEditors = new Map();
    #selfConflictIds = new Set();

    /** @param {import('./TestDevice').TestDevice[]} devices Launched and signed in. */
    constructor(devices) {
        this.#devices = devices;
    }

    /** @returns {Promise<{libraries: object[][], unsyncedCount: number, lostMarkers: string[], selfConflictCount: number}>} */
    async runHistory({hasOneAuthor, steps}) {
        await this.#actions.create(this.#devices[0]);
        await this.#actions.create(this.#devices[0]);
        await this.#settleDevices();
        for (const {action, deviceIndex, operand} of steps) {
            await this.#actions[action](this.#devices[hasOneAuthor && action in EDIT_WEIGHTS ? 0 : deviceIndex], operand);
            this.#recordSelfConflicts();
        }
        await this.#settleDevices();

        const libraries = await Promise.all(this.#devices.map((device) => device.loadPrograms()));
        const presentMarkers = new Set(libraries[0].flatMap(listMarkers));
        return {
            libraries: libraries.map((programs) => programs.map((program) => ({id: program.id, ...pickProgramFields(program)}))),
            unsyncedCount: this.#countUnsynced(),
            lostMarkers: [...this.#requiredMarkers].filter((marker) => !presentMarkers.has(marker)),
            selfConflictCount: this.#selfConflictIds.size,
        };
    }

    #actions = {
        create: (device) => device.programStore.createProgram({name: 'Game', sourceCode: this.#createMarker()}),
        editSource: (device, operand) => this.#editProgram(device, operand, ({sourceCode}) => ({sourceCode: `${sourceCode}\n${this.#createMarker()}`})),
        rename: (device, operand) => this.#editProgram(device, operand, ({name}) => ({name: this.#replaceMarker(name)})),
        editDisk: (device, operand) =>
            this.#editProgram(device, operand, ({dataDisk}) => ({
                dataDisk: setEntry(dataDisk, buildEntry(4, [1], this.#replaceMarker(getEntry(dataDisk, 4)?.comment))),
            })),
        run: (device, operand) =>
            this.#withProgram(device.programStore.getSummaries(), operand, (id) =>
                device.programStore.updateProgram(id, {thumbnail: THUMBNAILS[operand % THUMBNAILS.length]}, {reason: 'thumbnail'}),
            ),
        delete: (device, operand) =>
            this.#withProgram(this.#listClosedPrograms(device), operand, async (id) => {
                this.#exemptMarkers(listMarkers(await device.programStore.loadProgram(id)));
                await device.programStore.deleteProgram(id);
            }),
        restore: (device, operand) =>
            this.#withProgram(device.programStore.getDeletedSummaries(), operand, (id) => {
                this.#recordAuthor(id, device);
                return device.programStore.restoreDeletedProgram(id);
            }),
        purge: (device, operand) => this.#withProgram(device.programStore.getDeletedSummaries(), operand, (id) => device.programStore.purgeProgram(id)),
        toggleEditor: (device, operand) => (this.#openEditors.has(device) ? this.#closeEditor(device) : this.#openEditor(device, operand)),
        editDuringRequest: (device, operand) => device.syncWith((sendRequest) => sendRequest().finally(() => this.#actions.editSource(device, operand))),
        sync: (device) => device.syncEngine.syncNow(),
        dropResponses: (device, operand) =>
            device.syncWith((sendRequest, {method}) => (method === 'get' && operand % 2 ? sendRequest() : dropResponse(sendRequest))),
        toggleNetwork: (device) => this.#setOnline(device, !device.network.isOnline()),
        restart: async (device) => {
            await this.#closeEditor(device);
            await device.launchApp();
        },
        crash: (device, operand) => this.#crashDevice(device, operand % 21, () => device.syncEngine.syncNow()),
        skewClock: (device, operand) => Object.assign(device, {clockOffsetMs: (operand - 105) * 10 * HOUR_MS}),
        resolve: (device, operand) => this.#resolveConflict(device, operand),
        crashInResolve: (device, operand) => this.#crashDevice(device, operand % 7, () => this.#resolveConflict(device, operand)),
    };

    #createMarker() {
        const marker = `EDIT${(this.#markerCount += 1)}`;
        this.#requiredMarkers.add(marker);
        return marker;
    }

    #exemptMarkers(markers) {
        markers.forEach((marker) => this.#requiredMarkers.delete(marker));
    }

    #replaceMarker(text) {
        this.#exemptMarkers(text?.match(/EDIT\d+/g) ?? []);
        return this.#createMarker();
    }

    #recordAuthor(id, device) {
        this.#authorsById.set(id, new Set([...(this.#authorsById.get(id) ?? []), device]));
    }

    #recordSelfConflicts() {
        const conflicts = this.#devices.flatMap((device) => this.#listConflicts(device));
        conflicts.filter(({id}) => (this.#authorsById.get(id)?.size ?? 0) < 2).forEach(({id}) => this.#selfConflictIds.add(id));
    }

    #listConflicts(device) {
        return device.programStore.getSummaries().filter(({syncState}) => syncState === 'conflict');
    }

    #listClosedPrograms(device) {
        return device.programStore.getSummaries().filter(({id}) => id !== this.#openEditors.get(device)?.id);
    }

    #countUnsynced() {
        return this.#devices.flatMap((device) => device.programStore.getAllSummaries()).filter(({syncState}) => /pending|conflict/.test(syncState)).length;
    }

    // Ids are random, so programs are chosen in order of first appearance to keep a seed reproducible.
    async #withProgram(summaries, operand, callback) {
        const ids = summaries.map(({id}) => id);
        this.#programIds = [...new Set([...this.#programIds, ...ids])];
        if (ids.length > 0) {
            await callback(this.#programIds.filter((id) => ids.includes(id))[operand % ids.length]);
        }
    }

    #editProgram(device, operand, getPatch) {
        return this.#withProgram(this.#listClosedPrograms(device), operand, (id) => {
            this.#recordAuthor(id, device);
            return device.programStore.updateProgram(id, getPatch);
        });
    }

    // The buffer holds the text as it was loaded, so saving it would undo any download that ignored the lock.
    #openEditor(device, operand) {
        return this.#withProgram(device.programStore.getSummaries(), operand, async (id) => {
            const releaseLock = device.programStore.acquireEditLock(id);
            const {sourceCode} = await device.programStore.loadProgram(id);
            this.#openEditors.set(device, {id, releaseLock, sourceCode: operand < 140 ? `${sourceCode}\n${this.#createMarker()}` : sourceCode});
            this.#recordAuthor(id, device);
        });
    }

    async #closeEditor(device) {
        if (this.#openEditors.has(device)) {
            const {id, sourceCode, releaseLock} = this.#openEditors.get(device);
            this.#openEditors.delete(device);
            await device.programStore.updateProgram(id, {sourceCode});
            releaseLock();
        }
    }

    async #setOnline(device, isOnline) {
        device.network.setOnline(isOnline);
        await device.syncEngine.syncNow();
    }

    async #crashDevice(device, writeCount, runOperation) {
        await this.#closeEditor(device);
        device.storage.interruptAfter(writeCount);
        await Promise.allSettled([runOperation()]);
        await device.launchApp();
    }

    #resolveConflict(device, operand) {
        return this.#withProgram(this.#listConflicts(device), operand, async (id) => {
            await this.#closeEditor(device);
            const conflict = await device.syncEngine.loadConflict(id);
            if (conflict === null) {
                return;
            }
            const choice = CHOICES[operand % CHOICES.length];
            const versions = [conflict.local, conflict.remote.fields].map(listMarkers);
            const [keptMarkers, discardedMarkers] = choice === ConflictChoice.KEEP_THIS ? versions : versions.reverse();
            if (await device.syncEngine.resolveConflict(conflict, choice)) {
                this.resolvedConflictCount += 1;
                this.#exemptMarkers(choice === ConflictChoice.KEEP_BOTH ? [] : discardedMarkers.filter((marker) => !keptMarkers.includes(marker)));
            }
        });
    }

    async #settleDevices() {
        const keepBothOperand = CHOICES.indexOf(ConflictChoice.KEEP_BOTH);
        let idleRoundCount = 0;
        for (let round = 0; round < MAX_SETTLING_ROUNDS && idleRoundCount < 2; round++) {
            for (const device of this.#devices) {
                await this.#closeEditor(device);
                await this.#setOnline(device, true);
                this.#recordSelfConflicts();
                for (let remainingCount = this.#listConflicts(device).length; remainingCount > 0; remainingCount--) {
                    await this.#resolveConflict(device, keepBothOperand);
                }
            }
            idleRoundCount = this.#countUnsynced() === 0 ? idleRoundCount + 1 : 0;
        }
    }
}
