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
TAPS=0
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
