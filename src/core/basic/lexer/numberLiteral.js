const {fround} = Math;

function parseInteger(text, radix) {
    let value = 0;
    for (let index = 1; index < text.length; index++) {
        value = (value * radix + parseInt(text[index], radix)) | 0;
    }
    return fround(value);
}

// A divisor of 0 marks the integer part. It also wraps to 0 after 31 fraction digits.
function parseDecimal(text) {
    let value = 0;
    let divisor = 0;
    for (let index = 0; index < text.length; index++) {
        const character = text[index];
        if (character === '.') {
            divisor = 10;
        } else if (divisor === 0) {
            value = fround(fround(value * 10) + Number(character));
        } else {
            value = fround(value + fround(Number(character) / fround(divisor)));
            divisor = (divisor * 10) | 0;
        }
    }
    return value;
}

/**
 * Computes a literal's value as LowRes NX does: it rounds after every decimal digit, and its integers wrap at 32 bits.
 * The result is therefore not always the nearest float32.
 * @param {string} text The text of a NUMBER token.
 * @returns {number}
 */
export function parseNumberLiteral(text) {
    switch (text[0]) {
        case '$':
            return parseInteger(text, 16);
        case '%':
            return parseInteger(text, 2);
        default:
            return parseDecimal(text);
    }
}
