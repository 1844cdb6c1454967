/**
 * The content of generated/docs.json.
 * @typedef {{pages: Page[], searchIndex: import('./search').SearchIndex}} Docs
 */

/**
 * @typedef {object} Page
 * @property {string} id
 * @property {'chapter' | 'topic' | 'command' | 'guide'} kind A topic lists the command pages that have its id as their `topicId`.
 * @property {string} title
 * @property {string} summary
 * @property {string} keywords Search terms that the text lacks.
 * @property {string} [group] The label of the list that shows a chapter, topic or guide.
 * @property {string[]} commandNames The names in COMMAND_CATALOG that the page documents.
 * @property {string} [topicId]
 * @property {Block[]} blocks
 * @property {{pageId: string, commandName?: string}[]} relatedLinks
 */

/** @typedef {{pageId: string, anchor?: string}} PageLink */

/** @typedef {{text: string, isBold?: boolean, isCode?: boolean, link?: PageLink}} Span */

/** @typedef {{uri: string, caption: string}} Picture A frame of the console. */

/** @typedef {{programId: string, entryIndices: number[]}} ExampleData Entries of a built-in program. */

/**
 * @typedef {object} Example
 * @property {'example'} type
 * @property {string} sourceCode
 * @property {'game' | 'tool'} kind
 * @property {ExampleData} [data]
 * @property {string} [script] The input after which the screen matches `picture` and `outputLines`.
 * @property {Picture} [picture]
 * @property {string[]} [outputLines] The non-empty rows of text on the screen.
 */

/**
 * @typedef {object} Syntax
 * @property {'syntax'} type
 * @property {{kind: 'statement' | 'function', text: string}[]} signatures
 * @property {{names: string[], description: string, range?: {min: number, max: number}}[]} parameters
 * @property {boolean} isForbiddenInHandler
 */

/**
 * @typedef {Example | Syntax
 *     | {type: 'heading', text: string, anchor: string}
 *     | {type: 'paragraph' | 'tip', spans: Span[]}
 *     | {type: 'list', isOrdered: boolean, items: Span[][]}
 *     | {type: 'table', header: string[], rows: Span[][][]}
 *     | {type: 'excerpt', sourceCode: string}
 *     | {type: 'mistake', sourceCode: string, errorCode: string, line: number, title: string, hint: string}
 *     | {type: 'screenshot', picture: Picture}
 *     | {type: 'colorChart', caption: string}
 *     | {type: 'challenge', spans: Span[], solution: Example}} Block
 */

/**
 * @param {Block} block
 * @returns {Span[]} All of its formatted text.
 */
export function listBlockSpans({spans = [], items = [], rows = []}) {
    return [...spans, ...items.flat(), ...rows.flat(2)];
}

/**
 * @param {Page[]} pages
 * @returns {{label: string, pages: Page[]}[]} One item for each `group`, in order of first occurrence.
 */
export function groupPages(pages) {
    const labels = [...new Set(pages.map(({group}) => group))];
    return labels.map((label) => ({label, pages: pages.filter(({group}) => group === label)}));
}

/**
 * @param {Page} page
 * @returns {Picture | undefined} The page's last picture, which shows what a chapter builds up to.
 */
export function getCoverPicture(page) {
    return page.blocks.findLast(({picture}) => picture)?.picture;
}

/**
 * @param {ExampleData | undefined} data
 * @param {(programId: string) => {dataDisk: import('core/program/dataDisk').DataDisk}} loadProgram
 * @returns {import('core/program/dataDisk').DataDisk} Empty without `data`.
 */
export function selectExampleEntries(data, loadProgram) {
    return data ? loadProgram(data.programId).dataDisk.filter(({index}) => data.entryIndices.includes(index)) : [];
}
