import {addLibraryProgram, createPlaybackServices, openTestSession} from './console/openTestSession';

/**
 * Plays a library program with the debugger stopped at its first line.
 * @param {string[]} lines
 * @returns {Promise<object>} The sessions, and functions that drive and read them.
 */
export async function debugProgram(lines) {
    const services = await createPlaybackServices();
    const programRef = await addLibraryProgram(services, {sourceCode: lines.join('\n')});
    const {session, readText} = await openTestSession(services, programRef);
    session.openDebugger();
    const {debugSession} = session;
    debugSession.runCommand('entry');

    return {
        session,
        debugSession,
        readText,
        getState: debugSession.getState,
        runCommands: (...commands) => commands.forEach((command) => debugSession.runCommand(command)),
        runTicks: (tickCount) => services.frameClock.runTicks(tickCount),
        getValue: (name) => debugSession.getState().variables.find((variable) => variable.name === name)?.value,
        async closeAndLoadSaveData() {
            await session.close();
            return services.saveDataStore.loadSaveData(programRef);
        },
    };
}
