import {createErrorAt, ErrorCode} from '../BasicError';
import {FUNCTIONS, STATEMENTS} from '../commands';
import {END_OF_CODE, LABEL} from '../commands/controlFlow';
import {TokenType} from '../lexer/token';
import {suggestName, suggestReplacement} from '../suggestions';
import {buildCommandTrie, parseCommand} from './commandTrie';
import {TokenStream} from './TokenStream';

const STATEMENT_TRIE = buildCommandTrie(STATEMENTS);
const FUNCTION_TRIE = buildCommandTrie(FUNCTIONS);

function createStatement(command, args, cycles, {line, column}, nextToken) {
    return {command, args, cycles, line, column, nextToken, index: -1, targetIndex: -1, subName: null};
}

/** Turns tokens into a flat sequence of statements. It knows nothing of blocks. */
export class Parser {
    /** @param {ReturnType<typeof import('../lexer/tokenize').tokenize>} tokenizedSource */
    constructor({tokens, labelNames, subNames}) {
        this.tokens = new TokenStream(tokens);
        this.labelNames = labelNames;
        this.subNames = subNames;
        /** The names that DIM or a parameter list declares as arrays. */
        this.arrayNames = new Set();
        /** The cost so far of the statement being parsed. */
        this.cycles = 0;
        this.nestingDepth = 0;
    }

    /** @returns {import('./nodes').Statement | null} The next statement, or null after the last one. */
    parseStatement() {
        const {tokens} = this;
        while (tokens.current && (tokens.current.type === TokenType.END_OF_LINE || tokens.current.text === ':')) {
            tokens.advance();
        }
        const firstToken = tokens.current;
        if (!firstToken) {
            return null;
        }
        if (firstToken.type === TokenType.LABEL) {
            tokens.advance();
            return createStatement(LABEL, [firstToken.text.slice(0, -1)], 1, firstToken, tokens.current);
        }

        this.checkStatementStart(firstToken);
        this.cycles = 1;
        const {command, args} = parseCommand(this, STATEMENT_TRIE);
        if (!tokens.isAtStatementEnd() && !command.isPrefix) {
            const found = tokens.current.text;
            throw createErrorAt(tokens.current, ErrorCode.UNEXPECTED_TOKEN, {found, signature: command.signature}, suggestName(found, command.keywords));
        }
        return createStatement(command, args, this.cycles, firstToken, tokens.current);
    }

    /** @returns {import('./nodes').Statement} The statement that follows the last one of the source. */
    createFinalStatement() {
        const lastToken = this.tokens.peek(-1);
        return createStatement(END_OF_CODE, [], 0, lastToken, lastToken);
    }

    /** @returns {boolean} Whether a function starts at the current token. */
    isAtFunction() {
        return FUNCTION_TRIE.tokenEdges.has(this.tokens.current.text);
    }

    /** @returns {{command: import('../commands').Command, args: *[]}} */
    parseFunction() {
        return parseCommand(this, FUNCTION_TRIE);
    }

    checkStatementStart(token) {
        const name = token.text;
        if (token.type === TokenType.NAME) {
            if (!this.isAtAssignment()) {
                throw createErrorAt(token, ErrorCode.UNKNOWN_COMMAND, {name}, this.suggestStatement(name));
            }
        } else if (token.type === TokenType.NUMBER) {
            throw createErrorAt(token, ErrorCode.LINE_NUMBER);
        } else if (token.type === TokenType.KEYWORD && this.tokens.peek(1).text === '=') {
            throw createErrorAt(token, ErrorCode.KEYWORD_AS_NAME, {name});
        } else if (!STATEMENT_TRIE.tokenEdges.has(name)) {
            throw createErrorAt(token, ErrorCode.EXPECTED_STATEMENT, {found: name}, name === '/' ? 'REM' : null);
        }
    }

    // An unclosed parenthesis counts as an assignment, whose parser then reports it.
    isAtAssignment() {
        let openCount = 0;
        for (let offset = 1; ; offset++) {
            const {type, text} = this.tokens.peek(offset);
            if (text === '(') {
                openCount++;
            } else if (openCount === 0) {
                return text === '=';
            } else if (text === ')') {
                openCount--;
            } else if (type === TokenType.END_OF_LINE) {
                return true;
            }
        }
    }

    suggestStatement(name) {
        const followingText = this.tokens.peek(1).text + (this.tokens.peek(2)?.text ?? '');
        const updates = {'++': `INC ${name}`, '--': `DEC ${name}`, '+=': `${name}=${name}+…`, '-=': `${name}=${name}-…`};
        if (updates[followingText]) {
            return updates[followingText];
        }
        if (this.subNames.has(name)) {
            return `CALL ${name}`;
        }
        if (this.labelNames.has(name)) {
            return `GOTO ${name}`;
        }
        return suggestReplacement(name) ?? suggestName(name, STATEMENT_TRIE.tokenEdges.keys());
    }
}
