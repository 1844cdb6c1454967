import {Attribute} from 'core/machine/registers';
import {compileArgument} from '../compiler/arguments';
import {compileStatementRun} from '../compiler/invokers';
import {parseSyntax} from './syntax';

/**
 * An argument that is stored in some bits of a register.
 * @typedef {{parameter: import('./syntax').Parameter, mask: number, node?: import('../parser/nodes').Expression}} BitField
 */

/** The mask of an argument that replaces a whole register. */
export const WHOLE_BYTE = 0xff;

/** The obsolete list form of an attribute byte. Its masks are ATTRIBUTE_LIST_MASKS. */
export const ATTRIBUTE_LIST = '(palette?:0..7[, flipX?:-1..1[, flipY?:-1..1[, priority?:-1..1[, size?:0..3]]]])';

/** The bits that each item of ATTRIBUTE_LIST sets. */
export const ATTRIBUTE_LIST_MASKS = [Attribute.PALETTE, Attribute.FLIP_X, Attribute.FLIP_Y, Attribute.PRIORITY, Attribute.SIZE];

/** How the reference shows an argument of the type `attributes`. */
export const ATTRIBUTES_SIGNATURE = '[PAL palette] [FLIP flipX, flipY] [PRIO priority]';

/** The syntax and masks of each attribute that is both a statement and a clause of TINT and SPRITE. */
export const CELL_ATTRIBUTES = [
    {syntax: 'PAL palette:0..7', masks: [Attribute.PALETTE]},
    {syntax: 'FLIP flipX:flag, flipY:flag', masks: [Attribute.FLIP_X, Attribute.FLIP_Y]},
    {syntax: 'PRIO priority:flag', masks: [Attribute.PRIORITY]},
];

/** @type {Map<string, BitField[]>} The fields of each keyword in an argument of the type `attributes`. */
export const ATTRIBUTE_CLAUSES = new Map(
    [...CELL_ATTRIBUTES, {syntax: 'SIZE size:0..3', masks: [Attribute.SIZE]}].map(({syntax, masks}) => {
        const {name, parameters} = parseSyntax(syntax);
        return [name, parameters.map((parameter, index) => ({parameter, mask: masks[index]}))];
    }),
);

function compileField(compiler, {parameter, mask, node}) {
    const evaluate = compileArgument(compiler, node, parameter);
    const lowestBit = mask & -mask;
    return () => (evaluate() * lowestBit) & mask;
}

function combineFields(getEarlierBits, getBits) {
    return () => getEarlierBits() | getBits();
}

/**
 * Defines a statement whose last arguments are fields of one register. An omitted field keeps its bits.
 * @param {object} definition The other properties are those of a CommandDefinition.
 * @param {number[]} [definition.masks] The mask of each of the last parameters. Without it, the last parameter has the type `attributes`.
 * @param {Function} definition.write Receives the runtime, the leading arguments, the mask of the given fields, and their bits.
 * @returns {import('.').CommandDefinition}
 */
export function defineBitFieldStatement({masks, write, ...definition}) {
    const compile = (compiler, ...args) => {
        const {parameters} = compiler.statement.command;
        const leadingCount = args.length - (masks?.length ?? 1);
        const leadingEvaluators = args.slice(0, leadingCount).map((node, index) => compileArgument(compiler, node, parameters[index]));
        const fields =
            masks?.map((mask, index) => ({parameter: parameters[leadingCount + index], mask, node: args[leadingCount + index]})) ?? args[leadingCount];
        const givenFields = fields.filter((field) => field.node !== undefined);
        const givenMask = givenFields.reduce((union, field) => union | field.mask, 0);
        const getBits = givenMask === 0 ? () => 0 : givenFields.map((field) => compileField(compiler, field)).reduce(combineFields);
        return compileStatementRun(compiler, write, [...leadingEvaluators, () => givenMask, getBits]);
    };
    return {...definition, compile};
}
