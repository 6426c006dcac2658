import { LIMITS, RUN_FINISH_DELAY_MS } from './limits.js';

export const VISIBILITIES = ['open', 'request', 'friends', 'private'];

/** The states in which a user has, or may still get, a spot. */
export const ACTIVE_STATES = ['going', 'requested', 'invited', 'waitlisted'];

export const PARTICIPATION_STATES = [...ACTIVE_STATES, 'declined', 'left', 'removed'];

const EXCLUDED_STATES = ['declined', 'removed'];
const DIRECT_JOIN_VISIBILITIES = ['open', 'friends'];

// The state table, by event. `null` stands for no participation. A row applies when the state is
// in `from` and the run matches `visibilities` and `isFull`, where given. The first match wins.
const TRANSITIONS = {
  join: [
    {
      from: [null, 'left', 'invited', 'waitlisted'],
      to: 'going',
      visibilities: DIRECT_JOIN_VISIBILITIES,
    },
    { from: [null, 'left'], to: 'requested', visibilities: ['request'] },
  ],
  joinWaitlist: [
    {
      from: [null, 'left', 'invited'],
      to: 'waitlisted',
      visibilities: DIRECT_JOIN_VISIBILITIES,
      isFull: true,
    },
  ],
  promote: [{ from: ['waitlisted'], to: 'going' }],
  approve: [{ from: ['requested'], to: 'going' }],
  decline: [{ from: ['requested'], to: 'declined' }],
  invite: [{ from: [null, 'left', 'declined', 'removed'], to: 'invited' }],
  acceptInvitation: [{ from: ['invited'], to: 'going' }],
  rejectInvitation: [{ from: ['invited'], to: 'left' }],
  leave: [{ from: ['going', 'requested', 'waitlisted'], to: 'left' }],
  remove: [{ from: [...ACTIVE_STATES, 'declined', 'left'], to: 'removed' }],
  changeVisibility: [
    { from: ['waitlisted'], to: 'requested', visibilities: ['request'] },
    { from: ['requested'], to: 'going', visibilities: DIRECT_JOIN_VISIBILITIES, isFull: false },
    { from: ['requested'], to: 'waitlisted', visibilities: DIRECT_JOIN_VISIBILITIES },
  ],
  loseAccess: [{ from: ['requested', 'waitlisted'], to: 'left' }],
};

export const PARTICIPATION_EVENTS = Object.keys(TRANSITIONS);

export function countFreeSpots(run) {
  return Math.max(0, (run.capacity ?? LIMITS.attendees.max) - run.goingCount);
}

export function isRunFull(run) {
  return countFreeSpots(run) === 0;
}

export function isMeetingPointHidden(visibility) {
  return !DIRECT_JOIN_VISIBILITIES.includes(visibility);
}

export function canSeeRun({ visibility, isHost, isHostFriend, state }) {
  if (isHost || state === 'invited' || state === 'going') return true;
  if (visibility === 'friends') return Boolean(isHostFriend);
  return visibility !== 'private';
}

/**
 * Looks up `event` in the state table. `run` needs `visibility`, `capacity` and `goingCount`.
 * Returns `{ nextState }`, or `{ refusalReason }` if the table does not allow the transition.
 */
export function resolveTransition({ event, state, run }) {
  const isFull = isRunFull(run);
  const transition = TRANSITIONS[event].find(
    (row) =>
      row.from.includes(state) &&
      (row.visibilities ?? VISIBILITIES).includes(run.visibility) &&
      (row.isFull ?? isFull) === isFull,
  );
  if (!transition) {
    const isExcluded = EXCLUDED_STATES.includes(state) && event.startsWith('join');
    return { refusalReason: isExcluded ? 'not_allowed' : 'invalid_transition' };
  }
  if (transition.to === 'going' && isFull) return { refusalReason: 'run_full' };
  return { nextState: transition.to };
}

/** `now` and `run.startsAt` are epoch milliseconds. `state` is null for no participation. */
export function getJoinOptions({ run, state, isHostFriend, isHost = false, now }) {
  const isAvailable =
    !isHost &&
    run.status === 'scheduled' &&
    canSeeRun({ visibility: run.visibility, isHost, isHostFriend, state });
  const isJoinable = isAvailable && now < run.startsAt;
  const getNextState = (event) => resolveTransition({ event, state, run }).nextState;

  return {
    canJoin: isJoinable && getNextState('join') === 'going',
    canRequest: isJoinable && getNextState('join') === 'requested',
    canJoinWaitlist: isJoinable && getNextState('joinWaitlist') === 'waitlisted',
    canRespondToInvitation: isJoinable && getNextState('rejectInvitation') === 'left',
    canLeave:
      isAvailable && now < run.startsAt + RUN_FINISH_DELAY_MS && getNextState('leave') === 'left',
  };
}
