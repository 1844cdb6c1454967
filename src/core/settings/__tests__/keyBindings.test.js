import {DEFAULT_KEY_MAP} from 'core/input/keyMap';
import {bindKey, findClashingButton} from '../keyBindings';

const PLAYER_1_A = {player: 'player1', button: 'a'};

it('binds an unused key and changes nothing else', () => {
    expect(bindKey(DEFAULT_KEY_MAP, PLAYER_1_A, 'Space')).toEqual({...DEFAULT_KEY_MAP, player1: {...DEFAULT_KEY_MAP.player1, a: 'Space'}});
});

it("finds a clash with the other player's button", () => {
    expect(findClashingButton(DEFAULT_KEY_MAP, PLAYER_1_A, 'KeyE')).toEqual({player: 'player2', button: 'up'});
});

it("finds no clash with the button's own key", () => {
    expect(findClashingButton(DEFAULT_KEY_MAP, PLAYER_1_A, 'KeyZ')).toBeUndefined();
});

it('swaps the keys of two clashing buttons', () => {
    expect(bindKey(DEFAULT_KEY_MAP, PLAYER_1_A, 'KeyX').player1).toMatchObject({a: 'KeyX', b: 'KeyZ'});
});
