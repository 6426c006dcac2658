import { isMeetingPointHidden } from '../../../functions/domain/participation.js';
import { ALLOWED, DENIED, tryGet } from '../../rules/support/requests.js';
import {
  findMatchingPaths,
  getSortedUserIds,
  listParticipations,
} from '../../support/invariants/database.js';
import { MEETING_POINT_PATTERN } from './choices.js';

/** Returns who may read the document at `path`, which holds a meeting point. Null means anyone. */
function getEntitledUserIds(dump, path) {
  const [collectionId, id, subcollectionId] = path.split('/');
  if (collectionId === 'runSeries') return [dump[path].hostId];
  if (collectionId !== 'runs') return [];
  if (subcollectionId) return getSortedUserIds(listParticipations(dump, id, 'going'));
  return isMeetingPointHidden(dump[path].visibility) ? [] : null;
}

function getRelatedDocuments(dump, path) {
  const [, id] = path.split('/');
  return [dump[path], dump[`runs/${id}`], listParticipations(dump, id)];
}

/** Gets each document that holds a meeting point as each user, through the real rules. */
export class HiddenPointAuditor {
  // A document is requested again only after it, its run or the run's participations change.
  auditedStates = new Set();

  async findViolations(dump, userIds) {
    const requests = findMatchingPaths(dump, MEETING_POINT_PATTERN).flatMap((path) => {
      const entitledUserIds = getEntitledUserIds(dump, path);
      const state = JSON.stringify([path, userIds, getRelatedDocuments(dump, path)]);
      if (entitledUserIds === null || this.auditedStates.has(state)) return [];
      this.auditedStates.add(state);

      return userIds.map(async (userId) => {
        const expectedDecision = entitledUserIds.includes(userId) ? ALLOWED : DENIED;
        const decision = await tryGet(userId, path);
        return decision === expectedDecision ? [] : [`Getting ${path} as ${userId} is ${decision}`];
      });
    });
    return (await Promise.all(requests)).flat();
  }
}
