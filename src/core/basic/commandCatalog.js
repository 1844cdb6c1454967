import {FUNCTIONS, STATEMENTS} from './commands';

function groupByName(commands, kind) {
    const entries = new Map();
    for (const {name, topic, signature} of commands) {
        if (!entries.has(name)) {
            entries.set(name, {name, kind, topic, signatures: []});
        }
        entries.get(name).signatures.push(signature);
    }
    return [...entries.values()];
}

/**
 * Every statement and function, for completion and the reference. A name such as MUSIC occurs once for each kind.
 * In a signature, `[…]` is optional.
 * @type {{name: string, kind: 'statement' | 'function', topic: string, signatures: string[]}[]}
 */
export const COMMAND_CATALOG = [...groupByName(STATEMENTS, 'statement'), ...groupByName(FUNCTIONS, 'function')];
