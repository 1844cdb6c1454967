const ELEMENT = /[a-z][\w$?:.-]*|[A-Z][A-Z.$]*|\S/g;
const PARAMETER = /^(\w+\$?)(\?)?(?::(?:(-?\d+)\.\.(\d+)|(\w+)))?(\.\.\.)?$/;
const TYPE_ANNOTATION = /:(-?\d+\.\.\d+|\w+)/g;
const LEADING_KEYWORDS = /[A-Z][A-Z.$]*( [A-Z][A-Z.$]*)*/;

/**
 * @typedef {object} Parameter
 * @property {string} name
 * @property {string} type `range`, or a key of ARGUMENT_PARSERS.
 * @property {number} min The lowest value of a `range`.
 * @property {number} max The highest value of a `range`.
 * @property {boolean} mayBeEmpty
 * @property {boolean} isList
 */

function parseParameter(text) {
    const [, name, emptyMark, min, max, type, listMark] = PARAMETER.exec(text);
    const defaultType = name.endsWith('$') ? 'string' : 'number';
    return {name, type: min ? 'range' : (type ?? defaultType), min: Number(min), max: Number(max), mayBeEmpty: Boolean(emptyMark), isList: Boolean(listMark)};
}

function expandOptionalParts(elements) {
    const formsBeforeBrackets = [];
    let forms = [[]];
    for (const element of elements) {
        if (element === '[') {
            formsBeforeBrackets.push(forms);
        } else if (element === ']') {
            forms = [...formsBeforeBrackets.pop(), ...forms];
        } else {
            forms = forms.map((form) => [...form, element]);
        }
    }
    return forms;
}

/**
 * Reads the notation of the command table.
 *
 * | Notation       | Meaning                                                   |
 * | -------------- | --------------------------------------------------------- |
 * | `TO`, `(`, `,` | That token                                                |
 * | `x`, `text$`   | A numeric or a string expression                          |
 * | `x:0..63`      | A number that is truncated and must then be in that range |
 * | `x:type`       | An argument of a type in ARGUMENT_PARSERS                 |
 * | `x?`           | An argument that may be left empty, though its commas stay |
 * | `x...`         | One or more arguments, separated by commas                |
 * | `[…]`          | An optional part                                          |
 *
 * @param {string} syntax
 * @returns {{name: string, signature: string, keywords: string[], parameters: Parameter[], forms: (string | Parameter)[][]}}
 *   `forms` has one sequence of tokens and parameters for each combination of optional parts.
 */
export function parseSyntax(syntax) {
    const words = syntax.match(ELEMENT);
    const elements = words.map((word) => (/^[a-z]/.test(word) ? parseParameter(word) : word));
    return {
        name: LEADING_KEYWORDS.exec(syntax)[0],
        signature: syntax
            .replace(TYPE_ANNOTATION, '')
            .replace(/(\w+)\?/g, '[$1]')
            .replace('...', '[, ...]'),
        keywords: words.filter((word) => /^[A-Z]/.test(word)),
        parameters: elements.filter((element) => typeof element === 'object'),
        forms: expandOptionalParts(elements),
    };
}
