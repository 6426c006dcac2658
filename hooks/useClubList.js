import { useNavigation } from '@react-navigation/native';

import { getCityClubsSource, getClubSource } from '../services/clubs';
import { flattenSections } from '../utils/sections';
import { useClubMemberships, useClubRequests } from './useClubs';
import { useLiveData, useLiveDocuments } from './useLiveData';

/** The viewer's own clubs, then the others of `city`, largest first; with the list's `empty` state. */
export function useClubList(city) {
  const navigation = useNavigation();
  const { data: memberships } = useClubMemberships();
  const requests = useClubRequests();
  const ownClubs = useLiveDocuments(memberships.map(({ clubId }) => getClubSource(clubId)));
  const cityClubs = useLiveData(getCityClubsSource(city.id));

  const createRow = (club) => ({
    id: club.id,
    club,
    membership: memberships.find(({ clubId }) => clubId === club.id),
    requestCount: requests.filter(({ clubId }) => clubId === club.id).length,
  });
  const otherRows = (cityClubs.data ?? []).map(createRow).filter((row) => !row.membership);

  return {
    ...cityClubs,
    data: flattenSections([
      ['Your clubs', ownClubs.data.map(createRow)],
      [`In ${city.name}`, otherRows],
    ]),
    isLoading: cityClubs.isLoading || ownClubs.isLoading,
    empty: {
      icon: 'flag',
      title: `No clubs in ${city.name} yet`,
      message: 'A club gives your regular runs one home.',
      action: { label: 'Start a club', onPress: () => navigation.navigate('ClubForm') },
    },
  };
}
