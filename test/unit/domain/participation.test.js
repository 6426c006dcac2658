import fc from 'fast-check';

import {
  canSeeRun,
  getJoinOptions,
  isMeetingPointHidden,
  isRunFull,
  PARTICIPATION_EVENTS,
  PARTICIPATION_STATES,
  resolveTransition,
  VISIBILITIES,
} from '../../../functions/domain/participation.js';
import { LIMITS, RUN_FINISH_DELAY_MS } from '../../../functions/domain/limits.js';

const PROPERTY_OPTIONS = { seed: 20270201, numRuns: 2000 };
const STARTS_AT = Date.parse('2027-02-02T18:00:00Z');
const ALL_STATES = [null, ...PARTICIPATION_STATES];

function buildRun({ isFull = false, ...overrides } = {}) {
  return {
    visibility: 'open',
    status: 'scheduled',
    startsAt: STARTS_AT,
    capacity: 2,
    goingCount: isFull ? 2 : 1,
    ...overrides,
  };
}

const runArbitrary = fc
  .record({ visibility: fc.constantFrom(...VISIBILITIES), isFull: fc.boolean() })
  .map(buildRun);
const stateArbitrary = fc.constantFrom(...ALL_STATES);

function getFinalState(initialState, steps) {
  return steps.reduce(
    (state, { event, run }) => resolveTransition({ event, state, run }).nextState ?? state,
    initialState,
  );
}

function createStepsArbitrary(excludedEvents, stepRunArbitrary) {
  const events = PARTICIPATION_EVENTS.filter((event) => !excludedEvents.includes(event));
  return fc.array(fc.record({ event: fc.constantFrom(...events), run: stepRunArbitrary }));
}

describe('resolveTransition', () => {
  test.each([
    ['join', 'open', false, [null, 'invited', 'waitlisted', 'left'], 'going'],
    ['join', 'friends', false, [null, 'invited', 'waitlisted', 'left'], 'going'],
    ['join', 'request', true, [null, 'left'], 'requested'],
    ['join', 'private', false, [], null],
    ['joinWaitlist', 'open', true, [null, 'invited', 'left'], 'waitlisted'],
    ['joinWaitlist', 'friends', true, [null, 'invited', 'left'], 'waitlisted'],
    ['joinWaitlist', 'open', false, [], null],
    ['joinWaitlist', 'request', true, [], null],
    ['joinWaitlist', 'private', true, [], null],
    ['approve', 'request', false, ['requested'], 'going'],
    ['decline', 'request', true, ['requested'], 'declined'],
    ['invite', 'private', true, [null, 'declined', 'left', 'removed'], 'invited'],
    ['acceptInvitation', 'request', false, ['invited'], 'going'],
    ['rejectInvitation', 'private', true, ['invited'], 'left'],
    ['leave', 'open', true, ['going', 'requested', 'waitlisted'], 'left'],
    ['remove', 'open', true, PARTICIPATION_STATES.filter((s) => s !== 'removed'), 'removed'],
    ['changeVisibility', 'request', true, ['waitlisted'], 'requested'],
    ['changeVisibility', 'open', false, ['requested'], 'going'],
    ['changeVisibility', 'friends', true, ['requested'], 'waitlisted'],
    ['loseAccess', 'private', false, ['requested', 'waitlisted'], 'left'],
  ])('%s on a %s run (full: %s) leads only %j to %s', (event, visibility, isFull, from, to) => {
    const run = buildRun({ visibility, isFull });

    const nextStates = ALL_STATES.map(
      (state) => resolveTransition({ event, state, run }).nextState,
    );

    expect(nextStates).toEqual(ALL_STATES.map((state) => (from.includes(state) ? to : undefined)));
  });

  test.each([
    ['join', 'declined', 'not_allowed'],
    ['joinWaitlist', 'removed', 'not_allowed'],
    ['join', null, 'run_full'],
    ['approve', 'left', 'invalid_transition'],
  ])('%s in state %s on a full run is refused with %s', (event, state, refusalReason) => {
    const run = buildRun({ isFull: true });

    expect(resolveTransition({ event, state, run })).toEqual({ refusalReason });
  });

  test('no sequence of events leads to going on a full run', () => {
    const steps = createStepsArbitrary([], runArbitrary.filter(isRunFull));
    fc.assert(
      fc.property(steps, (sequence) => getFinalState(null, sequence) !== 'going'),
      PROPERTY_OPTIONS,
    );
  });

  test('no sequence of events leads to going on a hidden run without the host', () => {
    const hiddenRuns = runArbitrary.filter(({ visibility }) => isMeetingPointHidden(visibility));
    const steps = createStepsArbitrary(['approve', 'invite'], hiddenRuns);
    fc.assert(
      fc.property(steps, (sequence) => getFinalState(null, sequence) !== 'going'),
      PROPERTY_OPTIONS,
    );
  });

  test('only an invitation readmits a declined or removed user', () => {
    const excludedStates = ['declined', 'removed'];
    const steps = createStepsArbitrary(['invite'], runArbitrary);
    fc.assert(
      fc.property(fc.constantFrom(...excludedStates), steps, (state, sequence) =>
        excludedStates.includes(getFinalState(state, sequence)),
      ),
      PROPERTY_OPTIONS,
    );
  });

  test('repeating an event changes nothing more', () => {
    const step = fc.record({ event: fc.constantFrom(...PARTICIPATION_EVENTS), run: runArbitrary });
    fc.assert(
      fc.property(
        stateArbitrary,
        step,
        (state, once) => getFinalState(state, [once]) === getFinalState(state, [once, once]),
      ),
      PROPERTY_OPTIONS,
    );
  });
});

