import { Timestamp } from 'firebase-admin/firestore';

import { forEachPage } from '../core/paging.js';
import { paths } from '../core/paths.js';
import { queryShapes } from '../core/queryShapes.js';
import { runTransaction } from '../core/transaction.js';
import { getOccurrenceHorizon } from './schedule.js';
import { saveSeries } from './series.js';

// A page's transactions run in parallel.
const SERIES_PAGE_SIZE = 25;

function extendOneSeries(dependencies, seriesId) {
  return runTransaction(dependencies, async (transaction) => {
    const series = await transaction.get(paths.series(seriesId));
    if (series?.nextStartsAt) await saveSeries(transaction, series);
  });
}

/** Creates every occurrence that has come within the horizon. One failure stops no other series. */
export async function extendSeries(dependencies, { pageSize = SERIES_PAGE_SIZE } = {}) {
  const endDate = Timestamp.fromMillis(getOccurrenceHorizon(dependencies.clock.now()));
  const shape = queryShapes.dueSeries({ endDate, limit: pageSize });
  const errors = [];
  await forEachPage(dependencies.db, shape, (seriesPage) =>
    Promise.all(
      seriesPage.map(({ id }) =>
        extendOneSeries(dependencies, id).catch((error) => errors.push(error)),
      ),
    ),
  );
  if (errors.length > 0) {
    throw new AggregateError(errors, `extendSeries failed for ${errors.length} series.`);
  }
}
