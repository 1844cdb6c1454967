import {expectConsoleText, locateButton, startTouches} from '../support/console';
import {getButton} from '../support/locators';
import {expect, test} from '../support/test';
import {playInDebugger} from './support';

const BUTTON_PRINTER = 'GAMEPAD 1\nDO\nTEXT 0,0,"A"+STR$(ABS(BUTTON(0,0)))+" B"+STR$(ABS(BUTTON(0,1)))\nWAIT VBL\nLOOP';

test.describe('the gamepad at 320 points @debugger', () => {
    test.use({viewport: {width: 320, height: 568}, deviceScaleFactor: 2});

    test('has A and B buttons of 44 points', async ({page}) => {
        await playInDebugger(page, {sourceCode: BUTTON_PRINTER});

        expect(await getButton(page, 'A').boundingBox()).toMatchObject({width: 44, height: 44});
        expect(await getButton(page, 'B').boundingBox()).toMatchObject({width: 44, height: 44});
    });

    test('presses only A at the edge of A that faces B', async ({page}) => {
        await playInDebugger(page, {sourceCode: BUTTON_PRINTER});
        const {x, y} = await locateButton(page, 'A');

        await startTouches(page, [{x: x - 7, y: y + 20}]);

        await expectConsoleText(page, 'A1 B0');
    });
});
