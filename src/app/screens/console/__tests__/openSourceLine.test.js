import {openSourceLine} from '../openSourceLine';

const GAME = {source: 'library', id: 'game'};
const TOOL = {source: 'builtIn', id: 'tool'};
const ERROR = {code: 'ILLEGAL_ADDRESS', parameters: {address: 70000}, line: 12, column: 1, suggestion: null};

function createNavigation(previousRoute) {
    return {getState: () => ({routes: [previousRoute, {name: 'Console'}]}), popTo: jest.fn(), replace: jest.fn()};
}

it('returns to the Editor that ran the program', () => {
    const navigation = createNavigation({name: 'Editor', params: {programRef: GAME}});

    openSourceLine(navigation, {...GAME}, ERROR);

    expect(navigation.popTo).toHaveBeenCalledWith('Editor', {programRef: GAME, line: 12, error: ERROR});
});

it.each([
    ["a tool that ran from another program's Editor", {name: 'Editor', params: {programRef: GAME}}],
    ['a program that ran from the Library', {name: 'Library'}],
])('opens a new Editor for %s', (description, previousRoute) => {
    const navigation = createNavigation(previousRoute);

    openSourceLine(navigation, TOOL, ERROR);

    expect(navigation.replace).toHaveBeenCalledWith('Editor', {programRef: TOOL, line: 12, error: ERROR});
});