test('a run without a capacity is full only at the attendee limit', () => {
  expect(isRunFull({ capacity: null, goingCount: LIMITS.attendees.max - 1 })).toBe(false);
  expect(isRunFull({ capacity: null, goingCount: LIMITS.attendees.max })).toBe(true);
});

test.each([
  [{ visibility: 'open' }, true],
  [{ visibility: 'request', state: 'declined' }, true],
  [{ visibility: 'friends' }, false],
  [{ visibility: 'friends', isHostFriend: true }, true],
  [{ visibility: 'friends', state: 'going' }, true],
  [{ visibility: 'private', isHostFriend: true, state: 'left' }, false],
  [{ visibility: 'private', state: 'invited' }, true],
  [{ visibility: 'private', isHost: true }, true],
])('canSeeRun(%j) is %s', (viewer, expected) => {
  expect(canSeeRun(viewer)).toBe(expected);
});

test.each([
  ['an open run', {}, {}, ['canJoin']],
  ['a full open run', { isFull: true }, {}, ['canJoinWaitlist']],
  ['a full request run', { visibility: 'request', isFull: true }, {}, ['canRequest']],
  ["a stranger's friends run", { visibility: 'friends' }, {}, []],
  ['an invitation', { visibility: 'private' }, { state: 'invited' }, ['canRespondToInvitation']],
  ['a removed user', {}, { state: 'removed' }, []],
  ['the host', {}, { state: 'going', isHost: true }, []],
  ['a cancelled run', { status: 'cancelled' }, {}, []],
  ['a started run', {}, { now: STARTS_AT }, []],
  ['an attendee of a started run', {}, { state: 'going', now: STARTS_AT }, ['canLeave']],
  ['a finished run', {}, { state: 'going', now: STARTS_AT + RUN_FINISH_DELAY_MS }, []],
])('getJoinOptions for %s', (_, runOverrides, viewer, expectedOptions) => {
  const options = getJoinOptions({
    run: buildRun(runOverrides),
    state: null,
    isHostFriend: false,
    now: STARTS_AT - 1,
    ...viewer,
  });

  expect(Object.keys(options).filter((name) => options[name])).toEqual(expectedOptions);
});
