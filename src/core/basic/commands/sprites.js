import {SPRITE_COUNT} from 'core/machine/registers';
import {BYTES_PER_WORK_UNIT} from '../limits';
import {ATTRIBUTE_LIST, ATTRIBUTE_LIST_MASKS, ATTRIBUTES_SIGNATURE, defineBitFieldStatement, WHOLE_BYTE} from './bitFields';

const LAST_SPRITE = SPRITE_COUNT - 1;

const writeAttributes = ({machine}, sprite, mask, bits) => machine.sprites.setAttributes(sprite, mask, bits);

// The cost in cycles is the same for any range, so each sprite after the first counts as a unit of work.
function checkCollision({machine, meter}, sprite, first, last) {
    const firstIndex = first ?? 0;
    const lastIndex = last ?? first ?? LAST_SPRITE;
    if (lastIndex > firstIndex) {
        meter.chargeWork((lastIndex - firstIndex) * BYTES_PER_WORK_UNIT);
    }
    return machine.sprites.checkCollision(sprite, firstIndex, lastIndex) ? -1 : 0;
}

/** @type {import('.').CommandGroup} */
export const SPRITE_COMMANDS = {
    topic: 'sprites',
    statements: [
        {
            syntax: 'SPRITE sprite:0..63, x?:trunc, y?:trunc, character?:0..255',
            run: ({machine}, sprite, x, y, character) => machine.sprites.set(sprite, x, y, character),
        },
        defineBitFieldStatement({
            syntax: 'SPRITE sprite:0..63 attributes:attributes',
            signature: `SPRITE sprite ${ATTRIBUTES_SIGNATURE} [SIZE size]`,
            write: writeAttributes,
        }),
        defineBitFieldStatement({syntax: 'SPRITE.A sprite:0..63, attributes:0..255', masks: [WHOLE_BYTE], write: writeAttributes}),
        defineBitFieldStatement({syntax: `SPRITE.A sprite:0..63, ${ATTRIBUTE_LIST}`, masks: ATTRIBUTE_LIST_MASKS, write: writeAttributes}),
        {syntax: 'SPRITE OFF [first:0..63 [TO last:0..63]]', run: ({machine}, first, last) => machine.sprites.hide(first ?? 0, last ?? first ?? LAST_SPRITE)},
    ],
    functions: [
        {syntax: 'SPRITE.X(sprite:0..63)', isInteger: true, run: ({machine}, sprite) => machine.sprites.getX(sprite)},
        {syntax: 'SPRITE.Y(sprite:0..63)', isInteger: true, run: ({machine}, sprite) => machine.sprites.getY(sprite)},
        {syntax: 'SPRITE.C(sprite:0..63)', isInteger: true, run: ({machine}, sprite) => machine.sprites.getCharacter(sprite)},
        {syntax: 'SPRITE.A(sprite:0..63)', isInteger: true, run: ({machine}, sprite) => machine.sprites.getAttributes(sprite)},
        {syntax: 'SPRITE HIT(sprite:0..63[, first:0..63 [TO last:0..63]])', isInteger: true, run: checkCollision},
        {syntax: 'HIT', isInteger: true, run: ({machine}) => machine.sprites.state.lastHit},
    ],
};
