import { Timestamp } from 'firebase-admin/firestore';

import { deleteQueryResults } from '../core/paging.js';
import { paths } from '../core/paths.js';
import { runTransaction } from '../core/transaction.js';
import { cancelRuns } from '../runs/cancelRuns.js';
import { isRunUpcoming } from '../runs/runChecks.js';
import { moderationQueryShapes } from './queryShapes.js';

/** An `in` filter takes 30 values, and each run has two notification paths. */
export const MAX_RUNS_PER_ERASURE = 15;

const ERASED_RUN_TITLE = 'Deleted run';

function groupBySeries(runs) {
  const runsByKey = new Map();
  for (const run of runs) {
    const key = run.seriesId ?? run.id;
    runsByKey.set(key, [...(runsByKey.get(key) ?? []), run]);
  }
  return [...runsByKey.values()];
}

function eraseRun(transaction, run, additionalFields) {
  const isInProgress = run.status === 'scheduled' && !isRunUpcoming(run, transaction.now);
  transaction.update(paths.run(run.id), {
    title: ERASED_RUN_TITLE,
    vibe: '',
    publicMeetingPoint: null,
    updatedAt: Timestamp.fromMillis(transaction.now),
    ...(isInProgress && { status: 'finished' }),
    ...additionalFields,
  });
  transaction.delete(paths.meeting(run.id));
  transaction.update(paths.conversation(run.id), { pinnedMessageId: null });
}

/**
 * Erases the text and meeting point of the runs `runIds`, given in date order, with the
 * notifications that quote them, and writes `additionalFields` to each. Upcoming runs are cancelled,
 * with one notification per attendee and series. The attendees keep the run and its chat.
 */
export async function eraseRuns(dependencies, runIds, additionalFields = {}) {
  const notificationPaths = runIds.flatMap((runId) => [`runs/${runId}`, `chats/${runId}`]);
  await deleteQueryResults(
    dependencies.db,
    moderationQueryShapes.notificationsWithPaths({ notificationPaths }),
  );

  await runTransaction(dependencies, async (transaction) => {
    const runs = await transaction.getAll(runIds.map(paths.run));
    const upcomingRuns = runs.filter((run) => isRunUpcoming(run, transaction.now));
    for (const seriesRuns of groupBySeries(upcomingRuns)) {
      await cancelRuns(transaction, seriesRuns, { isAnonymous: true });
    }
    for (const run of runs) eraseRun(transaction, run, additionalFields);
  });
}
