import { queryShapes } from '../core/queryShapes.js';
import { createRefusal } from '../core/refusal.js';
import { assertNotBlocked, assertOtherUser } from '../core/users.js';
import { countFreeSpots } from '../domain/participation.js';
import { notifications } from '../push/notifications.js';
import { assertRunUpcoming, getParticipationState, requireHostedRun } from '../runs/runChecks.js';
import { getOtherCoveredRuns, removeSeriesInvitee } from '../series/seriesInvitees.js';
import { applyParticipationEvents } from './changeParticipations.js';

async function approveRequests(transaction, run, userIds) {
  await assertNotBlocked(transaction, run.hostId, userIds);
  const events = userIds.map((userId) => ({ userId, event: 'approve' }));
  await applyParticipationEvents(transaction, run, events);
  transaction.notify(userIds, notifications.joinApproved(run));
}

export async function respondToJoinRequest(transaction, callerId, { runId, userId, isApproved }) {
  const run = await requireHostedRun(transaction, runId, callerId);
  const state = await getParticipationState(transaction, runId, userId);
  if (state === (isApproved ? 'going' : 'declined')) return;

  if (isApproved) {
    assertRunUpcoming(run, transaction.now);
    await approveRequests(transaction, run, [userId]);
  } else {
    await applyParticipationEvents(transaction, run, [{ userId, event: 'decline' }]);
    transaction.notify([userId], notifications.joinDeclined(run));
  }
}

/** Fills the free spots from the oldest requests. The rest stay pending. */
export async function approveAllJoinRequests(transaction, callerId, { runId }) {
  const run = await requireHostedRun(transaction, runId, callerId);
  assertRunUpcoming(run, transaction.now);
  const limit = countFreeSpots(run);
  if (limit === 0) throw createRefusal('run_full', `Run ${runId} has no free spot.`);

  const requests = await transaction.query(
    queryShapes.runParticipationsInStates({ runId, states: ['requested'], limit }),
  );
  const userIds = requests.map(({ userId }) => userId);
  await approveRequests(transaction, run, userIds);
  return { approvedCount: userIds.length };
}

/**
 * An invitation to a private series covers all its dates, so a removal also withdraws the open
 * ones. Otherwise the user could accept another date and read the hidden meeting point again.
 */
export async function removeAttendee(transaction, callerId, { runId, userId }) {
  assertOtherUser(callerId, userId);
  const run = await requireHostedRun(transaction, runId, callerId);
  const state = await getParticipationState(transaction, runId, userId);
  if (state === null || state === 'removed') return;

  const events = [{ userId, event: 'remove' }];
  await applyParticipationEvents(transaction, run, events);
  for (const otherRun of await getOtherCoveredRuns(transaction, run)) {
    if ((await getParticipationState(transaction, otherRun.id, userId)) === 'invited') {
      await applyParticipationEvents(transaction, otherRun, events);
    }
  }
  await removeSeriesInvitee(transaction, run, userId);
}
