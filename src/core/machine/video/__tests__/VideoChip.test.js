import {convertFrameToColors, SCREEN_HEIGHT, SCREEN_WIDTH} from '../../frame';
import {Machine} from '../../Machine';
import {Attribute, CHARACTER_BYTES, CHARACTERS_START, DisplayFlag, PLANE_BYTES, PLANES_START} from '../../registers';

const {FLIP_X, FLIP_Y, PRIORITY} = Attribute;
// Character DOT has color 1 in its top-left pixel, and SOLID in all pixels. Color 1 of palette `p` is `p`.
const DOT = 2;
const SOLID = 4;
const BACKDROP = 63;

function createMachine() {
    const machine = new Machine();
    machine.memory.writeByte(CHARACTERS_START + DOT * CHARACTER_BYTES, 0x80);
    machine.memory.fill(CHARACTERS_START + SOLID * CHARACTER_BYTES, 8, 0xff);
    for (let palette = 0; palette < 8; palette++) {
        machine.display.setPalette(palette, BACKDROP, palette);
    }
    return machine;
}

function setFirstCell({background}, plane, character, attributes) {
    background.selectPlane(plane);
    background.setAttributes(0xff, attributes);
    background.setCell(0, 0, character);
}

function setSprite({sprites}, index, x, character, attributes) {
    sprites.set(index, x, 0, character);
    sprites.setAttributes(index, 0xff, attributes);
}

function renderColors({video}, runInterrupt = () => false) {
    for (let line = 0; line < SCREEN_HEIGHT; line++) {
        video.beginLine(line);
        video.drawLine(line, runInterrupt(line) === true);
    }
    video.endFrame();
    return convertFrameToColors(video.frame);
}

function findOpaquePixels(colors) {
    return [...colors.keys()].filter((index) => colors[index] !== BACKDROP).map((index) => `${index % SCREEN_WIDTH},${Math.floor(index / SCREEN_WIDTH)}`);
}

