import { useState } from 'react';

import { matchesSearchQuery } from 'kiezrun-functions/domain/searchText';

import { useViewer } from '../contexts/ViewerContext';
import { useSortedProfiles } from './useProfile';

/** The viewer's friends by name, narrowed by `searchQuery`. */
export function useFriendSearch() {
  const [searchQuery, setSearchQuery] = useState('');
  const friends = useSortedProfiles(useViewer().friendIds);
  const data = friends.data.filter(({ displayName }) =>
    matchesSearchQuery(displayName, searchQuery),
  );
  return { ...friends, data, searchQuery, setSearchQuery };
}
