import {runProgram} from 'test/runProgram';

describe('a run-time error', () => {
    it.each([
        ['UNDEFINED_VARIABLE', 'PRINT 1+A', 1, 9],
        ['UNDEFINED_VARIABLE', 'DIM A(1)\nREAD A(I),I\nDATA 1,1', 2, 8],
        ['UNDEFINED_ARRAY', 'A(0)=1', 1, 1],
        ['VARIABLE_NOT_GLOBAL', 'A=1\nCALL S\nSUB S\nINC A\nEND SUB', 4, 5],
        ['ARRAY_NOT_GLOBAL', 'DIM A(1)\nCALL S\nSUB S\nB=A(0)\nEND SUB', 4, 3],
        ['ARRAY_WITHOUT_INDEX', 'DIM A(1)\nA=1', 2, 1],
        ['ARRAY_ALREADY_DEFINED', 'DO\nDIM A(1)\nLOOP', 2, 5],
        ['VARIABLE_ALREADY_DEFINED', 'A=1\nDIM A(1)', 2, 5],
        ['ARRAY_TOO_LARGE', 'DIM A(32768)', 1, 5],
        ['INDEX_OUT_OF_RANGE', 'DIM A(1,1)\nA(0,2)=1', 2, 5],
        ['WRONG_INDEX_COUNT', 'DIM A(1,1)\nA(0)=1', 2, 1],
        ['DIVISION_BY_ZERO', 'A=1: B=1/0', 1, 10],
        ['DIVISION_BY_ZERO', 'N=1\nFOR I=0 TO 5/N\nN=0\nNEXT', 2, 14],
        ['ARGUMENT_OUT_OF_RANGE', 'SPRITE 0,1,2,256', 1, 14],
        ['ARGUMENT_OUT_OF_RANGE', 'WAIT 0.5', 1, 6],
        ['INVALID_ARGUMENT', 'A=1: A=SQR(-1)', 1, 6],
        ['WRONG_ARGUMENT_COUNT', 'CALL S(1)\nSUB S\nEND SUB', 2, 1],
        ['WRONG_ARGUMENT_TYPE', 'CALL S(1)\nSUB S(A$)\nEND SUB', 2, 7],
        ['OUT_OF_DATA', 'READ A', 1, 6],
        ['WRONG_DATA_TYPE', 'READ A\nDATA "A"', 1, 6],
        ['RETURN_WITHOUT_GOSUB', 'RETURN', 1, 1],
        ['END_SUB_WITHOUT_CALL', 'GOTO L\nSUB S\nL:\nEND SUB', 4, 1],
        ['NOT_ALLOWED_IN_HANDLER', 'ON VBL CALL S\nWAIT 2\nSUB S\nCLS\nEND SUB', 4, 1],
        ['HANDLER_TOO_SLOW', 'ON VBL CALL S\nWAIT 2\nSUB S\nDO: LOOP\nEND SUB', 4, 5],
        ['HANDLER_HAS_PARAMETERS', 'ON VBL CALL S\nWAIT 2\nSUB S(A)\nEND SUB', 3, 1],
    ])('is %s for %j', (code, sourceCode, line, column) => {
        expect(runProgram(sourceCode).error).toMatchObject({code, line, column});
    });

    it('names the parameter, its range and the rejected value', () => {
        expect(runProgram('PAL 8.5').error.parameters).toEqual({name: 'palette', min: 0, max: 7, value: '8.5'});
    });

    it.each([
        ['SCORE=1\nPRINT SCROE', 'SCORE'],
        ['NAME$="A"\nPRINT NAME', 'NAME$'],
        ['DIM ENEMIES(1)\nPRINT ENEMIS(0)', 'ENEMIES'],
        ['PRINT SQRT(4)', 'SQR'],
        ['PRINT BUTON(0)', 'BUTTON'],
        ['PRINT MAP(0)', null],
    ])('for %j suggests %j', (sourceCode, suggestion) => {
        expect(runProgram(sourceCode).error.suggestion).toBe(suggestion);
    });
});

describe('the 128th nested call', () => {
    it('overflows at the CALL if the SUB has a parameter', () => {
        const {output, error} = runProgram('CALL S(1)\nSUB S(N)\nTRACE N\nCALL S(N+1)\nEND SUB');

        expect(output.at(-1)).toBe('127');
        expect(error).toMatchObject({code: 'STACK_OVERFLOW', line: 4});
    });

    it('overflows at the first local otherwise', () => {
        expect(runProgram('CALL S\nSUB S\nA=1\nCALL S\nEND SUB').error).toMatchObject({code: 'STACK_OVERFLOW', line: 3});
    });
});
