import {ASSET_VIEWER_REF, buildViewerProgram} from 'core/assets/assetViewer';
import {buildDiskPatch} from 'core/assets/packThumbnail';
import {AttachedDisk} from './AttachedDisk';
import {PersistentRam} from './PersistentRam';
import {RunSession} from './RunSession';
import {RunStorage} from './RunStorage';
import {ThumbnailCapture} from './ThumbnailCapture';

/** @typedef {import('core/program/programRef').ProgramRef} ProgramRef */

async function attachProgramDisk(diskRef, loadProgram, programStore) {
    if (diskRef.source !== 'library') {
        const {name, dataDisk} = await loadProgram(diskRef);
        return new AttachedDisk({contents: dataDisk, owner: {name, isReadOnly: true}, write: async () => {}});
    }
    // The lock comes first, so that no download replaces the program between the read and the lock.
    const release = programStore.acquireEditLock(diskRef.id);
    try {
        const {name, dataDisk} = await loadProgram(diskRef);
        const write = (contents) => programStore.updateProgram(diskRef.id, (program) => buildDiskPatch(program, contents), {reason: 'tool'});
        return new AttachedDisk({contents: dataDisk, owner: {name, isReadOnly: false}, write, release});
    } catch (error) {
        release();
        throw error;
    }
}

/**
 * Loads a program with its save data and its attached disk. An asset pack runs as the viewer, with the pack's disk attached.
 * The caller must close the session.
 * @param {object} options
 * @param {ProgramRef} options.programRef The program to run.
 * @param {ProgramRef} [options.diskRef] The program that a tool edits. Without it, the run gets its own scratch disk.
 * @param {'start'} [options.debug] Opens the debugger, stopped at the first line.
 * @param {(ref: ProgramRef) => Promise<object>} options.loadProgram
 * @param {object} options.services The app's services.
 * @returns {Promise<RunSession>} A session that is not yet playing.
 */
export async function openRunSession({programRef, diskRef, debug, loadProgram, services}) {
    const {programStore, saveDataStore, frameClock, audioOutput} = services;
    const [loadedProgram, saveData] = await Promise.all([loadProgram(programRef), saveDataStore.loadSaveData(programRef)]);
    const isPack = loadedProgram.kind === 'asset';
    const program = isPack ? buildViewerProgram(await loadProgram(ASSET_VIEWER_REF), loadedProgram) : loadedProgram;
    const ownDisk = isPack
        ? new AttachedDisk({contents: loadedProgram.dataDisk, owner: {name: loadedProgram.name, isReadOnly: false}, write: async () => {}})
        : new AttachedDisk({contents: saveData.scratchDisk, write: (scratchDisk) => saveDataStore.updateSaveData(programRef, {scratchDisk})});
    const disk = diskRef ? await attachProgramDisk(diskRef, loadProgram, programStore) : ownDisk;

    const storage = new RunStorage({
        disk,
        persistentRam: new PersistentRam(saveData.persistentRam, (persistentRam) => saveDataStore.updateSaveData(programRef, {persistentRam})),
        thumbnail: programRef.source === 'library' ? new ThumbnailCapture(programStore, programRef.id) : null,
    });
    const session = new RunSession({program, storage, frameClock, audioOutput});
    if (debug === 'start' && session.canDebug()) {
        session.openDebugger();
        session.debugSession.runCommand('entry');
    }
    return session;
}
