/** Counts frames in N through a SUB, and moves X with the d-pad. */
export const COUNTER = `GAMEPAD 1
GLOBAL N
DIM GRID(2,999)
GRID(2,500)=77
X=0
PRINT "READY"
DO
  CALL ADVANCE(1)
  IF RIGHT(0) THEN X=X+1
  POKE $A001,N AND 255
  NUMBER 0,2,N,5
  TRACE "N IS",N
  WAIT VBL
LOOP

SUB ADVANCE(AMOUNT)
  N=N+AMOUNT
END SUB`;

/** Has both handlers. Scanlines 40 to 42 are too slow, and every eighth frame is over budget. */
export const SLOW_HANDLERS = `ON VBL CALL TICK
ON RASTER CALL SHADE
PRINT "TOO SLOW"
DO
  IF TIMER MOD 8=0 THEN CALL CLEAR_ALL
  FILL $A000,5000,1
  WAIT VBL
LOOP

SUB TICK
  T=TIMER
END SUB

SUB SHADE
  IF RASTER=40 THEN FILL $A000,160
END SUB

SUB CLEAR_ALL
  FILL $A000,12000
END SUB`;

/** Divides by zero in a SUB in its fourth frame. */
export const COUNTDOWN = `NAME$="ADA"
FOR LIVES=3 TO 0 STEP -1
  CALL SHARE(12,LIVES)
  WAIT VBL
NEXT LIVES

SUB SHARE(COINS,PARTS)
  PRINT COINS/PARTS
END SUB`;

/** Shows text on BG 0, and a sprite over the console pixel 84,64. */
export const LAYERS = `FILL $8010,16,255
PALETTE 1,,,,48
SPRITE 5,80,60,1
SPRITE 5 PAL 1
TEXT 1,2,"HELLO"
SCROLL 1,200,0
DO: WAIT VBL: LOOP`;

/** Greets whoever types a name. */
export const GREETER = 'INPUT "NAME?";N$\nPRINT "HI ";N$';

/** Prints the x of each touch. */
export const TOUCH_PRINTER = 'TOUCHSCREEN\nDO\n  IF TAP THEN\n    PRINT "AT";TOUCH.X\n  END IF\n  WAIT VBL\nLOOP';