describe('VideoChip', () => {
    it('flips a cell', () => {
        const machine = createMachine();

        setFirstCell(machine, 0, DOT, FLIP_X | FLIP_Y);

        expect(findOpaquePixels(renderColors(machine))).toEqual(['7,7']);
    });

    it('wraps a scrolled plane of 16 × 16 cells at 512 pixels', () => {
        const machine = createMachine();
        setFirstCell(machine, 1, DOT, FLIP_X);

        machine.display.setFlags(DisplayFlag.BG1_LARGE_CELLS, 0xff);
        machine.display.setScroll(1, 509, 510);

        expect(findOpaquePixels(renderColors(machine))).toEqual(['18,2']);
    });

    it.each([0, 95, 96, 191, 192, 255])('shows the last column of the screen at scroll offset %i', (scrollX) => {
        const machine = createMachine();
        const planeX = scrollX + SCREEN_WIDTH - 1;
        machine.background.setCell(planeX >> 3, 0, DOT);

        machine.display.setScroll(0, scrollX, 0);

        expect(findOpaquePixels(renderColors(machine))).toEqual([`${SCREEN_WIDTH - 1 - (planeX % 8)},0`]);
    });

    it.each([
        [-5, 24],
        [158, 16],
    ])('clips a sprite at x = %i', (x, expectedCount) => {
        const machine = createMachine();

        setSprite(machine, 0, x, SOLID, 0);

        expect(findOpaquePixels(renderColors(machine))).toHaveLength(expectedCount);
    });

    it.each([
        ['the sprite without priorities', 0, 0, 0, 1],
        ['BG 1 if only it has priority', 0, 0, PRIORITY, 3],
        ['BG 0 if both planes have priority', 0, PRIORITY, PRIORITY, 2],
        ['the sprite if all layers have priority', PRIORITY, PRIORITY, PRIORITY, 1],
    ])('shows %s', (_, spritePriority, frontPriority, backPriority, expectedColor) => {
        const machine = createMachine();

        setSprite(machine, 0, 0, SOLID, 1 | spritePriority);
        setFirstCell(machine, 0, SOLID, 2 | frontPriority);
        setFirstCell(machine, 1, SOLID, 3 | backPriority);

        expect(renderColors(machine)[0]).toBe(expectedColor);
    });

    it('lets a sprite behind a cell mask a later sprite with priority', () => {
        const machine = createMachine();

        setSprite(machine, 0, 0, SOLID, 1);
        setSprite(machine, 1, 0, SOLID, 2 | PRIORITY);
        setFirstCell(machine, 0, SOLID, 3 | PRIORITY);

        expect(renderColors(machine)[0]).toBe(3);
    });

    it('applies a write of a raster handler from its line on', () => {
        const machine = createMachine();
        setFirstCell(machine, 0, DOT, 0);

        const colors = renderColors(machine, (line) => machine.display.setScroll(0, -line, line < 3 ? -line : 0));

        expect(findOpaquePixels(colors)).toEqual(['0,0', '1,1', '2,2']);
    });

    it('redraws a character that changed while its sprite used another one', () => {
        const machine = createMachine();
        const switchCharacter = (line) => machine.sprites.set(0, 0, 20, line < 10 ? SOLID : DOT);
        renderColors(machine, switchCharacter);

        machine.memory.writeByte(CHARACTERS_START + DOT * CHARACTER_BYTES, 0x40);

        expect(findOpaquePixels(renderColors(machine, switchCharacter))).toEqual(['1,20']);
    });

    describe('with a character that a raster handler rewrites for each row', () => {
        const FRAME_COUNT = 3;
        const DOT_ADDRESS = CHARACTERS_START + DOT * CHARACTER_BYTES;

        function renderTwoRows(machine, upperBits, lowerBits) {
            return renderColors(machine, (line) => machine.memory.writeByte(DOT_ADDRESS, line < 8 ? upperBits : lowerBits));
        }

        function createSettledMachine() {
            const machine = createMachine();
            machine.background.fill(0, 0, 0, 1, DOT);
            for (let frame = 0; frame < FRAME_COUNT; frame++) {
                renderTwoRows(machine, 0x80, 0x40);
            }
            return machine;
        }

        it('reports no change while each row gets the same pattern again', () => {
            const machine = createSettledMachine();

            renderTwoRows(machine, 0x80, 0x40);

            expect(machine.video.hasFrameChanged).toBe(false);
        });

        it('redraws a row that gets a new pattern', () => {
            const machine = createSettledMachine();

            const colors = renderTwoRows(machine, 0x80, 0x20);

            expect(findOpaquePixels(colors)).toEqual(['0,0', '2,8']);
        });

        it('redraws a cell whose new character changes to the pattern of its previous one', () => {
            const machine = createSettledMachine();
            machine.background.setCell(0, 0, DOT + 1);
            renderTwoRows(machine, 0x80, 0x40);

            machine.memory.writeByte(DOT_ADDRESS + CHARACTER_BYTES, 0x80);

            expect(findOpaquePixels(renderTwoRows(machine, 0x80, 0x40))).toEqual(['0,0', '1,8']);
        });
    });

    it('keeps the order of more raster writes than its log holds', () => {
        const machine = createMachine();
        const moveDot = (line) => {
            machine.memory.fill(PLANES_START, 2 * PLANE_BYTES, 0);
            machine.background.setCell(line >> 3, line >> 3, DOT);
        };

        const colors = renderColors(machine, moveDot);

        expect(findOpaquePixels(colors)).toEqual(Array.from({length: 16}, (_, cell) => `${cell * 8},${cell * 8}`));
    });

    it('draws a sprite again after other images have replaced its cached one', () => {
        const machine = createMachine();
        for (let image = DOT; image < 2000; image++) {
            setSprite(machine, 0, 0, image % 256, image >> 8);
            machine.video.renderFrame();
        }

        setSprite(machine, 0, 5, DOT, 0);

        expect(findOpaquePixels(renderColors(machine))).toEqual(['5,0']);
    });

    it('gives every line the last colors in the frame after a palette effect', () => {
        const machine = createMachine();
        renderColors(machine, (line) => machine.display.setPalette(0, line < 64 ? 1 : 2));

        const colors = renderColors(machine);

        expect(new Set(colors)).toEqual(new Set([2]));
    });

    it('draws a black line without the backdrop', () => {
        const colors = renderColors(createMachine(), (line) => line === 1);

        expect([0, 1, 2].map((y) => colors[y * SCREEN_WIDTH])).toEqual([BACKDROP, 0, BACKDROP]);
    });

    it('leaves out a hidden layer', () => {
        const machine = createMachine();
        setSprite(machine, 0, 0, SOLID, 1);
        setFirstCell(machine, 0, SOLID, 2);
        renderColors(machine);

        machine.video.setHiddenLayers(DisplayFlag.SPRITES);

        expect(renderColors(machine)[0]).toBe(2);
    });

    it('reports no change after a program clears and redraws the same picture', () => {
        const {text, video} = createMachine();
        text.print('HI');
        video.renderFrame();

        text.clearScreen();
        text.print('HI');
        video.renderFrame();

        expect(video.hasFrameChanged).toBe(false);
    });
});
