import { deleteQueryResults, forEachPage } from '../core/paging.js';
import { paths } from '../core/paths.js';
import { runTransaction } from '../core/transaction.js';
import { eraseRuns, MAX_RUNS_PER_ERASURE } from '../moderation/eraseRuns.js';
import { changeParticipations } from '../participations/changeParticipations.js';
import { accountQueryShapes } from './queryShapes.js';

// A page locks its runs until it commits, and other users' joins wait for those locks.
const PARTICIPATION_PAGE_SIZE = 25;

export function deleteHostedSeries({ db }, userId) {
  return deleteQueryResults(db, accountQueryShapes.hostedSeries({ userId }));
}

export function eraseHostedRuns(dependencies, userId) {
  const shape = accountQueryShapes.hostedRuns({ userId, limit: MAX_RUNS_PER_ERASURE });
  return forEachPage(dependencies.db, shape, (runs) => {
    const runIds = runs.map(({ id }) => id);
    return eraseRuns(dependencies, runIds, { hostId: null });
  });
}

/** Frees the user's spots, which also corrects counts, chat members and waitlists. */
export function deleteParticipations(dependencies, userId) {
  const shape = accountQueryShapes.participations({ userId, limit: PARTICIPATION_PAGE_SIZE });
  return forEachPage(dependencies.db, shape, (participations) =>
    runTransaction(dependencies, async (transaction) => {
      const runs = await transaction.getAll(participations.map(({ runId }) => paths.run(runId)));
      await Promise.all(
        runs.map((run) => changeParticipations(transaction, run, [{ userId, state: null }])),
      );
    }),
  );
}
