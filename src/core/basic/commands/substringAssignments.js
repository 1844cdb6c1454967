// LowRes NX overwrites in place, so programs use long strings as buffers. Copying their unchanged part must not end such a program's frame.
const UNCHANGED_BYTES_DISCOUNT = 64;

const getFirstPosition = () => 1;
const getUnlimitedCount = () => Infinity;

// LowRes NX converts these arguments to an unsigned integer without checking them.
function toUnsigned(value) {
    return value > -1 ? Math.trunc(value) : Infinity;
}

function replacePart({meter, quota, splicer}, text, offset, part) {
    if (text.startsWith(part, offset)) {
        return text;
    }
    quota.allocate(text.length);
    meter.chargeWork(text.length / UNCHANGED_BYTES_DISCOUNT);
    return splicer.replacePart(text, offset, part);
}

function compileOverwrite(compiler, {targetNode, positionNode, countNode, replacementNode, isRightAligned = false}) {
    const {runtime} = compiler;
    const {meter} = runtime;
    const {variable, locate} = compiler.compileTarget(targetNode);
    const getPosition = positionNode ? compiler.compileValue(positionNode) : getFirstPosition;
    const getCount = countNode ? compiler.compileValue(countNode) : getUnlimitedCount;
    const getReplacement = compiler.compileValue(replacementNode);
    const next = compiler.linkNext();
    return () => {
        const index = locate();
        const offset = toUnsigned(Math.fround(getPosition() - 1));
        const count = toUnsigned(getCount());
        const replacement = getReplacement();
        const text = variable.values[index];
        const length = Math.min(count, replacement.length, text.length - offset);
        if (length > 0) {
            meter.charge(length);
            variable.values[index] = isRightAligned
                ? replacePart(runtime, text, text.length - length, replacement.slice(-length))
                : replacePart(runtime, text, offset, replacement.slice(0, length));
        }
        return next;
    };
}

/**
 * The statements that overwrite a part of a string without changing its length.
 * @type {import('.').CommandDefinition[]}
 */
export const SUBSTRING_ASSIGNMENTS = [
    {
        syntax: 'LEFT$(variable$:stringTarget[, count]) = replacement$',
        compile: (compiler, targetNode, countNode, replacementNode) => compileOverwrite(compiler, {targetNode, countNode, replacementNode}),
    },
    {
        syntax: 'RIGHT$(variable$:stringTarget[, count]) = replacement$',
        compile: (compiler, targetNode, countNode, replacementNode) =>
            compileOverwrite(compiler, {targetNode, countNode, replacementNode, isRightAligned: true}),
    },
    {
        syntax: 'MID$(variable$:stringTarget, position[, count]) = replacement$',
        compile: (compiler, targetNode, positionNode, countNode, replacementNode) =>
            compileOverwrite(compiler, {targetNode, positionNode, countNode, replacementNode}),
    },
];
