import {appendNameSuffix, normalizeProgramName} from '../programName';

it('puts a name on one line and trims it', () => {
    expect(normalizeProgramName(' Hop\n\tHill\0 ')).toBe('Hop Hill');
});

it('shortens a name without splitting a surrogate pair', () => {
    expect(normalizeProgramName(`a${'🎮'.repeat(50)}`)).toBe(`a${'🎮'.repeat(39)}`);
});

it('shortens a name so that its suffix fits in 40 characters', () => {
    expect(appendNameSuffix('a'.repeat(40), ' (conflict)')).toBe(`${'a'.repeat(29)} (conflict)`);
});
