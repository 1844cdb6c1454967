import {COMMAND_CATALOG} from 'core/basic/commandCatalog';
import {FUNCTIONS, STATEMENTS} from 'core/basic/commands';
import {joinSpans} from './compileSpans';

const COMMANDS = [...STATEMENTS, ...FUNCTIONS];

// The keywords PAL, FLIP, PRIO and SIZE are one parameter in the command table. They take the values of ATTR's fields.
const ATTRIBUTE_FIELDS = STATEMENTS.filter(({name}) => name === 'ATTR').flatMap(({parameters}) => parameters);

function findRange(parameterName, tableParameters) {
    const parameter = tableParameters.find(({name, type}) => name === parameterName && ['range', 'flag'].includes(type));
    if (!parameter) {
        return undefined;
    }
    // A flag also accepts -1, the value of a true condition.
    const isFlag = parameter.type === 'flag' || parameter.min === -1;
    return isFlag ? {min: 0, max: 1} : {min: parameter.min, max: parameter.max};
}

function describeParameter(listItem, tableParameters) {
    const [, nameList, description] = /^(.+?): (.+)$/.exec(joinSpans(listItem));
    const names = nameList.split(', ');
    return {names, description, range: findRange(names[0], tableParameters)};
}

/**
 * Joins a page's parameter descriptions with the signatures and ranges of the command table.
 * @param {string[]} commandNames
 * @param {import('core/docs/docsModel').Span[][]} parameterItems List items of the form "name, name: description".
 * @returns {import('core/docs/docsModel').Block} A block of type 'syntax'.
 */
export function describeCommands(commandNames, parameterItems) {
    const commands = COMMANDS.filter(({name}) => commandNames.includes(name));
    const tableParameters = commands
        .flatMap(({parameters}) => parameters)
        .flatMap((parameter) => (parameter.type === 'attributes' ? ATTRIBUTE_FIELDS : parameter));
    const catalogEntries = commandNames.flatMap((commandName) => COMMAND_CATALOG.filter(({name}) => name === commandName));
    return {
        type: 'syntax',
        signatures: catalogEntries.flatMap(({kind, signatures}) => signatures.map((text) => ({kind, text}))),
        parameters: parameterItems.map((listItem) => describeParameter(listItem, tableParameters)),
        isForbiddenInHandler: commands.some((command) => command.isForbiddenInHandler),
    };
}
