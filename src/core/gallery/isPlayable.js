const STATEMENT_LINE = /^[ \t]*(?!'|REM\b)\S/im;

/**
 * @param {{kind: string, sourceCode?: string}} item
 * @returns {boolean} False for an asset pack that has no code, or only comments.
 */
export function isPlayable({kind, sourceCode = ''}) {
    return kind !== 'asset' || STATEMENT_LINE.test(sourceCode);
}
