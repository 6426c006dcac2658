import { queryShapes } from '../core/queryShapes.js';
import { getFriendIds } from '../core/users.js';
import { canSeeRun, resolveTransition } from '../domain/participation.js';
import { notifications } from '../push/notifications.js';
import { applyParticipationEvents, readWaitlist } from './changeParticipations.js';

function selectEvent(run, state, isHostFriend) {
  if (!canSeeRun({ visibility: run.visibility, isHostFriend, state })) return 'loseAccess';
  const { nextState } = resolveTransition({ event: 'changeVisibility', state, run });
  return nextState ? 'changeVisibility' : null;
}

/** Adapts requests and the waitlist to the new visibility and capacity of the edited `run`. */
export async function reconcileParticipations(transaction, run) {
  const waitlist = await readWaitlist(transaction, run);
  const requests = await transaction.query(
    queryShapes.runParticipationsInStates({ runId: run.id, states: ['requested'] }),
  );
  const friendIds = await getFriendIds(transaction, run.hostId);
  const events = [...waitlist, ...requests]
    .map(({ userId, state }) => ({
      userId,
      event: selectEvent(run, state, friendIds.includes(userId)),
    }))
    .filter(({ event }) => event !== null);

  const states = await applyParticipationEvents(transaction, run, events);
  const admittedIds = events
    .filter((_, index) => states[index] === 'going')
    .map(({ userId }) => userId);
  transaction.notify(admittedIds, notifications.joinApproved(run));
}
