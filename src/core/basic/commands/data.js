import {createErrorAt, ErrorCode} from '../BasicError';
import {compileNoOperation} from './controlFlow';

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
    return compiler.linkSteps(nodes.map((node) => compileItemRead(compiler, node)));
}

function compileRestore(compiler, label) {
    const {state, program} = compiler.runtime;
    const next = compiler.linkNext();
    const dataIndex = label === undefined ? 0 : program.labels.get(label).dataIndex;
    return () => {
        state.dataIndex = dataIndex;
        return next;
    };
}

/** @type {import('.').CommandGroup} */
export const DATA_COMMANDS = {
    topic: 'data',
    statements: [
        {syntax: 'DATA value:dataItem...', compile: compileNoOperation},
        {syntax: 'READ variable:target...', compile: compileRead},
        {syntax: 'RESTORE [label:label]', compile: compileRestore},
    ],
    functions: [],
};
