import {decode} from 'fast-png';
import {renderPackThumbnail} from 'core/assets/packThumbnail';
import {MAX_SOURCE_BYTES} from 'core/program/limits';
import {buildEntry, buildThumbnail} from 'test/storage/programBuilders';
import {preparePublication} from '../preparePublication';

const GAME = {kind: 'game', sourceCode: 'PRINT "HI"', dataDisk: [], thumbnail: null};

describe('preparePublication', () => {
    it('keeps an existing thumbnail', () => {
        const program = {...GAME, thumbnail: buildThumbnail(7)};

        expect(preparePublication(program)).toEqual({program, problem: null});
    });

    it.each(['PRINT "HI"', 'DO\nLOOP', 'POKE 70000,1'])('renders a thumbnail for %j', (sourceCode) => {
        const {program} = preparePublication({...GAME, sourceCode});

        expect(decode(program.thumbnail)).toMatchObject({width: 160, height: 128});
    });

    it("renders an asset pack's thumbnail from its art", () => {
        const dataDisk = [buildEntry(2, Array(32).fill(0xf0))];

        const {program} = preparePublication({...GAME, kind: 'asset', dataDisk});

        expect(program.thumbnail).toEqual(renderPackThumbnail(dataDisk));
    });

    it.each(['game', 'tool'])('refuses a %s that does not compile', (kind) => {
        const {problem} = preparePublication({...GAME, kind, sourceCode: 'CLS\nPRINT "HI'});

        expect(problem).toMatchObject({code: 'compileError', compileError: {line: 2}});
    });

    it('accepts an asset pack whose text does not compile', () => {
        expect(preparePublication({...GAME, kind: 'asset', sourceCode: 'Tiles for a farm'}).problem).toBeNull();
    });

    it('refuses a program without code or data', () => {
        expect(preparePublication({...GAME, sourceCode: ' \n'}).problem).toEqual({code: 'empty'});
    });

    it('refuses source over the size limit', () => {
        expect(preparePublication({...GAME, sourceCode: "'".repeat(MAX_SOURCE_BYTES + 1)}).problem).toEqual({code: 'tooLarge'});
    });
});
