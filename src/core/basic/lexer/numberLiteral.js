const {fround} = Math;

function parseInteger(text, radix) {
    let value = 0;
    for (let index = 1; index < text.length; index++) {
        value = (value * radix + parseInt(text[index], radix)) | 0;
    }
    return fround(value);
}

function parseDecimal(text) {
    let value = 0;
    let index = 0;
    for (; index < text.length && text[index] !== '.'; index++) {
        value = fround(fround(value * 10) + Number(text[index]));
    }
    let divisor = 1;
    for (index++; index < text.length; index++) {
        divisor = (divisor * 10) | 0;
        value = fround(value + fround(Number(text[index]) / fround(divisor)));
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
