import {highlightLine} from '../highlight';

function listStyledTexts(lineText) {
    return highlightLine(lineText).map(({from, to, style}) => `${style} ${lineText.slice(from, to)}`);
}

describe('highlightLine', () => {
    it.each([
        ['print "Hi";x+$ff', ['keyword print', 'string "Hi"', 'number $ff']],
        ["A=SPRITE.X(0) 'ß note", ['function SPRITE.X', 'number 0', "comment 'ß note"]],
        ['START: GOTO START', ['label START:', 'keyword GOTO', 'label START']],
        ['MUSIC MUSIC(0)', ['keyword MUSIC', 'function MUSIC', 'number 0']],
        ['REMARK=1 REM OK', ['number 1', 'comment REM OK']],
        ['🙂 PRINT "OPEN', ['keyword PRINT', 'string "OPEN']],
        ['ON RASTER OFF: A=RASTER', ['keyword ON', 'keyword RASTER', 'keyword OFF', 'function RASTER']],
        ['FOR I=A TO (B)', ['keyword FOR', 'keyword TO']],
        ['', []],
    ])('styles %j', (lineText, expected) => {
        expect(listStyledTexts(lineText)).toEqual(expected);
    });
});
