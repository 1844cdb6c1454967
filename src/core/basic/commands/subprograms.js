import {compileCall, compileSubExit} from '../compiler/calls';
import {compileJump} from './controlFlow';

/** @type {import('.').CommandGroup} */
export const SUBPROGRAM_COMMANDS = {
    topic: 'subprograms',
    statements: [
        {syntax: 'SUB name:name[(parameter:subParameter...)]', compile: compileJump},
        {syntax: 'END SUB', compile: compileSubExit},
        {syntax: 'EXIT SUB', compile: compileSubExit},
        {syntax: 'CALL name:sub[(argument:callArgument...)]', compile: compileCall},
    ],
    functions: [],
};
