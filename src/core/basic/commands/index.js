import {BACKGROUND_COMMANDS} from './backgrounds';
import {CONTROL_FLOW_COMMANDS} from './controlFlow';
import {DATA_COMMANDS} from './data';
import {FILE_COMMANDS} from './files';
import {INPUT_COMMANDS} from './input';
import {MATH_COMMANDS} from './math';
import {MEMORY_COMMANDS} from './memory';
import {SCREEN_COMMANDS} from './screen';
import {SOUND_COMMANDS} from './sound';
import {SPRITE_COMMANDS} from './sprites';
import {STRING_COMMANDS} from './strings';
import {SUBPROGRAM_COMMANDS} from './subprograms';
import {parseSyntax} from './syntax';
import {TEXT_COMMANDS} from './text';
import {VARIABLE_COMMANDS} from './variables';

/**
 * One form of a statement or function. It has one of `run`, `bind` and `compile`. The implementation receives one argument for each parameter of `syntax`.
 * A command costs one cycle plus its arguments; the implementation charges any extra cycles to `meter`.
 * @typedef {object} CommandDefinition
 * @property {string} syntax In the notation of `parseSyntax`.
 * @property {string} [name] Defaults to the leading keywords of `syntax`.
 * @property {string} [signature] How the reference shows the syntax. Defaults to `syntax` without its types.
 * @property {(runtime: import('../runtime/Runtime').Runtime, ...values: *) => *} [run]
 *   Receives evaluated and checked values, `undefined` for an omitted one. A function returns its result.
 * @property {(machine: import('core/machine/Machine').Machine) => Function} [bind]
 *   Returns a function that is like `run` without its first parameter. For a frequent command, that saves a call and several lookups.
 * @property {(compiler: import('../compiler/StatementCompiler').StatementCompiler, ...nodes: *) => Function} [compile]
 *   Receives the parsed arguments and returns the closure that runs the command. A statement's closure returns the next instruction.
 * @property {number} [constant] Replaces the implementation of a function that always has this value.
 * @property {boolean} [isForbiddenInHandler]
 * @property {boolean} [isPrefix] Whether another statement may follow without a separator.
 * @property {boolean} [isInteger] Whether a function's result is always an integer of at most 24 bits.
 * @property {boolean} [isReadOnly] Whether running it again in the same frame changes nothing, unless it has charged extra cycles.
 * @property {number} [staticCycles] Replaces the cost that is charged before the statement runs.
 */

/** @typedef {CommandDefinition & ReturnType<typeof parseSyntax> & {topic: string}} Command */

/** @typedef {{topic: string, statements: CommandDefinition[], functions: CommandDefinition[]}} CommandGroup */

const GROUPS = [
    CONTROL_FLOW_COMMANDS,
    SUBPROGRAM_COMMANDS,
    VARIABLE_COMMANDS,
    DATA_COMMANDS,
    MATH_COMMANDS,
    STRING_COMMANDS,
    TEXT_COMMANDS,
    BACKGROUND_COMMANDS,
    SPRITE_COMMANDS,
    SCREEN_COMMANDS,
    INPUT_COMMANDS,
    SOUND_COMMANDS,
    MEMORY_COMMANDS,
    FILE_COMMANDS,
];

function defineCommands(topic, definitions) {
    return definitions.map((definition) => ({topic, ...parseSyntax(definition.syntax), ...definition}));
}

/** @type {Command[]} */
export const STATEMENTS = GROUPS.flatMap(({topic, statements}) => defineCommands(topic, statements));

/** @type {Command[]} */
export const FUNCTIONS = GROUPS.flatMap(({topic, functions}) => defineCommands(topic, functions));
