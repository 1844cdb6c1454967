import {SPRITE_COUNT} from 'core/machine/registers';
import {BYTES_PER_WORK_UNIT} from '../limits';
import {ATTRIBUTE_LIST, ATTRIBUTE_LIST_MASKS, ATTRIBUTES_SIGNATURE, defineBitFieldStatement, WHOLE_BYTE} from './bitFields';

const LAST_SPRITE = SPRITE_COUNT - 1;

const bindSetAttributes = ({sprites}) => sprites.setAttributes;

// The cost in cycles is always the same, so each sprite after the first and each compared line of pixels counts as a unit of work.
function checkCollision({machine: {sprites}, meter}, sprite, first, last) {
    const firstIndex = first ?? 0;
    const lastIndex = last ?? first ?? LAST_SPRITE;
    const isHit = sprites.checkCollision(sprite, firstIndex, lastIndex);
    const workUnits = lastIndex - firstIndex + sprites.collisions.comparedLineCount;
    if (workUnits > 0) {
        meter.chargeWork(workUnits * BYTES_PER_WORK_UNIT);
    }
    return isHit ? -1 : 0;
}

/** @type {import('.').CommandGroup} */
export const SPRITE_COMMANDS = {
    topic: 'sprites',
    statements: [
        {
            syntax: 'SPRITE sprite:0..63, x?, y?, character?:0..255',
            bind: ({sprites}) => sprites.set,
        },
        defineBitFieldStatement({
            syntax: 'SPRITE sprite:0..63 attributes:attributes',
            signature: `SPRITE sprite ${ATTRIBUTES_SIGNATURE} [SIZE size]`,
            bind: bindSetAttributes,
        }),
        defineBitFieldStatement({syntax: 'SPRITE.A sprite:0..63, attributes:0..255', masks: [WHOLE_BYTE], bind: bindSetAttributes}),
        defineBitFieldStatement({syntax: `SPRITE.A sprite:0..63, ${ATTRIBUTE_LIST}`, masks: ATTRIBUTE_LIST_MASKS, bind: bindSetAttributes}),
        {syntax: 'SPRITE OFF [first:0..63 [TO last:0..63]]', run: ({machine}, first, last) => machine.sprites.hide(first ?? 0, last ?? first ?? LAST_SPRITE)},
    ],
    functions: [
        {syntax: 'SPRITE.X(sprite:0..63)', isInteger: true, isReadOnly: true, bind: ({sprites}) => sprites.getX},
        {syntax: 'SPRITE.Y(sprite:0..63)', isInteger: true, isReadOnly: true, bind: ({sprites}) => sprites.getY},
        {syntax: 'SPRITE.C(sprite:0..63)', isInteger: true, isReadOnly: true, bind: ({sprites}) => sprites.getCharacter},
        {syntax: 'SPRITE.A(sprite:0..63)', isInteger: true, isReadOnly: true, bind: ({sprites}) => sprites.getAttributes},
        {syntax: 'SPRITE HIT(sprite:0..63[, first:0..63 [TO last:0..63]])', isInteger: true, run: checkCollision},
        {syntax: 'HIT', isInteger: true, run: ({machine}) => machine.sprites.state.lastHit},
    ],
};
