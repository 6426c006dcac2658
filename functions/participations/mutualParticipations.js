import { Timestamp } from 'firebase-admin/firestore';

import { paths } from '../core/paths.js';
import { queryShapes } from '../core/queryShapes.js';
import { applyParticipationEvents } from './changeParticipations.js';

/** Applies `selectEvent(run, state)`, unless null, to each user's future runs hosted by the other. */
async function endMutualParticipations(transaction, userIdA, userIdB, selectEvent) {
  const startDate = Timestamp.fromMillis(transaction.now);
  for (const [userId, hostId] of [
    [userIdA, userIdB],
    [userIdB, userIdA],
  ]) {
    const rows = await transaction.query(queryShapes.upcomingParticipations({ userId, startDate }));
    const attendeeRows = rows.filter(({ role }) => role === 'attendee');
    const runs = await transaction.getAll(attendeeRows.map(({ runId }) => paths.run(runId)));
    for (const [index, run] of runs.entries()) {
      const event = run?.hostId === hostId ? selectEvent(run, attendeeRows[index].state) : null;
      if (event) await applyParticipationEvents(transaction, run, [{ userId, event }]);
    }
  }
}

/** The effect of unfriending: open invitations end, and so do spots on friends-only runs. */
export function endFriendOnlyParticipations(transaction, userIdA, userIdB) {
  return endMutualParticipations(transaction, userIdA, userIdB, (run, state) => {
    if (state === 'invited') return 'rejectInvitation';
    return run.visibility === 'friends' ? 'leave' : null;
  });
}

/** The effect of a block: each user is removed from all the other's future runs. */
export function removeFromMutualRuns(transaction, userIdA, userIdB) {
  return endMutualParticipations(transaction, userIdA, userIdB, () => 'remove');
}
