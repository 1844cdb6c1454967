import {createErrorAt, ErrorCode} from '../BasicError';
import {TokenType} from '../lexer/token';
import {suggestName} from '../suggestions';

/** A cursor over a program's tokens. */
export class TokenStream {
    /** @param {import('../lexer/token').Token[]} tokens */
    constructor(tokens) {
        this.tokens = tokens;
        this.index = 0;
        /** The next token to consume; `undefined` after the last END_OF_LINE. */
        this.current = tokens[0];
    }

    /** @returns {import('../lexer/token').Token} The token that was current. */
    advance() {
        const token = this.current;
        this.current = this.tokens[++this.index];
        return token;
    }

    /**
     * @param {number} offset Relative to the current token.
     * @returns {import('../lexer/token').Token | undefined}
     */
    peek(offset) {
        return this.tokens[this.index + offset];
    }

    /**
     * @param {string} text A keyword or symbol.
     * @returns {boolean} Whether it was the current token, which is then consumed.
     */
    accept(text) {
        const isMatch = this.current.text === text;
        if (isMatch) {
            this.advance();
        }
        return isMatch;
    }

    /** @param {string} text A keyword or symbol that must be the current token. */
    expect(text) {
        if (!this.accept(text)) {
            throw this.createExpectationError([text]);
        }
    }

    /** @returns {boolean} */
    isAtStatementEnd() {
        const {type, text} = this.current;
        return type === TokenType.END_OF_LINE || text === ':' || text === 'ELSE';
    }

    /**
     * @param {string[]} expectedTexts The keywords and symbols that would be valid in place of the current token.
     * @returns {import('../BasicError').BasicError}
     */
    createExpectationError(expectedTexts) {
        return createErrorAt(this.current, ErrorCode.EXPECTED_TOKEN, {expected: expectedTexts}, suggestName(this.current.text, expectedTexts));
    }
}
