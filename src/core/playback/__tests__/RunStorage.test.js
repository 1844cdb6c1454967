import {renderThumbnail} from 'core/emulator/renderThumbnail';
import {addLibraryProgram, createPlaybackServices, openTestSession} from 'test/console/openTestSession';

const RUN_COUNTER = 'POKE $E000,PEEK($E000)+1\nPRINT PEEK($E000)';
const DISK_COUNTER = 'LOAD 5,$A000\nPOKE $A000,PEEK($A000)+1\nSAVE 5,"COUNT",$A000,1\nPRINT PEEK($A000)';
const buildCounterDisk = (count) => [{index: 5, comment: 'COUNT', bytes: Uint8Array.of(count)}];

let services;

beforeEach(async () => {
    services = await createPlaybackServices();
});

const addProgram = (fields) => addLibraryProgram(services, fields);
const loadProgram = ({id}) => services.programStore.loadProgram(id);
const failWrites = () => jest.spyOn(services.fileSystem, 'writeFile').mockRejectedValue(new Error('ENOSPC'));
const waitForWrites = () => new Promise(setImmediate);

async function playFrames(programRef, {diskRef, frameCount = 10} = {}) {
    const run = await openTestSession(services, programRef, diskRef);
    services.frameClock.runTicks(frameCount);
    await waitForWrites();
    return run;
}

async function playAndClose(programRef, options) {
    const run = await playFrames(programRef, options);
    run.stop();
    return {...run, isStored: await run.session.close()};
}

describe.each([
    ['persistent RAM', RUN_COUNTER],
    ['the scratch disk', DISK_COUNTER],
])('%s', (description, sourceCode) => {
    it('is kept for the next run', async () => {
        const programRef = await addProgram({sourceCode});
        await playAndClose(programRef);

        const {readText} = await playFrames(programRef);

        expect(readText()).toBe('2');
    });

    it('is separate for a gallery item', async () => {
        const programRef = await addProgram({sourceCode});
        await playAndClose(programRef);

        const {readText} = await playFrames({...programRef, source: 'gallery'});

        expect(readText()).toBe('1');
    });

    it('survives when the app is killed a second later', async () => {
        const programRef = await addProgram({sourceCode});
        await playFrames(programRef, {frameCount: 60});

        const {readText} = await playFrames(programRef);

        expect(readText()).toBe('2');
    });

    it('is kept across a restart', async () => {
        const {session, readText} = await playFrames(await addProgram({sourceCode}));

        session.restart();
        services.frameClock.runTicks(10);

        expect(readText()).toBe('2');
    });

    it('is cleared in storage by a reset', async () => {
        const programRef = await addProgram({sourceCode});
        const {session, stop} = await playFrames(programRef);
        stop();

        session.resetSaveData();
        await session.close();

        expect((await playFrames(programRef)).readText()).toBe('1');
    });

    it('is reported on close if it could not be stored', async () => {
        const programRef = await addProgram({sourceCode});
        failWrites();

        const {isStored} = await playAndClose(programRef);

        expect(isStored).toBe(false);
    });

    it("leaves the program's own disk alone", async () => {
        const programRef = await addProgram({sourceCode, dataDisk: buildCounterDisk(40)});

        await playAndClose(programRef);

        expect((await loadProgram(programRef)).dataDisk).toEqual(buildCounterDisk(40));
    });
});

