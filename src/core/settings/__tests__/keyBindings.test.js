import {DEFAULT_KEY_MAP} from 'core/input/keyMap';
import {bindKey, findConflictingButton} from '../keyBindings';

const PLAYER_1_A = {player: 'player1', button: 'a'};

it('binds an unused key and changes nothing else', () => {
    expect(bindKey(DEFAULT_KEY_MAP, PLAYER_1_A, 'Space')).toEqual({...DEFAULT_KEY_MAP, player1: {...DEFAULT_KEY_MAP.player1, a: 'Space'}});
});

it("finds a conflict with the other player's button", () => {
    expect(findConflictingButton(DEFAULT_KEY_MAP, PLAYER_1_A, 'KeyE')).toEqual({player: 'player2', button: 'up'});
});

it("finds no conflict with the button's own key", () => {
    expect(findConflictingButton(DEFAULT_KEY_MAP, PLAYER_1_A, 'KeyZ')).toBeUndefined();
});

it('swaps the keys of two conflicting buttons', () => {
    expect(bindKey(DEFAULT_KEY_MAP, PLAYER_1_A, 'KeyX').player1).toMatchObject({a: 'KeyX', b: 'KeyZ'});
});
