/** The order of the run queries: by start, distance, pace and document id. */
export function compareRuns(a, b) {
  return (
    a.startsAt - b.startsAt ||
    a.distanceKm - b.distanceKm ||
    a.paceFromSec - b.paceFromSec ||
    a.paceToSec - b.paceToSec ||
    Number(a.id > b.id) - Number(a.id < b.id)
  );
}

/**
 * Merges paged run queries (`{ data, hasMore }`) and the complete list `ownRuns`. The result ends
 * where the first incomplete query ends, so a later page only ever appends. `nextSourceIndex` is that
 * query's index, or -1 when all are complete.
 */
export function mergeRuns(results, ownRuns) {
  const [boundary] = results
    .map(({ data, hasMore }, sourceIndex) => ({ sourceIndex, run: hasMore && data.at(-1) }))
    .filter(({ run }) => run)
    .sort((a, b) => compareRuns(a.run, b.run));

  const allRuns = [...results.flatMap(({ data }) => data ?? []), ...ownRuns];
  const runs = [...new Map(allRuns.map((run) => [run.id, run])).values()]
    .filter((run) => !boundary || compareRuns(run, boundary.run) <= 0)
    .sort(compareRuns);

  return { runs, nextSourceIndex: boundary?.sourceIndex ?? -1 };
}
