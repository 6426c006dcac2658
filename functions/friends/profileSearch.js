import { createReader } from '../core/documents.js';
import { paths } from '../core/paths.js';
import { queryShapes } from '../core/queryShapes.js';
import { runTransaction } from '../core/transaction.js';
import {
  filterUnblockedUserIds,
  getActiveProfile,
  getActiveProfiles,
  requireCallerProfile,
} from '../core/users.js';
import { LIMITS } from '../domain/limits.js';
import { matchesSearchQuery } from '../domain/searchText.js';
import { getNamePrefixes, getQueryPrefix } from './namePrefixes.js';

// Leaves room for the candidates that are dropped after the query.
const CANDIDATE_LIMIT = LIMITS.searchResults.max + 10;

function isSearchable(profile) {
  return profile !== null && profile.isSearchable !== false;
}

/** Rebuilds a user's search entry from the stored profile, so the order of events is irrelevant. */
export function syncProfileSearch(dependencies, { userId }) {
  return runTransaction(dependencies, async (transaction) => {
    const profile = await getActiveProfile(transaction, userId);
    if (isSearchable(profile)) {
      transaction.set(paths.profileSearch(userId), {
        prefixes: getNamePrefixes(profile.displayName),
        nameLength: profile.displayName.length,
      });
    } else {
      transaction.delete(paths.profileSearch(userId));
    }
  });
}

function buildSearchResult({ id, displayName, photoUrl, homeCity, paceMinSecPerKm }) {
  return {
    id,
    displayName,
    photoUrl: photoUrl ?? null,
    homeCity,
    paceMinSecPerKm: paceMinSecPerKm ?? null,
  };
}

export async function searchProfiles({ db }, callerId, { searchQuery }) {
  const reader = createReader(db);
  await requireCallerProfile(reader, callerId);
  const prefix = getQueryPrefix(searchQuery);
  if (!prefix) return { profiles: [] };

  const entries = await reader.query(
    queryShapes.profilesWithPrefix({ prefix, limit: CANDIDATE_LIMIT }),
  );
  const otherUserIds = entries.map(({ id }) => id).filter((id) => id !== callerId);
  const userIds = await filterUnblockedUserIds(reader, callerId, otherUserIds);
  // The index lags behind the profiles, so the current profile decides.
  const profiles = (await getActiveProfiles(reader, userIds))
    .filter(isSearchable)
    .filter(({ displayName }) => matchesSearchQuery(displayName, searchQuery))
    .slice(0, LIMITS.searchResults.max);
  return { profiles: profiles.map(buildSearchResult) };
}
