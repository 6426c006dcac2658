import { useNavigation } from '@react-navigation/native';

import { useFriendSearch } from '../../hooks/useFriendSearch';
import { SearchInput } from '../form/SearchInput';
import { List } from '../List';

/** A searchable list of the viewer's friends. `renderFriend(profile)` returns a row. */
export function FriendPicker({ renderFriend }) {
  const navigation = useNavigation();
  const friends = useFriendSearch();
  const noFriends = {
    icon: 'people',
    title: 'No friends here yet',
    message: 'Add people you run with, and they show up here.',
    action: {
      label: 'Find friends',
      onPress: () => navigation.popTo('Home', { screen: 'Friends' }),
    },
  };
  const noMatch = { icon: 'search', title: 'No friend has that name' };

  return (
    <>
      <SearchInput
        label="Search friends"
        value={friends.searchQuery}
        onChangeText={friends.setSearchQuery}
      />
      <List
        state={friends}
        data={friends.data}
        renderItem={({ item }) => renderFriend(item)}
        empty={friends.searchQuery ? noMatch : noFriends}
      />
    </>
  );
}
