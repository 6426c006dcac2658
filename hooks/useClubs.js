import { useSession } from '../contexts/SessionContext';
import { getClubMembersSource, getClubSource, getOwnMembershipsSource } from '../services/clubs';
import { useLiveData, useLiveDataList, useLiveDocuments } from './useLiveData';

/** The viewer's active and requested memberships. */
export function useClubMemberships() {
  const memberships = useLiveData(getOwnMembershipsSource(useSession().userId));
  return { ...memberships, data: memberships.data ?? [] };
}

export const useClubMembership = (clubId) =>
  useClubMemberships().data.find((membership) => membership.clubId === clubId);

export const isClubAdmin = (membership) =>
  membership?.state === 'active' && membership.role === 'admin';

function useAdministeredClubIds() {
  return useClubMemberships()
    .data.filter(isClubAdmin)
    .map(({ clubId }) => clubId);
}

export const useAdministeredClubs = () =>
  useLiveDocuments(useAdministeredClubIds().map(getClubSource)).data;

/** The pending membership requests of the clubs that the viewer administers. */
export function useClubRequests() {
  const sources = useAdministeredClubIds().map((id) => getClubMembersSource(id, 'requested'));
  return useLiveDataList(sources).states.flatMap(({ data }) => data ?? []);
}
