import { createRefusal } from '../core/refusal.js';
import { RUN_FINISH_DELAY_MS } from '../domain/limits.js';
import { endSeriesBefore, getFollowingOccurrences } from '../series/series.js';
import { cancelRuns } from './cancelRuns.js';
import { requireHostedRun } from './runChecks.js';

/** A host can cancel until the run finishes, for example for a storm at the start. */
export async function cancelRun(transaction, callerId, { runId, seriesScope }) {
  const run = await requireHostedRun(transaction, runId, callerId);
  const isOver = run.startsAt.toMillis() + RUN_FINISH_DELAY_MS <= transaction.now;
  if (isOver && run.status !== 'cancelled') {
    throw createRefusal('run_started', `Run ${runId} has finished.`);
  }

  if (run.seriesId && seriesScope === 'following') {
    await cancelRuns(transaction, [run, ...(await getFollowingOccurrences(transaction, run))]);
    await endSeriesBefore(transaction, run);
  } else {
    await cancelRuns(transaction, [run]);
  }
}
