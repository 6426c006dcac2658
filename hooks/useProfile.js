import { getProfileSource } from '../services/profiles';
import { useLiveData, useLiveDocuments } from './useLiveData';

/** Returns undefined while loading, and null for a deleted account or a null `userId`. */
export function useProfile(userId) {
  const { data } = useLiveData(userId && getProfileSource(userId));
  return userId ? data : null;
}

/** Returns the profiles of `userIds`, sorted by name, as `data`. */
export function useSortedProfiles(userIds) {
  const profiles = useLiveDocuments(userIds.map(getProfileSource));
  const data = [...profiles.data].sort((a, b) => a.displayName.localeCompare(b.displayName));
  return { ...profiles, data };
}

export function getDisplayName(profile) {
  return profile === null ? 'Former member' : (profile?.displayName ?? '…');
}
