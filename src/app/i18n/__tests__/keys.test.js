import fs from 'node:fs';
import path from 'node:path';
import {i18n} from '..';

const APP_DIRECTORY = path.join(__dirname, '..', '..');
const NAMESPACES = Object.keys(i18n.getDataByLanguage('en'));

// Matches t('key') and t(condition ? 'key' : 'otherKey').
const TRANSLATION_CALL = /\bt\((?:[^(),`?]+\? '([\w.:]+)' : )?'([\w.:]+)'/g;
const HOOK_CALL = /\buseTranslation\((?:'(\w+)')?\)/g;
const TOP_LEVEL_DECLARATION = /^(?=export |function |const )/m;

// A function that receives `t` as a parameter does not name its namespace, so its keys may be in any.
function listNamespaces(declaration) {
    const namespaces = Array.from(declaration.matchAll(HOOK_CALL), ([, namespace = 'common']) => namespace);
    return namespaces.length > 0 ? namespaces : NAMESPACES;
}

function listKeyUses(fileName) {
    const declarations = fs.readFileSync(path.join(APP_DIRECTORY, fileName), 'utf8').split(TOP_LEVEL_DECLARATION);
    return declarations.flatMap((declaration) => {
        const keys = [...declaration.matchAll(TRANSLATION_CALL)].flatMap((match) => match.slice(1).filter(Boolean));
        return keys.map((key) => ({fileName, key, namespaces: listNamespaces(declaration)}));
    });
}

it('has a text for every literal key in src/app', () => {
    const fileNames = fs.readdirSync(APP_DIRECTORY, {recursive: true}).filter((name) => name.endsWith('.js') && !name.includes('__tests__'));
    const keyUses = fileNames.flatMap(listKeyUses);

    const missingKeyUses = keyUses.filter(({key, namespaces}) => !i18n.exists(key, {ns: namespaces, count: 2}));

    expect(keyUses.length).toBeGreaterThan(500);
    expect(missingKeyUses).toEqual([]);
});
