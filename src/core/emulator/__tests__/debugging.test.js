import {observeStatements} from 'test/observeStatements';
import {Emulator} from '../Emulator';

function runToLine(lines, line) {
    const emulator = new Emulator({sourceCode: lines.join('\n')});
    observeStatements(emulator, (statement) => statement.line === line);
    let isComplete = true;
    while (isComplete && emulator.frameCount < 9) {
        isComplete = emulator.runFrame();
    }
    return emulator;
}

function readValues(emulator) {
    return Object.fromEntries(emulator.getVariables().map(({name, value, values}) => [name, value ?? [...values]]));
}

describe('an observer', () => {
    const RASTER_PROGRAM = ['ON RASTER CALL S: WAIT 5', 'END', 'SUB S', 'A=RASTER', 'END SUB'];

    it('suspends the frame before the statement runs', () => {
        const emulator = runToLine(['A=1', 'A=2'], 2);

        expect(readValues(emulator)).toEqual({A: 1});
        expect(emulator.frameCount).toBe(0);
    });

    it('suspends a raster handler on each scanline', () => {
        const emulator = runToLine(RASTER_PROGRAM, 4);

        emulator.runFrame();

        expect(emulator.getPosition()).toEqual({phase: 'raster', scanline: 1, line: 4, column: 1, callDepth: 1});
    });

    it('can be removed from a suspended frame', () => {
        const emulator = runToLine(RASTER_PROGRAM, 4);

        emulator.setObserver(null);

        expect(emulator.runFrame()).toBe(true);
    });

    it('receives the full cost of each statement', () => {
        const emulator = new Emulator({sourceCode: 'CALL S\nWAIT VBL\nSUB S\nFILL $A000,100\nEND SUB'});
        const {statementCycles} = observeStatements(emulator, () => false);

        emulator.runFrame();

        expect([...statementCycles]).toEqual([1, 1, 0, 103, 1, 0]);
    });
});

describe('inspection', () => {
    it('lists the calls of a handler above those of the main program', () => {
        const emulator = runToLine(['ON VBL CALL H', 'GOSUB L', 'L: WAIT 5: END', 'SUB H: CALL S: END SUB', 'SUB S', 'END SUB'], 6);

        expect(emulator.getCallStack()).toEqual([
            {kind: 'call', name: 'S', line: 6},
            {kind: 'handler', name: 'H', line: 4},
            {kind: 'gosub', name: 'L', line: 3},
            {kind: 'main', name: null, line: 2},
        ]);
    });

    it('lists the variables of the failed SUB after a run-time error', () => {
        const emulator = new Emulator({sourceCode: 'GLOBAL G: DIM M$(0,1): CALL S(2)\nSUB S(P): L=3: L=L/G: END SUB'});

        emulator.runFrame();

        expect(emulator.getVariables()).toEqual([
            {name: 'P', scope: 'parameter', value: 2},
            {name: 'L', scope: 'local', value: 3},
            {name: 'G', scope: 'global', value: 0},
            {name: 'M$', scope: 'main', sizes: [1, 2], values: ['', '']},
        ]);
    });
});

describe('restoring a snapshot', () => {
    function rewindSecondFrame(sourceCode) {
        const emulator = new Emulator({sourceCode});
        emulator.runFrame();
        const snapshot = emulator.createSnapshot();
        emulator.runFrame();
        emulator.restoreSnapshot(snapshot);
        return emulator;
    }

    it('removes the variables that were created since', () => {
        expect(readValues(rewindSecondFrame('A=1: WAIT VBL: A=2: B=3: DIM C(1)'))).toEqual({A: 1});
    });

    it('undoes a run-time error', () => {
        expect(rewindSecondFrame('WAIT VBL: A=1/0').getStatus().state).toBe('running');
    });

    it('keeps a parameter an alias of its array element', () => {
        const emulator = rewindSecondFrame('DIM A(1): CALL S(A(1))\nSUB S(P): DO: INC P: WAIT VBL: LOOP: END SUB');

        emulator.runFrame();

        expect(readValues(emulator)).toEqual({P: 2, A: [0, 2]});
    });

    it('undoes GLOBAL', () => {
        const emulator = rewindSecondFrame('N=1: WAIT VBL: CALL S: BEFORE=N: GLOBAL N: CALL S\nSUB S: N=9: END SUB');

        emulator.runFrame();

        expect(readValues(emulator)).toEqual({N: 9, BEFORE: 1});
    });

    it('abandons a frame that is suspended in a raster handler', () => {
        const sourceCode = 'PRINT "HI": ON RASTER CALL S: WAIT 9\nSUB S\nSCROLL 0,RASTER+TIMER,0\nIF RASTER=4 THEN\nA=1\nEND IF\nEND SUB';
        const [emulator, reference] = [new Emulator({sourceCode}), new Emulator({sourceCode})];
        const snapshot = emulator.createSnapshot();
        emulator.runFrame();
        observeStatements(emulator, ({line}) => line === 5);
        emulator.runFrame();
        emulator.setObserver(null);

        emulator.restoreSnapshot(snapshot);
        emulator.runFrame();

        reference.runFrame();
        expect(emulator.frame).toEqual(reference.frame);
    });
});
