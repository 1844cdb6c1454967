// The app and the editor page exchange JSON objects: `type` is one of the names below, and the other properties are as listed.

/**
 * Messages from the app to the page.
 * @enum {string}
 */
export const PageRequest = Object.freeze({
    /** `{text, textVersion, isReadOnly, cursorOffset, labels: {content, placeholder}}`. The answer to READY. */
    LOAD: 'load',
    /** `{text, textVersion}`. Keeps the cursor, the breakpoints and the undo history, and is not echoed as TEXT_CHANGED. */
    REPLACE_TEXT: 'replaceText',
    /** `{colors, fontSize, scheme}` */
    SET_APPEARANCE: 'setAppearance',
    /** `{lines}` */
    SET_BREAKPOINTS: 'setBreakpoints',
    /** `{error}`. Marks an error without waiting for the page's own check. */
    SET_ERROR: 'setError',
    /** `{query, replacement}`. An empty query ends the search. */
    SET_SEARCH: 'setSearch',
    /** `{line, column?}`, both 1-based. */
    GO_TO_LINE: 'goToLine',
    /** `{text, replaceLength?}`. Types `text` over the selection and the `replaceLength` characters before it. */
    INSERT_TEXT: 'insertText',
    /** `{name}`, a key of `EDITOR_COMMANDS`. */
    RUN_COMMAND: 'runCommand',
    /** Asks for a FOCUSED event if the text has the focus. */
    REPORT_FOCUS: 'reportFocus',
});

/**
 * Messages from the page to the app.
 * @enum {string}
 */
export const PageEvent = Object.freeze({
    /** The page has started, or restarted, without a text. */
    READY: 'ready',
    /** `{changes, textVersion}` */
    TEXT_CHANGED: 'textChanged',
    /** `{cursorOffset}` */
    CURSOR_MOVED: 'cursorMoved',
    /** `{completions, hint, command, canUndo, canRedo}` */
    CONTEXT_CHANGED: 'contextChanged',
    /** `{error}`: the fields of the BasicError that is marked, or null. */
    ERROR_CHANGED: 'errorChanged',
    /** `{lines}` */
    BREAKPOINTS_CHANGED: 'breakpointsChanged',
    /** `{matchCount, matchNumber, isCountCapped}`. `matchNumber` is 0 unless a match is selected. */
    MATCHES_CHANGED: 'matchesChanged',
    /** The user placed the cursor in editable text. */
    FOCUSED: 'focused',
    /** `{name}`: 'run', 'find', 'save', 'goToLine' or 'escape'. */
    SHORTCUT_PRESSED: 'shortcutPressed',
    /** An edit was refused because the text would exceed `MAX_SOURCE_BYTES`. */
    SIZE_LIMIT_REACHED: 'sizeLimitReached',
    /** The pasted text has `.nx` entries. */
    ENTRIES_PASTED: 'entriesPasted',
});
