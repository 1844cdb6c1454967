import {buildOutline, collectSymbols} from '../symbols';

describe('buildOutline', () => {
    it('lists labels and SUBs in source order', () => {
        const outline = buildOutline("title: CLS\nEND\n  sub Move(X, name$, Cells()) 'moves it\nEND SUB");

        expect(outline).toEqual([
            {kind: 'label', name: 'TITLE', parameters: [], line: 1},
            {kind: 'sub', name: 'MOVE', parameters: ['X', 'NAME$', 'CELLS'], line: 3},
        ]);
    });

    it.each(['CLS: PRINT 1', 'X=1: Y: Z', "'TITLE:", 'SUBTOTAL=1'])('finds nothing in %s', (sourceCode) => {
        expect(buildOutline(sourceCode)).toEqual([]);
    });

    it('reads past a syntax error', () => {
        expect(buildOutline('PRINT "HI\nTITLE:')).toHaveLength(1);
    });
});

describe('collectSymbols', () => {
    it.each([
        ['score=0: LET NAME$="A"', ['NAME$', 'SCORE']],
        ['FOR ROW=0 TO 7', ['ROW']],
        ['IF A=1 THEN B=2 ELSE C=3', ['B', 'C']],
        ['DIM GLOBAL GRID(MAX(A,3),4), ITEMS$(2)', ['GRID', 'ITEMS$']],
        ['INPUT "YOUR NAME";WHO$', ['WHO$']],
        ['SUB MOVE(DX, CELLS())', ['CELLS', 'DX']],
        ['X=1\nX=2', ['X']],
    ])('finds the variables that %j defines', (sourceCode, expected) => {
        expect(collectSymbols(sourceCode).variables).toEqual(expected);
    });

    it.each(['SPR', 'PRINT "A:B=1"', "' LIVES=3"])('finds no variable in %s', (sourceCode) => {
        expect(collectSymbols(sourceCode).variables).toEqual([]);
    });
});
