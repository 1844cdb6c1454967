import fc from 'fast-check';
import {applyTextChanges, findTextChange, replaceSmartPunctuation} from '../textChanges';

describe('applyTextChanges', () => {
    it('reads every offset against the original text', () => {
        const changes = [
            {from: 0, to: 1, insert: 'SCORE'},
            {from: 2, to: 3, insert: 'SCORE'},
        ];

        expect(applyTextChanges('S=S+1', changes)).toBe('SCORE=SCORE+1');
    });
});

describe('findTextChange', () => {
    it('reduces a line added at the top to an insertion there', () => {
        expect(findTextChange("' GAME\nCLS", "' CREDIT\n' GAME\nCLS")).toEqual({from: 0, to: 0, insert: "' CREDIT\n"});
    });

    it('turns any text into any other', () => {
        const text = fc.string({unit: fc.constantFrom('A', 'B', '\n')});

        fc.assert(
            fc.property(text, text, (oldText, newText) => {
                expect(applyTextChanges(oldText, [findTextChange(oldText, newText)])).toBe(newText);
            }),
        );
    });
});

describe('replaceSmartPunctuation', () => {
    it('restores ASCII quotes, dashes, dots and spaces', () => {
        expect(replaceSmartPunctuation('PRINT\u00A0“IT’S…”;1—1')).toBe('PRINT "IT\'S...";1--1');
    });
});
