import {MAX_SOURCE_BYTES} from 'core/program/limits';
import {getCodeField} from '../support/editor';
import {getProgramCards, receiveProgram} from '../support/library';
import {getButton, pressSheetButton} from '../support/locators';

/** A short game with a label, nested blocks and two SUBs. */
export const GAME_SOURCE = `' HOP HILL
GAMEPAD 1
BG COPY 0,0,32,16 TO 0,0
ON RASTER CALL RIPPLE
X=24: Y=88: VY=0
MAIN:
DO
  IF LEFT(0) THEN X=X-1
  IF RIGHT(0) THEN X=X+1
  IF BUTTON TAP(0) THEN
    VY=-3.5
    PLAY 0,49,6
  END IF
  CALL MOVE_HERO(Y,VY)
  SPRITE 0,X,Y,1
  TEXT 0,0,"SCORE"
  WAIT VBL
LOOP

SUB RIPPLE
  SCROLL 1,SIN(RASTER/8)*4,0
END SUB

SUB MOVE_HERO(Y,VY)
  IF Y+VY<88 THEN Y=Y+VY: VY=VY+0.25 ELSE Y=88: VY=0
END SUB
`;

const TYPING_RESERVE_BYTES = 512;

function buildSubLines(lineCount) {
    const buildSub = (index) => [`SUB MOVE_${index}(X,Y)`, `  SPEED_${index}=SIN(TIMER/8)*4`, '  IF X>152 THEN TEXT 0,0,"EDGE"', '  SPRITE 0,X,Y,1', 'END SUB'];
    return Array.from({length: lineCount / 5}, (_, index) => `${buildSub(index).join('\n')}\n`).join('');
}

function buildSourceOfSize(byteCount) {
    const text = buildSubLines(15000);
    return text.slice(0, text.lastIndexOf('\nSUB', byteCount) + 1);
}

/** Valid programs by the name of their size. Each ends where a statement can be typed. */
export const SOURCES_BY_SIZE = {
    '1 KB': buildSourceOfSize(1024),
    '256 KB': buildSourceOfSize(MAX_SOURCE_BYTES - TYPING_RESERVE_BYTES),
    '3,750 lines': buildSubLines(3750),
    'one line of 98,000 characters': 'X=X+1: '.repeat(14000),
};

/**
 * Opens a program of the Library in the Editor.
 * @param {import('@playwright/test').Page} page
 * @param {string} name
 */
export async function openProgram(page, name) {
    await getProgramCards(page, name).getByText(name, {exact: true}).click();
    await getCodeField(page).waitFor();
}

/**
 * Imports a program and opens it, so that the undo history starts empty and the cursor is at the top.
 * @param {import('@playwright/test').Page} page
 * @param {string} sourceCode
 * @param {object} [fields] Other fields of the program.
 */
export async function openSource(page, sourceCode, fields) {
    const program = {name: 'Hop Hill', sourceCode, ...fields};
    await receiveProgram(page, program);
    await openProgram(page, program.name);
}

/**
 * Opens the built-in example Raster Wave, which is read-only, from the empty Library.
 * @param {import('@playwright/test').Page} page
 */
export async function openExampleSource(page) {
    await getButton(page, /^Raster Wave/).click();
    await pressSheetButton(page, 'View Source');
    await getCodeField(page).waitFor();
}
