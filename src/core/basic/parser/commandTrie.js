import {ARGUMENT_PARSERS} from './argumentParsers';

/**
 * The forms of all commands, merged by their common prefixes, so that parsing never backtracks.
 * @typedef {object} TrieNode
 * @property {Map<string, TrieNode>} tokenEdges
 * @property {{parameter: import('../commands/syntax').Parameter, parse: Function, node: TrieNode} | null} argumentEdge
 * @property {{command: import('../commands').Command, positions: number[]} | null} form
 *   The form that may end here. `positions` has, for each parameter of the command, its index among the parsed arguments or -1.
 */

function createTrieNode() {
    return {tokenEdges: new Map(), argumentEdge: null, form: null};
}

function addEdge(node, element) {
    if (typeof element === 'string') {
        if (!node.tokenEdges.has(element)) {
            node.tokenEdges.set(element, createTrieNode());
        }
        return node.tokenEdges.get(element);
    }
    const parse = ARGUMENT_PARSERS[element.type];
    node.argumentEdge = node.argumentEdge ?? {parameter: element, parse, node: createTrieNode()};
    if (!parse || node.argumentEdge.parse !== parse) {
        throw new Error(`parameter ${element.name} has an unknown or ambiguous type: ${element.type}`);
    }
    return node.argumentEdge.node;
}

/**
 * @param {import('../commands').Command[]} commands
 * @returns {TrieNode} The root.
 */
export function buildCommandTrie(commands) {
    const root = createTrieNode();
    for (const command of commands) {
        for (const elements of command.forms) {
            const presentParameters = elements.filter((element) => typeof element === 'object');
            elements.reduce(addEdge, root).form = {command, positions: command.parameters.map((parameter) => presentParameters.indexOf(parameter))};
        }
    }
    return root;
}

function parseArgument(parser, {parameter, parse}, previousArgument) {
    const {tokens} = parser;
    if (parameter.mayBeEmpty && (tokens.current.text === ',' || tokens.current.text === ')' || tokens.isAtStatementEnd())) {
        return undefined;
    }
    if (!parameter.isList) {
        return parse(parser, previousArgument);
    }
    const items = [];
    do {
        items.push(parse(parser));
    } while (tokens.accept(','));
    return items;
}

/**
 * Parses the command at the current token. A keyword or symbol takes priority over an argument, so `ATTR (3)` is the list form of ATTR.
 * @param {import('./Parser').Parser} parser
 * @param {TrieNode} root
 * @returns {{command: import('../commands').Command, args: *[]}} An omitted argument is `undefined`.
 */
export function parseCommand(parser, root) {
    const {tokens} = parser;
    const parsedArguments = [];
    let lastArgument;
    let node = root;
    for (;;) {
        const {tokenEdges, argumentEdge, form} = node;
        const tokenNode = tokenEdges.get(tokens.current.text);
        if (tokenNode) {
            tokens.advance();
            node = tokenNode;
        } else if (argumentEdge && !(form && tokens.isAtStatementEnd())) {
            lastArgument = parseArgument(parser, argumentEdge, lastArgument);
            parsedArguments.push(lastArgument);
            node = argumentEdge.node;
        } else if (form) {
            const isComplete = parsedArguments.length === form.positions.length;
            return {command: form.command, args: isComplete ? parsedArguments : form.positions.map((position) => parsedArguments[position])};
        } else {
            throw tokens.createExpectationError([...tokenEdges.keys()]);
        }
    }
}
