import { Timestamp } from 'firebase-admin/firestore';

import { postSystemMessage } from '../chat/conversations.js';
import { paths } from '../core/paths.js';
import { queryShapes } from '../core/queryShapes.js';
import { ACTIVE_STATES } from '../domain/participation.js';
import { notifications } from '../push/notifications.js';

/**
 * Cancels those of `runs`, given in date order, that are scheduled. Participations keep their
 * state. Each affected user gets one notification; `isAnonymous` omits the host and title from it.
 */
export async function cancelRuns(transaction, runs, { isAnonymous = false } = {}) {
  const runsByUserId = new Map();
  for (const run of runs.filter(({ status }) => status === 'scheduled')) {
    const updatedAt = Timestamp.fromMillis(transaction.now);
    transaction.update(paths.run(run.id), { status: 'cancelled', updatedAt });
    postSystemMessage(transaction, run.id, 'This run was cancelled');

    const participations = await transaction.query(
      queryShapes.runParticipationsInStates({ runId: run.id, states: ACTIVE_STATES }),
    );
    for (const { userId } of participations.filter(({ role }) => role !== 'host')) {
      runsByUserId.set(userId, [...(runsByUserId.get(userId) ?? []), run]);
    }
  }

  const buildNotification = isAnonymous
    ? notifications.runsCancelledAnonymously
    : notifications.runsCancelled;
  for (const [userId, userRuns] of runsByUserId) {
    transaction.notify([userId], buildNotification(userRuns[0], userRuns.length));
  }
}
