import fs from 'node:fs';
import path from 'node:path';
import {decode} from 'fast-png';
import {SCREEN_HEIGHT, SCREEN_WIDTH} from 'core/machine/frame';
import {getEntryType} from 'core/program/dataDisk';
import {parseNxText} from 'core/program/nxFormat';
import {ExampleConsole, EXAMPLES_DIRECTORY, readExample} from './support/ExampleConsole';

const MAX_LINE_LENGTH = 42;
const EXAMPLE_IDS = fs
    .readdirSync(EXAMPLES_DIRECTORY)
    .filter((fileName) => fileName.endsWith('.nx'))
    .map((fileName) => path.parse(fileName).name);

describe.each(EXAMPLE_IDS)('%s', (id) => {
    const {sourceCode, dataDisk} = parseNxText(readExample(id));

    it('has source lines that fit a phone', () => {
        expect(sourceCode.split('\n').filter((line) => line.length > MAX_LINE_LENGTH)).toEqual([]);
    });

    it('has the standard entries for palettes, characters, a map and sound', () => {
        expect(dataDisk.map((entry) => entry.index)).toEqual(expect.arrayContaining([1, 2, 3, 15]));
    });

    it('has only entries of the types that the tools edit', () => {
        expect(dataDisk.map(getEntryType)).not.toContain('custom');
    });

    it('has audible music at pattern 0', () => {
        const player = new ExampleConsole({sourceCode: 'MUSIC 0\nWAIT 60', dataDisk});

        player.runFrames(4);

        expect(Math.max(...player.emulator.audioLeft)).toBeGreaterThan(0.05);
    });

    it('has a thumbnail of the size of the screen', () => {
        const {width, height} = decode(fs.readFileSync(path.join(EXAMPLES_DIRECTORY, `${id}.png`)));

        expect({width, height}).toEqual({width: SCREEN_WIDTH, height: SCREEN_HEIGHT});
    });
});
