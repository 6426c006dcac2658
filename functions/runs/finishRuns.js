import { Timestamp } from 'firebase-admin/firestore';

import { drainQuery, PAGE_SIZE } from '../core/paging.js';
import { paths } from '../core/paths.js';
import { queryShapes } from '../core/queryShapes.js';
import { RUN_FINISH_DELAY_MS } from '../domain/limits.js';

/** Moves every scheduled run that started RUN_FINISH_DELAY_MS ago or earlier to `finished`. */
export async function finishRuns(dependencies, { pageSize = PAGE_SIZE } = {}) {
  const endDate = Timestamp.fromMillis(dependencies.clock.now() - RUN_FINISH_DELAY_MS);
  const shape = queryShapes.scheduledRunsUntil({ endDate, limit: pageSize });
  await drainQuery(dependencies, shape, (transaction, run) => {
    const updatedAt = Timestamp.fromMillis(transaction.now);
    transaction.update(paths.run(run.id), { status: 'finished', updatedAt });
  });
}
