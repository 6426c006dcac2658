import { Button } from '../components/Button';
import { List } from '../components/List';
import { PersonRow } from '../components/profile/PersonRow';
import { Screen } from '../components/Screen';
import { StackHeader } from '../components/StackHeader';
import { useSession } from '../contexts/SessionContext';
import { useViewer } from '../contexts/ViewerContext';

export function BlockedUsersScreen() {
  const { callFunction } = useSession();
  const { blockedUserIds, isLoading } = useViewer();

  const renderBlockedUser = ({ item: userId }) => (
    <PersonRow
      userId={userId}
      renderActions={(name) => (
        <Button
          isCompact
          needsConnection
          variant="secondary"
          label="Unblock"
          accessibilityLabel={`Unblock ${name}`}
          onPress={() => callFunction('deleteBlock', { userId })}
        />
      )}
    />
  );

  return (
    <Screen header={<StackHeader title="Blocked users" />}>
      <List
        state={{ isLoading }}
        data={blockedUserIds}
        keyExtractor={(userId) => userId}
        renderItem={renderBlockedUser}
        empty={{
          icon: 'shield-checkmark',
          title: 'You haven’t blocked anyone',
          message: 'You can block someone from their profile or your chat with them.',
        }}
      />
    </Screen>
  );
}
