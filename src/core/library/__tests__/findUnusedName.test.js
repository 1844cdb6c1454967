import {findUnusedName} from '../findUnusedName';

it('keeps a name that is not in use', () => {
    expect(findUnusedName('Untitled', new Set(['Hop Hill']))).toBe('Untitled');
});

it('appends the lowest unused number', () => {
    expect(findUnusedName('Untitled', new Set(['Untitled', 'Untitled 2', 'Untitled 4']))).toBe('Untitled 3');
});

it('shortens a name of 40 characters to fit the number', () => {
    const name = 'A'.repeat(40);

    expect(findUnusedName(name, new Set([name]))).toBe(`${'A'.repeat(38)} 2`);
});
