import {createErrorAt, ErrorCode} from '../BasicError';
import {TokenType} from '../lexer/token';
import {BlockStack} from './BlockStack';

/** @typedef {import('./nodes').Statement} Statement */

const FOR_BLOCK_UNITS = 3;
const ELSE_IF_BLOCK_UNITS = 2;

function endsLine(statement) {
    return statement.nextToken.type === TokenType.END_OF_LINE;
}

/** Matches block statements into jumps by setting their `targetIndex`, and collects labels, SUBs and DATA items. */
export class Linker {
    constructor() {
        this.statements = [];
        this.labels = new Map();
        this.subs = new Map();
        this.dataItems = [];
        this.blocks = new BlockStack();
        this.subName = null;
        /** The single-line IF and ELSE statements of the current line that have no target yet. */
        this.inlineBranches = [];
        /** The ELSE of a block, if it is the previous statement and IF follows it directly. */
        this.elseBeforeIf = null;
    }

    /** @param {Statement} statement */
    addStatement(statement) {
        statement.index = this.statements.length;
        statement.subName = this.subName;
        this.statements.push(statement);
        if (this.inlineBranches.length > 0 && this.inlineBranches[0].line !== statement.line) {
            this.closeInlineBranches(statement.index);
        }
        this.linkStatement(statement);
    }

    /**
     * @param {Statement} finalStatement
     * @returns {Omit<import('./parseProgram').ParsedProgram, 'arrayNames' | 'functionNames'>}
     */
    finishProgram(finalStatement) {
        this.blocks.checkAllClosed();
        this.addStatement(finalStatement);
        this.closeInlineBranches(finalStatement.index);
        return {statements: this.statements, labels: this.labels, subs: this.subs, dataItems: this.dataItems};
    }

    linkStatement(statement) {
        const {blocks} = this;
        switch (statement.command.name) {
            case 'IF':
                this.linkIf(statement);
                break;
            case 'ELSE':
                this.linkElse(statement);
                break;
            case 'END IF':
                blocks.close(statement, 'IF');
                break;
            case 'FOR':
                blocks.open(statement, FOR_BLOCK_UNITS);
                break;
            case 'NEXT':
                this.linkNext(statement);
                break;
            case 'DO':
            case 'REPEAT':
            case 'WHILE':
                blocks.open(statement, 1);
                break;
            case 'LOOP':
                statement.targetIndex = blocks.close(statement, 'DO').index + 1;
                break;
            case 'UNTIL':
                statement.targetIndex = blocks.close(statement, 'REPEAT').index + 1;
                break;
            case 'WEND':
                statement.targetIndex = blocks.close(statement, 'WHILE').index;
                break;
            case 'EXIT':
                blocks.addExit(statement);
                break;
            default:
                this.linkDeclaration(statement);
        }
    }

    linkDeclaration(statement) {
        const {command, args, index} = statement;
        switch (command.name) {
            case 'LABEL':
                this.labels.set(args[0], {statementIndex: index + 1, dataIndex: this.dataItems.length});
                break;
            case 'DATA':
                args[0].forEach((item) => this.dataItems.push(item));
                break;
            case 'SUB':
                this.openSub(statement, args[0]);
                break;
            case 'END SUB':
                this.blocks.close(statement, 'SUB');
                this.subName = null;
                break;
            case 'EXIT SUB':
                if (this.subName === null) {
                    throw createErrorAt(statement, ErrorCode.EXIT_OUTSIDE_SUB);
                }
                break;
            case 'GLOBAL':
            case 'DIM GLOBAL':
                if (this.subName !== null) {
                    throw createErrorAt(statement, ErrorCode.GLOBAL_INSIDE_SUB);
                }
                break;
        }
    }

    openSub(statement, name) {
        if (!this.blocks.isEmpty()) {
            throw createErrorAt(statement, ErrorCode.NESTED_SUB);
        }
        this.blocks.open(statement, 1);
        this.subs.set(name, statement);
        this.subName = name;
    }

    linkNext(statement) {
        const forStatement = this.blocks.close(statement, 'FOR');
        const [counter] = statement.args;
        const [forCounter, , limit, step] = forStatement.args;
        const expected = forCounter.value;
        if (counter && counter.value !== expected) {
            throw createErrorAt(counter, ErrorCode.NEXT_VARIABLE_MISMATCH, {expected, found: counter.value, openerLine: forStatement.line});
        }
        statement.targetIndex = forStatement.index + 1;
        statement.cycles = 1 + (counter ?? forCounter).cycles + limit.cycles + (step?.cycles ?? 0);
    }

    linkIf(statement) {
        const {elseBeforeIf} = this;
        this.elseBeforeIf = null;
        if (!endsLine(statement)) {
            this.inlineBranches.push(statement);
        } else if (this.inlineBranches.length > 0) {
            throw createErrorAt(statement, ErrorCode.EMPTY_BRANCH, {keyword: 'THEN'});
        } else if (elseBeforeIf) {
            const block = this.blocks.getInnermost(statement, 'IF');
            this.blocks.addUnits(statement, ELSE_IF_BLOCK_UNITS - block.units);
            block.statement = statement;
            block.exits.push(elseBeforeIf);
        } else {
            this.blocks.open(statement, 1);
        }
    }

    linkElse(statement) {
        if (this.inlineBranches.length > 0) {
            this.linkInlineElse(statement);
        } else {
            this.linkBlockElse(statement);
        }
    }

    // A false condition continues after the next ELSE of the line, regardless of nesting.
    linkInlineElse(statement) {
        if (endsLine(statement)) {
            throw createErrorAt(statement, ErrorCode.EMPTY_BRANCH, {keyword: 'ELSE'});
        }
        const {inlineBranches} = this;
        while (inlineBranches[inlineBranches.length - 1]?.command.name === 'IF') {
            inlineBranches.pop().targetIndex = statement.index + 1;
        }
        inlineBranches.push(statement);
    }

    // A finished branch passes through every later ELSE of its block, each of which costs a cycle.
    linkBlockElse(statement) {
        const block = this.blocks.getInnermost(statement, 'IF');
        if (block.statement.command.name === 'ELSE') {
            throw createErrorAt(statement, ErrorCode.DUPLICATE_ELSE, {elseLine: block.statement.line});
        }
        const {nextToken} = statement;
        if (nextToken.text === 'IF') {
            this.elseBeforeIf = statement;
        } else if (nextToken.text !== ':' && !endsLine(statement)) {
            throw createErrorAt(nextToken, ErrorCode.STATEMENT_AFTER_ELSE);
        }
        if (block.exits.length > 0) {
            block.exits.pop().targetIndex = statement.index;
        }
        block.statement.targetIndex = statement.index + 1;
        block.statement = statement;
    }

    closeInlineBranches(nextLineIndex) {
        while (this.inlineBranches.length > 0) {
            this.inlineBranches.pop().targetIndex = nextLineIndex;
        }
    }
}
