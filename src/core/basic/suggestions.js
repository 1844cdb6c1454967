import {distance} from 'fastest-levenshtein';

const MAX_COMPARED_LENGTH = 64;

/** Words of other BASICs, with their equivalents. */
const REPLACEMENTS = new Map(
    Object.entries({
        ATN: 'ATAN',
        BEEP: 'PLAY',
        BREAK: 'EXIT',
        CLEAR: 'CLS',
        COSH: 'HCOS',
        DEF: 'SUB',
        ELIF: 'ELSE IF',
        ELSEIF: 'ELSE IF',
        ELSIF: 'ELSE IF',
        ENDFOR: 'NEXT',
        ENDIF: 'END IF',
        ENDSUB: 'END SUB',
        ENDWHILE: 'WEND',
        FLOOR: 'INT',
        FUNCTION: 'SUB',
        LN: 'LOG',
        PROCEDURE: 'SUB',
        RAND: 'RND',
        RANDOM: 'RND',
        SHARED: 'GLOBAL',
        SINH: 'HSIN',
        SLEEP: 'WAIT',
        SQRT: 'SQR',
        TANH: 'HTAN',
        VSYNC: 'WAIT VBL',
        WRITE: 'PRINT',
    }),
);

function sortCharacters(text) {
    return [...text].sort().join('');
}

// Two exchanged letters are one typing mistake, although their Levenshtein distance is 2.
function countMistakes(word, candidate) {
    const editCount = distance(word, candidate);
    return editCount === 2 && sortCharacters(word) === sortCharacters(candidate) ? 1 : editCount;
}

/**
 * @param {string} word
 * @param {Iterable<string>} candidates
 * @returns {string | null} The candidate that `word` most likely misspells. Up to a third of the letters may differ, and two at most.
 */
export function suggestName(word, candidates) {
    if (word.length > MAX_COMPARED_LENGTH) {
        return null;
    }
    let maxMistakeCount = Math.min(2, Math.floor(word.length / 3));
    let suggestion = null;
    for (const candidate of candidates) {
        if (candidate === `${word}$` || word === `${candidate}$`) {
            return candidate;
        }
        const isComparable = candidate !== word && Math.abs(candidate.length - word.length) <= maxMistakeCount;
        const mistakeCount = isComparable ? countMistakes(word, candidate) : Infinity;
        if (mistakeCount <= maxMistakeCount) {
            suggestion = candidate;
            maxMistakeCount = mistakeCount - 1;
        }
    }
    return suggestion;
}

/**
 * @param {string} word
 * @returns {string | null} This dialect's equivalent, if `word` is a keyword of another BASIC.
 */
export function suggestReplacement(word) {
    return REPLACEMENTS.get(word) ?? null;
}
