import {parseNxText} from 'core/program/nxFormat';

/** The colour of the sprite in `MOVING_SPRITE`. */
export const SPRITE_COLOR = 48;

/** A solid 8 × 8 sprite at (40, 40), which each press of a direction moves by 8 pixels. */
export const MOVING_SPRITE = `GAMEPAD 1
FILL $8010,8,255
PALETTE 0,0,${SPRITE_COLOR},,
X=40
Y=40
DO
IF LEFT TAP(0) THEN X=X-8
IF RIGHT TAP(0) THEN X=X+8
IF UP TAP(0) THEN Y=Y-8
IF DOWN TAP(0) THEN Y=Y+8
SPRITE 0,X,Y,1
WAIT VBL
LOOP`;

/** Shows the held buttons, such as "HELD:UA.", and counts the presses of A. */
export const BUTTON_MONITOR = `GAMEPAD 1
DO
H$="HELD:"
IF UP(0) THEN H$=H$+"U"
IF DOWN(0) THEN H$=H$+"D"
IF LEFT(0) THEN H$=H$+"L"
IF RIGHT(0) THEN H$=H$+"R"
IF BUTTON(0,0) THEN H$=H$+"A"
IF BUTTON(0,1) THEN H$=H$+"B"
IF BUTTON TAP(0,0) THEN TAPS=TAPS+1
TEXT 0,0,H$+".    "
TEXT 0,1,"TAPS:"+STR$(TAPS)+"."
WAIT VBL
LOOP`;

/** Shows where each touch starts and ends. */
export const TOUCH_MONITOR = `TOUCHSCREEN
TEXT 0,0,"TOUCH ME"
DO
P$=STR$(TOUCH.X)+","+STR$(TOUCH.Y)+".    "
IF TAP THEN TEXT 0,1,"FROM "+P$
IF TOUCH THEN TEXT 0,2,"TO "+P$
WAIT VBL
LOOP`;

/** Asks two questions and prints both answers. */
export const TWO_QUESTIONS = `INPUT "NAME?";N$
INPUT "TOWN?";T$
PRINT N$+" OF "+T$`;

/** Counts its runs in persistent RAM. */
export const RUN_COUNTER = `POKE $E000,PEEK($E000)+1
PRINT "RUN "+STR$(PEEK($E000))+"."
DO
WAIT VBL
LOOP`;

/** A colourful scene, for screenshots. */
export const SCENE = parseNxText(`GAMEPAD 1
PALETTE 0,27,63,63,6
PALETTE 1,,28,9,36
PALETTE 2,,52,62,0
TEXT 1,1,"00420"
TEXT 13,1,"WAVE 3"
PAL 1
BG FILL 0,13 TO 19,13 CHAR 1
BG FILL 0,14 TO 19,15 CHAR 2
BG FILL 9,9 TO 13,9 CHAR 1
BG FILL 15,6 TO 17,6 CHAR 1
SPRITE 0,40,96,3
SPRITE 0 PAL 2
DO
WAIT VBL
LOOP

#2:MAIN CHARACTERS
00000000000000000000000000000000
FFFFAA0055FFFFFF000055FFFFFFFFFF
FFDFFFFBFFBFFFF7FFFFFFFFFFFFFFFF
3C7EC3E7C37E7E6600003C3C3C000066
`);
