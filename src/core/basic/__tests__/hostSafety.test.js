import {runProgram} from 'test/runProgram';
import {CYCLES_PER_FRAME, MAX_WORK_PER_FRAME} from '../limits';

const EARN_CYCLES = 'FILL 0,-2000000000';
const BUILD_HALF_MEGABYTE = 'S$="A": FOR I=1 TO 19: S$=S$+S$: NEXT';

function readVariable(emulator, name) {
    return emulator.getVariables().find((variable) => variable.name === name).value;
}

describe('memory', () => {
    it('runs out for a string over 1 MB', () => {
        const {error, emulator} = runProgram(`${EARN_CYCLES}: S$="A": DO: S$=S$+S$: LOOP`);

        expect(error.code).toBe('OUT_OF_MEMORY');
        expect(readVariable(emulator, 'S$')).toHaveLength(2 ** 20);
    });

    it('runs out for 64 MB of live strings', () => {
        const {error, emulator} = runProgram(`DIM A$(999): ${BUILD_HALF_MEGABYTE}: FOR I=0 TO 999: FILL 0,-600000: A$(I)=S$+"B": NEXT`);

        expect(error.code).toBe('OUT_OF_MEMORY');
        expect(readVariable(emulator, 'I')).toBeLessThan(130);
    });

    it('runs out for 64 MB of live arrays', () => {
        const {error} = runProgram(`
            CALL GROW
            SUB GROW: FILL 0,-170000: DIM A(32767),B(32767),C(32767),D(32767),E(32767): CALL GROW: END SUB`);

        expect(error.code).toBe('OUT_OF_MEMORY');
    });

    it('does not count the strings and arrays of finished calls', () => {
        const {output} = runProgram(`
            ${BUILD_HALF_MEGABYTE}: FOR I=1 TO 300: CALL DISCARD(S$): NEXT: TRACE LEN(S$)
            SUB DISCARD(S$): FILL 0,-600000: DIM A(32767): T$=S$+"B": END SUB`);

        expect(output).toEqual(['524288']);
    });

    it('keeps the arguments that are already bound when a later one triggers a measurement', () => {
        const {output} = runProgram(`
            ${BUILD_HALF_MEGABYTE}: N=0: FOR I=1 TO 300: FILL 0,-600000: CALL COUNT(N,S$+"B"): NEXT: TRACE N
            SUB COUNT(N,S$): INC N: END SUB`);

        expect(output).toEqual(['300']);
    });

    it('runs out when many SUBs jump into the same long code', () => {
        const subs = Array.from({length: 100}, (_, index) => `CALL S${index}: SUB S${index}: GOSUB COMMON: END SUB`);

        const {error} = runProgram([...subs, 'END', 'COMMON:', `A=1${'+A'.repeat(500)}\n`.repeat(10), 'RETURN'].join('\n'));

        expect(error.code).toBe('OUT_OF_MEMORY');
    });
});

describe('a frame', () => {
    it('ends after 500,000 statements although cycles remain', () => {
        const {emulator} = runProgram(`${EARN_CYCLES}: DO: N=N+1: LOOP`, 1);

        expect(readVariable(emulator, 'N')).toBe((MAX_WORK_PER_FRAME - 2) / 2);
    });

    it.each([
        ['copied bytes', 'COPY 0,16000 TO $A000', 500],
        ['compared bytes', 'IF S$=S$ THEN A=1', 16],
        ['searched bytes', 'A=INSTR(S$,LEFT$(S$,99)+"B")', 16],
        ['tested sprites', 'A=SPRITE HIT(0)', 8000],
        ['the length of a statement', `A=N${'+N'.repeat(640)}`, 6250],
        ['numbers converted to text', 'A$=STR$(0.1)', 31250],
        ['text converted to numbers', 'A=VAL("0.1")', 31250],
    ])('counts %s as work', (_, statement, maxIterationCount) => {
        const {emulator} = runProgram(`${EARN_CYCLES}: ${BUILD_HALF_MEGABYTE}\nDO: N=N+1: ${statement}\nLOOP`, 1);

        expect(readVariable(emulator, 'N')).toBeLessThanOrEqual(maxIterationCount);
    });

    it('counts the compared lines of overlapping sprites as work', () => {
        const {emulator} = runProgram(`${EARN_CYCLES}: FOR I=0 TO 63: SPRITE I,9,9,0: SPRITE I SIZE 3: NEXT\nDO: N=N+1: A=SPRITE HIT(0): LOOP`, 1);

        expect(readVariable(emulator, 'N')).toBeLessThanOrEqual(MAX_WORK_PER_FRAME / (63 * 32));
    });

    it('counts skipped control codes as work', () => {
        const {emulator} = runProgram(`${EARN_CYCLES}: S$=CHR$(1): FOR I=1 TO 19: S$=S$+S$: NEXT\nDO: N=N+1: TEXT 0,0,S$: LOOP`, 1);

        expect(readVariable(emulator, 'N')).toBeLessThanOrEqual(16);
    });

    it.each([
        ['overwrites single characters of', 'MID$(S$,9,1)="B": MID$(S$,9,1)="C"'],
        ['finds an early match in', 'A=INSTR(S$,"A")'],
        ['compares a short string with', 'A=S$=CHR$(65)'],
    ])('is not cut short for a program that %s a long string', (_, statement) => {
        const {emulator} = runProgram(`S$="A": FOR I=1 TO 16: S$=S$+S$: NEXT\nDO: ${statement}: LOOP`, 12);

        expect(emulator.cycleUsage.main).toBeGreaterThan(CYCLES_PER_FRAME - 10);
    });

    it('charges a huge rectangle in full', () => {
        const {output} = runProgram('BG FILL 0,0 TO 999,999 CHAR 1: TRACE TIMER');

        expect(output).toEqual(['114']);
    });

    it('spends exactly its budget in an empty endless loop', () => {
        const {emulator} = runProgram('DO: LOOP', 3);

        expect(emulator.cycleUsage.main).toBe(CYCLES_PER_FRAME);
    });
});

describe('code that cannot be suspended', () => {
    it('fails in a handler that loops at no cost', () => {
        const {error} = runProgram('ON VBL CALL SPIN: WAIT 2\nSUB SPIN: DO: FILL 0,-5: LOOP: END SUB');

        expect(error.code).toBe('HANDLER_TOO_SLOW');
    });

    it('fails in a statement that does the work of several frames', () => {
        const {error} = runProgram(`${BUILD_HALF_MEGABYTE}: A=0${'+(S$=S$)'.repeat(100)}`);

        expect(error.code).toBe('STATEMENT_TOO_SLOW');
    });

    it('evaluates the longest permitted operator chain', () => {
        expect(runProgram(`A=1: TRACE A${'+A'.repeat(999)}`).output).toEqual(['1000']);
    });
});
