import {runProgram} from 'test/runProgram';

describe('a local', () => {
    it('starts at 0 in every call', () => {
        const {output} = runProgram(`
            CALL COUNT: CALL COUNT
            SUB COUNT: N=N+1: TRACE N: END SUB`);

        expect(output).toEqual(['1', '1']);
    });

    it('is missing in a call that skips the assignment that an earlier call made', () => {
        const {output, error} = runProgram(`
            CALL SHOW(1): CALL SHOW(0)
            SUB SHOW(IS_SET)
                IF IS_SET THEN N=5
                WAIT VBL
                TRACE N
            END SUB`);

        expect(output).toEqual(['5']);
        expect(error.code).toBe('UNDEFINED_VARIABLE');
    });

    it('is checked too if the SUB has more than 31 of them', () => {
        const assignments = Array.from({length: 40}, (_, index) => `V${index}=1`).join(':');

        const {error} = runProgram(`
            CALL SHOW(1): CALL SHOW(0)
            SUB SHOW(IS_SET)
                ${assignments}
                IF IS_SET THEN N=5
                TRACE N
            END SUB`);

        expect(error.code).toBe('UNDEFINED_VARIABLE');
    });

    it('may be an array whose size differs between calls', () => {
        const {output} = runProgram(`
            CALL MAKE(1): CALL MAKE(9)
            SUB MAKE(N): DIM A(N): A(N)=N: TRACE A(N),A(1): END SUB`);

        expect(output).toEqual(['1 1', '9 0']);
    });

    it('keeps its value while a handler calls the same SUB', () => {
        const {output} = runProgram(`
            ON VBL CALL HANDLER
            CALL KEEP(1)
            SUB HANDLER: CALL KEEP(0): END SUB
            SUB KEEP(IS_MAIN)
                N=IS_MAIN
                IF IS_MAIN THEN WAIT 2: TRACE N
            END SUB`);

        expect(output).toEqual(['1']);
    });

    it('can be written by a recursive call through a reference', () => {
        const {output} = runProgram(`
            R=0: CALL FIBONACCI(10,R): TRACE R
            SUB FIBONACCI(N,RESULT)
                IF N<2 THEN RESULT=N: EXIT SUB
                A=0: B=0
                CALL FIBONACCI(N-1,A): CALL FIBONACCI(N-2,B)
                RESULT=A+B
            END SUB`);

        expect(output).toEqual(['55']);
    });

    it('stays visible after RETURN with a label has emptied the stack', () => {
        const {output} = runProgram(`
            CALL LEAVE
            FINISH: TRACE N: END
            SUB LEAVE: N=4: GOSUB ABORT: END SUB
            ABORT: RETURN FINISH`);

        expect(output).toEqual(['4']);
    });
});

describe('a parameter', () => {
    it('refers to a different variable in each call', () => {
        const {output} = runProgram(`
            A=1: B=10: CALL INCREMENT(A): CALL INCREMENT(B): CALL INCREMENT(A): TRACE A,B
            SUB INCREMENT(N): INC N: END SUB`);

        expect(output).toEqual(['3 11']);
    });

    it('does not write to an earlier reference argument when it is passed by value', () => {
        const {output} = runProgram(`
            A=1: CALL INCREMENT(A): CALL INCREMENT(5): TRACE A
            SUB INCREMENT(N): INC N: TRACE N: END SUB`);

        expect(output).toEqual(['2', '6', '2']);
    });

    it('passes its current argument on to a nested call', () => {
        const {output} = runProgram(`
            A=1: B=10: CALL OUTER(A): CALL OUTER(B): TRACE A,B
            SUB OUTER(M): CALL INCREMENT(M): END SUB
            SUB INCREMENT(N): INC N: END SUB`);

        expect(output).toEqual(['2 11']);
    });

    it('aliases another parameter that has the same argument', () => {
        const {output} = runProgram(`
            A=1: CALL INCREMENT(A,A)
            SUB INCREMENT(M,N): INC M: TRACE N: END SUB`);

        expect(output).toEqual(['2']);
    });
});