describe('a tool run', () => {
    let toolRef;
    let diskRef;

    beforeEach(async () => {
        toolRef = await addProgram({kind: 'tool', sourceCode: DISK_COUNTER});
        diskRef = await addProgram({dataDisk: buildCounterDisk(40)});
    });

    it("stores a save as a version of the calling program with the reason 'tool'", async () => {
        await playFrames(toolRef, {diskRef});

        const [version] = await services.programStore.listVersions(diskRef.id);
        expect(version).toMatchObject({reason: 'tool', program: {dataDisk: buildCounterDisk(41)}});
    });

    it('holds the edit lock until it closes', async () => {
        const {session} = await playFrames(toolRef, {diskRef});
        const wasLocked = services.programStore.hasEditLock(diskRef.id);

        await session.close();
        await waitForWrites();

        expect([wasLocked, services.programStore.hasEditLock(diskRef.id)]).toEqual([true, false]);
    });

    it('releases the edit lock if the calling program cannot be loaded', async () => {
        await expect(openTestSession(services, toolRef, {source: 'library', id: 'missing'})).rejects.toThrow();
        await waitForWrites();

        expect(services.programStore.hasEditLock('missing')).toBe(false);
    });

    it('stores nothing that is still staged when it closes', async () => {
        const stagingToolRef = await addProgram({sourceCode: `SYSTEM 1,1\n${DISK_COUNTER}`});

        await playAndClose(stagingToolRef, {diskRef});

        expect((await loadProgram(diskRef)).dataDisk).toEqual(buildCounterDisk(40));
    });

    it('reports a full disk and stores no part of that save', async () => {
        const sourceCode = 'SYSTEM 1,1\nSAVE 6,"",0,30000\nSAVE 7,"",0,30000\nSYSTEM 1,0';

        const {session} = await playFrames(await addProgram({sourceCode}), {diskRef});

        expect(session.getState()).toMatchObject({saveFailure: 'full', hasUnsavedChanges: true});
        expect((await loadProgram(diskRef)).dataDisk).toEqual(buildCounterDisk(40));
    });

    it('counts a failed write as unsaved changes', async () => {
        failWrites();

        const {session} = await playFrames(toolRef, {diskRef});

        expect(session.getState()).toMatchObject({saveFailure: 'writeFailed', hasUnsavedChanges: true});
    });

    it('stores a failed write on retry', async () => {
        const writeFile = failWrites();
        const {session} = await playFrames(toolRef, {diskRef});
        writeFile.mockRestore();

        await session.retrySave();

        expect(session.getState()).toMatchObject({saveFailure: null, hasUnsavedChanges: false});
        expect((await loadProgram(diskRef)).dataDisk).toEqual(buildCounterDisk(41));
    });

    it('reads a program outside the library but never writes to it', async () => {
        const {readText} = await playAndClose(toolRef, {diskRef: {...diskRef, source: 'gallery'}});

        expect(readText()).toBe('41');
        expect((await loadProgram(diskRef)).dataDisk).toEqual(buildCounterDisk(40));
    });

    it("keeps the calling program's disk when the tool's save data is reset", async () => {
        const {session, stop} = await playFrames(toolRef, {diskRef});
        stop();

        session.resetSaveData();
        await session.close();

        expect((await loadProgram(diskRef)).dataDisk).toEqual(buildCounterDisk(41));
    });
});

describe('the thumbnail', () => {
    const TITLE = 'PRINT "TITLE"';
    const titleThumbnail = renderThumbnail({sourceCode: TITLE});

    it('is the most detailed frame, not the blank one that the run ended on', async () => {
        const programRef = await addProgram({sourceCode: `WAIT 20\n${TITLE}\nWAIT 40\nCLS`});

        await playAndClose(programRef, {frameCount: 100});

        expect(await loadProgram(programRef)).toMatchObject({thumbnail: titleThumbnail, isThumbnailChosen: false});
    });

    it('is not replaced by a run that showed nothing', async () => {
        const programRef = await addProgram({sourceCode: TITLE, thumbnail: titleThumbnail});
        await services.programStore.updateProgram(programRef.id, {sourceCode: 'END'});

        await playAndClose(programRef);

        expect((await loadProgram(programRef)).thumbnail).toEqual(titleThumbnail);
    });

    it('of an unedited copy is not replaced', async () => {
        const programRef = await addProgram({sourceCode: 'PRINT "LEVEL 1"', thumbnail: titleThumbnail});

        await playAndClose(programRef);

        expect((await loadProgram(programRef)).thumbnail).toEqual(titleThumbnail);
    });

    it('of an edited copy is replaced', async () => {
        const programRef = await addProgram({sourceCode: TITLE, thumbnail: titleThumbnail});
        await services.programStore.updateProgram(programRef.id, {sourceCode: 'PRINT "REMIX"'});

        await playAndClose(programRef);

        expect((await loadProgram(programRef)).thumbnail).toEqual(renderThumbnail({sourceCode: 'PRINT "REMIX"'}));
    });

    it('is not replaced once the user has chosen one', async () => {
        const programRef = await addProgram({sourceCode: `${TITLE}\nWAIT 20\nPRINT "MUCH MORE DETAIL"`});
        const {session} = await playFrames(programRef);
        await session.storage.thumbnail.chooseFrame(session.getFrame());

        services.frameClock.runTicks(60);
        await session.close();

        expect(await loadProgram(programRef)).toMatchObject({thumbnail: titleThumbnail, isThumbnailChosen: true});
    });
});
