import {findUnusedName} from '../findUnusedName';

it('keeps a name that is not in use', () => {
    expect(findUnusedName('Untitled', [{name: 'Hop Hill'}])).toBe('Untitled');
});

it('appends the lowest unused number', () => {
    expect(findUnusedName('Untitled', [{name: 'Untitled'}, {name: 'Untitled 2'}, {name: 'Untitled 4'}])).toBe('Untitled 3');
});

it('shortens a name of 40 characters to fit the number', () => {
    const name = 'A'.repeat(40);

    expect(findUnusedName(name, [{name}])).toBe(`${'A'.repeat(38)} 2`);
});
