import {runProgram} from 'test/runProgram';

// LowRes NX does not define these results. Each expected value is what version 1.2 gives on x86-64.
describe('undefined behaviour that programs may rely on', () => {
    it.each([
        ['the divisor of a tenth fraction digit wraps', 'TRACE 0.0000000001', '7.09187e-10'],
        ['fraction digits after the 31st count as integer digits', 'TRACE 1.123456789012345678901234567890123456', '135801.7'],
        ['a hex literal wraps at 32 bits', 'TRACE $FFFFFFFF', '-1'],
        ['an integer operand beyond 32 bits is -2^31', 'A=3000000000: TRACE A OR 0,A MOD 7', '-2.147484e+09 -2'],
        ['an invalid operation prints a negative NaN', 'TRACE (-8)^0.5', '-nan'],
        ['ASC is signed', 'TRACE ASC(CHR$(200))', '-56'],
        ['a negative count in a substring assignment is unlimited', 'A$="HELLO": LEFT$(A$,-2)="XYZ": TRACE A$', 'XYZLO'],
        ['a position below 1 in a substring assignment changes nothing', 'A$="HELLO": MID$(A$,0)="XY": TRACE A$', 'HELLO'],
        ['a fraction selects BG 1 in BG VIEW', 'BG VIEW OFF 0.5: TRACE DISPLAY', '3'],
        ['an empty cell size is 0', 'CELL SIZE 0,1: CELL SIZE 0,: TRACE DISPLAY', '7'],
        ['a comma may follow the fourth index', 'DIM A(1,1,1,1,): TRACE UBOUND(A,4)', '1'],
        ['a negative length earns cycles', 'FILL $A000,-100000: FOR I=1 TO 30000: NEXT: TRACE TIMER', '0'],
    ])('%s', (_, sourceCode, expected) => {
        expect(runProgram(sourceCode).output).toEqual([expected]);
    });
});
