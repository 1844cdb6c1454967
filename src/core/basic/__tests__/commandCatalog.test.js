import {COMMAND_CATALOG} from '../commandCatalog';
import {KEYWORDS, RESERVED_WORDS} from '../lexer/keywords';

// A further keyword would break every existing program that uses it as a name.
const LOWRES_NX_KEYWORD_COUNT = 156;

describe('COMMAND_CATALOG', () => {
    it.each([
        ['BG COPY', 'statement', ['BG COPY sourceX, sourceY, width, height TO x, y']],
        ['CELL', 'statement', ['CELL x, y, [character]']],
        ['READ', 'statement', ['READ variable[, ...]']],
        ['ON VBL', 'statement', ['ON VBL CALL name', 'ON VBL OFF']],
        ['MUSIC', 'function', ['MUSIC(field)']],
    ])('shows the %s %s without types', (name, kind, signatures) => {
        expect(COMMAND_CATALOG).toContainEqual(expect.objectContaining({name, kind, signatures}));
    });

    it('uses as many keywords as LowRes NX, apart from REM', () => {
        expect(KEYWORDS.size - RESERVED_WORDS.size).toBe(LOWRES_NX_KEYWORD_COUNT - 1);
    });
});
