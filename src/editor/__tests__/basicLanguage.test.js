import {insertNewlineAndIndent} from '@codemirror/commands';
import {EditorState} from '@codemirror/state';
import {createBasicLanguage} from '../basicLanguage';

function typeText(typedText, initialText = '', cursorOffset = initialText.length) {
    let state = EditorState.create({doc: initialText, selection: {anchor: cursorOffset}, extensions: createBasicLanguage(initialText)});
    const dispatch = (transaction) => (state = transaction.state);
    for (const character of typedText) {
        if (character === '\n') {
            insertNewlineAndIndent({state, dispatch});
        } else {
            dispatch(state.update(state.replaceSelection(character), {userEvent: 'input.type'}));
        }
    }
    return state.doc.toString();
}

describe('automatic indentation', () => {
    it('lays out nested blocks as they are typed', () => {
        expect(typeText('DO\nIF X THEN\nCLS\nELSE\nEND\nEND IF\nLOOP\nEND')).toBe('DO\n  IF X THEN\n    CLS\n  ELSE\n    END\n  END IF\nLOOP\nEND');
    });

    it('keeps a variable that starts like a block end inside the block', () => {
        expect(typeText('DO\nNEXTX=1')).toBe('DO\n  NEXTX=1');
    });

    it('outdents a block end that a line break moves to its own line', () => {
        expect(typeText('\n', 'DO\n  CLSLOOP', 8)).toBe('DO\n  CLS\nLOOP');
    });

    it('uses tabs in a source that is indented with tabs', () => {
        expect(typeText('\nCLS', 'DO\n\tDO')).toBe('DO\n\tDO\n\t\tCLS');
    });
});
