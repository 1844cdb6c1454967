import {ControllerTracker} from '../ControllerTracker';

let events;
let tracker;

beforeEach(() => {
    events = [];
    tracker = new ControllerTracker(({type, code}) => events.push(`${type} ${code}`));
});

it('sends one event for each change of a button', () => {
    [1, 1, 0].forEach((a) => tracker.updateController(0, {a}));

    expect(events).toEqual(['down Controller1A', 'up Controller1A']);
});

it('turns a stick into d-pad directions', () => {
    tracker.updateController(1, {stickX: 0.7, stickY: -0.7});

    expect(events).toEqual(['down Controller2Up', 'down Controller2Right']);
});

it('ignores stick drift', () => {
    tracker.updateController(0, {stickX: 0.2, stickY: 0.1});

    expect(events).toEqual([]);
});

it('holds a direction while either the stick or the hat does', () => {
    tracker.updateController(0, {stickX: -1, hatX: -1});
    tracker.updateController(0, {stickX: 0});

    expect(events).toEqual(['down Controller1Left']);
});

it('releases held buttons on releaseAll', () => {
    tracker.updateController(0, {b: 1});

    tracker.releaseAll();

    expect(events).toEqual(['down Controller1B', 'up Controller1B']);
});
