import { Button } from '../components/Button';
import { ClubListItem } from '../components/club/ClubListItem';
import { DrawerHeader } from '../components/DrawerHeader';
import { List } from '../components/List';
import { Screen } from '../components/Screen';
import { useViewer } from '../contexts/ViewerContext';
import { useClubList } from '../hooks/useClubList';

export function ClubsScreen({ navigation }) {
  const clubList = useClubList(useViewer().homeCity);
  const startButton = (
    <Button isCompact icon="add" label="Start" onPress={() => navigation.navigate('ClubForm')} />
  );
  return (
    <Screen
      header={<DrawerHeader title="Clubs" trailing={startButton} />}
      isAwaitingServer={!clubList.isLive}
    >
      <List
        state={clubList}
        data={clubList.data}
        renderItem={({ item }) => <ClubListItem row={item} />}
        empty={clubList.empty}
      />
    </Screen>
  );
}
