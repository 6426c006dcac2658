import { LIMITS } from 'kiezrun-functions/domain/limits';

import { queryShapes } from './queryShapes';
import { createDocumentSource, createQuerySource } from './sources';

const CLUB_PAGE_SIZE = 20;
const MEMBER_PAGE_SIZE = 25;

export const getClubSource = (clubId) => createDocumentSource(`clubs/${clubId}`, `clubs/${clubId}`);

export const getCityClubsSource = (cityId) =>
  createQuerySource(
    queryShapes.cityClubs({ cityId, limit: CLUB_PAGE_SIZE }),
    `clubLists/${cityId}`,
  );

export function getOwnMembershipsSource(userId) {
  const shape = queryShapes.ownClubMemberships({ userId, limit: LIMITS.clubMemberships.max });
  return createQuerySource(shape, 'clubMemberships');
}

/** `state` is `active` or `requested`. */
export const getClubMembersSource = (clubId, state) =>
  createQuerySource(queryShapes.clubMembers({ clubId, state, limit: MEMBER_PAGE_SIZE }));
