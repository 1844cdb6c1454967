import {FUNCTIONS, STATEMENTS} from '../commands';

const OPERATOR_KEYWORDS = ['AND', 'MOD', 'NOT', 'OR', 'XOR'];

/** Words that mean nothing, but that a program may not use as names. */
export const RESERVED_WORDS = new Set('ANIM CLOSE DECLARE DEF FLASH FN FUNCTION LBOUND OPEN OUTPUT SHARED STATIC TEMPO VOICE WRITE'.split(' '));

/** The words in the syntax of statements. */
export const STATEMENT_KEYWORDS = new Set(STATEMENTS.flatMap((command) => command.keywords));

/** The words in the names of functions. */
export const FUNCTION_KEYWORDS = new Set(FUNCTIONS.flatMap((command) => command.name.split(' ')));

/** Every word that the lexer does not treat as a name. */
export const KEYWORDS = new Set([...STATEMENT_KEYWORDS, ...FUNCTION_KEYWORDS, ...OPERATOR_KEYWORDS, ...RESERVED_WORDS]);
