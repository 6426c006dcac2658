import { useRef, useState } from 'react';

import { LIMITS } from 'kiezrun-functions/domain/limits';

import { DrawerHeader } from '../components/DrawerHeader';
import { SearchInput } from '../components/form/SearchInput';
import { List } from '../components/List';
import { FriendRow } from '../components/profile/FriendRow';
import { Screen } from '../components/Screen';
import { SectionTitle } from '../components/SectionTitle';
import { useViewer } from '../contexts/ViewerContext';
import { useIncomingRequesterIds, useOutgoingAddresseeIds } from '../hooks/useFriendRequests';
import { useSortedProfiles } from '../hooks/useProfile';
import { useProfileSearch } from '../hooks/useProfileSearch';
import { flattenSections } from '../utils/sections';
import { formatCount } from '../utils/text';

function FriendList({ onSearch }) {
  const { friendIds, isLoading } = useViewer();
  const friends = useSortedProfiles(friendIds);
  // The friend list and the requests update one after the other.
  const createRequestRows = (userIds) =>
    userIds.filter((id) => !friendIds.includes(id)).map((id) => ({ id }));
  const rows = flattenSections([
    ['Requests', createRequestRows(useIncomingRequesterIds())],
    ['Sent requests', createRequestRows(useOutgoingAddresseeIds())],
    [formatCount(friendIds.length, 'friend'), friends.data],
  ]);

  return (
    <List
      state={{ ...friends, isLoading: isLoading || friends.isLoading }}
      data={rows}
      initialNumToRender={14}
      renderItem={({ item }) => (
        <>
          {item.sectionTitle && <SectionTitle>{item.sectionTitle}</SectionTitle>}
          <FriendRow userId={item.id} />
        </>
      )}
      empty={{
        icon: 'people',
        title: 'Running is better together',
        message: 'Add friends to invite them to runs and message them.',
        action: { label: 'Search by name', onPress: onSearch },
      }}
    />
  );
}

function SearchResults({ searchQuery }) {
  const results = useProfileSearch(searchQuery);
  return (
    <List
      state={results}
      data={results.data}
      renderItem={({ item }) => <FriendRow userId={item.id} knownProfile={item} />}
      empty={{
        isCompact: true,
        icon: 'search',
        title: 'Nobody by that name',
        message: 'Check the spelling. Some runners choose not to appear in search.',
      }}
    />
  );
}

export function FriendsScreen() {
  const { isLoading } = useViewer();
  const inputRef = useRef(null);
  const [searchText, setSearchText] = useState('');
  const searchQuery = searchText.trim();

  return (
    <Screen header={<DrawerHeader title="Friends" />} isAwaitingServer={isLoading}>
      <SearchInput
        ref={inputRef}
        label="Search runners by name"
        placeholder="Find runners"
        value={searchText}
        onChangeText={setSearchText}
      />
      {searchQuery.length >= LIMITS.searchQuery.min ? (
        <SearchResults searchQuery={searchQuery} />
      ) : (
        <FriendList onSearch={() => inputRef.current.focus()} />
      )}
    </Screen>
  );
}
