import {Emulator} from 'core/emulator/Emulator';
import {COLOR_REGISTER_COUNT, convertFrameToColors, SCREEN_HEIGHT, SCREEN_WIDTH} from 'core/machine/frame';
import {GridPicture} from '../GridPicture';
import {extractGridCell, getGridSide, listVisibleRects, readCharacterGrid, readGridCell, readPlaneGrid, readSpriteGrid} from '../imageGrids';

const RANDOM_GRAPHICS = 'FOR A=$8000 TO $9FFF: POKE A,RND(255): NEXT A';

function runProgram(...lines) {
    const emulator = new Emulator({sourceCode: lines.join('\n')});
    while (emulator.getStatus().state === 'running') {
        emulator.runFrame();
    }
    return {memory: emulator.machine.memory.bytes, screenColors: convertFrameToColors(emulator.frame)};
}

function drawPicture(memory, grid, picture = new GridPicture(getGridSide(grid))) {
    picture.drawGrid(memory, grid);
    return picture;
}

/** Counts the pixels of the top left corner in which `picture` differs from the screen. */
function countDifferences({frame, stride, colorsStart}, screenColors, width, height) {
    let differenceCount = 0;
    for (let y = 0; y < height; y++) {
        for (let x = 0; x < width; x++) {
            differenceCount += frame[colorsStart + y * COLOR_REGISTER_COUNT + frame[y * stride + x]] === screenColors[y * SCREEN_WIDTH + x] ? 0 : 1;
        }
    }
    return differenceCount;
}

describe('GridPicture', () => {
    it.each([
        [0, 0b00010],
        [1, 0b00100],
        [1, 0b10100],
    ])('draws plane %i as the video chip does with display flags %i', (plane, displayFlags) => {
        const {memory, screenColors} = runProgram(RANDOM_GRAPHICS, `POKE $FF20,${displayFlags}`);

        const picture = drawPicture(memory, readPlaneGrid(memory, plane));

        expect(countDifferences(picture, screenColors, SCREEN_WIDTH, SCREEN_HEIGHT)).toBe(0);
    });

    it('draws sprites of different sizes, and none that is off', () => {
        const sprites = 'SPRITE 0,0,0,7: SPRITE 0 PAL 2 FLIP 1,0 SIZE 2: SPRITE 1,24,0,9: SPRITE 1 FLIP 0,1 SIZE 1';
        const {memory, screenColors} = runProgram(RANDOM_GRAPHICS, 'POKE $FF20,1', sprites);

        const picture = drawPicture(memory, readSpriteGrid(memory));

        expect(countDifferences(picture, screenColors, SCREEN_WIDTH, SCREEN_HEIGHT)).toBe(0);
    });

    it('draws the characters in the chosen palette', () => {
        const {memory, screenColors} = runProgram(RANDOM_GRAPHICS, 'POKE $FF20,2: PAL 3', 'FOR C=0 TO 255: CELL C MOD 16,C\\16,C: NEXT C');

        const picture = drawPicture(memory, readCharacterGrid(memory, 3));

        expect(countDifferences(picture, screenColors, 128, 128)).toBe(0);
    });

    it('redraws the cells of a character that has changed', () => {
        const {memory: oldMemory} = runProgram('CELL 2,2,1');
        const {memory, screenColors} = runProgram('CELL 2,2,1', 'FILL $8010,16,$5A');
        const picture = drawPicture(oldMemory, readPlaneGrid(oldMemory, 0));

        drawPicture(memory, readPlaneGrid(memory, 0), picture);

        expect(countDifferences(picture, screenColors, SCREEN_WIDTH, SCREEN_HEIGHT)).toBe(0);
    });
});

describe('readCharacterGrid', () => {
    it('gives a character the palette of the sprite that shows it', () => {
        const {memory} = runProgram('SPRITE 0,9,9,2: SPRITE 0 PAL 6 SIZE 1');

        const cellGrid = extractGridCell(readCharacterGrid(memory, null), 19);

        expect(readGridCell(cellGrid, 0)).toMatchObject({character: 19, palette: 6});
    });
});

describe('listVisibleRects', () => {
    it('repeats a window that wraps around the plane', () => {
        const {memory} = runProgram('SCROLL 1,456,8');

        expect(listVisibleRects(memory, 1)).toMatchObject([
            {x: 200, y: 8},
            {x: -56, y: 8},
        ]);
    });
});
