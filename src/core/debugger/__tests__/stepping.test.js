import {debugProgram} from 'test/debugProgram';

const CALLER = ['A=1: B=2', 'CALL S', 'A=3', 'END', 'SUB S', 'C=4', 'END SUB'];
const HANDLERS = ['ON VBL CALL V: ON RASTER CALL R', 'WAIT VBL', 'WAIT 99', 'SUB V', 'A=1', 'END SUB', 'SUB R', 'B=RASTER', 'END SUB'];

async function runToBreakpoint(lines, line) {
    const program = await debugProgram(lines);
    program.debugSession.setBreakpoints([line]);
    program.runCommands('continue');
    return program;
}

describe('a step', () => {
    it.each([
        ['begins at the first line of code', ["' TITLE", '', 'A=1'], [], 3],
        ['runs every statement of a line', CALLER, ['line'], 2],
        ['enters a SUB', CALLER, ['line', 'line'], 6],
        ['passes over a SUB', CALLER, ['line', 'over'], 3],
        ['passes over a GOSUB', ['GOSUB L', 'END', 'L:', 'RETURN'], ['over'], 2],
        ['returns to the caller', CALLER, ['line', 'line', 'over', 'over'], 3],
        ['passes over the handlers of a WAIT', HANDLERS, ['line', 'line'], 3],
        ['runs the current line when it begins between frames', ['WAIT VBL', 'A=1', 'A=2'], ['frame', 'line'], 3],
    ])('%s', async (_, lines, commands, expectedLine) => {
        const {runCommands, getState} = await debugProgram(lines);

        runCommands(...commands);

        expect(getState()).toMatchObject({stopReason: 'step', position: {line: expectedLine}});
    });

    it('passes over a recursive call', async () => {
        const {runCommands, getValue} = await debugProgram(['CALL S(3)', 'SUB S(N)', 'IF N>0 THEN CALL S(N-1)', 'END SUB']);

        runCommands('line', 'over');

        expect(getValue('N')).toBe(3);
    });

    it('runs one frame', async () => {
        const {runCommands, getState} = await debugProgram(['DO: LOOP']);

        runCommands('frame', 'frame');

        expect(getState()).toMatchObject({stopReason: 'step', frame: 2});
    });

    it('waits in real time for INPUT', async () => {
        const {session, runCommands, runTicks, getValue, getState} = await debugProgram(['INPUT A$', 'END']);

        runCommands('line');
        [72, 10].forEach((key) => session.input.enqueueKey(key));
        runTicks(10);

        expect(getValue('A$')).toBe('H');
        expect(getState()).toMatchObject({stopReason: 'step', position: {line: 2}});
    });

    it('goes from the end of a raster handler to the next scanline', async () => {
        const {debugSession, runCommands, getState} = await runToBreakpoint(HANDLERS, 9);

        debugSession.setBreakpoints([]);
        runCommands('line');

        expect(getState().position).toMatchObject({phase: 'raster', scanline: 1, line: 8});
    });

    it('ends the program after its last line', async () => {
        const {runCommands, getState} = await debugProgram(['A=1']);

        runCommands('line');

        expect(getState().stopReason).toBe('ended');
    });
});

describe('a breakpoint', () => {
    it.each([
        ['a statement', CALLER, 3, 3],
        ['a VBL handler', HANDLERS, 5, 5],
        ['a raster handler', HANDLERS, 8, 8],
        ['a comment', ['A=1', "' NOTE", 'A=2'], 2, 3],
        ['the first line of a SUB', CALLER, 5, 6],
        ['a label', ['GOTO L', 'L:', 'A=1'], 2, 3],
        ['ELSE IF', ['IF 0 THEN', 'A=1', 'ELSE IF 1 THEN', 'A=2', 'END IF'], 3, 3],
    ])('stops at %s', async (_, lines, line, expectedLine) => {
        const {getState} = await runToBreakpoint(lines, line);

        expect(getState()).toMatchObject({stopReason: 'breakpoint', position: {line: expectedLine}});
    });

    it('stops once for each visit of a line', async () => {
        const {runCommands, getValue} = await runToBreakpoint(['FOR I=1 TO 5', 'A=1: B=2', 'NEXT I'], 2);

        runCommands('continue');

        expect(getValue('I')).toBe(2);
    });

    it('interrupts a step over its SUB', async () => {
        const {debugSession, runCommands, getState} = await debugProgram(CALLER);

        debugSession.setBreakpoints([6]);
        runCommands('line', 'over');

        expect(getState()).toMatchObject({stopReason: 'breakpoint', position: {line: 6}});
    });

    it('is ignored after the last line', async () => {
        const {getState} = await runToBreakpoint(['A=1'], 9);

        expect(getState().stopReason).toBe('ended');
    });

    it('stops a program that is playing in real time', async () => {
        const {session, runTicks, getState} = await runToBreakpoint(['WAIT 20', 'A=1'], 2);

        runTicks(40);

        expect(getState().frame).toBe(20);
        expect(session.getState().debuggerMode).toBe('stopped');
    });

    it('survives a restart', async () => {
        const {session, runCommands, getState} = await runToBreakpoint(CALLER, 3);

        session.restart();
        runCommands('continue');

        expect(getState()).toMatchObject({stopReason: 'breakpoint', position: {line: 3}});
    });
});
