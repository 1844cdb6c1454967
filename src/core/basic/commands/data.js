import {ErrorCode} from '../BasicError';
import {createErrorAt} from '../lexer/token';

function compileItemRead(compiler, node) {
    const {state, program} = compiler.runtime;
    const {variable, locate} = compiler.compileTarget(node);
    const {isString} = node;
    return () => {
        const index = locate();
        const item = program.dataItems[state.dataIndex];
        if (item === undefined) {
            throw createErrorAt(node, ErrorCode.OUT_OF_DATA);
        }
        if ((typeof item === 'string') !== isString) {
            throw createErrorAt(node, ErrorCode.WRONG_DATA_TYPE, {name: node.value, context: isString ? 'string' : 'number'});
        }
        variable.values[index] = item;
        state.dataIndex++;
    };
}

function compileRead(compiler, nodes) {
    const readers = nodes.map((node) => compileItemRead(compiler, node));
    return () => {
        for (let index = 0; index < readers.length; index++) {
            readers[index]();
        }
    };
}

function compileRestore({runtime: {state, program}}, label) {
    const dataIndex = label === undefined ? 0 : program.labels.get(label).dataIndex;
    return () => {
        state.dataIndex = dataIndex;
    };
}

/** @type {import('.').CommandGroup} */
export const DATA_COMMANDS = {
    topic: 'data',
    statements: [
        {syntax: 'DATA value:dataItem...', compile: () => () => undefined},
        {syntax: 'READ variable:target...', compile: compileRead},
        {syntax: 'RESTORE [label:label]', compile: compileRestore},
    ],
    functions: [],
};
