import { RUN_FINISH_DELAY_MS } from 'kiezrun-functions/domain/limits';

import { compareRuns } from '../utils/mergeRuns';
import { cacheKeys } from './cacheKeys';
import { queryShapes } from './queryShapes';
import { createDocumentSource, createQuerySource } from './sources';

const LIST_RUN_PAGE_SIZE = 10;
export const MAP_RUN_PAGE_SIZE = 60;
// With the other filters, 10 hosts keep a query within the limits on disjunctions and rule lookups.
const HOSTS_PER_QUERY = 10;
const MAX_CACHED_RUN_COUNT = 30;

export const getRunSource = (runId) => createDocumentSource(`runs/${runId}`, cacheKeys.run(runId));

export const getMeetingPointSource = (runId) =>
  createDocumentSource(`runs/${runId}/private/meeting`, cacheKeys.meetingPoint(runId));

export const getSeriesSource = (seriesId) => createDocumentSource(`runSeries/${seriesId}`);

/**
 * Removes the cached `previousRuns` that have left a list, because they may have become private. The
 * viewer's own runs stay, and so do the runs beyond the list's last loaded page.
 */
function removeUnlistedRuns(localStore, previousRuns, { data, hasMore }) {
  const participations = localStore.read(cacheKeys.upcomingParticipations)?.data ?? [];
  const keptRunIds = [...data.map(({ id }) => id), ...participations.map(({ runId }) => runId)];
  previousRuns
    .filter((run) => !keptRunIds.includes(run.id))
    .filter((run) => !hasMore || compareRuns(run, data.at(-1)) < 0)
    .forEach((run) => localStore.remove(cacheKeys.run(run.id)));
}

/**
 * Stores a list as run ids, so that each run is cached once: a meeting point that becomes hidden is
 * then overwritten everywhere. A read-only list opens from the stored ids but never replaces them.
 */
function createRunListCache(key, isReadOnly) {
  function read(localStore) {
    const list = localStore.read(key);
    const runs = list?.runIds.map((runId) => localStore.read(cacheKeys.run(runId))?.data);
    return list && { data: runs.filter(Boolean), hasMore: list.hasMore };
  }

  function write(localStore, { data, hasMore }) {
    const runs = data.slice(0, MAX_CACHED_RUN_COUNT);
    runs.forEach((run) => localStore.write(cacheKeys.run(run.id), { data: run }));
    if (isReadOnly) return;

    removeUnlistedRuns(localStore, read(localStore)?.data ?? [], { data, hasMore });
    const runIds = runs.map((run) => run.id);
    localStore.write(key, { runIds, hasMore: hasMore || runs.length < data.length });
  }

  return { key, isReadOnly, read, write };
}

function splitIntoChunks(items, chunkSize) {
  return Array.from({ length: Math.ceil(items.length / chunkSize) }, (_, chunkIndex) =>
    items.slice(chunkIndex * chunkSize, (chunkIndex + 1) * chunkSize),
  );
}

/**
 * Returns the queries of a run list: open and request runs, then the friends-only runs of
 * `friendIds`. `scope` is `{ field, value }`. `openedAt` and `endsAt` are epoch milliseconds.
 * `distance` and `pace` narrow only the first query, the one that grows with the city. The others
 * have no room for them within Firestore's limit of 100 filters, counted per host.
 */
export function getRunListSources({
  scope,
  friendIds,
  openedAt,
  endsAt,
  distance,
  pace,
  pageSize = LIST_RUN_PAGE_SIZE,
}) {
  const range = {
    scope,
    startDate: new Date(openedAt - RUN_FINISH_DELAY_MS),
    endDate: endsAt && new Date(endsAt),
  };
  const shapes = [
    queryShapes.publicRuns({ ...range, distance, pace, limit: pageSize }),
    ...splitIntoChunks(friendIds, HOSTS_PER_QUERY).map((hostIds) =>
      queryShapes.friendRuns({ ...range, hostIds, limit: Math.ceil(pageSize / 3) }),
    ),
  ];
  const isReadOnly = Boolean(endsAt || distance || pace) || pageSize !== LIST_RUN_PAGE_SIZE;

  return shapes.map((shape, shapeIndex) => ({
    ...createQuerySource(shape),
    cache: createRunListCache(`runLists/${scope.value}-${shapeIndex}`, isReadOnly),
  }));
}
