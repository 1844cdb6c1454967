import {Attribute} from 'core/machine/registers';
import {compileArgument} from '../compiler/arguments';
import {compileStatementRun} from '../compiler/invokers';
import {createConstant, createOperand} from '../compiler/operand';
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
    const operand = compileArgument(compiler, node, parameter);
    const {constant, evaluate} = operand;
    const lowestBit = mask & -mask;
    if (parameter.min === 0 && parameter.max === mask) {
        return operand;
    }
    return constant === undefined ? createOperand(() => (evaluate() * lowestBit) & mask) : createConstant((constant * lowestBit) & mask);
}

function combineFields(earlierBits, bits) {
    if (earlierBits.constant !== undefined && bits.constant !== undefined) {
        return createConstant(earlierBits.constant | bits.constant);
    }
    const getEarlierBits = earlierBits.evaluate;
    const getBits = bits.evaluate;
    return createOperand(() => getEarlierBits() | getBits());
}

/**
 * Defines a statement whose last arguments are fields of one register. An omitted field keeps its bits.
 * @param {object} definition The other properties are those of a CommandDefinition. Its `run` or `bind` function receives
 *   the leading arguments, the mask of the given fields, and their bits.
 * @param {number[]} [definition.masks] The mask of each of the last parameters. Without it, the last parameter has the type `attributes`.
 * @returns {import('.').CommandDefinition}
 */
export function defineBitFieldStatement({masks, run, bind, ...definition}) {
    const compile = (compiler, ...args) => {
        const {parameters} = compiler.statement.command;
        const leadingCount = args.length - (masks?.length ?? 1);
        const leadingOperands = args.slice(0, leadingCount).map((node, index) => compileArgument(compiler, node, parameters[index]));
        const fields =
            masks?.map((mask, index) => ({parameter: parameters[leadingCount + index], mask, node: args[leadingCount + index]})) ?? args[leadingCount];
        const givenFields = fields.filter((field) => field.node !== undefined);
        const givenMask = givenFields.reduce((union, field) => union | field.mask, 0);
        const bits = givenMask === 0 ? createConstant(0) : givenFields.map((field) => compileField(compiler, field)).reduce(combineFields);
        return compileStatementRun(compiler, {run, bind}, [...leadingOperands, createConstant(givenMask), bits]);
    };
    return {...definition, compile};
}
