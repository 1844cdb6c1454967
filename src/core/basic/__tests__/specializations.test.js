import {runProgram} from 'test/runProgram';

describe('an assignment', () => {
    it('reads a local that it creates as 0 in every call', () => {
        const {output} = runProgram('CALL COUNT: CALL COUNT\nSUB COUNT: N=N+1: TRACE N: END SUB');

        expect(output).toEqual(['1', '1']);
    });

    it('adds to the element that it reads', () => {
        expect(runProgram('DIM A(2,2): I=1: A(I,2)=5: A(I,2)=A(I,2)+I: TRACE A(1,2)').output).toEqual(['6']);
    });

    it('does not confuse the target with another element of its array', () => {
        expect(runProgram('DIM A(2): I=1: J=2: A(J)=5: A(I)=A(J)+1: TRACE A(I),A(J)').output).toEqual(['6 5']);
    });

    it('overwrites parts of two long strings in turn', () => {
        const {output} = runProgram(`
            A$="A": FOR I=1 TO 11: A$=A$+A$: NEXT: B$=A$
            MID$(A$,2,1)="X": MID$(B$,3,1)="Y": MID$(B$,4,1)="Z": MID$(B$,2048,1)="E": MID$(B$,1,1)="S"
            TRACE LEFT$(A$,5),LEFT$(B$,5),RIGHT$(B$,2),LEN(B$)`);

        expect(output).toEqual(['AXAAA SAYZA AE 2048']);
    });
});

describe('an expression', () => {
    it.each(['A*A-B', 'A*A+C', 'C+A*4097', 'A*A+(-16785408)'])('rounds the product in %s before the sum', (expression) => {
        expect(runProgram(`A=4097: B=16785408: C=-B: TRACE ${expression}`).output).toEqual(['0']);
    });

    it.each(['A(I,J,K,L)', 'A(1,J,K,L)', 'A(I,2,K,4)', 'A(1,2,K,4)', 'A(1,2,3,4)'])('finds the same element as %s', (element) => {
        expect(runProgram(`DIM A(2,3,4,5): I=1: J=2.5: K=3: L=4: A(I,J,K,L)=7: INC ${element}: TRACE ${element}`).output).toEqual(['8']);
    });

    it('reports the first of two invalid indices', () => {
        expect(runProgram('DIM A(1,2,3): I=8: TRACE A(0,I,9)').error.parameters).toEqual({name: 'A', index: '8', max: 2});
    });

    it.each([
        [7, '128'],
        [0.5, '1.414214'],
        [-1, '0.5'],
        [20, '1048576'],
    ])('raises 2 to the power of %d', (exponent, expected) => {
        expect(runProgram(`N=${exponent}: TRACE 2^N`).output).toEqual([expected]);
    });

    it.each([-1, 0, 9, 2147483520])('generates the same random number for a constant and a variable maximum of %i', (max) => {
        expect(runProgram(`M=${max}: RANDOMIZE 5: A=RND(M): RANDOMIZE 5: TRACE A=RND(${max})`).output).toEqual(['-1']);
    });

    it.each(['A(I,1)', 'A(1,I)'])('checks the variable index of %s', (element) => {
        expect(runProgram(`DIM A(2,2): I=3: TRACE ${element}`).error.code).toBe('INDEX_OUT_OF_RANGE');
    });
});

describe('a call', () => {
    it('passes its own variable again after another call has passed an element', () => {
        const {output} = runProgram(`
            DIM B(2): A=0
            FOR I=1 TO 3: CALL INCREMENT(A): CALL INCREMENT(B(2)): NEXT: TRACE A,B(2)
            SUB INCREMENT(N): INC N: END SUB`);

        expect(output).toEqual(['3 3']);
    });

    it('passes a constant again after the SUB has changed its parameter', () => {
        expect(runProgram('FOR I=1 TO 2: CALL SHOW(5): NEXT\nSUB SHOW(N): TRACE N: INC N: END SUB').output).toEqual(['5', '5']);
    });
});

describe('a condition', () => {
    it('fails in its second operand although the first one decides it', () => {
        expect(runProgram('DIM A(2): I=3: IF I<3 AND A(I)=0 THEN END').error.code).toBe('INDEX_OUT_OF_RANGE');
    });

    it('combines a number and a comparison bit by bit', () => {
        expect(runProgram('N=2: IF N AND N=2 THEN TRACE "YES"').output).toEqual(['YES']);
    });
});

describe('a coordinate', () => {
    it('of a cell is floored and wraps', () => {
        expect(runProgram('X=-0.5: Y=32.5: CELL X,Y,7: TRACE CELL.C(31,0),CELL.C(X,Y)').output).toEqual(['7 7']);
    });

    it('of a sprite is truncated', () => {
        expect(runProgram('SPRITE 0,-1.5,2.5,1: TRACE SPRITE.X(0),SPRITE.Y(0)').output).toEqual(['-1 2']);
    });
});
