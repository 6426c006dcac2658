import { getParticipationId } from 'kiezrun-functions/domain/ids';
import { LIMITS, RUN_FINISH_DELAY_MS } from 'kiezrun-functions/domain/limits';
import { getPaceGroupBounds } from 'kiezrun-functions/domain/paceGroups';

import { cacheKeys } from './cacheKeys';
import { createCache } from './liveStore';
import { queryShapes } from './queryShapes';
import { countDocuments, createDocumentSource, createQuerySource } from './sources';

const ATTENDEE_PREVIEW_COUNT = 4;
const UPCOMING_PAGE_SIZE = 100;
const PAST_PAGE_SIZE = 10;

const MEMBER_ONLY_CACHE_KEYS = [
  cacheKeys.meetingPoint,
  cacheKeys.conversation,
  cacheKeys.messages,
  cacheKeys.announcement,
];

function getGoingRunIds(participations = []) {
  return participations.filter(({ state }) => state === 'going').map(({ runId }) => runId);
}

/** Also erases the meeting point and the chat of each run that the user is no longer going to. */
function createUpcomingCache() {
  const cache = createCache(cacheKeys.upcomingParticipations);
  function write(localStore, result) {
    const goingRunIds = getGoingRunIds(result.data);
    getGoingRunIds(cache.read(localStore)?.data)
      .filter((runId) => !goingRunIds.includes(runId))
      .flatMap((runId) => MEMBER_ONLY_CACHE_KEYS.map((getKey) => getKey(runId)))
      .forEach((key) => localStore.remove(key));
    cache.write(localStore, result);
  }
  return { ...cache, write };
}

export function getUpcomingParticipationsSource(userId, openedAt) {
  const startDate = new Date(openedAt - RUN_FINISH_DELAY_MS);
  const shape = queryShapes.upcomingParticipations({
    userId,
    startDate,
    limit: UPCOMING_PAGE_SIZE,
  });
  return { ...createQuerySource(shape), cache: createUpcomingCache() };
}

export function getPastParticipationsSource(userId, openedAt) {
  const endDate = new Date(openedAt - RUN_FINISH_DELAY_MS);
  const shape = queryShapes.pastParticipations({ userId, endDate, limit: PAST_PAGE_SIZE });
  return createQuerySource(shape, 'pastParticipations');
}

/** Not cached: a stale `going` would reveal a cached meeting point. */
export function getParticipationSource(runId, userId) {
  return createDocumentSource(`participations/${getParticipationId(runId, userId)}`);
}

export function getRunParticipationsSource(runId, state, pageSize = LIMITS.capacity.max) {
  return createQuerySource(queryShapes.runParticipations({ runId, state, limit: pageSize }));
}

export function getAttendeePreviewSource(runId) {
  const limit = ATTENDEE_PREVIEW_COUNT;
  const shape = queryShapes.runParticipations({ runId, state: 'going', limit });
  return createQuerySource(shape, `attendeePreviews/${runId}`);
}

export function countAttendeesByPaceGroup(db, { id: runId, paceGroups }) {
  const limit = LIMITS.attendees.max;
  return Promise.all(
    getPaceGroupBounds(paceGroups).map((bounds) =>
      countDocuments(db, queryShapes.attendeesInPaceRange({ runId, ...bounds, limit })),
    ),
  );
}
