import {RangeSet, StateEffect, StateField} from '@codemirror/state';
import {gutterLineClass, GutterMarker, lineNumbers} from '@codemirror/view';
import {toggleBreakpointLine} from 'core/editing/breakpointLines';
import {getCodeStart} from './positions';

class BreakpointMarker extends GutterMarker {
    elementClass = 'breakpoint';
}

const MARKER = new BreakpointMarker();

/** Replaces the breakpoints with an ascending array of line numbers. */
export const setBreakpoints = StateEffect.define();

// Returns the number of the line that holds the line's code after the transaction, or null if the line was deleted.
function mapLine(lineNumber, {startState, changes, newDoc}) {
    const line = startState.doc.line(lineNumber);
    const isRangeDeleted = (from, to) => from >= 0 && to <= startState.doc.length && changes.mapPos(from, 1) >= changes.mapPos(to, -1);
    if (isRangeDeleted(line.from, line.to + 1) || isRangeDeleted(line.from - 1, line.to)) {
        return null;
    }
    return newDoc.lineAt(changes.mapPos(getCodeStart(line), 1)).number;
}

function mapLines(lines, transaction) {
    const mappedLines = [...new Set(lines.map((line) => mapLine(line, transaction)))].filter((line) => line !== null);
    return mappedLines.join() === lines.join() ? lines : mappedLines;
}

/** The ascending numbers of the lines with a breakpoint. They follow edits, and the array keeps its identity until one changes. */
export const breakpointsField = StateField.define({
    create: () => [],
    update(lines, transaction) {
        const effect = transaction.effects.find((candidate) => candidate.is(setBreakpoints));
        if (effect) {
            return effect.value.filter((line) => line <= transaction.newDoc.lines);
        }
        return transaction.docChanged ? mapLines(lines, transaction) : lines;
    },
});

function buildMarkers(state) {
    return RangeSet.of(state.field(breakpointsField).map((line) => MARKER.range(state.doc.line(line).from)));
}

function toggleBreakpoint(view, lineBlock) {
    const {state} = view;
    view.dispatch({effects: setBreakpoints.of(toggleBreakpointLine(state.field(breakpointsField), state.doc.lineAt(lineBlock.from).number))});
    return true;
}

/** The line number gutter, where a tap toggles a breakpoint. */
export const breakpointGutter = [
    breakpointsField,
    gutterLineClass.compute([breakpointsField, 'doc'], buildMarkers),
    // Handling mousedown prevents its default action, which would take the focus, and so the keyboard, from the text.
    lineNumbers({domEventHandlers: {click: toggleBreakpoint, mousedown: () => true}}),
];
