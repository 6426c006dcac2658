import { paths } from '../core/paths.js';
import { consumeRateLimit } from '../core/rateLimits.js';
import { createRefusal } from '../core/refusal.js';
import {
  assertNotBlocked,
  getActiveProfiles,
  getFriendIds,
  requireCallerProfile,
} from '../core/users.js';
import { resolveTransition } from '../domain/participation.js';
import { notifications } from '../push/notifications.js';
import { assertRunUpcoming, requireHostedRun } from '../runs/runChecks.js';
import { addSeriesInvitees, getOtherCoveredRuns } from '../series/seriesInvitees.js';
import { applyParticipationEvents } from './changeParticipations.js';

async function assertInvitable(transaction, hostId, userIds) {
  await assertNotBlocked(transaction, hostId, userIds);
  const friendIds = await getFriendIds(transaction, hostId);
  const profiles = await getActiveProfiles(transaction, userIds);
  const invalidId = userIds.find((id, index) => !friendIds.includes(id) || !profiles[index]);
  if (invalidId) throw createRefusal('not_friends', `User ${invalidId} is not the host's friend.`);
}

/** Invites those of `userIds` who are not already invited, going or waiting. Returns their ids. */
async function inviteToRun(transaction, run, userIds) {
  const rows = await transaction.getAll(userIds.map((id) => paths.participation(run.id, id)));
  const inviteeIds = userIds.filter((_, index) => {
    const state = rows[index]?.state ?? null;
    return resolveTransition({ event: 'invite', state, run }).nextState;
  });
  const events = inviteeIds.map((userId) => ({ userId, event: 'invite' }));
  await applyParticipationEvents(transaction, run, events);
  return inviteeIds;
}

export async function inviteFriends(transaction, callerId, { runId, userIds }) {
  const run = await requireHostedRun(transaction, runId, callerId);
  const host = await requireCallerProfile(transaction, callerId);
  assertRunUpcoming(run, transaction.now);
  await assertInvitable(transaction, callerId, userIds);

  const notifiedUserIds = new Set();
  for (const coveredRun of [run, ...(await getOtherCoveredRuns(transaction, run))]) {
    const inviteeIds = await inviteToRun(transaction, coveredRun, userIds);
    const recipientIds = inviteeIds.filter((userId) => !notifiedUserIds.has(userId));
    transaction.notify(recipientIds, notifications.invited(coveredRun, host));
    for (const userId of recipientIds) notifiedUserIds.add(userId);
  }
  await addSeriesInvitees(transaction, run, userIds);
  if (notifiedUserIds.size > 0) {
    await consumeRateLimit(transaction, callerId, 'invitations', notifiedUserIds.size);
  }
}
