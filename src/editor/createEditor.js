import {history} from '@codemirror/commands';
import {searchPanelOpen} from '@codemirror/search';
import {EditorState} from '@codemirror/state';
import {EditorView, highlightActiveLine, highlightActiveLineGutter, highlightSpecialChars, placeholder} from '@codemirror/view';
import {createAnalysis} from './analysis';
import {createBasicLanguage} from './basicLanguage';
import {breakpointGutter, setBreakpoints} from './breakpoints';
import {EDITOR_COMMANDS, goToLine, insertText, replaceText} from './commands';
import {errorField, errorMarker, setError} from './errorMarker';
import {highlighting} from './highlighting';
import {createInput} from './input';
import {PageEvent, PageRequest} from './protocol';
import {createReporting} from './reporting';
import {headlessSearch, setSearch} from './search';
import {sizeLimit} from './sizeLimit';
import {wrapping} from './wrapping';

const CURSOR_MARGINS = {bottom: 12};

// CodeMirror's EditContext input path, which only Android takes, is unreliable with some keyboards.
EditorView.EDIT_CONTEXT = false;

function applyAppearance({colors, fontSize, scheme}) {
    const {style} = document.documentElement;
    Object.entries(colors).forEach(([name, color]) => style.setProperty(`--${name}`, color));
    style.setProperty('--fontSize', `${fontSize}px`);
    style.setProperty('color-scheme', scheme);
}

function createEditability(isReadOnly, postEvent) {
    if (isReadOnly) {
        return [EditorState.readOnly.of(true), EditorView.editable.of(false)];
    }
    // A click counts too, because Android's back button hides the keyboard and leaves the focus in the text.
    const reportFocus = () => postEvent(PageEvent.FOCUSED);
    return EditorView.domEventObservers({focus: reportFocus, click: reportFocus});
}

function createState({text, textVersion, isReadOnly, cursorOffset, labels}, {analysisWorker, postEvent}) {
    return EditorState.create({
        doc: text,
        selection: {anchor: Math.min(cursorOffset, text.length)},
        extensions: [
            createEditability(isReadOnly, postEvent),
            createInput(postEvent),
            createBasicLanguage(text),
            createAnalysis(analysisWorker),
            createReporting(postEvent, textVersion),
            sizeLimit,
            history(),
            headlessSearch,
            breakpointGutter,
            errorMarker,
            highlighting,
            highlightActiveLine(),
            highlightActiveLineGutter(),
            highlightSpecialChars(),
            placeholder(labels.placeholder),
            wrapping,
            EditorView.scrollMargins.of(() => CURSOR_MARGINS),
            EditorView.contentAttributes.of({'aria-label': labels.content, tabindex: '0'}),
        ],
    });
}

/**
 * Creates the editor, which stays empty until it receives LOAD.
 * @param {object} options
 * @param {HTMLElement} options.parent
 * @param {Worker} options.analysisWorker
 * @param {(type: PageEvent, payload?: object) => void} options.postEvent
 * @returns {{handleRequest: (request: {type: PageRequest}) => void, revealCursor: () => void}}
 */
export function createEditor({parent, analysisWorker, postEvent}) {
    const view = new EditorView({parent, extensions: EditorView.editable.of(false)});
    const requestHandlers = {
        [PageRequest.LOAD](request) {
            view.setState(createState(request, {analysisWorker, postEvent}));
            view.dispatch({scrollIntoView: true});
        },
        [PageRequest.REPLACE_TEXT]: (request) => replaceText(view, request),
        [PageRequest.SET_APPEARANCE]: applyAppearance,
        [PageRequest.SET_BREAKPOINTS]: ({lines}) => view.dispatch({effects: setBreakpoints.of(lines)}),
        [PageRequest.SET_ERROR]: ({error}) => view.dispatch({effects: setError.of(error)}),
        [PageRequest.SET_SEARCH]: (request) => setSearch(view, request),
        [PageRequest.GO_TO_LINE]: (request) => goToLine(view, request),
        [PageRequest.INSERT_TEXT]: (request) => insertText(view, request),
        [PageRequest.RUN_COMMAND]: ({name}) => EDITOR_COMMANDS[name](view),
        [PageRequest.REPORT_FOCUS]: () => view.hasFocus && !view.state.readOnly && postEvent(PageEvent.FOCUSED),
    };
    return {
        handleRequest: (request) => requestHandlers[request.type](request),
        revealCursor() {
            // The error bar shrinks the page, and must not hide the line that it describes.
            const isOnErrorLine = view.state.field(errorField, false)?.line === view.state.doc.lineAt(view.state.selection.main.head).number;
            if (view.hasFocus || searchPanelOpen(view.state) || isOnErrorLine) {
                view.dispatch({scrollIntoView: true});
            }
        },
    };
}
