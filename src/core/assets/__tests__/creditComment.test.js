import {listIndices} from 'core/arrays';
import {buildMapEntry, buildPalettesEntry, buildSheetEntry, Color, SONG_ENTRY} from 'test/assets/assetBuilders';
import {HeadlessConsole} from 'test/HeadlessConsole';
import {appendComment, listUsageStatements} from '../merge/creditComment';
import {planMerge} from '../merge/planMerge';

const ART = [buildPalettesEntry([[Color.GREEN, Color.RED, 0, 0]]), buildSheetEntry({1: 1}), buildMapEntry([[1, 0]])];

function runUsageStatements(targetDisk, sourceDisk) {
    const {dataDisk, placements} = planMerge({kind: 'game', sourceCode: '', dataDisk: targetDisk}, {name: 'Pack', dataDisk: sourceDisk}, listIndices(16));
    const run = new HeadlessConsole({sourceCode: [...placements.flatMap(listUsageStatements), 'WAIT 60'].join('\n'), dataDisk});
    run.runFrames(5);
    return run;
}

describe('listUsageStatements', () => {
    it.each([
        ["joined the target's art", [buildSheetEntry({1: 2})]],
        ['became separate entries', [buildPalettesEntry(listIndices(8).map(() => [0, 1, 1, 1])), buildSheetEntry({191: 2}), buildMapEntry([[0, 0]])]],
    ])('show a map on its backdrop when its art %s', (_description, targetDisk) => {
        const run = runUsageStatements(targetDisk, ART);

        expect([run.readPixel({x: 0, y: 0}), run.readPixel({x: 8, y: 0})]).toEqual([Color.RED, Color.GREEN]);
    });

    it('play a song that became entry 14', () => {
        const run = runUsageStatements([{...SONG_ENTRY, bytes: new Uint8Array(128)}], [SONG_ENTRY]);

        expect(Math.max(...run.emulator.audioLeft)).toBeGreaterThan(0.05);
    });
});

describe('appendComment', () => {
    it('keeps the existing lines where they are', () => {
        expect(appendComment('PRINT 1', ['From A'])).toBe("PRINT 1\n\n' From A\n");
    });

    it('keeps a name with a line break inside the comment', () => {
        expect(appendComment('', ['A\nPOKE 0,0'])).toBe("' A POKE 0,0\n");
    });
});
