import {EditorState} from '@codemirror/state';
import {breakpointsField, setBreakpoints} from '../breakpoints';

// Line 2 spans the offsets 3 to 8.
const SOURCE = 'DO\n  CLS\nLOOP';

function createState(lines, doc = SOURCE) {
    return EditorState.create({doc, extensions: breakpointsField}).update({effects: setBreakpoints.of(lines)}).state;
}

function getLinesAfter(state, changes) {
    return state.update({changes}).state.field(breakpointsField);
}

describe('a breakpoint', () => {
    it('moves down when a line is inserted above it', () => {
        expect(getLinesAfter(createState([2]), {from: 0, insert: 'X=1\n'})).toEqual([3]);
    });

    it('moves up when a line above it is deleted', () => {
        expect(getLinesAfter(createState([2]), {from: 0, to: 3})).toEqual([1]);
    });

    it('moves with its code when the line is broken before the code', () => {
        expect(getLinesAfter(createState([2]), {from: 3, to: 5, insert: '\n  '})).toEqual([3]);
    });

    it('stays when the line is broken at its end', () => {
        expect(getLinesAfter(createState([2]), {from: 8, insert: '\n'})).toEqual([2]);
    });

    it('stays when the text of its line is erased', () => {
        expect(getLinesAfter(createState([2]), {from: 3, to: 8})).toEqual([2]);
    });

    it.each([
        ['following', {from: 3, to: 9}],
        ['preceding', {from: 2, to: 8}],
    ])('is removed with its line and the %s line break', (_, changes) => {
        expect(getLinesAfter(createState([2]), changes)).toEqual([]);
    });

    it('merges with another when their lines are joined', () => {
        expect(getLinesAfter(createState([1, 2]), {from: 2, to: 3})).toEqual([1]);
    });

    it('is dropped if it is past the last line', () => {
        expect(createState([3, 4]).field(breakpointsField)).toEqual([3]);
    });
});
